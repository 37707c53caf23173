import { doseRepository } from '@/db/repositories';
import { joinDetails } from '@/i18n/date-formatter';
import { describeDose, describeViolation } from '@/i18n/describe-dose';
import { doseMessages } from '@/i18n/messages/doses';
import { defineTracker } from '@/tracker/tracker-definition';
import { createLazyComponent } from '@/ui/lazy-module';

import { medicineCard } from './medicine-card';

export const doseTracker = defineTracker({
  ...medicineCard,
  addLabel: doseMessages.add,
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
  Screen: createLazyComponent(() => import('./dose-history-screen'), 'DoseHistoryScreen'),
  Form: createLazyComponent(() => import('./dose-form'), 'DoseForm'),
  loadSchema: () => import('./entry-schema'),
  loadCsvFormat: () => import('./csv-format'),
});
