import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { symptomRepository } from '@/db/repositories';
import { listSymptomNames } from '@/i18n/describe-symptoms';
import { symptomMessages } from '@/i18n/messages/symptoms';
import { LatestEntryCard } from '@/tracker/tracker-card';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

export const symptomTracker = defineTracker({
  id: 'symptoms',
  title: symptomMessages.title,
  addLabel: symptomMessages.add,
  icon: Stethoscope,
  accent: 'mauve',
  repository: symptomRepository,
  isInTimeline: true,
  describeEntry: (entry) => ({ value: listSymptomNames(entry).join(', '), detail: entry.note ?? undefined }),
  loadSummary: (db, { profileId }) => symptomRepository.listLatest(db, profileId, 1),
  Card: LatestEntryCard,
  Screen: createLazyComponent(() => import('./symptom-screen'), 'SymptomScreen'),
  Form: createLazyComponent(() => import('./symptom-form'), 'SymptomForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
