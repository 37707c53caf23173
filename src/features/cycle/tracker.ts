import CalendarHeart from 'lucide-react-native/icons/calendar-heart';

import { cycleMessages } from '@/i18n/messages/cycle';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

import { CycleCard } from './cycle-card';
import { cycleRepository, ESTIMATE_PERIOD_COUNT } from './cycle-queries';
import { describePeriod } from './describe-cycle';

export const cycleTracker = defineTracker({
  id: 'cycle',
  title: cycleMessages.title,
  addLabel: cycleMessages.add,
  icon: CalendarHeart,
  accent: 'plum',
  repository: cycleRepository,
  describeEntry: describePeriod,
  loadSummary: (db, { profileId }) => cycleRepository.listLatest(db, profileId, ESTIMATE_PERIOD_COUNT),
  isShownByDefault: (periods, { profile }) => profile.sex === 'female' || periods.length > 0,
  Card: CycleCard,
  Screen: createLazyComponent(() => import('./cycle-screen'), 'CycleScreen'),
  Form: createLazyComponent(() => import('./period-form'), 'PeriodForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
