import Moon from 'lucide-react-native/icons/moon';

import { joinDetails } from '@/i18n/date-formatter';
import { sleepMessages } from '@/i18n/messages/sleep';
import { unitMessages } from '@/i18n/messages/units';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

import { loadLastNight, SleepCard } from './sleep-card';
import { sleepRepository } from './sleep-queries';

export const sleepTracker = defineTracker({
  id: 'sleep',
  title: sleepMessages.title,
  addLabel: sleepMessages.add,
  icon: Moon,
  accent: 'indigo',
  repository: sleepRepository,
  describeEntry: ({ startAt, endAt, quality, nightDate }, { formatter }) => ({
    value: formatter.formatDuration(endAt - startAt),
    badge: nightDate === null ? { label: sleepMessages.nap } : undefined,
    detail: joinDetails(
      unitMessages.range(formatter.formatTime(startAt), formatter.formatTime(endAt)),
      quality !== null && sleepMessages.qualityRating(quality),
    ),
  }),
  loadSummary: loadLastNight,
  Card: SleepCard,
  Screen: createLazyComponent(() => import('./sleep-screen'), 'SleepScreen'),
  Form: createLazyComponent(() => import('./sleep-form'), 'SleepForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
