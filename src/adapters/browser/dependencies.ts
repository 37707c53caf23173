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
    openConnection: openBrowserConnection,
    appWindow: browserAppWindow,
    fileExporter: browserFileExporter,
    filePicker: browserFilePicker,
    printer: browserPrinter,
    calendar: browserCalendar,
    DateTimeInput: BrowserDateTimeInput,
  };
}
