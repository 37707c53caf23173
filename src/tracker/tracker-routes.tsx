import { useLocalSearchParams } from 'expo-router';
import { createElement, type ComponentType, type ReactElement } from 'react';

import { useDatabaseQuery } from '@/state/use-database-query';
import { NotFoundScreen } from '@/ui/not-found-screen';

import { bindProfileContext } from './profile-context';
import { QueryResult } from './query-result';
import { useRegistry } from './registry';
import type { TrackerDefinition, TrackerProps } from './tracker-definition';

function createTrackerRoute(
  getComponent: (tracker: TrackerDefinition) => ComponentType<TrackerProps>,
): ComponentType {
  return bindProfileContext(function TrackerRoute({ context }) {
    const parameters = useLocalSearchParams<{ tracker: string; id?: string }>();
    const tracker = useRegistry().trackers.find(({ id }) => id === parameters.tracker);
    return tracker ? (
      createElement(getComponent(tracker), { key: `${tracker.id}/${parameters.id}`, tracker, context })
    ) : (
      <NotFoundScreen />
    );
  });
}

function StoredEntryForm({ tracker, context }: TrackerProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDatabaseQuery((db) => tracker.repository.findById(db, id), [tracker, id], {
    isLive: false,
  });
  return (
    <QueryResult query={query} isScreen>
      {(entry) =>
        entry ? <tracker.Form tracker={tracker} context={context} entry={entry} /> : <NotFoundScreen />
      }
    </QueryResult>
  );
}

export const TrackerListRoute = createTrackerRoute((tracker) => tracker.Screen);
export const NewEntryRoute = createTrackerRoute((tracker) => tracker.Form);
export const EditEntryRoute = createTrackerRoute(() => StoredEntryForm);
