import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';

import type { QueryRunner } from '@/db/database';
import type { Draft, Entry, EntryFields } from '@/domain/record';
import { trackerMessages } from '@/i18n/messages/tracker';
import { useAppStore } from '@/state/app-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import type { Action } from '@/ui/button';
import { useFeedback } from '@/ui/feedback';
import type { FormResult } from '@/ui/form/field-result';
import { FormScreen, type Rejection } from '@/ui/form/form-screen';

import { createProfileContext, type ProfileContext } from './profile-context';
import { QueryResult } from './query-result';
import { StoredEntryActions } from './stored-entry-actions';
import type { TrackerFormProps } from './tracker-definition';

export interface EntryFormContext<T extends Entry, Data = undefined> extends ProfileContext {
  /** The stored entry, when editing. */
  entry: T | undefined;
  /** Fixed when the form opens, so saving twice writes one row. */
  entryId: string;
  /** The result of `loadData`. */
  data: Data;
  parameters: Partial<Record<string, string>>;
}

interface EntryFormDefinition<T extends Entry, Values, Data> {
  editTitle: string;
  pinnedNote?: string;
  /** Reads what the form starts from, such as the last used unit. */
  loadData?(db: QueryRunner, profileId: string): Promise<Data>;
  createValues(context: EntryFormContext<T, Data>): Values;
  parseValues(values: Values, context: EntryFormContext<T, Data>): FormResult<EntryFields<T>>;
  /** Checks `draft` against stored entries, in the transaction that saves the draft that it returns. */
  reviewDraft?(
    db: QueryRunner,
    draft: Draft<T>,
    values: Values,
    context: EntryFormContext<T, Data>,
  ): Promise<{ draft: Draft<T> } | Rejection<Values>>;
  /** Offers a next step in the toast that confirms a new entry. */
  getFollowUp?(entry: T, context: ProfileContext): Action | undefined;
  Fields: ComponentType<{ context: EntryFormContext<T, Data> }>;
}

interface EntryFormProps<T extends Entry, Values, Data> extends TrackerFormProps {
  definition: EntryFormDefinition<T, Values, Data>;
  data: Data;
}

function EntryForm<T extends Entry, Values extends object, Data>({
  definition,
  data,
  tracker,
  context,
  entry,
}: EntryFormProps<T, Values, Data>): ReactElement {
  const store = useAppStore();
  const { showToast } = useFeedback();
  const parameters = useLocalSearchParams<Record<string, string>>();
  const [entryId] = useState(() => entry?.id ?? store.dependencies.generateId());
  const [profileId, setProfileId] = useState(entry?.profileId);
  const profile = context.profiles.find(({ id }) => id === profileId) ?? context.profile;
  const formState = { entry: entry as T | undefined, entryId, data, parameters };
  const formContext = { ...createProfileContext(context, profile), ...formState };
  const getFreshContext = (): EntryFormContext<T, Data> => ({
    ...createProfileContext(store.getFreshSnapshot(), profile),
    ...formState,
  });

  async function saveEntry(fields: EntryFields<T>, values: Values): Promise<Rejection<Values> | undefined> {
    const saveContext = getFreshContext();
    const draft = { ...fields, id: entryId, profileId: profile.id } as unknown as Draft<T>;
    const outcome = await store.database.commitTransaction(async (transaction) => {
      const review = (await definition.reviewDraft?.(transaction.db, draft, values, saveContext)) ?? {
        draft,
      };
      return 'draft' in review
        ? { saved: (await tracker.repository.saveRecord(transaction, review.draft)) as T }
        : review;
    });
    if (!('saved' in outcome)) return outcome;
    showToast({
      message: trackerMessages.saved(tracker.describeEntry(outcome.saved, saveContext).value, profile.name),
      action: entry ? undefined : definition.getFollowUp?.(outcome.saved, saveContext),
    });
    return undefined;
  }

  return (
    <FormScreen
      title={entry ? definition.editTitle : tracker.addLabel}
      owner={profile}
      pinnedNote={definition.pinnedNote}
      initialValues={{ ...definition.createValues(formContext), profileId: profile.id }}
      parseValues={(values) => definition.parseValues(values, getFreshContext())}
      onSubmit={saveEntry}
    >
      <definition.Fields context={formContext} />
      {entry && (
        <StoredEntryActions tracker={tracker} context={context} entry={entry} onMove={setProfileId} />
      )}
    </FormScreen>
  );
}

/** Creates the screen that adds, edits, moves and deletes a tracker's entries. */
export function createEntryForm<T extends Entry, Values extends object, Data = undefined>(
  definition: EntryFormDefinition<T, Values, Data>,
): ComponentType<TrackerFormProps> {
  const { loadData } = definition;
  if (!loadData) {
    return function TrackerForm(props) {
      return <EntryForm {...props} definition={definition} data={undefined as Data} />;
    };
  }
  return function PrefilledTrackerForm(props) {
    const profileId = props.entry?.profileId ?? props.context.profileId;
    const query = useDatabaseQuery((db) => loadData(db, profileId), [profileId], { isLive: false });
    return (
      <QueryResult query={query} isScreen>
        {(data) => <EntryForm {...props} definition={definition} data={data} />}
      </QueryResult>
    );
  };
}
