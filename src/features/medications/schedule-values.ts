import {
  COURSE_LENGTH_RULE,
  DEFAULT_WINDOW_LEAD_MINUTES,
  getShortestGapMinutes,
  INTERVAL_DAYS_RULE,
  WINDOW_LEAD_RULE,
  type MedicationSchedule,
} from '@/domain/medication-schedule';
import type { LocalTime } from '@/domain/time';
import type { Formatter } from '@/i18n/formatter';
import { medicationMessages } from '@/i18n/messages/medications';
import { parseDateInput } from '@/tracker/time-input';
import {
  acceptValue,
  combineFields,
  rejectField,
  rejectValue,
  type FieldResult,
  type FormResult,
} from '@/ui/form/field-result';
import { parseNumberInput, toNumberInput, type NumberInput } from '@/ui/form/number-field';

export const REPEAT_MODES = ['daily', 'weekdays', 'interval'] as const;
export const END_MODES = ['never', 'days', 'doses'] as const;

export interface ScheduleValues {
  times: string[];
  repeat: (typeof REPEAT_MODES)[number];
  weekdays: number[];
  intervalDays: NumberInput;
  startDate: string;
  firstTime: string | null;
  end: (typeof END_MODES)[number];
  courseLength: NumberInput;
  windowLeadMinutes: NumberInput;
}

export function toScheduleValues(
  schedule: Partial<MedicationSchedule>,
  formatter: Formatter,
): ScheduleValues {
  const {
    times = [''],
    weekdays,
    intervalDays,
    startDate = formatter.today,
    firstTime = null,
    dayCount,
    doseCount,
  } = schedule;
  const repeatWithoutWeekdays = intervalDays === undefined ? 'daily' : 'interval';
  const endWithoutDays = doseCount === undefined ? 'never' : 'doses';
  return {
    times,
    repeat: weekdays ? 'weekdays' : repeatWithoutWeekdays,
    weekdays: weekdays ?? [],
    intervalDays: toNumberInput(intervalDays, formatter),
    startDate,
    firstTime,
    end: dayCount === undefined ? endWithoutDays : 'days',
    courseLength: toNumberInput(dayCount ?? doseCount, formatter),
    windowLeadMinutes: toNumberInput(schedule.windowLeadMinutes ?? DEFAULT_WINDOW_LEAD_MINUTES, formatter),
  };
}

function parseTimes(times: string[]): FieldResult<LocalTime[]> {
  if (times.includes('')) return rejectValue(medicationMessages.requiredTimes);
  return new Set(times).size < times.length
    ? rejectValue(medicationMessages.repeatedTimes)
    : acceptValue([...times].sort());
}

function parseWeekdays(weekdays: number[]): FieldResult<number[]> {
  return weekdays.length === 0 ? rejectValue(medicationMessages.requiredWeekdays) : acceptValue(weekdays);
}

export function parseScheduleValues(
  values: ScheduleValues,
  formatter: Formatter,
): FormResult<MedicationSchedule> {
  const { repeat, end } = values;
  const unset = acceptValue(undefined);
  return combineFields(
    {
      times: parseTimes(values.times),
      weekdays: repeat === 'weekdays' ? parseWeekdays(values.weekdays) : unset,
      intervalDays:
        repeat === 'interval' ? parseNumberInput(values.intervalDays, INTERVAL_DAYS_RULE, formatter) : unset,
      startDate: parseDateInput(values.startDate),
      courseLength:
        end === 'never' ? unset : parseNumberInput(values.courseLength, COURSE_LENGTH_RULE, formatter),
      windowLeadMinutes: parseNumberInput(values.windowLeadMinutes, WINDOW_LEAD_RULE, formatter),
    },
    ({ courseLength, ...fields }) => {
      // A longer lead would put a dose given on time into the window of the next one.
      const gapMinutes = getShortestGapMinutes(fields);
      if (fields.windowLeadMinutes >= gapMinutes)
        return rejectField('windowLeadMinutes', medicationMessages.windowLeadTooLong(gapMinutes));
      const firstTime = fields.times.find((time) => time === values.firstTime);
      return acceptValue({ ...fields, firstTime, [end === 'days' ? 'dayCount' : 'doseCount']: courseLength });
    },
  );
}
