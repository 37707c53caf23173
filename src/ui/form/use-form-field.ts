import { createContext } from 'react';

import { useRequiredContext } from '../use-required-context';
import type { FieldError, FieldFix, FormErrors } from './field-result';

interface FormField<T> {
  value: T;
  error: FieldError | undefined;
  /** Also clears the field's error. */
  setValue(value: T): void;
  applyFix(fix: FieldFix): void;
}

export interface FormState<Values> {
  values: Values;
  errors: FormErrors;
  /** Also clears the errors of the changed fields. */
  updateValues(changes: Partial<Values>): void;
  submitForm(): void;
}

/** Unlike Formik's own context, this does not change with each phase of a submission. */
export const FormStateContext = createContext<FormState<object> | undefined>(undefined);

export function useFormValues<Values extends object>(): FormState<Values> {
  return useRequiredContext(FormStateContext) as FormState<Values>;
}

export function useFormField<T>(name: string): FormField<T> {
  const { values, errors, updateValues, submitForm } = useFormValues<Record<string, unknown>>();
  return {
    value: values[name] as T,
    error: errors[name],
    setValue: (value) => updateValues({ [name]: value }),
    applyFix({ value = values[name], otherValues, submitsForm }) {
      updateValues({ [name]: value, ...otherValues });
      if (submitsForm) submitForm();
    },
  };
}
