import { hasCountdown, type MedicationStatus } from '@/domain/medication-status';
import type { ScheduleStatus } from '@/domain/schedule-status';
import { toLocalDate } from '@/domain/zoned-time';

import { joinDetails } from './date-formatter';
import type { Formatter } from './formatter';
import { doseMessages } from './messages/doses';

interface StatusDescription {
  tone?: 'danger' | 'waiting' | 'success';
  headline: string;
  details: string[];
}

function describeSchedule(
  { state, givenAt, missedDueAt, next, course }: ScheduleStatus,
  formatter: Formatter,
): StatusDescription {
  const details = [
    course ? doseMessages.courseProgress(course.doseNumber, course.doseCount) : '',
    missedDueAt === undefined ? '' : doseMessages.missedDose(formatter.formatAtTime(missedDueAt)),
  ];
  if (!next) return { tone: 'success', headline: doseMessages.courseFinished, details };
  const dueText = formatter.formatAtTime(next.dueAt);
  if (state === 'due') return { tone: 'waiting', headline: doseMessages.dueNow, details };
  if (state === 'upcoming') return { headline: doseMessages.due(dueText), details };

  details.push(doseMessages.nextDue(dueText));
  if (givenAt === undefined) return { headline: doseMessages.missed, details };
  const isToday = toLocalDate(givenAt, formatter.locale.timeZone) === formatter.today;
  return {
    tone: 'success',
    headline: doseMessages.given(isToday ? formatter.formatTime(givenAt) : formatter.formatAtTime(givenAt)),
    details,
  };
}

function describeState(status: MedicationStatus, formatter: Formatter): StatusDescription {
  if (status.hasFutureDose)
    return { tone: 'danger', headline: doseMessages.checkClock, details: [doseMessages.futureDose] };
  if (status.schedule) return describeSchedule(status.schedule, formatter);
  if (!hasCountdown(status)) return { tone: 'success', headline: doseMessages.safeNow, details: [] };
  return {
    tone: 'waiting',
    headline: doseMessages.countdown(formatter.formatCountdown(status.nextSafeAt)),
    details: [doseMessages.nextSafe(formatter.formatAtTime(status.nextSafeAt))],
  };
}

/** The words for a medication's state, shared by Home, the household overview, the list and the dose form. */
export function describeMedicationStatus(status: MedicationStatus, formatter: Formatter): StatusDescription {
  const { lastDose, dailyUsage } = status;
  const state = describeState(status, formatter);
  const [firstDetail, ...otherDetails] = state.details;
  const details = [
    joinDetails(firstDetail, dailyUsage && doseMessages.dailyUsage(dailyUsage.doseCount, dailyUsage.limit)),
    ...otherDetails,
    lastDose ? doseMessages.lastDose(formatter.formatElapsedAndTime(lastDose.givenAt)) : doseMessages.noDoses,
    lastDose?.shared
      ? doseMessages.sharedIngredient(lastDose.shared.medicationNames, lastDose.shared.ingredient)
      : '',
  ];
  return { ...state, details: details.filter(Boolean) };
}
