import Weight from 'lucide-react-native/icons/weight';

import { weightRepository } from '@/db/repositories';
import { getWeightDisplayUnit } from '@/domain/weight';
import { joinDetails } from '@/i18n/date-formatter';
import { unitMessages } from '@/i18n/messages/units';
import { weightMessages } from '@/i18n/messages/weight';
import { LatestEntryCard } from '@/tracker/tracker-card';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

export const weightTracker = defineTracker({
  id: 'weight',
  title: weightMessages.title,
  addLabel: weightMessages.add,
  icon: Weight,
  accent: 'violet',
  repository: weightRepository,
  describeEntry(entry, { formatter, settings }) {
    const isConverted = getWeightDisplayUnit(entry.enteredUnit, settings.weightUnit) !== entry.enteredUnit;
    return {
      value: formatter.formatWeight(entry),
      detail: joinDetails(
        isConverted && unitMessages.enteredAs(formatter.formatWeight(entry, entry.enteredUnit)),
        entry.note,
      ),
    };
  },
  loadSummary: (db, { profileId }) => weightRepository.listLatest(db, profileId, 1),
  Card: LatestEntryCard,
  Screen: createLazyComponent(() => import('./weight-screen'), 'WeightScreen'),
  Form: createLazyComponent(() => import('./weight-form'), 'WeightForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
