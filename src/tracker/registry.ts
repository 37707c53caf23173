import { createContext, use, type ComponentType } from 'react';

import type { TrackerDefinition } from './tracker-definition';

/** What features offer to each other without importing each other. `bootstrap` assembles it. */
export interface Registry {
  /** In the order of the Home cards. */
  trackers: readonly TrackerDefinition[];
  /** Rendered at the end of Home. Each renders nothing unless it applies. */
  homeNotices: readonly ComponentType[];
}

export const RegistryContext = createContext<Registry>({ trackers: [], homeNotices: [] });

export function useRegistry(): Registry {
  return use(RegistryContext);
}
