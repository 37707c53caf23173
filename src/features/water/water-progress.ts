import { findTotal, type DailyTotal } from '@/domain/daily-total';
import { getWaterGoal } from '@/domain/water';
import { waterMessages } from '@/i18n/messages/water';
import type { TrackerProps } from '@/tracker/tracker-definition';
import type { HeadlineProps } from '@/ui/headline';
import type { ProgressProps } from '@/ui/progress';

/** Describes today's total, taken from `totals`, against the profile's goal. */
export function describeWaterProgress(
  totals: readonly DailyTotal[],
  { tracker, context }: TrackerProps,
): { headline: HeadlineProps; progress: ProgressProps } {
  const { profile, settings, formatter, today } = context;
  const total = findTotal(totals, today) ?? 0;
  const goal = getWaterGoal(profile, settings);
  const isGoalMet = total >= goal;
  const value = waterMessages.progress(formatter.formatNumber(total), formatter.formatWater(goal));
  return {
    headline: isGoalMet
      ? { value, badge: { label: waterMessages.goalMet, tone: 'success' } }
      : { value, detail: waterMessages.remaining(formatter.formatWater(goal - total)) },
    progress: {
      label: waterMessages.progressLabel,
      fraction: total / goal,
      color: isGoalMet ? 'success' : tracker.accent,
    },
  };
}
