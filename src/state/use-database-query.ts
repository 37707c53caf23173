import { compareStructural, computed, reaction, type IObservableValue } from 'mobx';
import { useLayoutEffect, useReducer, useState, type DependencyList } from 'react';

import type { Query } from '@/db/query-cache';

import { useAppStore } from './app-context';

export type QueryState<T> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; retryQuery(): void }
  | { status: 'ready'; data: T };

interface QueryOptions {
  /** If false, commits are ignored, as suits the data from which a form starts. */
  isLive?: boolean;
  /** An observable that `query` reads. A change runs it again. */
  trigger?: Pick<IObservableValue<unknown>, 'get'>;
}

/**
 * Runs `query` on mount, after each commit, and when `dependencies` change. The previous result stays
 * until the next arrives, so nothing flickers; a failure discards it, so nothing stale remains.
 */
export function useDatabaseQuery<T>(
  query: Query<T>,
  dependencies: DependencyList,
  { isLive = true, trigger }: QueryOptions = {},
): QueryState<T> {
  const { database } = useAppStore();
  const [state, setState] = useState<QueryState<T>>({ status: 'loading' });
  const [attempt, retryQuery] = useReducer((count: number) => count + 1, 0);

  useLayoutEffect(() => {
    let runCount = 0;
    let publishedRunNumber = 0;
    let lastState: QueryState<T> | undefined;
    // The cache is keyed by function, so each value of `trigger` gets a function of its own.
    const cachedQuery = computed((): Query<T> => {
      trigger?.get();
      return query.bind(undefined);
    });
    const runQuery = (): void => {
      const currentQuery = cachedQuery.get();
      const runNumber = (runCount += 1);
      // A run is published even if a later one is pending, so rapid commits cannot starve the screen.
      const publishState = (nextState: QueryState<T>): void => {
        if (runNumber < publishedRunNumber) return;
        publishedRunNumber = runNumber;
        if (!compareStructural(lastState, nextState)) setState((lastState = nextState));
      };
      database
        .runQuery(async (_db, runCached) =>
          publishState({ status: 'ready', data: await runCached(currentQuery) }),
        )
        .catch((error: unknown) => {
          console.error('Query failed', error);
          publishState({ status: 'failed', retryQuery });
        });
    };
    const disposeReaction = reaction(
      () => [isLive && database.databaseRevision, cachedQuery.get()],
      runQuery,
      { fireImmediately: true },
    );
    return () => {
      publishedRunNumber = Infinity;
      disposeReaction();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `dependencies` is checked at each call site.
  }, [database, attempt, isLive, trigger, ...dependencies]);

  return state;
}
