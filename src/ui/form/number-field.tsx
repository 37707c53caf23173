import type { ReactElement } from 'react';

import { parseNumber, type NumberRule } from '@/domain/number-parser';
import type { Formatter } from '@/i18n/formatter';
import { formMessages } from '@/i18n/messages/form';

import { acceptValue, rejectValue, type FieldError, type FieldResult } from './field-result';
import { TextField, type TextFieldProps } from './text-field';
import { useFormField } from './use-form-field';

export interface NumberInput {
  text: string;
  /** Set while `text` was written by the app, so that it is never reported as ambiguous. */
  exactValue?: number;
}

export const EMPTY_NUMBER_INPUT: NumberInput = { text: '' };

export function toNumberInput(
  value: number | null | undefined,
  formatter: Formatter,
  minimumFractionDigits = 0,
): NumberInput {
  if (value === null || value === undefined) return EMPTY_NUMBER_INPUT;
  return {
    text: formatter.formatNumber(value, { useGrouping: false, minimumFractionDigits }),
    exactValue: value,
  };
}

/** `describeOutOfRange` can replace the default message, for example to offer a likely fix. */
export function parseNumberInput(
  input: NumberInput,
  rule: NumberRule,
  formatter: Formatter,
  describeOutOfRange?: (value: number) => FieldError | undefined,
): FieldResult<number> {
  // Where the locale's decimal mark is a point, nobody means a thousand by "1.125".
  const isPointDecimal = input.exactValue !== undefined || formatter.formatNumber(0.5).includes('.');
  const result = parseNumber(String(input.exactValue ?? input.text), rule, isPointDecimal ? '.' : undefined);
  switch (result.status) {
    case 'valid':
      return acceptValue(result.value);
    case 'empty':
      return rejectValue(formMessages.requiredNumber);
    case 'malformed':
      return rejectValue(formMessages.malformedNumber);
    case 'tooPrecise':
      return rejectValue(formMessages.tooPrecise(rule.maxDecimals ?? 0));
    case 'outOfRange': {
      const message = formMessages.outOfRange(
        formatter.formatNumber(rule.min),
        formatter.formatNumber(rule.max),
      );
      return { error: describeOutOfRange?.(result.value) ?? { message } };
    }
    case 'ambiguous': {
      const fixes = result.values.map((number) => {
        const value = toNumberInput(number, formatter);
        return {
          label: Number.isInteger(number) ? value.text : formMessages.decimalReading(value.text),
          value,
        };
      });
      return rejectValue(formMessages.ambiguousNumber, fixes);
    }
  }
}

export function parseOptionalNumberInput(
  ...parameters: Parameters<typeof parseNumberInput>
): FieldResult<number | null> {
  return parameters[0].text.trim() === '' ? acceptValue(null) : parseNumberInput(...parameters);
}

export function NumberField({ isInteger, ...props }: TextFieldProps & { isInteger?: boolean }): ReactElement {
  const { value, setValue } = useFormField<NumberInput>(props.name);
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      value={value.text}
      onChangeText={(text) => setValue({ text })}
      {...props}
    />
  );
}
