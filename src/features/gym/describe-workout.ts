import type { WorkoutEntry } from '@/domain/workout';
import { joinDetails } from '@/i18n/date-formatter';
import type { Formatter } from '@/i18n/formatter';
import { unitMessages } from '@/i18n/messages/units';

export function describeWorkout({ activity, durationMin }: WorkoutEntry, formatter: Formatter): string {
  return joinDetails(activity, formatter.formatQuantity(durationMin, unitMessages.minute));
}
