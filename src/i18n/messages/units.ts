import type { Age } from '@/domain/profile';
import type { TemperatureUnit } from '@/domain/temperature';
import type { WaterUnit } from '@/domain/water';
import type { WeightEntryUnit } from '@/domain/weight';

/** Applies English plural rules. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export const unitMessages = {
  temperature: { C: '°C', F: '°F' } satisfies Record<TemperatureUnit, string>,
  weight: { kg: 'kg', lb: 'lb', lbOz: 'lb and oz' } satisfies Record<WeightEntryUnit, string>,
  water: { ml: 'ml', floz: 'fl oz' } satisfies Record<WaterUnit, string>,
  ounce: 'oz',
  kilocalorie: 'kcal',
  hour: 'h',
  minute: 'min',
  quantity: (value: string, unit: string): string => `${value} ${unit}`,
  enteredAs: (value: string): string => `Entered as ${value}`,
  poundsAndOunces: (pounds: string, ounces: string): string => `${pounds} lb ${ounces} oz`,
  duration: (hours: number, minutes: number): string => {
    if (hours === 0) return `${minutes} min`;
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
  },
  days: (count: number): string => formatCount(count, 'day'),
  age: (age: Age): string => {
    if ('days' in age) return formatCount(age.days, 'day');
    if (age.years < 2) return formatCount(age.years * 12 + age.months, 'month');
    if (age.years >= 12 || age.months === 0) return formatCount(age.years, 'year');
    return `${formatCount(age.years, 'year')} ${formatCount(age.months, 'month')}`;
  },
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'Just now',
  ago: (duration: string): string => `${duration} ago`,
  fromNow: (duration: string): string => `In ${duration}`,
  atToday: (time: string): string => `at ${time}`,
  atYesterday: (time: string): string => `yesterday at ${time}`,
  atTomorrow: (time: string): string => `tomorrow at ${time}`,
  atDate: (date: string, time: string): string => `on ${date} at ${time}`,
  dateTime: (date: string, time: string): string => `${date}, ${time}`,
  range: (start: string, end: string): string => (start === end ? start : `${start} – ${end}`),
};
