import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { medicationRepository } from '@/db/repositories';
import type { Medication } from '@/domain/medication';
import { doseMessages } from '@/i18n/messages/doses';
import { useAppStore } from '@/state/app-context';
import { Button } from '@/ui/button';
import { useFeedback } from '@/ui/feedback';

/** Archives an active medication, or restores an archived one. */
export function ArchiveButton({
  medication,
  variant,
}: {
  medication: Medication;
  variant?: 'quiet';
}): ReactElement {
  const { database } = useAppStore();
  const { runWrite, showToast } = useFeedback();
  const archived = !medication.archived;

  async function toggleArchived(): Promise<void> {
    await database.commitTransaction((transaction) =>
      medicationRepository.saveRecord(transaction, { ...medication, archived }),
    );
    showToast({
      message: (archived ? doseMessages.archivedToast : doseMessages.restoredToast)(medication.name),
    });
  }

  return (
    <Button
      variant={variant}
      icon={Archive}
      label={archived ? doseMessages.archive : doseMessages.restore}
      labelContext={medication.name}
      onPress={() => runWrite(toggleArchived)}
    />
  );
}
