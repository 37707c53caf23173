import type { ReactElement } from 'react';

import { ChoiceGroup, MultipleChoiceGroup, type Choice } from '../chip';
import { Field, type FieldProps } from './field';
import { useFormField } from './use-form-field';

interface ChoiceFieldProps<T> extends FieldProps {
  choices: readonly Choice<T>[];
  isStretched?: boolean;
}

/** A choice without a visible label. If it is optional, pressing the selected chip clears it to null. */
export function ChoiceInput<T>({
  name,
  label,
  isOptional,
  choices,
  isStretched,
}: ChoiceFieldProps<T>): ReactElement {
  const { value, setValue } = useFormField<T | null>(name);
  return (
    <ChoiceGroup
      label={label}
      choices={choices}
      value={value}
      isStretched={isStretched}
      onChange={(choice) => setValue(isOptional && choice === value ? null : choice)}
    />
  );
}

export function ChoiceField<T>(props: ChoiceFieldProps<T>): ReactElement {
  return (
    <Field {...props}>
      <ChoiceInput {...props} />
    </Field>
  );
}

export function MultipleChoiceField<T>({ choices, ...field }: ChoiceFieldProps<T>): ReactElement {
  const { value, setValue } = useFormField<T[]>(field.name);
  return (
    <Field {...field}>
      <MultipleChoiceGroup label={field.label} choices={choices} value={value} onChange={setValue} />
    </Field>
  );
}
