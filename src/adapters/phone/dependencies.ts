import { getRandomValues } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppDependencies } from '@/ports/app-dependencies';

import { commonDependencies } from '../common-dependencies';
import { DATABASE_NAME, openSqliteConnection } from '../sqlite-connection';
import { phoneAppWindow } from './app-window';
import { phoneCalendar } from './calendar';
import { PhoneDateTimeInput } from './date-time-input';
import { deleteTemporaryFiles, phoneFileExporter, phoneFilePicker } from './files';
import { phonePrinter } from './printer';

export function createDependencies(): AppDependencies {
  void preventAutoHideAsync();
  deleteTemporaryFiles();
  // Hermes has no Web Crypto, and backup encryption draws its keys from this one function of it.
  (globalThis as { crypto?: object }).crypto ??= { getRandomValues };
  return {
    ...commonDependencies,
    openConnection: () => openSqliteConnection(DATABASE_NAME),
    appWindow: phoneAppWindow,
    fileExporter: phoneFileExporter,
    filePicker: phoneFilePicker,
    printer: phonePrinter,
    calendar: phoneCalendar,
    DateTimeInput: PhoneDateTimeInput,
  };
}
