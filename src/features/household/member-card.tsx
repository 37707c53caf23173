import Thermometer from 'lucide-react-native/icons/thermometer';
import { compareStructural } from 'mobx';
import { memo, type ReactElement } from 'react';

import type { ProfileOverview } from '@/db/profile-overview';
import { illnessMessages } from '@/i18n/messages/illness';
import { createLogDoseAction, createLogTemperatureAction } from '@/tracker/illness/illness-actions';
import { LatestReading } from '@/tracker/illness/latest-reading';
import { MedicationStatusSection } from '@/tracker/illness/medication-status-section';
import type { ProfileContext } from '@/tracker/profile-context';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { navigateForProfile } from '@/ui/navigation';
import { AccentContext } from '@/ui/theme';

export interface MemberCardProps {
  context: ProfileContext;
  overview: ProfileOverview;
}

/** One person, with buttons that log for them without switching the active profile. */
export const MemberCard = memo(function MemberCard({ context, overview }: MemberCardProps): ReactElement {
  const { profile, profileId } = context;
  const { isWatched, readings } = overview;
  const statuses = isWatched ? overview.statuses : [];
  return (
    <AccentContext value={profile.color}>
      <Card overflow="hidden">
        <ListRow
          leading={<Avatar owner={profile} />}
          label={profile.name}
          detail={illnessMessages.timeline}
          onPress={() => navigateForProfile('/timeline', profileId)}
        />
        <CardSection isRuled>
          {isWatched && <LatestReading context={context} readings={readings} />}
          <Row isWrapping>
            <Button
              isStretched
              variant={isWatched ? 'primary' : 'secondary'}
              icon={Thermometer}
              labelContext={profile.name}
              {...createLogTemperatureAction(profileId)}
            />
            {statuses.length === 0 && (
              <Button isStretched labelContext={profile.name} {...createLogDoseAction(profileId)} />
            )}
          </Row>
        </CardSection>
        {statuses.map((status) => (
          <MedicationStatusSection key={status.medication.id} context={context} status={status} />
        ))}
      </Card>
    </AccentContext>
  );
}, compareStructural);
