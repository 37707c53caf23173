import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import type { Medication } from '@/domain/medication';
import { hasCountdown, type MedicationStatus } from '@/domain/medication-status';
import { listCourseReminders, type Reminder } from '@/domain/reminder';
import { HOUR_MS } from '@/domain/time';
import { joinDetails } from '@/i18n/date-formatter';
import type { Formatter } from '@/i18n/formatter';
import { doseMessages } from '@/i18n/messages/doses';
import { medicationMessages } from '@/i18n/messages/medications';
import { ArchiveButton } from '@/tracker/illness/archive-button';
import { MedicationStatusSection } from '@/tracker/illness/medication-status-section';
import { ReminderButton } from '@/tracker/illness/reminder-button';
import type { ProfileContext } from '@/tracker/profile-context';
import { Button } from '@/ui/button';
import { Card, CardSection } from '@/ui/card';
import { Row } from '@/ui/layout';
import { navigateForProfile } from '@/ui/navigation';
import { Caption, Text } from '@/ui/text';

function describeRule(
  { kind, schedule, minIntervalHours, maxDosesPer24h, ingredients }: Medication,
  formatter: Formatter,
): string {
  return joinDetails(
    doseMessages.kinds[kind],
    schedule?.times.map((time) => formatter.formatLocalTime(time)).join(', '),
    schedule?.weekdays?.map((weekday) => formatter.formatWeekday(weekday, 'short')).join(', '),
    schedule?.intervalDays !== undefined && medicationMessages.everyDays(schedule.intervalDays),
    minIntervalHours !== null &&
      medicationMessages.intervalRule(formatter.formatDuration(minIntervalHours * HOUR_MS)),
    maxDosesPer24h !== null && medicationMessages.limitRule(maxDosesPer24h),
    ingredients.join(', '),
  );
}

/** The rest of a course, or the end of a running countdown. */
function listReminders(status: MedicationStatus, timeZone: string): Reminder[] {
  const { schedule } = status.medication;
  if (!schedule) return hasCountdown(status) ? [{ startAt: status.nextSafeAt }] : [];
  return status.schedule?.next ? listCourseReminders(schedule, status.schedule.next.slotIndex, timeZone) : [];
}

export function MedicationCard({
  context,
  status,
}: {
  context: ProfileContext;
  status: MedicationStatus;
}): ReactElement {
  const { medication } = status;
  const isActive = !medication.archived;
  return (
    <Card overflow="hidden">
      {isActive && <MedicationStatusSection context={context} status={status} isRuled={false} />}
      <CardSection isRuled={isActive}>
        {!isActive && <Text variant="strong">{medication.name}</Text>}
        <Caption>{describeRule(medication, context.formatter)}</Caption>
        <Row isWrapping>
          <Button
            variant="quiet"
            icon={Pencil}
            label={medicationMessages.edit}
            labelContext={medication.name}
            onPress={() => navigateForProfile(`/medications/${medication.id}`, context.profileId)}
          />
          <ArchiveButton variant="quiet" medication={medication} />
          {isActive && (
            <ReminderButton
              context={context}
              medication={medication}
              reminders={listReminders(status, context.timeZone)}
            />
          )}
        </Row>
      </CardSection>
    </Card>
  );
}
