import { randomUUID } from 'expo-crypto';
import {
  getLocales,
  getTemperatureUnit,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

import type { AppDependencies } from '@/ports/app-dependencies';

/** The adapters that are the same on phones and in browsers. */
export const commonDependencies: Pick<AppDependencies, 'generateId' | 'clock' | 'localeProvider'> = {
  generateId: randomUUID,
  clock: { getNow: () => Date.now() },
  localeProvider: {
    getLocale: () => ({
      languageTag: getLocales()[0]?.languageTag ?? 'en',
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
      tempUnit: getTemperatureUnit() === 'fahrenheit' ? 'F' : 'C',
      usesMetricSystem: usesMetricSystem(),
    }),
  },
};
