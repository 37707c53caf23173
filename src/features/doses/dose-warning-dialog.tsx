import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Medication } from '@/domain/medication';
import type { Instant } from '@/domain/time';
import { describeViolation } from '@/i18n/describe-dose';
import { commonMessages } from '@/i18n/messages/common';
import { doseFormMessages } from '@/i18n/messages/dose-form';
import { ReminderButton } from '@/tracker/illness/reminder-button';
import type { ProfileContext } from '@/tracker/profile-context';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { useCloseForm } from '@/ui/form/form-screen';
import { useFormValues } from '@/ui/form/use-form-field';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import type { DoseValues, DoseWarning } from './dose-values';

interface DoseWarningDialogProps {
  context: ProfileContext;
  medication: Medication;
  warning: DoseWarning;
}

// Cancel keeps the first focus but takes the position of "Log anyway", so a double tap cannot confirm.
const styles = StyleSheet.create({ reversed: { flexDirection: 'column-reverse' } });

function describeWait(
  givenAt: Instant,
  nextSafeAt: Instant,
  { formatter, now }: ProfileContext,
): string | undefined {
  if (nextSafeAt <= givenAt) return undefined;
  const atTime = formatter.formatAtTime(nextSafeAt);
  return nextSafeAt > now
    ? doseFormMessages.wait(atTime, formatter.formatCountdown(nextSafeAt))
    : doseFormMessages.pastSafeTime(atTime, formatter.formatDuration(nextSafeAt - givenAt, Math.ceil));
}

/** The red warning with all its reasons, followed by the second confirmation. */
export function DoseWarningDialog({ context, medication, warning }: DoseWarningDialogProps): ReactElement {
  const { violations, givenAt } = warning;
  // After a duplicate scheduled dose, an earlier time than the next window would invite an extra dose.
  const nextSafeAt = Math.max(warning.nextSafeAt, warning.nextWindowAt ?? -Infinity);
  const { updateValues, submitForm } = useFormValues<DoseValues>();
  const closeForm = useCloseForm();
  const [isConfirming, setConfirming] = useState(false);
  const reasons = violations.map((violation) => describeViolation(violation, context.formatter, nextSafeAt));
  const wait = describeWait(givenAt, nextSafeAt, context);
  const [partialDoseId] = violations.flatMap((violation) =>
    'dose' in violation && violation.dose.partialDose ? [violation.dose.id] : [],
  );
  const dismissWarning = (): void => updateValues({ warning: null });
  const cancelButton = <Button variant="primary" label={commonMessages.cancel} onPress={dismissWarning} />;
  useAnnouncement(isConfirming ? doseFormMessages.confirmMessage : reasons.join(' '));

  function confirmOverride(): void {
    updateValues({ warning: null, confirmedViolations: violations });
    submitForm();
  }

  function editPartialDose(): void {
    dismissWarning();
    closeForm(() => router.replace(`/doses/${partialDoseId}`));
  }

  return (
    <Dialog
      tone="danger"
      title={isConfirming ? doseFormMessages.confirmTitle : doseFormMessages.warningTitle}
      onDismiss={dismissWarning}
    >
      {isConfirming ? (
        <>
          <Text role="alert">{doseFormMessages.confirmMessage}</Text>
          <Column gap="md" style={styles.reversed}>
            {cancelButton}
            <Button variant="danger" label={doseFormMessages.confirm} onPress={confirmOverride} />
          </Column>
        </>
      ) : (
        <Column gap="md">
          <Column role="alert" gap="md">
            {reasons.map((reason) => (
              <Text key={reason} variant="heading" color="danger">
                {reason}
              </Text>
            ))}
            {wait !== undefined && <Text variant="strong">{wait}</Text>}
          </Column>
          {cancelButton}
          {partialDoseId !== undefined && (
            <Button label={doseFormMessages.editPartialDose} onPress={editPartialDose} />
          )}
          {nextSafeAt > context.now && !medication.schedule && (
            <ReminderButton context={context} medication={medication} reminders={[{ startAt: nextSafeAt }]} />
          )}
          <Button variant="danger" label={doseFormMessages.logAnyway} onPress={() => setConfirming(true)} />
        </Column>
      )}
    </Dialog>
  );
}
