import { fromEpochDay } from '@/domain/local-date';
import { DAY_MS, floorToMinute, type Instant, type LocalDate } from '@/domain/time';
import { getUtcOffsetMs, listPossibleInstants, toLocalDateTime } from '@/domain/zoned-time';

import { memoizeFunction } from './memoize';

/** Converts many times in one zone. It consults `Intl` once per day of data, except around a clock change. */
export class TimeZoneCache {
  private readonly getDayOffsetMs = memoizeFunction((epochDay: number) =>
    getUtcOffsetMs(epochDay * DAY_MS, this.timeZone),
  );
  private readonly formatEpochDay = memoizeFunction(fromEpochDay);

  constructor(readonly timeZone: string) {}

  getOffsetMs(instant: Instant): number {
    return this.findConstantOffsetMs(instant, 0) ?? getUtcOffsetMs(instant, this.timeZone);
  }

  toLocalDate(instant: Instant): LocalDate {
    return this.formatEpochDay(Math.floor((instant + this.getOffsetMs(instant)) / DAY_MS));
  }

  /** Like `listPossibleInstants`. `wallClockMs` is the local date and time, read as if it were UTC. */
  listInstants(wallClockMs: number): Instant[] {
    const offsetMs = this.findConstantOffsetMs(wallClockMs, 1);
    if (offsetMs !== undefined) return [wallClockMs - offsetMs];
    return listPossibleInstants(toLocalDateTime(wallClockMs, 'UTC'), this.timeZone).map(
      (instant) => instant + wallClockMs - floorToMinute(wallClockMs),
    );
  }

  /** Returns undefined if the offset changes on the UTC day of `instant` or within `marginDays` of it. */
  private findConstantOffsetMs(instant: Instant, marginDays: number): number | undefined {
    const epochDay = Math.floor(instant / DAY_MS);
    const offsetMs = this.getDayOffsetMs(epochDay - marginDays);
    return offsetMs === this.getDayOffsetMs(epochDay + 1 + marginDays) ? offsetMs : undefined;
  }
}
