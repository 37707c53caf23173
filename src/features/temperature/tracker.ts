import Thermometer from 'lucide-react-native/icons/thermometer';

import { temperatureRepository } from '@/db/repositories';
import { describeReading } from '@/i18n/describe-temperature';
import { temperatureMessages } from '@/i18n/messages/temperature';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

import { TemperatureCard } from './temperature-card';

export const temperatureTracker = defineTracker({
  id: 'temperature',
  title: temperatureMessages.title,
  addLabel: temperatureMessages.add,
  icon: Thermometer,
  accent: 'slate',
  repository: temperatureRepository,
  isInTimeline: true,
  describeEntry: describeReading,
  loadSummary: (db, { profileId }) => temperatureRepository.listLatest(db, profileId, 2),
  Card: TemperatureCard,
  Screen: createLazyComponent(() => import('./temperature-screen'), 'TemperatureScreen'),
  Form: createLazyComponent(() => import('./temperature-form'), 'TemperatureForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
