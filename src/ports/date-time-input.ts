import type { TextStyle } from 'react-native';

/** Props of the platform's own date or time picker. Values are wall-clock text, free of any time zone. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`; empty if unset. */
  value: string;
  /** Where the picker opens while `value` is empty. */
  initialValue: string;
  /** The formatted `value`, for platforms whose picker opens from a button. */
  displayText: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  style: TextStyle;
  onChange(value: string): void;
}
