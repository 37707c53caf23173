import type { QueryRunner } from '@/db/database';
import type { ProfileContext } from '@/tracker/profile-context';
import type { LeadCard } from '@/tracker/registry';

import { loadWatchedProfiles, type WatchedProfile } from './watch-strip';

export interface HomeData {
  context: ProfileContext;
  /** By tracker id. A card that the user has hidden has no entry. */
  summaries: Record<string, unknown>;
  watchedProfiles: WatchedProfile[];
}

export async function loadHomeData(
  db: QueryRunner,
  cards: readonly Pick<LeadCard, 'id' | 'loadSummary'>[],
  context: ProfileContext,
): Promise<HomeData> {
  const visibleCards = cards.filter(({ id }) => context.profile.cardVisibility[id] !== false);
  const [summaries, watchedProfiles] = await Promise.all([
    Promise.all(visibleCards.map(async (card) => [card.id, await card.loadSummary(db, context)] as const)),
    loadWatchedProfiles(db, context),
  ]);
  return { context, summaries: Object.fromEntries(summaries), watchedProfiles };
}
