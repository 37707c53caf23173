import type { ReactElement } from 'react';

import type { QueryRunner } from '@/db/database';
import { findTotal } from '@/domain/daily-total';
import { getTrailingDateRange } from '@/domain/local-date';
import type { SleepSummary } from '@/domain/sleep-summary';
import { joinDetails } from '@/i18n/date-formatter';
import type { Formatter } from '@/i18n/formatter';
import { sleepMessages } from '@/i18n/messages/sleep';
import type { ProfileContext } from '@/tracker/profile-context';
import { TrackerCard } from '@/tracker/tracker-card';
import type { TrackerCardProps } from '@/tracker/tracker-definition';
import type { HeadlineProps } from '@/ui/headline';

import { loadSleepSummary, sleepRepository } from './sleep-queries';

/** Returns last night and today's naps, or undefined if the profile has no sessions at all. */
export async function loadLastNight(
  db: QueryRunner,
  { profileId, today }: ProfileContext,
): Promise<SleepSummary | undefined> {
  const summary = await loadSleepSummary(db, profileId, getTrailingDateRange(today, 1));
  return summary.nights.length > 0 || (await sleepRepository.listLatest(db, profileId, 1)).length > 0
    ? summary
    : undefined;
}

export function describeLastNight({ nights, naps }: SleepSummary, formatter: Formatter): HeadlineProps {
  const nightMs = findTotal(nights, formatter.today);
  const napMs = findTotal(naps, formatter.today);
  return {
    value: nightMs === undefined ? sleepMessages.notLogged : formatter.formatDuration(nightMs),
    detail: joinDetails(
      sleepMessages.lastNight,
      napMs !== undefined && sleepMessages.napsToday(formatter.formatDuration(napMs)),
    ),
  };
}

export function SleepCard({ summary, ...props }: TrackerCardProps<SleepSummary | undefined>): ReactElement {
  return <TrackerCard {...props} headline={summary && describeLastNight(summary, props.context.formatter)} />;
}
