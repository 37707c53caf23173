import {
  getTemperatureDirection,
  isFever,
  type FeverRule,
  type TemperatureEntry,
} from '@/domain/temperature';

import { joinDetails } from './date-formatter';
import type { Formatter } from './formatter';
import { temperatureMessages } from './messages/temperature';
import { unitMessages } from './messages/units';

interface ReadingDescription {
  value: string;
  badge?: { label: string; tone: 'danger' };
  detail: string;
}

interface ReadingContext {
  formatter: Formatter;
  settings: FeverRule;
}

export function describeReading(
  { valueC, enteredUnit, site, note }: TemperatureEntry,
  { formatter, settings }: ReadingContext,
): ReadingDescription {
  return {
    value: formatter.formatTemperature(valueC),
    badge: isFever(valueC, settings) ? { label: temperatureMessages.fever, tone: 'danger' } : undefined,
    detail: joinDetails(
      site && temperatureMessages.sites[site],
      enteredUnit !== settings.tempUnit &&
        unitMessages.enteredAs(formatter.formatTemperature(valueC, enteredUnit)),
      note,
    ),
  };
}

/** Describes the first of `readings`, which are newest first, with its time and its direction. */
export function describeLatestReading(
  [latest, previous]: readonly TemperatureEntry[],
  context: ReadingContext,
): ReadingDescription | undefined {
  if (!latest) return undefined;
  const { formatter, settings } = context;
  const direction = getTemperatureDirection(latest, previous, settings.tempUnit);
  return {
    ...describeReading(latest, context),
    detail: joinDetails(
      formatter.formatElapsedAndTime(latest.takenAt),
      previous &&
        direction &&
        temperatureMessages.directions[direction](formatter.formatTemperature(previous.valueC)),
    ),
  };
}
