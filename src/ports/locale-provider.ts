import type { DeviceUnits } from '@/domain/settings';

export interface DeviceLocale extends DeviceUnits {
  /** A BCP 47 tag. */
  languageTag: string;
  /** An IANA time zone name. */
  timeZone: string;
  uses24HourClock: boolean;
}

export interface LocaleProvider {
  /** Returns the current values, which can change while the app runs. */
  getLocale(): DeviceLocale;
}
