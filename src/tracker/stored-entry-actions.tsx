import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { Entry } from '@/domain/record';
import { commonMessages } from '@/i18n/messages/common';
import { trackerMessages } from '@/i18n/messages/tracker';
import { useAppStore } from '@/state/app-context';
import { Button } from '@/ui/button';
import { ChoiceGroup } from '@/ui/chip';
import { useFeedback } from '@/ui/feedback';
import { Field } from '@/ui/form/field';
import { useCloseForm } from '@/ui/form/form-screen';
import { useFormField } from '@/ui/form/use-form-field';

import type { TrackerProps } from './tracker-definition';

interface StoredEntryActionsProps extends TrackerProps {
  entry: Entry;
  onMove(profileId: string): void;
}

/** The end of an edit form: moving the entry to another profile, and deleting it. */
export function StoredEntryActions({
  tracker,
  context,
  entry,
  onMove,
}: StoredEntryActionsProps): ReactElement {
  const { database } = useAppStore();
  const { requestConfirmation, runWrite, showToast } = useFeedback();
  const closeForm = useCloseForm();
  const profileField = useFormField<string>('profileId');

  async function deleteEntry(): Promise<void> {
    const { value } = tracker.describeEntry(entry, context);
    const confirmation = {
      title: trackerMessages.deleteTitle,
      message: trackerMessages.deleteMessage(value),
      confirmLabel: commonMessages.delete,
    };
    if (!(await requestConfirmation(confirmation))) return;
    await database.commitTransaction((transaction) => tracker.repository.deleteRecord(transaction, entry.id));
    showToast({ message: trackerMessages.deleted(value) });
    closeForm();
  }

  return (
    <>
      {context.profiles.length > 1 && (
        <Field name="profileId" label={trackerMessages.moveTo} hint={trackerMessages.moveHint}>
          <ChoiceGroup
            label={trackerMessages.moveTo}
            choices={context.profiles.map(({ id, name, color }) => ({
              value: id,
              label: name,
              accent: color,
            }))}
            value={profileField.value}
            onChange={(profileId) => {
              profileField.setValue(profileId);
              onMove(profileId);
            }}
          />
        </Field>
      )}
      <Button
        variant="danger"
        icon={Trash}
        label={trackerMessages.deleteEntry}
        onPress={() => runWrite(deleteEntry)}
      />
    </>
  );
}
