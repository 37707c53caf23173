import type { ReactElement } from 'react';

import type { QueryRunner } from '@/db/database';
import type { DailyTotal } from '@/domain/daily-total';
import { getTrailingDateRange } from '@/domain/local-date';
import type { ProfileContext } from '@/tracker/profile-context';
import { TrackerCard } from '@/tracker/tracker-card';
import type { TrackerCardProps } from '@/tracker/tracker-definition';

import { describeToday } from './describe-calories';
import { listCalorieTotals, mealRepository } from './meal-queries';

/** Returns today's total, or undefined if the profile has no meals at all. */
export async function loadCalorieSummary(
  db: QueryRunner,
  { profileId, today }: ProfileContext,
): Promise<DailyTotal[] | undefined> {
  const totals = await listCalorieTotals(db, profileId, getTrailingDateRange(today, 1));
  return totals.length > 0 || (await mealRepository.listLatest(db, profileId, 1)).length > 0
    ? totals
    : undefined;
}

export function CalorieCard({
  summary: totals,
  ...props
}: TrackerCardProps<DailyTotal[] | undefined>): ReactElement {
  return <TrackerCard {...props} headline={totals && describeToday(totals, props.context.formatter)} />;
}
