import type { ComponentType } from 'react';

import type { AppWindow } from './app-window';
import type { Calendar } from './calendar';
import type { Clock } from './clock';
import type { DatabaseConnection } from './database-connection';
import type { DateTimeInputProps } from './date-time-input';
import type { FileExporter, FilePicker } from './files';
import type { LocaleProvider } from './locale-provider';
import type { Printer } from './printer';

/** Everything that the app needs from its platform. Each entry point passes its own to `createApp`. */
export interface AppDependencies {
  openConnection(): Promise<DatabaseConnection>;
  /** Returns a random UUID. */
  generateId(): string;
  clock: Clock;
  localeProvider: LocaleProvider;
  appWindow: AppWindow;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  printer: Printer;
  calendar: Calendar;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
