import { createContext, use, type ComponentType, type ReactElement } from 'react';

import type { QueryRunner } from '@/db/database';
import type { LazyModule } from '@/ui/lazy-module';
import { useRequiredContext } from '@/ui/use-required-context';

import type { ProfileContext } from './profile-context';
import type { TrackerDefinition } from './tracker-definition';

/** What features offer to each other without importing each other. `bootstrap` assembles it. */
export interface Registry {
  /** In the order of the Home cards. */
  trackers: readonly TrackerDefinition[];
  /** Rendered at the end of Home. Each renders nothing unless it applies. */
  homeNotices: readonly ComponentType[];
}

/** The part of one tracker that Home shows before the registry has loaded. */
export interface LeadCard<Summary = unknown> {
  id: string;
  loadSummary(db: QueryRunner, context: ProfileContext): Promise<Summary>;
  Card(props: { context: ProfileContext; summary: Summary }): ReactElement;
}

export interface RegistrySource {
  leadCard: LeadCard;
  registryModule: LazyModule<Registry>;
}

export const RegistryContext = createContext<RegistrySource | undefined>(undefined);

/** Suspends if a link opened the screen before the registry had loaded. */
export function useRegistry(): Registry {
  return use(useRequiredContext(RegistryContext).registryModule.loadValue());
}
