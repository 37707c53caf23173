import {
  addDays,
  addMonths,
  fromEpochDay,
  getStartOfMonth,
  listDates,
  toEpochDay,
} from '@/domain/local-date';
import { isInRange, type NumberRange } from '@/domain/math';
import { fromMinuteOfDay, HOUR_MS, MINUTES_PER_DAY, type LocalDate } from '@/domain/time';
import { getStartOfDay, listPossibleInstants, toLocalDate } from '@/domain/zoned-time';

import type { DateFormatter } from './date-formatter';

interface AxisTick {
  x: number;
  label: string;
}

const HOUR_STEPS = [0.25, 0.5, 1, 2, 3, 4, 6, 8, 12];
const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240];
const MEAN_MONTH_DAYS = 30.4;
const MAX_MONTH_STEP = 600;
/** This many bare day numbers fit in the width of one full label. */
const MAX_COMPACT_DENSITY = 1.6;
const DAY_FORMAT: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };

function listMonthTicks(
  startDate: LocalDate,
  endDate: LocalDate,
  monthStep: number,
  formatter: DateFormatter,
): AxisTick[] {
  const ticks: AxisTick[] = [];
  const firstMonth = addMonths(getStartOfMonth(addDays(startDate, -1)), 1);
  const monthIndex = Number(firstMonth.slice(0, 4)) * 12 + Number(firstMonth.slice(5, 7)) - 1;
  const alignment = (monthStep - (monthIndex % monthStep)) % monthStep;
  for (let date = addMonths(firstMonth, alignment); date <= endDate; date = addMonths(date, monthStep)) {
    const label = formatter.formatDateParts(
      date,
      date.endsWith('-01-01') ? { year: 'numeric' } : { month: 'short' },
    );
    ticks.push({ x: toEpochDay(date), label });
  }
  return ticks;
}

/** Lists the ticks of an axis in epoch days that has room for `maxCount` full labels. */
export function listDateTicks(
  { min, max }: NumberRange,
  maxCount: number,
  formatter: DateFormatter,
): AxisTick[] {
  const range = { startDate: fromEpochDay(Math.ceil(min)), endDate: fromEpochDay(Math.floor(max)) };
  const minStepDays = (max - min) / maxCount;
  const isCompact = minStepDays > 1 && minStepDays <= MAX_COMPACT_DENSITY;
  const dayStep = isCompact ? 1 : DAY_STEPS.find((step) => step >= minStepDays);
  if (dayStep === undefined) {
    const monthStep = MONTH_STEPS.find((step) => step * MEAN_MONTH_DAYS >= minStepDays) ?? MAX_MONTH_STEP;
    return listMonthTicks(range.startDate, range.endDate, monthStep, formatter);
  }
  // Epoch day 3 was a Sunday, so weekly ticks fall on the locale's first weekday.
  const anchorDay = 3 + formatter.getFirstWeekday();
  return listDates(range)
    .filter((date) => (toEpochDay(date) - anchorDay) % dayStep === 0)
    .map((date, index) => {
      const format = isCompact && !date.endsWith('-01') ? { day: DAY_FORMAT.day } : DAY_FORMAT;
      // The first label has the month and, unless it is the current one, the year.
      const label = index === 0 ? formatter.formatDate(date) : formatter.formatDateParts(date, format);
      return { x: toEpochDay(date), label };
    });
}

/** Lists about `maxCount` ticks, or fewer, at round local times for an axis in epoch milliseconds. */
export function listTimeTicks(domain: NumberRange, maxCount: number, formatter: DateFormatter): AxisTick[] {
  const { timeZone } = formatter.locale;
  const startDate = toLocalDate(Math.floor(domain.min), timeZone);
  const endDate = toLocalDate(Math.ceil(domain.max), timeZone);
  const hourStep = HOUR_STEPS.find((step) => step * HOUR_MS >= (domain.max - domain.min) / maxCount);
  if (hourStep === undefined) {
    // The tick of `startDate` is its midnight, which is usually before `domain.min`.
    const offset = getStartOfDay(startDate, timeZone) < domain.min ? 0.5 : 0;
    const days = { min: toEpochDay(startDate) + offset, max: toEpochDay(endDate) + offset };
    return listDateTicks(days, maxCount, formatter)
      .map(({ x, label }) => ({ x: getStartOfDay(fromEpochDay(x), timeZone), label }))
      .filter(({ x }) => isInRange(x, domain));
  }
  const ticks: AxisTick[] = [];
  for (const date of listDates({ startDate, endDate })) {
    for (let minute = 0; minute < MINUTES_PER_DAY; minute += hourStep * 60) {
      const time = fromMinuteOfDay(minute);
      const [x] = listPossibleInstants({ date, time }, timeZone);
      if (x === undefined || !isInRange(x, domain)) continue;
      ticks.push({
        x,
        label: minute === 0 ? formatter.formatDateParts(date, DAY_FORMAT) : formatter.formatLocalTime(time),
      });
    }
  }
  return ticks;
}
