import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { useAppSnapshot } from '@/state/app-context';
import { useDatabaseQuery, type QueryState } from '@/state/use-database-query';
import { createProfileContext } from '@/tracker/profile-context';
import { RegistryContext } from '@/tracker/registry';
import { useLazyModule } from '@/ui/lazy-module';
import { useHasPainted } from '@/ui/use-has-painted';
import { useRequiredContext } from '@/ui/use-required-context';

import { createHomeQuery, type HomeData } from './home-data';

/** Its data is undefined while there is no profile. */
type HomeQuery = QueryState<HomeData | undefined>;

const HomeQueryContext = createContext<HomeQuery | undefined>(undefined);

/**
 * One query loads all of Home, header included, so a profile switch never mixes two people's data.
 * At startup it loads only the lead card, and the other trackers follow once that has been painted.
 */
export function HomeQueryProvider({ children }: { children: ReactNode }): ReactElement {
  const snapshot = useAppSnapshot();
  const { leadCard, registryModule } = useRequiredContext(RegistryContext);
  const registry = registryModule.value;
  const homeQuery = useMemo(
    () =>
      snapshot.activeProfile &&
      createHomeQuery(createProfileContext(snapshot, snapshot.activeProfile), leadCard, registry),
    [snapshot, leadCard, registry],
  );
  const query = useDatabaseQuery(async (db, runCached) => homeQuery?.(db, runCached), [homeQuery]);
  useLazyModule(registryModule, useHasPainted(query.status === 'ready'));
  return <HomeQueryContext value={query}>{children}</HomeQueryContext>;
}

export function useHomeQuery(): HomeQuery {
  return useRequiredContext(HomeQueryContext);
}
