import { useMemo, useState } from 'react';

import type { Query, QueryRunner } from '@/db/query-cache';

import { useDatabaseQuery, type QueryState } from './use-database-query';

/** Loads the page after `previous`, or the first page. `nextCursor` is unset on the last page. */
export type PageLoader<Page extends { nextCursor?: unknown }> = (
  db: QueryRunner,
  previous: Page | undefined,
) => Promise<Page>;

/** The query for `pageCount` pages extends the cached result of the query for one page fewer. */
function createPageQueries<Page extends { nextCursor?: unknown }>(
  loadPage: PageLoader<Page>,
): (pageCount: number) => Query<Page[]> {
  const queries: Query<Page[]>[] = [];
  const getQuery = (pageCount: number): Query<Page[]> =>
    (queries[pageCount] ??= async (db, runCached) => {
      const pages = pageCount > 1 ? await runCached(getQuery(pageCount - 1)) : [];
      const previous = pages.at(-1);
      return previous && previous.nextCursor === undefined ? pages : [...pages, await loadPage(db, previous)];
    });
  return getQuery;
}

/** Keyset pagination. `loadPage` must be memoized: a new function restarts from the first page. */
export function usePagedQuery<Page extends { nextCursor?: unknown }>(
  loadPage: PageLoader<Page>,
): { query: QueryState<Page[]>; loadNextPage(): void } {
  const getQuery = useMemo(() => createPageQueries(loadPage), [loadPage]);
  const [request, setRequest] = useState({ getQuery, pageCount: 1 });
  const pageCount = request.getQuery === getQuery ? request.pageCount : 1;
  const query = useDatabaseQuery((_db, runCached) => runCached(getQuery(pageCount)), [getQuery, pageCount]);
  return {
    query,
    loadNextPage() {
      // The last requested page is undefined while it loads, so repeated calls request only one more.
      if (query.data?.[pageCount - 1]?.nextCursor !== undefined)
        setRequest({ getQuery, pageCount: pageCount + 1 });
    },
  };
}
