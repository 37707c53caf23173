import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';

import type { MedicationStatus } from '@/domain/medication-status';
import { joinDetails } from '@/i18n/date-formatter';
import { describeMedicationStatus } from '@/i18n/describe-medication-status';
import { doseMessages } from '@/i18n/messages/doses';
import { Button } from '@/ui/button';
import { CardSection } from '@/ui/card-parts';
import { Icon, TONE_ICONS } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/text';

import type { ProfileContext } from '../profile-context';
import { ArchiveButton } from './archive-button';
import { createLogDoseAction } from './illness-actions';

interface StatusProps {
  context: ProfileContext;
  status: MedicationStatus;
}

/** A medication's state in words, with the supporting details. `children` are placed beside the details. */
export function MedicationState({
  context,
  status,
  children,
}: StatusProps & { children?: ReactNode }): ReactElement {
  const { tone, headline, details } = describeMedicationStatus(status, context.formatter);
  return (
    <Column gap="xs">
      <Row>
        <Icon glyph={tone ? TONE_ICONS[tone] : Clock} color={tone} size={22} />
        <Text variant="value" color={tone}>
          {headline}
        </Text>
      </Row>
      <Row isWrapping>
        <Column basis={170}>
          <Caption>{details.join('\n')}</Caption>
        </Column>
        {children}
      </Row>
    </Column>
  );
}

/** One medication inside a card: its name, its state, and the button that logs a dose or ends its course. */
export function MedicationStatusSection({
  context,
  status,
  isRuled = true,
}: StatusProps & { isRuled?: boolean }): ReactElement {
  const { medication } = status;
  const { formatter, profile } = context;
  return (
    <CardSection isRuled={isRuled} tone={describeMedicationStatus(status, formatter).tone}>
      <Column gap="xs">
        <Text variant="strong">
          {joinDetails(medication.name, formatter.formatQuantity(medication.doseAmount, medication.doseUnit))}
        </Text>
        <MedicationState context={context} status={status}>
          {status.schedule?.state === 'finished' ? (
            <ArchiveButton medication={medication} />
          ) : (
            <Button
              {...createLogDoseAction(profile.id, medication.id)}
              labelContext={doseMessages.medicationFor(medication.name, profile.name)}
            />
          )}
        </MedicationState>
      </Column>
    </CardSection>
  );
}
