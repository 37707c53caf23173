import { memoizeFunction } from '@/domain/memoize';

/** Constructing an Intl formatter costs far more than using one, so each is constructed once. */
function cacheFormats<Options, Format>(
  Constructor: new (languageTag: string, options: Options) => Format,
): (languageTag: string, options: Options) => Format {
  const getFormat = memoizeFunction(
    (key: string) => new Constructor(...(JSON.parse(key) as [string, Options])),
  );
  return (...parameters) => getFormat(JSON.stringify(parameters));
}

const getDateTimeFormat = cacheFormats(Intl.DateTimeFormat);
const getNumberFormat = cacheFormats(Intl.NumberFormat);

/** Formats ISO 8601 wall-clock text. The formatter runs in UTC, so no time zone can shift the value. */
export function formatWallClock(
  isoText: string,
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return getDateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }).format(Date.parse(isoText));
}

export function formatDecimal(value: number, languageTag: string, options: Intl.NumberFormatOptions): string {
  return getNumberFormat(languageTag, options).format(value);
}
