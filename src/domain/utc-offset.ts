import { memoizeFunction } from './memoize';
import { DAY_MS, type Instant } from './time';

/**
 * `@internationalized/date` is not used here. It answers from `Date` for the zone in which the app started,
 * which is wrong after travel, and from `formatToParts` for the others, which is unreliable in Hermes on iOS.
 */
function createOffsetReader(timeZone: string): (instant: Instant) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  const readOffset = (instant: Instant): number => {
    const [month = 0, day, year = 0, hour = 0, ...rest] = format.format(instant).split(/\D+/).map(Number);
    // Some engines write midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, ...rest) - Math.floor(instant / 1000) * 1000;
  };
  const readDayOffset = memoizeFunction((epochDay: number) => readOffset(epochDay * DAY_MS));
  return (instant) => {
    const epochDay = Math.floor(instant / DAY_MS);
    const offset = readDayOffset(epochDay);
    return offset === readDayOffset(epochDay + 1) ? offset : readOffset(instant);
  };
}

const getOffsetReader = memoizeFunction(createOffsetReader);

/** Returns local time minus UTC. `Intl` is slow, so a UTC day without a clock change is read only once. */
export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  return getOffsetReader(timeZone)(instant);
}
