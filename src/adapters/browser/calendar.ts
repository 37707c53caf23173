import type { Calendar } from '@/ports/calendar';

import { browserFileExporter } from './files';

export const browserCalendar: Calendar = {
  async addEvents(request) {
    const { serializeCalendar } = await import('@/serialization/calendar-file');
    const chunks = [new TextEncoder().encode(serializeCalendar(request))];
    await browserFileExporter.exportFile({ name: 'reminder.ics', mimeType: 'text/calendar', chunks });
  },
};
