import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import { listSnapshotTables } from '@/db/snapshot-storage';
import { countCodePoints } from '@/domain/text';
import { backupMessages as messages } from '@/i18n/messages/backup';
import { BackupError } from '@/serialization/backup/backup-format';
import { useAppStore } from '@/state/app-context';
import { useRegistry } from '@/tracker/registry';
import { useFeedback } from '@/ui/feedback';
import { ChoiceField } from '@/ui/form/choice-field';
import { acceptValue, rejectField, type FormResult } from '@/ui/form/field-result';
import { FormScreen, type Rejection } from '@/ui/form/form-screen';
import { useFormValues } from '@/ui/form/use-form-field';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useJobRunner } from '@/ui/use-job-runner';

import { createBackup } from './create-backup';
import { PassphraseFields } from './passphrase-fields';

interface BackupValues {
  isEncrypted: boolean;
  passphrase: string;
  repetition: string;
}

const MIN_PASSPHRASE_LENGTH = 12;
const INITIAL_VALUES: BackupValues = { isEncrypted: true, passphrase: '', repetition: '' };
const PROTECTION_CHOICES = [
  { value: true, label: messages.withPassphrase },
  { value: false, label: messages.withoutPassphrase },
];

/** Returns the passphrase exactly as typed, which is how the `age` program reads it, or null for none. */
function parseValues({ isEncrypted, passphrase, repetition }: BackupValues): FormResult<string | null> {
  if (!isEncrypted) return acceptValue(null);
  if (countCodePoints(passphrase.trim()) < MIN_PASSPHRASE_LENGTH)
    return rejectField('passphrase', messages.passphraseTooShort(MIN_PASSPHRASE_LENGTH));
  return passphrase === repetition
    ? acceptValue(passphrase)
    : rejectField('repetition', messages.passphraseMismatch);
}

function ProtectionFields(): ReactElement {
  const { isEncrypted } = useFormValues<BackupValues>().values;
  return (
    <>
      <ChoiceField name="isEncrypted" label={messages.protection} choices={PROTECTION_CHOICES} isStretched />
      <Notice
        icon={isEncrypted ? KeyRound : LockOpen}
        message={isEncrypted ? messages.forgottenWarning : messages.unprotectedWarning}
      />
      {isEncrypted && <PassphraseFields isNew />}
    </>
  );
}

export function BackupScreen(): ReactElement {
  const store = useAppStore();
  const tables = listSnapshotTables(useRegistry().trackers);
  const { showToast } = useFeedback();
  const { runJob, progressDialog } = useJobRunner();

  async function saveBackup(passphrase: string | null): Promise<Rejection<BackupValues> | undefined> {
    const snapshot = { ...store.snapshot, now: store.dependencies.clock.getNow() };
    try {
      const isExported = await runJob(messages.creating, async (job) => {
        const file = await createBackup(store.database, tables, snapshot, passphrase, job);
        await store.dependencies.fileExporter.exportFile(file);
        return true;
      });
      if (!isExported) return {};
    } catch (error) {
      if (error instanceof BackupError) return rejectField('isEncrypted', messages.tooLarge);
      throw error;
    }
    await store.saveDeviceState({ lastBackupAt: snapshot.now });
    showToast({ message: messages.created });
    return undefined;
  }

  return (
    <FormScreen
      title={messages.title}
      submitLabel={messages.save}
      initialValues={INITIAL_VALUES}
      parseValues={parseValues}
      onSubmit={saveBackup}
    >
      <Text>{messages.introduction}</Text>
      <ProtectionFields />
      {progressDialog}
    </FormScreen>
  );
}
