import type { ReactElement } from 'react';

import { TEXT_LIMITS } from '@/domain/record';
import { formMessages } from '@/i18n/messages/form';
import type { FieldResult } from '@/ui/form/field-result';
import { parseOptionalText, TextField } from '@/ui/form/text-field';

export function parseNote(text: string): FieldResult<string | null> {
  return parseOptionalText(text, TEXT_LIMITS.note);
}

export function NoteField(): ReactElement {
  return <TextField name="note" label={formMessages.note} isOptional multiline />;
}
