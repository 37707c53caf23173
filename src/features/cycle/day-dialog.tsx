import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { canEndPeriodOn, containsDate, type CycleEntry } from '@/domain/cycle';
import type { LocalDate } from '@/domain/time';
import { commonMessages } from '@/i18n/messages/common';
import { cycleMessages } from '@/i18n/messages/cycle';
import { formMessages } from '@/i18n/messages/form';
import type { TrackerProps } from '@/tracker/tracker-definition';
import { useEntryWriter } from '@/tracker/use-entry-writer';
import { Button, type Action } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';

interface DayDialogProps extends TrackerProps {
  date: LocalDate;
  /** All of the profile's periods, newest first. */
  periods: readonly CycleEntry[];
  onDismiss(): void;
}

/** Starts or ends a period on a tapped day. It offers only actions that cannot create an overlap. */
export function DayDialog({ date, periods, onDismiss, ...props }: DayDialogProps): ReactElement {
  const writer = useEntryWriter<CycleEntry>(props);
  const { formatter, today } = props.context;
  const period = periods.find(({ startDate }) => startDate <= date);

  const actions: Action[] = [];
  if (period && canEndPeriodOn(period, date)) {
    actions.push({
      label: cycleMessages.endPeriod(formatter.formatDate(period.startDate)),
      onPress: () => writer.saveEntry({ ...period, endDate: date }, period),
    });
  }
  actions.push(
    period && containsDate(period, date)
      ? { label: cycleMessages.edit, onPress: () => router.navigate(`/${props.tracker.id}/${period.id}`) }
      : {
          label: cycleMessages.startPeriod,
          onPress: () => writer.saveEntry({ startDate: date, endDate: null, flow: null }),
        },
  );

  return (
    <Dialog title={formatter.formatDate(date, 'short')} onDismiss={onDismiss}>
      {date > today ? (
        <Text>{formMessages.futureDate}</Text>
      ) : (
        actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        ))
      )}
      <Button variant="quiet" label={commonMessages.close} onPress={onDismiss} />
    </Dialog>
  );
}
