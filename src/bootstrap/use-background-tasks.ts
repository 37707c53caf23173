import { useEffect } from 'react';

import { runPendingVacuum } from '@/db/erase';
import { useAppStore } from '@/state/app-context';
import { preloadLazyModules } from '@/ui/lazy-module';

const BACKGROUND_DELAY_MS = 1500;

/** Once the first screen is up, loads the code of all other screens and finishes an interrupted VACUUM. */
export function useBackgroundTasks(routeContext: { keys(): string[]; (key: string): unknown }): void {
  const { database } = useAppStore();
  useEffect(() => {
    const timer = setTimeout(() => {
      // Evaluating a route module registers its lazy screen.
      for (const key of routeContext.keys()) routeContext(key);
      void preloadLazyModules();
      void runPendingVacuum(database);
    }, BACKGROUND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, routeContext]);
}
