import type { Preferences } from '@/domain/settings';
import { fromCelsius, type TemperatureUnit } from '@/domain/temperature';
import type { Instant } from '@/domain/time';
import { fromKilograms, getWeightDisplayUnit, toPoundsAndOunces, type WeightEntry } from '@/domain/weight';
import type { DeviceLocale } from '@/ports/locale-provider';

import { DateFormatter } from './date-formatter';
import { formatDecimal } from './intl-cache';
import { unitMessages } from './messages/units';

/** Adds numbers, and quantities in the preferred units, to `DateFormatter`. */
export class Formatter extends DateFormatter {
  constructor(
    locale: DeviceLocale,
    now: Instant,
    private readonly units: Pick<Preferences, 'tempUnit' | 'weightUnit' | 'waterUnit'>,
  ) {
    super(locale, now);
  }

  /** Writes a leading zero and no trailing one (0.5 and 5), since .5 and 5.0 are misread tenfold. */
  formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
    return formatDecimal(value, this.locale.languageTag, options);
  }

  formatQuantity(value: number, unit: string, options?: Intl.NumberFormatOptions): string {
    return unitMessages.quantity(this.formatNumber(value, options), unit);
  }

  /** Formats `value`, which is already in `unit`. */
  formatDegrees(value: number, unit: TemperatureUnit = this.units.tempUnit): string {
    return this.formatQuantity(value, unitMessages.temperature[unit], { minimumFractionDigits: 1 });
  }

  formatTemperature(valueC: number, unit: TemperatureUnit = this.units.tempUnit): string {
    return this.formatDegrees(fromCelsius(valueC, unit), unit);
  }

  formatWeight(
    { valueKg, enteredUnit }: Pick<WeightEntry, 'valueKg' | 'enteredUnit'>,
    unit = getWeightDisplayUnit(enteredUnit, this.units.weightUnit),
  ): string {
    if (unit !== 'lbOz') return this.formatQuantity(fromKilograms(valueKg, unit), unitMessages.weight[unit]);
    const { pounds, ounces } = toPoundsAndOunces(valueKg);
    if (pounds === 0) return this.formatQuantity(ounces, unitMessages.ounce);
    return unitMessages.poundsAndOunces(this.formatNumber(pounds), this.formatNumber(ounces));
  }

  /** Formats `value`, which is already in the preferred water unit. */
  formatWater(value: number): string {
    return this.formatQuantity(value, unitMessages.water[this.units.waterUnit]);
  }
}
