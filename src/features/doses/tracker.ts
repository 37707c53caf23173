import Pill from 'lucide-react-native/icons/pill';

import { listActiveMedicationStatuses } from '@/db/dose-queries';
import { doseRepository } from '@/db/repositories';
import { joinDetails } from '@/i18n/date-formatter';
import { describeDose, describeViolation } from '@/i18n/describe-dose';
import { doseMessages } from '@/i18n/messages/doses';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

import { MedicineCard } from './medicine-card';

export const doseTracker = defineTracker({
  id: 'doses',
  title: doseMessages.title,
  addLabel: doseMessages.add,
  icon: Pill,
  accent: 'teal',
  repository: doseRepository,
  isInTimeline: true,
  describeEntry: (dose, snapshot) => ({
    value: describeDose(dose, snapshot),
    badge: dose.overrideWarning ? { label: doseMessages.overridden, tone: 'danger' } : undefined,
    detail: joinDetails(
      snapshot.medications.some(({ id, kind }) => id === dose.medicationId && kind === 'vitamin') &&
        doseMessages.kinds.vitamin,
      dose.warningReason?.map((violation) => describeViolation(violation, snapshot.formatter)).join(' '),
      dose.note,
    ),
  }),
  loadSummary: listActiveMedicationStatuses,
  Card: MedicineCard,
  Screen: createLazyComponent(() => import('./dose-history-screen'), 'DoseHistoryScreen'),
  Form: createLazyComponent(() => import('./dose-form'), 'DoseForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
