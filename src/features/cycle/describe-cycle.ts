import { getCycleDay, getLastDate, type CycleEntry, type Period } from '@/domain/cycle';
import { predictNextPeriod } from '@/domain/cycle-prediction';
import { countDaysBetween } from '@/domain/local-date';
import { joinDetails } from '@/i18n/date-formatter';
import type { Formatter } from '@/i18n/formatter';
import { cycleMessages } from '@/i18n/messages/cycle';
import type { HeadlineProps } from '@/ui/headline';

export function describePeriod(period: CycleEntry, { formatter }: { formatter: Formatter }): HeadlineProps {
  const { startDate, endDate, flow } = period;
  return {
    value: formatter.formatDateRange(startDate, getLastDate(period)),
    detail: joinDetails(
      endDate
        ? cycleMessages.periodLength(countDaysBetween(startDate, endDate) + 1)
        : cycleMessages.noEndDate,
      flow && cycleMessages.flows[flow],
    ),
  };
}

/** Describes the day of the cycle and the next estimate. `periods` are newest first. */
export function describeCurrentCycle(
  periods: readonly Period[],
  formatter: Formatter,
): HeadlineProps | undefined {
  const [latestPeriod] = periods;
  const prediction = predictNextPeriod(periods);
  if (!latestPeriod || !prediction) return undefined;
  return {
    value: cycleMessages.cycleDay(getCycleDay(latestPeriod, formatter.today)),
    detail: cycleMessages.estimate(
      formatter.formatDate(prediction.startDate),
      countDaysBetween(formatter.today, prediction.startDate),
    ),
  };
}
