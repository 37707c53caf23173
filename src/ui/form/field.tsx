import type { ReactElement, ReactNode } from 'react';

import { formMessages } from '@/i18n/messages/form';

import { Button } from '../button';
import { Column, Row } from '../layout';
import { Notice } from '../notice';
import { Caption, Text } from '../text';
import { useFormField } from './use-form-field';

export interface FieldProps {
  /** The key of the field in the form's values and errors. */
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

function FieldLabel({ label, isOptional }: Pick<FieldProps, 'label' | 'isOptional'>): ReactElement {
  return (
    <Row isWrapping>
      <Text variant="label">{label}</Text>
      {isOptional && <Caption>{formMessages.optional}</Caption>}
    </Row>
  );
}

/** Surrounds a control with its label, its hint, and its error with any one-tap fixes. */
export function Field({
  name,
  label,
  hint,
  isOptional,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { error, applyFix } = useFormField(name);
  return (
    <Column gap="sm">
      <FieldLabel label={label} isOptional={isOptional} />
      {children}
      {error && (
        <Notice isAlert tone="danger" message={error.message}>
          {error.fixes?.map((fix) => (
            <Button key={fix.label} label={fix.label} onPress={() => applyFix(fix)} />
          ))}
        </Notice>
      )}
      {!!hint && <Caption>{hint}</Caption>}
    </Column>
  );
}
