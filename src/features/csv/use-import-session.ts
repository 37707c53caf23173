import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';

import { createSubJob, type Job } from '@/domain/job';
import type { Profile } from '@/domain/profile';
import { csvMessages as messages } from '@/i18n/messages/csv';
import { csvFileMessages } from '@/i18n/messages/csv-rows';
import { detectFormat, matchColumns, type ColumnMapping } from '@/serialization/csv/column-matching';
import { CsvFileError } from '@/serialization/csv/csv-rows';
import { readCsvTable, type CsvTable } from '@/serialization/csv/csv-table';
import { commitImport, previewImport, type ImportPreview } from '@/serialization/csv/import-csv';
import type { Answers } from '@/serialization/csv/question-log';
import { useAppStore } from '@/state/app-context';
import { navigateToNewMedication } from '@/tracker/medication-prefill';
import { useRegistry } from '@/tracker/registry';
import type { TrackerDefinition } from '@/tracker/tracker-definition';
import { useFeedback } from '@/ui/feedback';
import { useJobRunner } from '@/ui/use-job-runner';

import { createCsvContext } from './csv-context';
import { useCountFormatter } from './use-count-formatter';

/** A file and the user's choices about it. */
interface ImportSelection {
  fileName: string;
  table: CsvTable;
  profile: Profile;
  tracker?: TrackerDefinition;
  /** Unset until the user corrects the automatic matching. */
  mapping?: ColumnMapping;
  answers: Answers;
}

/** A selection is stored only together with its preview, so a cancelled job leaves the two consistent. */
export interface ImportState extends ImportSelection {
  /** Set if `tracker` is. */
  preview?: ImportPreview;
}

export interface ImportSession {
  state?: ImportState;
  errorMessage?: string;
  progressDialog: ReactElement | null;
  chooseFile(): void;
  updateSelection(changes: Partial<ImportSelection>): void;
  /** Opens the medication editor. The medication that it saves answers the question `questionId`. */
  addMedication(questionId: string, name: string): void;
  importEntries(): void;
}

export function useImportSession(initialProfile: Profile): ImportSession {
  const store = useAppStore();
  const { database, dependencies } = store;
  const { trackers } = useRegistry();
  const { showToast } = useFeedback();
  const { runJob, progressDialog } = useJobRunner();
  const toCount = useCountFormatter();
  const [state, setState] = useState<ImportState>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const onNextFocus = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      onNextFocus.current?.();
      onNextFocus.current = undefined;
    }, []),
  );

  function reportFailure(task: Promise<unknown>, message: string): void {
    setErrorMessage(undefined);
    task.catch((error: unknown) => {
      if (error instanceof CsvFileError) return setErrorMessage(csvFileMessages[error.code](error.line));
      // A file system error can quote the file name.
      console.error('CSV import failed', (error as Error).name);
      setErrorMessage(message);
    });
  }

  async function applySelection(selection: ImportSelection, job: Job): Promise<void> {
    const { table, tracker, profile, answers } = selection;
    if (!tracker) return setState(selection);
    const { csvFormat: format } = await tracker.loadCsvFormat();
    const request = {
      table,
      format,
      answers,
      mapping: selection.mapping ?? matchColumns(table.headers, format),
      context: createCsvContext(store.getFreshSnapshot(), profile.id),
      repository: tracker.repository,
      profileId: profile.id,
    };
    setState({ ...selection, preview: await previewImport(database, request, job) });
  }

  async function readFile(): Promise<void> {
    const file = await dependencies.filePicker.pickFile();
    if (!file) return;
    await runJob(messages.reading, async (job) => {
      setState(undefined);
      const formats = await Promise.all(
        trackers.map(async (tracker) => (await tracker.loadCsvFormat()).csvFormat),
      );
      const table = await readCsvTable(file, formats, createSubJob(job, 0, 0.3));
      const format = detectFormat(table.headers, formats);
      const tracker = format && trackers[formats.indexOf(format)];
      const profile = state?.profile ?? initialProfile;
      await applySelection(
        { fileName: file.name, table, profile, tracker, answers: {} },
        createSubJob(job, 0.3, 1),
      );
    });
  }

  function updateSelection(changes: Partial<ImportSelection>): void {
    if (!state) return;
    const task = runJob(messages.reading, (job) => applySelection({ ...state, ...changes }, job));
    reportFailure(task, messages.readFailed);
  }

  function addMedication(questionId: string, name: string): void {
    if (!state) return;
    const medicationId = dependencies.generateId();
    // If the editor is cancelled, no medication has this id and the question stays open.
    onNextFocus.current = () =>
      updateSelection({ answers: { ...state.answers, [questionId]: medicationId } });
    navigateToNewMedication(state.profile.id, medicationId, name);
  }

  async function saveEntries(): Promise<void> {
    if (!state?.preview || !state.tracker) return;
    const { preview, tracker, profile } = state;
    const entryCount = await runJob(messages.importing, (job) =>
      commitImport(database, preview, () => dependencies.generateId(), job),
    );
    if (entryCount === undefined) return;
    showToast({ message: messages.imported(toCount(entryCount), profile.name) });
    router.replace({ pathname: `/${tracker.id}`, params: { profile: profile.id } });
  }

  return {
    state,
    errorMessage,
    progressDialog,
    updateSelection,
    addMedication,
    chooseFile: () => reportFailure(readFile(), messages.readFailed),
    importEntries: () => reportFailure(saveEntries(), messages.importFailed),
  };
}
