import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { backupMessages } from '@/i18n/messages/backup';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useRegistry } from '@/tracker/registry';
import { Button } from '@/ui/button';
import { useFeedback } from '@/ui/feedback';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

import { isBackupDue } from './backup-due';

export function BackupPrompt(): ReactElement | null {
  const store = useAppStore();
  const snapshot = useAppSnapshot();
  const { trackers } = useRegistry();
  const { runWrite } = useFeedback();
  const { data: isDue } = useDatabaseQuery((db) => isBackupDue(db, trackers, snapshot), [trackers, snapshot]);
  if (!isDue) return null;
  return (
    <Notice message={backupMessages.prompt}>
      <Row isWrapping>
        <Button label={backupMessages.promptAction} onPress={() => router.navigate('/backup')} />
        <Button
          variant="quiet"
          label={backupMessages.promptDismiss}
          onPress={() => runWrite(() => store.saveDeviceState({ backupPromptDismissedAt: snapshot.now }))}
        />
      </Row>
    </Notice>
  );
}
