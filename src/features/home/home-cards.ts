import type { QueryRunner } from '@/db/database';
import type { ProfileContext } from '@/tracker/profile-context';
import type { TrackerDefinition } from '@/tracker/tracker-definition';

export interface HomeCardData {
  tracker: TrackerDefinition;
  isShown: boolean;
  summary: unknown;
}

export function loadHomeCards(
  db: QueryRunner,
  trackers: readonly TrackerDefinition[],
  context: ProfileContext,
): Promise<HomeCardData[]> {
  return Promise.all(
    trackers.map(async (tracker) => {
      const choice = context.profile.cardVisibility[tracker.id];
      const summary = choice === false ? undefined : await tracker.loadSummary(db, context);
      return { tracker, summary, isShown: choice ?? tracker.isShownByDefault?.(summary, context) ?? true };
    }),
  );
}
