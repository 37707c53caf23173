import { useFormikContext } from 'formik';

import type { FieldError, FieldFix, FormErrors } from './field-result';

interface FormField<T> {
  value: T;
  error: FieldError | undefined;
  /** Also clears the field's error. */
  setValue(value: T): void;
  applyFix(fix: FieldFix): void;
}

interface FormValues<Values> {
  values: Values;
  /** Also clears the errors of the changed fields. */
  updateValues(changes: Partial<Values>): void;
  submitForm(): void;
}

export function useFormValues<Values extends object>(): FormValues<Values> {
  const formik = useFormikContext<Values>();
  return {
    values: formik.values,
    updateValues(changes) {
      for (const [name, value] of Object.entries(changes)) {
        void formik.setFieldValue(name, value);
        formik.setFieldError(name, undefined);
      }
    },
    submitForm: () => void formik.submitForm(),
  };
}

export function useFormField<T>(name: string): FormField<T> {
  const { values, updateValues, submitForm } = useFormValues<Record<string, unknown>>();
  // Formik types errors as strings, but stores any value.
  const errors = useFormikContext().errors as FormErrors;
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
