import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { formMessages } from '@/i18n/messages/form';
import { IconButton } from '@/ui/button';
import { Field, type FieldProps } from '@/ui/form/field';
import { useFormField } from '@/ui/form/use-form-field';
import { Column, Row } from '@/ui/layout';

import { DateTimePicker } from './date-time-picker';

export function DateField(field: FieldProps): ReactElement {
  const { value, setValue } = useFormField<string>(field.name);
  return (
    <Field {...field}>
      <Row>
        <Column basis={0}>
          <DateTimePicker mode="date" label={field.label} value={value} onChange={setValue} />
        </Column>
        {field.isOptional && value !== '' && (
          <IconButton icon={X} label={formMessages.clear(field.label)} onPress={() => setValue('')} />
        )}
      </Row>
    </Field>
  );
}
