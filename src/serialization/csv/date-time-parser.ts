import { fromEpochDay, isLocalDate } from '@/domain/local-date';
import { normalizeDigits } from '@/domain/number-parser';
import { DAY_MS, HOUR_MS, MINUTE_MS, type LocalDate } from '@/domain/time';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** One way to read a date. `order` is unset if the spelling itself fixes the order. */
export interface DateCandidate {
  date: LocalDate;
  order?: DateOrder;
}

export interface DateTimeParts {
  /** Empty if the cell holds only a time. */
  dateText: string;
  /** Milliseconds since midnight. */
  timeMs?: number;
  offsetMs?: number;
  /** The convention on which this reading relies. */
  assumption?: 'serialDate' | 'twentyFourHourClock';
}

const MAX_TEXT_LENGTH = 80;
/** The spreadsheet serial number of 1970-01-01. */
const EPOCH_SERIAL_NUMBER = 25_569;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');

const OFFSET_PATTERN = /^(?:z|utc|gmt|(?:utc|gmt)? ?([+-])(\d\d?)(?::?([0-5]\d))?)$/;
const TIME_PATTERN =
  /(^|[ ,]|\dt)(\d\d?)(?:[:.h]([0-5]\d)(?::([0-5]\d)(?:[.,](\d{1,9}))?)?|(?= ?[ap]\.? ?m))(?: ?([ap])(?:\.? ?m\.?)?)?(?: ?(z|(?:utc|gmt)(?:[+-][\d:]+)?|[+-]\d[\d:]*))?$/;
const DATE_FILLER_PATTERN = /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|of|at)\b/g;

function normalizeDateText(text: string): string {
  const asciiText = /[^ -~]/.test(text)
    ? normalizeDigits(text.normalize('NFKC')).replace(/[−–]/g, '-')
    : text;
  return asciiText.toLowerCase();
}

/** Parses `Z`, `+01:00`, `-0500` or `UTC+1`. Returns undefined for any other text. */
export function parseUtcOffset(text: string): number | undefined {
  const match = OFFSET_PATTERN.exec(normalizeDateText(text));
  if (!match) return undefined;
  const [, sign, hours = 0, minutes = 0] = match;
  const magnitudeMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
  if (magnitudeMs > 15 * HOUR_MS) return undefined;
  return sign === '-' ? 0 - magnitudeMs : magnitudeMs;
}

function splitEpochMs(epochMs: number): DateTimeParts {
  const epochDay = Math.floor(epochMs / DAY_MS);
  return { dateText: fromEpochDay(epochDay), timeMs: epochMs - epochDay * DAY_MS };
}

/** Parses Unix time in seconds or milliseconds, or a spreadsheet's serial number. */
function parseTimestamp(text: string): DateTimeParts | undefined {
  const [, integerText = '', fractionText] = /^(\d+)(?:[.,](\d+))?$/.exec(text) ?? [];
  const value = Number(`${integerText}.${fractionText ?? 0}`);
  if (integerText.length === 13) return { ...splitEpochMs(Math.round(value)), offsetMs: 0 };
  if (integerText.length === 10) return { ...splitEpochMs(Math.round(value * 1000)), offsetMs: 0 };
  // Below 25569 (1970), five digits are more likely a date without separators.
  if (integerText.length !== 5 || value < EPOCH_SERIAL_NUMBER) return undefined;
  const { dateText, timeMs } = splitEpochMs(Math.round((value - EPOCH_SERIAL_NUMBER) * 86_400) * 1000);
  return { dateText, timeMs: fractionText === undefined ? undefined : timeMs, assumption: 'serialDate' };
}

/** Separates a trailing time and UTC offset from the date. Returns undefined if either is invalid. */
export function splitDateTime(cellText: string): DateTimeParts | undefined {
  if (cellText.length > MAX_TEXT_LENGTH) return undefined;
  const text = normalizeDateText(cellText);
  const match = TIME_PATTERN.exec(text);
  if (!match) return parseTimestamp(text) ?? { dateText: text };

  const [, prefix = '', hourText = '', minutes = 0, seconds, fraction = '', meridiem, offsetText] = match;
  const dateText = text.slice(0, match.index + Math.max(0, prefix.length - 1));
  const offsetMs = offsetText === undefined ? undefined : parseUtcOffset(offsetText);
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23) || (offsetText !== undefined && offsetMs === undefined)) return undefined;
  // `0.25` can be a fraction of a day, and `10:00-11:00` is a time range rather than a time with an offset.
  if (text.startsWith('0.') || (offsetText?.startsWith('-') && !seconds && dateText === '')) return undefined;

  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const milliseconds = Number(seconds ?? 0) * 1000 + Number(fraction.padEnd(3, '0').slice(0, 3));
  return {
    dateText,
    timeMs: hourOfDay * HOUR_MS + Number(minutes) * MINUTE_MS + milliseconds,
    offsetMs,
    assumption: !meridiem && hourText.length === 1 ? 'twentyFourHourClock' : undefined,
  };
}

/** Returns the date as a single candidate, or none if it does not exist. Years 69 to 99 are 19xx. */
function toCandidates(year: string, month: string, day: string, order?: DateOrder): DateCandidate[] {
  const century = Number(year) < 69 ? '20' : '19';
  const date = `${year.length === 2 ? century : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? [{ date, order }] : [];
}

/** Lists the dates that `dateText`, from `splitDateTime`, can denote. */
export function listDateCandidates(dateText: string, today: LocalDate): DateCandidate[] {
  const tokens = dateText
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .replace(DATE_FILLER_PATTERN, '')
    .split(/[ ,./年月日-]+/)
    .filter(Boolean);
  if (tokens.length !== 3) return [];
  const [first = '', second = '', third = ''] = tokens.map((token) => {
    const monthIndex = token.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(token));
    return monthIndex < 0 ? token : String(monthIndex + 1);
  });
  if (first.length === 4) return third === tokens[2] ? toCandidates(first, second, third) : [];
  if (first !== tokens[0]) return toCandidates(third, first, second);
  if (second !== tokens[1]) return toCandidates(third, second, first);
  return [
    ...toCandidates(third, second, first, 'dmy'),
    ...toCandidates(third, first, second, 'mdy'),
    ...toCandidates(first, second, third, 'ymd').filter(({ date }) => date <= today),
  ];
}
