import type { AppDependencies } from '@/ports/app-dependencies';

import { commonDependencies } from '../common-dependencies';
import { browserAppWindow } from './app-window';
import { browserCalendar } from './calendar';
import { BrowserDateTimeInput } from './date-time-input';
import { browserFileExporter, browserFilePicker } from './files';
import { openBrowserConnection } from './open-connection';
import { browserPrinter } from './printer';

export function createDependencies(): AppDependencies {
  return {
    ...commonDependencies,
    localeProvider: {
      // In a browser, react-native-localize keeps the time zone in which the page was loaded.
      getLocale: () => ({
        ...commonDependencies.localeProvider.getLocale(),
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
    },
    openConnection: openBrowserConnection,
    appWindow: browserAppWindow,
    fileExporter: browserFileExporter,
    filePicker: browserFilePicker,
    printer: browserPrinter,
    calendar: browserCalendar,
    DateTimeInput: BrowserDateTimeInput,
  };
}
