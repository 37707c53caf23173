import type { ReactElement } from 'react';

import { Chip } from '../chip';
import { Row } from '../layout';
import { Field } from './field';
import { useFormValues } from './use-form-field';

interface SuggestionsProps<Values> {
  label: string;
  suggestions: readonly { label: string; values: Partial<Values> }[];
}

/** Chips that each fill several fields, such as a recent meal with its calories. */
export function Suggestions<Values extends object>({
  label,
  suggestions,
}: SuggestionsProps<Values>): ReactElement | null {
  const { updateValues } = useFormValues<Values>();
  if (suggestions.length === 0) return null;
  return (
    <Field name="suggestions" label={label}>
      <Row isWrapping>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.label}
            label={suggestion.label}
            onPress={() => updateValues(suggestion.values)}
          />
        ))}
      </Row>
    </Field>
  );
}
