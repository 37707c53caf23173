import type { ReactElement } from 'react';

import { MINUTE_MS } from '@/domain/time';
import type { LocalDateTime } from '@/domain/zoned-time';
import { formMessages } from '@/i18n/messages/form';
import { unitMessages } from '@/i18n/messages/units';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { ChoiceGroup } from '@/ui/chip';
import { Field, type FieldProps } from '@/ui/form/field';
import { useFormField } from '@/ui/form/use-form-field';
import { Column, Row } from '@/ui/layout';

import { DateTimePicker } from './date-time-picker';
import { getPickerValue, type TimeInput } from './time-input';

const BACKDATE_MINUTES = [15, 30, 60, 120];

interface DateTimePickersProps extends Pick<FieldProps, 'name' | 'label'> {
  onChange?(value: LocalDateTime, changedPart: keyof LocalDateTime): void;
}

/** A date picker and a time picker, bound to one `TimeInput`. */
export function DateTimePickers({ name, label, onChange }: DateTimePickersProps): ReactElement {
  const { value, setValue } = useFormField<TimeInput>(name);
  const pickerValue = getPickerValue(value, useAppSnapshot());
  const labels = { date: formMessages.dateOf(label), time: formMessages.timeOf(label) };
  return (
    <Row isWrapping>
      {(['date', 'time'] as const).map((part) => (
        <Column key={part} basis={150}>
          <DateTimePicker
            mode={part}
            label={labels[part]}
            value={pickerValue[part]}
            onChange={(text) => {
              const nextValue = { ...pickerValue, [part]: text };
              setValue({ ...nextValue, kind: 'local' });
              onChange?.(nextValue, part);
            }}
          />
        </Column>
      ))}
    </Row>
  );
}

/** Returns 0 for "Now", the minutes of a backdating chip, or undefined for the pickers. */
function getSelectedMinutes(input: TimeInput): number | undefined {
  if (input.kind === 'now') return 0;
  return input.kind === 'instant' ? input.minutesAgo : undefined;
}

/** When something happened: now, a few steps back in one tap, or any time through the pickers. */
export function TimeField({ name }: { name: string }): ReactElement {
  const store = useAppStore();
  const { formatter } = useAppSnapshot();
  const { value, setValue } = useFormField<TimeInput>(name);
  const fixedInstant = value.kind === 'instant' ? value.instant : undefined;
  const selectedMinutes = getSelectedMinutes(value);
  const choices = [
    { value: 0, label: formMessages.now },
    ...BACKDATE_MINUTES.map((minutes) => ({
      value: minutes,
      label: unitMessages.ago(formatter.formatDuration(minutes * MINUTE_MS)),
    })),
    { value: undefined, label: formMessages.pickTime },
  ];

  function selectChoice(minutesAgo: number | undefined): void {
    if (minutesAgo === selectedMinutes) return;
    const { now } = store.getFreshSnapshot();
    if (minutesAgo === undefined) setValue({ kind: 'instant', instant: fixedInstant ?? now });
    else
      setValue(
        minutesAgo === 0
          ? { kind: 'now' }
          : { kind: 'instant', instant: now - minutesAgo * MINUTE_MS, minutesAgo },
      );
  }

  return (
    <Field
      name={name}
      label={formMessages.time}
      hint={fixedInstant === undefined ? undefined : formatter.formatElapsedAndTime(fixedInstant)}
    >
      <ChoiceGroup
        label={formMessages.time}
        choices={choices}
        value={selectedMinutes}
        isStretched
        onChange={selectChoice}
      />
      {selectedMinutes === undefined && <DateTimePickers name={name} label={formMessages.time} />}
    </Field>
  );
}
