import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type ReactElement } from 'react';

import type { LocalDate } from '@/domain/time';
import { trackerMessages } from '@/i18n/messages/tracker';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';

import { DateTimePicker } from './date-time-picker';
import { parseDateInput } from './time-input';

/** The heading of a history, with the control that makes it start at an earlier date. */
export function HistoryHeading({ onJump }: { onJump(endDate: LocalDate | undefined): void }): ReactElement {
  const [dateText, setDateText] = useState<string>();

  function changeDate(text: string | undefined): void {
    setDateText(text);
    onJump(parseDateInput(text ?? '').value);
  }

  const action =
    dateText === undefined ? (
      <Button
        variant="quiet"
        icon={CalendarSearch}
        label={trackerMessages.jumpToDate}
        onPress={() => setDateText('')}
      />
    ) : (
      <Button variant="quiet" label={trackerMessages.showLatest} onPress={() => changeDate(undefined)} />
    );
  return (
    <Section title={trackerMessages.history} action={action}>
      {dateText !== undefined && (
        <DateTimePicker
          mode="date"
          label={trackerMessages.jumpToDate}
          value={dateText}
          onChange={changeDate}
        />
      )}
    </Section>
  );
}
