import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';

import type { Medication } from '@/domain/medication';
import type { Reminder } from '@/domain/reminder';
import { commonMessages } from '@/i18n/messages/common';
import { doseMessages } from '@/i18n/messages/doses';
import { reminderMessages } from '@/i18n/messages/reminders';
import { useAppStore } from '@/state/app-context';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Dialog } from '@/ui/dialog';
import { useFeedback } from '@/ui/feedback';
import { Caption, Text } from '@/ui/text';

import type { ProfileContext } from '../profile-context';

interface ReminderButtonProps {
  context: ProfileContext;
  medication: Medication;
  reminders: readonly Reminder[];
}

/** Passes `reminders` to the user's own calendar. Calendars sync, so the event has no names by default. */
export function ReminderButton({ context, medication, reminders }: ReminderButtonProps): ReactElement | null {
  const { calendar, generateId } = useAppStore().dependencies;
  const { showToast } = useFeedback();
  const [isOpen, setOpen] = useState(false);
  const [hasNames, setHasNames] = useState(false);
  const { profile, formatter, timeZone, now } = context;
  const [firstReminder] = reminders;
  if (!firstReminder) return null;
  const title = hasNames
    ? doseMessages.medicationFor(medication.name, profile.name)
    : reminderMessages.anonymousTitle;
  const startText = formatter.formatAtTime(firstReminder.startAt);

  function addEvents(): void {
    const events = reminders.map((reminder) => ({ ...reminder, id: generateId() }));
    // The dialog stays until the calendar is done: iOS cannot present a sheet while a modal is closing.
    calendar
      .addEvents({ title, events, timeZone, createdAt: now })
      .catch(() => showToast({ message: reminderMessages.failed, isError: true }))
      .finally(() => setOpen(false));
  }

  return (
    <>
      <Button
        variant="quiet"
        icon={Bell}
        label={reminderMessages.remindMe}
        labelContext={medication.name}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={reminderMessages.remindMe} onDismiss={() => setOpen(false)}>
          <Text>
            {firstReminder.recurrence
              ? reminderMessages.courseEvents(reminders.length, title, startText)
              : reminderMessages.singleEvent(title, startText)}
          </Text>
          <Chip
            role="checkbox"
            label={reminderMessages.includeNames}
            isSelected={hasNames}
            onPress={() => setHasNames(!hasNames)}
          />
          <Caption>{reminderMessages.privacy}</Caption>
          <Button variant="primary" label={reminderMessages.addToCalendar} onPress={addEvents} />
          <Button label={commonMessages.cancel} onPress={() => setOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
