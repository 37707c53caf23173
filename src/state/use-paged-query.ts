import { useMemo, useState } from 'react';

import type { QueryRunner } from '@/db/database';

import { useAppStore } from './app-context';
import { useDatabaseQuery, type QueryState } from './use-database-query';

/** Loads the page after `previous`, or the first page. `nextCursor` is unset on the last page. */
export type PageLoader<Page extends { nextCursor?: unknown }> = (
  db: QueryRunner,
  previous: Page | undefined,
) => Promise<Page>;

/** Returns a function that loads the first `pageCount` pages, reusing those loaded at the same revision. */
function createPageCache<Page extends { nextCursor?: unknown }>(
  loadPage: PageLoader<Page>,
): (db: QueryRunner, pageCount: number, revision: number) => Promise<Page[]> {
  let cache: { revision: number; pages: Page[] } | undefined;
  return async (db, pageCount, revision) => {
    const pages = cache?.revision === revision ? [...cache.pages] : [await loadPage(db, undefined)];
    while (pages.length < pageCount && pages.at(-1)?.nextCursor !== undefined)
      pages.push(await loadPage(db, pages.at(-1)));
    cache = { revision, pages };
    return pages;
  };
}

/** Keyset pagination. `loadPage` must be memoized: a new function restarts from the first page. */
export function usePagedQuery<Page extends { nextCursor?: unknown }>(
  loadPage: PageLoader<Page>,
): { query: QueryState<Page[]>; loadNextPage(): void } {
  const { database } = useAppStore();
  const loadPages = useMemo(() => createPageCache(loadPage), [loadPage]);
  const [request, setRequest] = useState({ loadPages, pageCount: 1 });
  const pageCount = request.loadPages === loadPages ? request.pageCount : 1;
  const query = useDatabaseQuery(
    (db) => loadPages(db, pageCount, database.databaseRevision),
    [database, loadPages, pageCount],
  );
  return {
    query,
    loadNextPage() {
      // The last requested page is undefined while it loads, so repeated calls request only one more.
      if (query.data?.[pageCount - 1]?.nextCursor !== undefined)
        setRequest({ loadPages, pageCount: pageCount + 1 });
    },
  };
}
