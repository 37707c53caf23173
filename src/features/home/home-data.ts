import type { Query } from '@/db/query-cache';
import type { ProfileContext } from '@/tracker/profile-context';
import type { LeadCard, Registry } from '@/tracker/registry';

import { loadWatchedProfiles, type WatchedProfile } from './watch-strip';

export interface HomeData {
  context: ProfileContext;
  /** Unset while only the lead card has been loaded. */
  registry: Registry | undefined;
  /** By tracker id. A card that the user has hidden has no entry. */
  summaries: Record<string, unknown>;
  watchedProfiles: WatchedProfile[];
}

/** Each card's query is cached on its own, so a commit repeats only those of the tracker that it wrote to. */
export function createHomeQuery(
  context: ProfileContext,
  leadCard: LeadCard,
  registry: Registry | undefined,
): Query<HomeData> {
  const cardQueries = (registry?.trackers ?? [leadCard])
    .filter(({ id }) => context.profile.cardVisibility[id] !== false)
    .map((card): Query<[string, unknown]> => async (db) => [card.id, await card.loadSummary(db, context)]);
  const watchQuery: Query<WatchedProfile[]> = (db) => loadWatchedProfiles(db, context);
  return async (_db, runCached) => {
    const [summaries, watchedProfiles] = await Promise.all([
      Promise.all(cardQueries.map(runCached)),
      runCached(watchQuery),
    ]);
    return { context, registry, summaries: Object.fromEntries(summaries), watchedProfiles };
  };
}
