import Droplet from 'lucide-react-native/icons/droplet';

import { listWaterTotals } from '@/db/daily-totals';
import { waterRepository } from '@/db/repositories';
import { getTrailingDateRange } from '@/domain/local-date';
import { fromMilliliters } from '@/domain/water';
import { waterMessages } from '@/i18n/messages/water';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

import { WaterCard } from './water-card';

export const waterTracker = defineTracker({
  id: 'water',
  title: waterMessages.title,
  addLabel: waterMessages.add,
  icon: Droplet,
  accent: 'sky',
  repository: waterRepository,
  isInTimeline: true,
  describeEntry: ({ amountMl }, { formatter, settings }) => ({
    value: formatter.formatWater(fromMilliliters(amountMl, settings.waterUnit)),
  }),
  loadSummary: (db, { profileId, today, settings }) =>
    listWaterTotals(db, profileId, getTrailingDateRange(today, 1), settings.waterUnit),
  Card: WaterCard,
  Screen: createLazyComponent(() => import('./water-screen'), 'WaterScreen'),
  Form: createLazyComponent(() => import('./water-form'), 'WaterForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
