import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { listSnapshotTables } from '@/db/snapshot-storage';
import { createSubJob, type Job } from '@/domain/job';
import type { DoseConflict } from '@/domain/merged-dose-check';
import { DEFAULT_RESTORE_CHOICES, type RestoreChoices } from '@/domain/restore-plan';
import { restoreMessages as messages } from '@/i18n/messages/backup-restore';
import { assertWithinLimit, BackupError } from '@/serialization/backup/backup-format';
import { parseBackup } from '@/serialization/backup/parse-backup';
import { useAppStore } from '@/state/app-context';
import { useRegistry } from '@/tracker/registry';
import { useFeedback } from '@/ui/feedback';
import { useJobRunner } from '@/ui/use-job-runner';

import {
  applyRestore,
  loadEntrySchemas,
  previewRestore,
  type RestorePreview,
  type RestoreRequest,
} from './restore-backup';

type RestoreErrorCode = keyof typeof messages.errors;

type RestoreStep =
  | { name: 'selection' }
  | { name: 'passphrase'; fileName: string; bytes: Uint8Array }
  | { name: 'preview'; preview: RestorePreview }
  | { name: 'conflicts'; conflicts: DoseConflict[] };

interface RestoreFlow {
  step: RestoreStep;
  errorCode: RestoreErrorCode | undefined;
  progressDialog: ReactElement | null;
  selectFile(): void;
  unlockFile(bytes: Uint8Array, passphrase: string): Promise<void>;
  updateChoices(preview: RestorePreview, changes: Partial<RestoreChoices>): void;
  applyPreview(preview: RestorePreview): void;
}

const PARSING_FRACTION = 0.8;

/** The steps from choosing a file to the merged database. A cancelled or failed step changes nothing. */
export function useRestoreFlow(): RestoreFlow {
  const store = useAppStore();
  const { trackers } = useRegistry();
  const { showToast } = useFeedback();
  const { runJob, progressDialog } = useJobRunner();
  const [step, setStep] = useState<RestoreStep>({ name: 'selection' });
  const [errorCode, setErrorCode] = useState<RestoreErrorCode>();
  const { database } = store;
  const tables = listSnapshotTables(trackers);

  function runAction(fallbackCode: RestoreErrorCode, action: () => Promise<void>): Promise<void> {
    setErrorCode(undefined);
    return action().catch((error: unknown) => {
      if (error instanceof BackupError && error.code !== 'passphraseRequired')
        return setErrorCode(error.code);
      console.error('Restore failed', error);
      setErrorCode(fallbackCode);
    });
  }

  async function showPreview(request: RestoreRequest, job: Job): Promise<void> {
    setStep({
      name: 'preview',
      preview: await previewRestore(database, tables, store.getFreshSnapshot(), request, job),
    });
  }

  function openBackup(bytes: Uint8Array, passphrase?: string): Promise<void> {
    return runJob(messages.reading, async (job) => {
      const options = { passphrase, job: createSubJob(job, 0, PARSING_FRACTION) };
      const backup = await parseBackup(bytes, await loadEntrySchemas(trackers), options);
      // Without a profile, leaving deleted records out could only restore nothing.
      const choices = {
        ...DEFAULT_RESTORE_CHOICES,
        restoresLocalDeletions: store.snapshot.profiles.length === 0,
      };
      await showPreview({ backup, choices }, createSubJob(job, PARSING_FRACTION, 1));
    });
  }

  async function selectFile(): Promise<void> {
    const file = await store.dependencies.filePicker.pickFile();
    if (!file) return;
    setStep({ name: 'selection' });
    assertWithinLimit('fileBytes', file.byteLength);
    const bytes = await file.readBytes();
    await openBackup(bytes).catch((error: unknown) => {
      if (!(error instanceof BackupError && error.code === 'passphraseRequired')) throw error;
      setStep({ name: 'passphrase', fileName: file.name, bytes });
    });
  }

  async function applyPreview(preview: RestorePreview): Promise<void> {
    const message = store.snapshot.profiles.length === 0 ? messages.restored : messages.merged;
    const isApplied = await runJob(messages.applying, (job) => applyRestore(database, tables, preview, job));
    if (isApplied === undefined) return;
    if (!isApplied) {
      setErrorCode('stalePreview');
      return runJob(messages.comparing, (job) => showPreview(preview, job));
    }
    showToast({ message });
    const conflicts = preview.plan.doseConflicts;
    if (conflicts.length > 0) setStep({ name: 'conflicts', conflicts });
    else returnHome();
  }

  return {
    step,
    errorCode,
    progressDialog,
    selectFile: () => void runAction('readFailed', selectFile),
    unlockFile: (bytes, passphrase) => runAction('readFailed', () => openBackup(bytes, passphrase)),
    updateChoices: (preview, changes) =>
      void runAction('readFailed', () =>
        runJob(messages.comparing, (job) =>
          showPreview({ ...preview, choices: { ...preview.choices, ...changes } }, job),
        ),
      ),
    applyPreview: (preview) => void runAction('writeFailed', () => applyPreview(preview)),
  };
}

/** Leaves Home as the only screen, so that Back does not lead to Create profile or Settings. */
export function returnHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.dismissTo('/');
}
