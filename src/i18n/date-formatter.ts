import { parseDate, startOfWeek } from '@internationalized/date';

import { addDays, countDaysBetween, getWeekday } from '@/domain/local-date';
import {
  DAY_MS,
  floorToMinute,
  splitDuration,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@/domain/time';
import { toLocalDate, toLocalDateTime } from '@/domain/zoned-time';
import type { DeviceLocale } from '@/ports/locale-provider';

import { formatWallClock } from './intl-cache';
import { unitMessages } from './messages/units';

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

/** Joins the facts that are present into one line. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Formats dates, times and durations for one locale, relative to `now`. */
export class DateFormatter {
  readonly today: LocalDate;

  constructor(
    readonly locale: DeviceLocale,
    private readonly now: Instant,
  ) {
    this.today = toLocalDate(now, locale.timeZone);
  }

  /** Returns 0 for Sunday through 6 for Saturday. */
  getFirstWeekday(): number {
    return getWeekday(startOfWeek(parseDate(REFERENCE_SUNDAY), this.locale.languageTag).toString());
  }

  formatLocalTime(time: LocalTime): string {
    const options: Intl.DateTimeFormatOptions = this.locale.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
    return formatWallClock(`${REFERENCE_SUNDAY}T${time}Z`, this.locale.languageTag, options);
  }

  formatTime(instant: Instant): string {
    return this.formatLocalTime(toLocalDateTime(instant, this.locale.timeZone).time);
  }

  formatDateParts(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
    return formatWallClock(date, this.locale.languageTag, { ...options, calendar: 'gregory' });
  }

  /** "3 Mar 2025". */
  formatFullDate(date: LocalDate): string {
    return this.formatDateParts(date, { day: 'numeric', month: 'short', year: 'numeric' });
  }

  /** "3 Mar", with the year if it is not the current one. */
  formatDate(date: LocalDate, weekday?: 'short'): string {
    const year = date.slice(0, 4) === this.today.slice(0, 4) ? undefined : 'numeric';
    return this.formatDateParts(date, { weekday, day: 'numeric', month: 'short', year });
  }

  formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
    return unitMessages.range(this.formatDate(startDate), this.formatDate(endDate));
  }

  /** "Today", "Yesterday" or "Mon 3 Mar". */
  formatDay(date: LocalDate): string {
    if (date === this.today) return unitMessages.today;
    return countDaysBetween(date, this.today) === 1 ? unitMessages.yesterday : this.formatDate(date, 'short');
  }

  formatWeekday(weekday: number, width: 'narrow' | 'short'): string {
    return this.formatDateParts(addDays(REFERENCE_SUNDAY, weekday), { weekday: width });
  }

  /** "Mon 3 Mar, 14:00". */
  formatDateTime(instant: Instant): string {
    const { date, time } = toLocalDateTime(instant, this.locale.timeZone);
    return unitMessages.dateTime(this.formatDate(date, 'short'), this.formatLocalTime(time));
  }

  /** "at 14:00", with the day if it is not today: "tomorrow at 08:00". */
  formatAtTime(instant: Instant): string {
    const date = toLocalDate(instant, this.locale.timeZone);
    const time = this.formatTime(instant);
    const formatNearbyDay = [unitMessages.atYesterday, unitMessages.atToday, unitMessages.atTomorrow][
      countDaysBetween(this.today, date) + 1
    ];
    return formatNearbyDay?.(time) ?? unitMessages.atDate(this.formatDate(date, 'short'), time);
  }

  formatDuration(durationMs: number, roundMinutes?: (minutes: number) => number): string {
    const { hours, minutes } = splitDuration(durationMs, roundMinutes);
    return unitMessages.duration(hours, minutes);
  }

  /** The time left until `instant`, rounded up. */
  formatCountdown(instant: Instant): string {
    return this.formatDuration(instant - this.now, Math.ceil);
  }

  /** "47 min ago", or "3 days ago" from 48 hours on. */
  formatElapsed(instant: Instant): string {
    const elapsedMs = this.now - floorToMinute(instant);
    if (elapsedMs < 0) return unitMessages.fromNow(this.formatCountdown(instant));
    if (elapsedMs === 0) return unitMessages.justNow;
    return unitMessages.ago(
      elapsedMs < 2 * DAY_MS
        ? this.formatDuration(elapsedMs)
        : unitMessages.days(Math.floor(elapsedMs / DAY_MS)),
    );
  }

  /** "47 min ago · 02:13", with the date from 24 hours on. */
  formatElapsedAndTime(instant: Instant): string {
    return joinDetails(
      this.formatElapsed(instant),
      this.now - instant < DAY_MS ? this.formatTime(instant) : this.formatDateTime(instant),
    );
  }
}
