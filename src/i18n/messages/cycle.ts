import type { Flow } from '@/domain/cycle';

import { formatCount } from './units';

export const cycleMessages = {
  title: 'Cycle',
  add: 'Add period',
  edit: 'Edit period',
  empty: 'Tap a day in the calendar to start or end a period.',
  startDate: 'Period start date',
  endDate: 'End date',
  flow: 'Flow',
  flows: { light: 'Light', medium: 'Medium', heavy: 'Heavy' } satisfies Record<Flow, string>,
  cycleDay: (dayNumber: number): string => `Day ${dayNumber}`,
  estimate: (date: string, daysUntil: number): string => {
    if (daysUntil === 0) return 'Next period estimated for today';
    return daysUntil > 0
      ? `Next period estimated ${date}, in ${formatCount(daysUntil, 'day')}`
      : `Next period was estimated ${date}, ${formatCount(-daysUntil, 'day')} ago`;
  },
  periodLength: (dayCount: number): string => `${formatCount(dayCount, 'day')} long`,
  noEndDate: 'No end date',
  cycleLength: (dayCount: number): string => `Cycle of ${formatCount(dayCount, 'day')}`,
  missedEntry: 'Missed entry?',
  missedEntryDetail: (dayCount: number): string => `${dayCount} days to the next, left out of the average`,
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  recorded: 'Period',
  predicted: 'Estimate',
  predictedStart: 'Estimated start',
  startPeriod: 'Start a period on this day',
  endPeriod: (startDate: string): string => `End the period of ${startDate} on this day`,
  endBeforeStart: 'The end date is before the start date.',
  overlap: (period: string): string => `This overlaps the period of ${period}.`,
  closeToPrevious: (period: string): string =>
    `This starts within a week of the period of ${period}. Is it the same one?`,
  extendPrevious: 'Extend that period',
  keepSeparate: 'Save as a new period',
};
