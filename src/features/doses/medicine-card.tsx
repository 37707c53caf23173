import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listActiveMedicationStatuses } from '@/db/dose-queries';
import type { MedicationStatus } from '@/domain/medication-status';
import { doseMessages } from '@/i18n/messages/doses';
import { trackerMessages } from '@/i18n/messages/tracker';
import { MedicationStatusSection } from '@/tracker/illness/medication-status-section';
import type { ProfileContext } from '@/tracker/profile-context';
import { CardHeader, CardSection } from '@/ui/card-parts';
import { Column, Row } from '@/ui/layout';
import { navigateForProfile } from '@/ui/navigation';
import { Caption } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const APPEARANCE = { title: doseMessages.title, icon: Pill, accent: 'teal' } as const;

const useStyles = createStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  statuses: { alignItems: 'stretch', rowGap: 0, columnGap: 1 },
}));

function MedicineCard({
  context,
  summary: statuses,
}: {
  context: ProfileContext;
  summary: MedicationStatus[];
}): ReactElement {
  const styles = useStyles();
  const hasMedications = statuses.length > 0;
  const caption = (
    <CardSection isRuled={hasMedications}>
      <Caption>{hasMedications ? doseMessages.basis : trackerMessages.emptyCard}</Caption>
    </CardSection>
  );
  return (
    <View style={styles.panel}>
      <Touchable onPress={() => navigateForProfile('/medications', context.profileId)}>
        <CardHeader {...APPEARANCE} hasChevron />
        {!hasMedications && caption}
      </Touchable>
      <Row isWrapping style={styles.statuses}>
        {statuses.map((status) => (
          <Column key={status.medication.id} basis={350}>
            <MedicationStatusSection context={context} status={status} />
          </Column>
        ))}
      </Row>
      {hasMedications && caption}
    </View>
  );
}

/** Home's answer to "is another dose safe?". It is in the startup bundle, so it must not import Tamagui. */
export const medicineCard = {
  ...APPEARANCE,
  id: 'doses',
  loadSummary: listActiveMedicationStatuses,
  Card: MedicineCard,
};
