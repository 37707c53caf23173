import History from 'lucide-react-native/icons/history';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { listMedicationStatuses } from '@/db/dose-queries';
import type { MedicationStatus } from '@/domain/medication-status';
import { doseMessages } from '@/i18n/messages/doses';
import { medicationMessages } from '@/i18n/messages/medications';
import { useDatabaseQuery } from '@/state/use-database-query';
import { createAddMedicationAction } from '@/tracker/illness/illness-actions';
import { bindProfileContext } from '@/tracker/profile-context';
import { QueryResult } from '@/tracker/query-result';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { navigateForProfile } from '@/ui/navigation';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Caption } from '@/ui/text';

import { MedicationCard } from './medication-card';

export const MedicationListScreen = bindProfileContext(function MedicationList({ context }): ReactElement {
  const query = useDatabaseQuery((db) => listMedicationStatuses(db, context), [context]);
  const addAction = createAddMedicationAction(context.profileId);
  const renderCard = (status: MedicationStatus): ReactElement => (
    <MedicationCard key={status.medication.id} context={context} status={status} />
  );

  return (
    <Screen
      title={medicationMessages.title}
      owner={context.profile}
      footer={<Button variant="primary" icon={Plus} {...addAction} />}
    >
      <QueryResult query={query}>
        {(statuses) => {
          const active = statuses.filter(({ medication }) => !medication.archived);
          const archived = statuses.filter(({ medication }) => medication.archived);
          return (
            <>
              {active.map(renderCard)}
              {active.length > 0 ? (
                <Caption>{doseMessages.basis}</Caption>
              ) : (
                <EmptyState
                  icon={Pill}
                  title={medicationMessages.emptyTitle}
                  message={medicationMessages.empty}
                  action={{ ...addAction, label: medicationMessages.addFirst }}
                />
              )}
              <Card>
                <ListRow
                  icon={History}
                  label={doseMessages.history}
                  onPress={() => navigateForProfile('/doses', context.profileId)}
                />
              </Card>
              {archived.length > 0 && (
                <Section title={medicationMessages.archived}>{archived.map(renderCard)}</Section>
              )}
            </>
          );
        }}
      </QueryResult>
    </Screen>
  );
});
