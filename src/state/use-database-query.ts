import { compareStructural, reaction } from 'mobx';
import { useLayoutEffect, useReducer, useState, type DependencyList } from 'react';

import type { QueryRunner } from '@/db/database';

import { useAppStore } from './app-context';

export type QueryState<T> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; retryQuery(): void }
  | { status: 'ready'; data: T };

/**
 * Runs `query` on mount, after each commit, and when `dependencies` change. The previous result stays
 * until the next arrives, so nothing flickers; a failure discards it, so nothing stale remains.
 * Without `isLive`, commits are ignored, as suits the data from which a form starts.
 */
export function useDatabaseQuery<T>(
  query: (db: QueryRunner) => Promise<T>,
  dependencies: DependencyList,
  { isLive = true } = {},
): QueryState<T> {
  const { database } = useAppStore();
  const [state, setState] = useState<QueryState<T>>({ status: 'loading' });
  const [attempt, retryQuery] = useReducer((count: number) => count + 1, 0);

  useLayoutEffect(() => {
    let isCurrent = true;
    let lastState: QueryState<T> | undefined;
    const publishState = (nextState: QueryState<T>): void => {
      if (isCurrent && !compareStructural(lastState, nextState)) setState((lastState = nextState));
    };
    const runQuery = (): void => {
      database
        .runQuery(async (db) => publishState({ status: 'ready', data: await query(db) }))
        .catch((error: unknown) => {
          console.error('Query failed', error);
          publishState({ status: 'failed', retryQuery });
        });
    };
    const disposeReaction = reaction(() => isLive && database.databaseRevision, runQuery, {
      fireImmediately: true,
    });
    return () => {
      isCurrent = false;
      disposeReaction();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `dependencies` is checked at each call site.
  }, [database, attempt, isLive, ...dependencies]);

  return state;
}
