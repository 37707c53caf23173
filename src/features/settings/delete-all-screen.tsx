import type { ReactElement } from 'react';

import { eraseAllData } from '@/db/erase';
import { settingsMessages } from '@/i18n/messages/settings';
import { useAppStore } from '@/state/app-context';
import { acceptValue, rejectField, type FormResult } from '@/ui/form/field-result';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { Notice } from '@/ui/notice';

function parseValues({ keyword }: { keyword: string }): FormResult<string> {
  const isConfirmed = keyword.trim().toUpperCase() === settingsMessages.deleteKeyword;
  return isConfirmed ? acceptValue(keyword) : rejectField('keyword', settingsMessages.deleteMismatch);
}

/** After the deletion, the route guard returns to Terms. */
export function DeleteAllScreen(): ReactElement {
  const { database } = useAppStore();
  return (
    <FormScreen
      title={settingsMessages.deleteAll}
      submitLabel={settingsMessages.deleteAll}
      isDestructive
      initialValues={{ keyword: '' }}
      parseValues={parseValues}
      onSubmit={() => eraseAllData(database)}
    >
      <Notice tone="danger" message={settingsMessages.deleteAllWarning} />
      <TextField name="keyword" label={settingsMessages.deletePrompt} autoCapitalize="characters" autoFocus />
    </FormScreen>
  );
}
