import { use, type ReactElement, type ReactNode } from 'react';

import { countCodePoints, sanitizeText, splitList } from '@/domain/text';
import { formMessages } from '@/i18n/messages/form';

import { TextInput, type TextInputProps } from '../text-input';
import { Field, type FieldProps } from './field';
import { acceptValue, rejectValue, type FieldResult } from './field-result';
import { FocusTargetsContext } from './input-focus';
import { useFormField, useFormValues } from './use-form-field';

/** Overlong text is refused instead of truncated, so pasted text is never cut silently. */
export function parseText(text: string, maxLength: number): FieldResult<string> {
  const value = sanitizeText(text);
  const length = countCodePoints(value);
  return length > maxLength ? rejectValue(formMessages.textTooLong(maxLength, length)) : acceptValue(value);
}

export function parseRequiredText(
  text: string,
  maxLength: number,
  emptyMessage: string,
): FieldResult<string> {
  const result = parseText(text, maxLength);
  return result.value === '' ? rejectValue(emptyMessage) : result;
}

export function parseOptionalText(text: string, maxLength: number): FieldResult<string | null> {
  const result = parseText(text, maxLength);
  return result.value === '' ? acceptValue(null) : result;
}

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'children'> & { children?: ReactNode };

/** A text input bound to a form value. `children`, such as suggestions, appear below it. */
export function TextField({
  name,
  label,
  hint,
  isOptional,
  children,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { value, error, setValue } = useFormField<string>(name);
  const { submitForm } = useFormValues();
  const focusTargets = use(FocusTargetsContext);
  const isMissing = !isOptional && (inputProps.value ?? value) === '';

  /** The return key moves to a required input that is still empty, and submits once there is none. */
  function advanceFocus(): void {
    const [, nextTarget] =
      [...focusTargets].find(([targetName, target]) => targetName !== name && target?.isMissing) ?? [];
    if (nextTarget) nextTarget.focus();
    else submitForm();
  }

  return (
    <Field name={name} label={label} hint={hint} isOptional={isOptional}>
      <TextInput
        label={label}
        value={value}
        isInvalid={!!error}
        onChangeText={setValue}
        ref={(input) =>
          void focusTargets.set(name, input ? { isMissing, focus: () => input.focus() } : undefined)
        }
        blurOnSubmit={false}
        onSubmitEditing={inputProps.multiline ? undefined : advanceFocus}
        {...inputProps}
      />
      {children}
    </Field>
  );
}

/** Parses a comma-separated list of at most `maxCount` items, each of at most `maxLength` characters. */
export function parseList(text: string, maxCount: number, maxLength: number): FieldResult<string[]> {
  const items = splitList(sanitizeText(text));
  const isWithinLimits =
    items.length <= maxCount && items.every((item) => countCodePoints(item) <= maxLength);
  return isWithinLimits ? acceptValue(items) : rejectValue(formMessages.listTooLong(maxCount, maxLength));
}
