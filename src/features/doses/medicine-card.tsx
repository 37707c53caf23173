import type { ReactElement } from 'react';

import type { MedicationStatus } from '@/domain/medication-status';
import { doseMessages } from '@/i18n/messages/doses';
import { MedicationStatusSection } from '@/tracker/illness/medication-status-section';
import { TrackerCard } from '@/tracker/tracker-card';
import type { TrackerCardProps } from '@/tracker/tracker-definition';
import { CardSection } from '@/ui/card';
import { Caption } from '@/ui/text';

export function MedicineCard({
  summary: statuses,
  ...props
}: TrackerCardProps<MedicationStatus[]>): ReactElement {
  const hasMedications = statuses.length > 0;
  return (
    <TrackerCard
      {...props}
      size="large"
      pathname="/medications"
      hasAddButton={false}
      headline={hasMedications ? null : undefined}
    >
      {statuses.map((status) => (
        <MedicationStatusSection key={status.medication.id} context={props.context} status={status} />
      ))}
      {hasMedications && (
        <CardSection isRuled>
          <Caption>{doseMessages.basis}</Caption>
        </CardSection>
      )}
    </TrackerCard>
  );
}
