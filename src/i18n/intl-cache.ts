// Constructing an Intl formatter costs far more than using one, so each is constructed once.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

function getOrCreate<T>(cache: Map<string, T>, key: string, create: () => T): T {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

/** Formats ISO 8601 wall-clock text. The formatter runs in UTC, so no time zone can shift the value. */
export function formatWallClock(
  isoText: string,
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const create = (): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  return getOrCreate(dateTimeFormats, languageTag + JSON.stringify(options), create).format(
    Date.parse(isoText),
  );
}

export function formatDecimal(value: number, languageTag: string, options: Intl.NumberFormatOptions): string {
  const create = (): Intl.NumberFormat => new Intl.NumberFormat(languageTag, options);
  return getOrCreate(numberFormats, languageTag + JSON.stringify(options), create).format(value);
}
