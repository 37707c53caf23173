import type { Draft, Entry, EntryFields } from '@/domain/record';
import { commonMessages } from '@/i18n/messages/common';
import { trackerMessages } from '@/i18n/messages/tracker';
import { useAppStore } from '@/state/app-context';
import { useFeedback } from '@/ui/feedback';

import type { TrackerProps } from './tracker-definition';

interface EntryWriter<T extends Entry> {
  /** Saves a new entry, or replaces `previous`. */
  saveEntry(fields: EntryFields<T>, previous?: T): void;
  deleteEntry(entry: T): void;
}

/** One-tap writes that skip the form and offer Undo. They run no `reviewDraft`, so doses cannot use them. */
export function useEntryWriter<T extends Entry>({ tracker, context }: TrackerProps): EntryWriter<T> {
  const { database, dependencies } = useAppStore();
  const { runWrite, showToast } = useFeedback();
  const { repository } = tracker;

  /** Sets the row with `id` to `draft`, or deletes it if `draft` is undefined. */
  function writeRow(id: string, draft: Draft<Entry> | undefined): Promise<unknown> {
    return database.commitTransaction<unknown>((transaction) =>
      draft ? repository.saveRecord(transaction, draft) : repository.deleteRecord(transaction, id),
    );
  }

  function writeWithUndo(
    id: string,
    previous: T | undefined,
    next: Draft<Entry> | undefined,
    message: string,
  ): void {
    runWrite(async () => {
      await writeRow(id, next);
      showToast({
        message,
        action: { label: commonMessages.undo, onPress: () => runWrite(() => writeRow(id, previous)) },
      });
    });
  }

  return {
    saveEntry(fields, previous) {
      const draft = {
        ...fields,
        id: previous?.id ?? dependencies.generateId(),
        profileId: context.profileId,
      };
      const { value } = tracker.describeEntry(draft as unknown as Entry, context);
      writeWithUndo(draft.id, previous, draft, trackerMessages.saved(value, context.profile.name));
    },
    deleteEntry: (entry) =>
      writeWithUndo(
        entry.id,
        entry,
        undefined,
        trackerMessages.deleted(tracker.describeEntry(entry, context).value),
      ),
  };
}
