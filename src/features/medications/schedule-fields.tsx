import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { listWeekdays } from '@/domain/local-date';
import { MAX_SCHEDULE_TIMES } from '@/domain/medication-schedule';
import type { Formatter } from '@/i18n/formatter';
import { medicationMessages as messages } from '@/i18n/messages/medications';
import { DateField } from '@/tracker/date-field';
import { DateTimePicker } from '@/tracker/date-time-picker';
import { Button, IconButton } from '@/ui/button';
import { ChoiceGroup, toChoices } from '@/ui/chip';
import { ChoiceField, MultipleChoiceField } from '@/ui/form/choice-field';
import { Field } from '@/ui/form/field';
import { NumberField } from '@/ui/form/number-field';
import { useFormField, useFormValues } from '@/ui/form/use-form-field';
import { Column, Row } from '@/ui/layout';

import { END_MODES, REPEAT_MODES, type ScheduleValues } from './schedule-values';

function TimesField(): ReactElement {
  const { value: times, setValue: setTimes } = useFormField<string[]>('times');
  return (
    <Field name="times" label={messages.times}>
      {times.map((time, index) => (
        <Row key={index}>
          <Column basis={0}>
            <DateTimePicker
              mode="time"
              label={messages.timeNumber(index + 1)}
              value={time}
              onChange={(text) =>
                setTimes(times.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
            />
          </Column>
          {times.length > 1 && (
            <IconButton
              icon={X}
              label={messages.removeTime(index + 1)}
              onPress={() => setTimes(times.filter((_, otherIndex) => otherIndex !== index))}
            />
          )}
        </Row>
      ))}
      {times.length < MAX_SCHEDULE_TIMES && (
        <Button icon={Plus} label={messages.addTime} onPress={() => setTimes([...times, ''])} />
      )}
    </Field>
  );
}

export function ScheduleFields({ formatter }: { formatter: Formatter }): ReactElement {
  const { values, updateValues } = useFormValues<ScheduleValues>();
  const times = [...new Set(values.times.filter(Boolean))].sort();
  const weekdayChoices = listWeekdays(formatter.getFirstWeekday()).map((weekday) => ({
    value: weekday,
    label: formatter.formatWeekday(weekday, 'short'),
  }));
  return (
    <>
      <TimesField />
      <ChoiceField
        name="repeat"
        label={messages.repeat}
        choices={toChoices(REPEAT_MODES, messages.repeats)}
      />
      {values.repeat === 'weekdays' && (
        <MultipleChoiceField name="weekdays" label={messages.weekdays} choices={weekdayChoices} />
      )}
      {values.repeat === 'interval' && (
        <NumberField
          name="intervalDays"
          label={messages.intervalDays}
          suffix={messages.courseUnits.days}
          isInteger
        />
      )}
      <DateField name="startDate" label={messages.startDate} />
      {times.length > 1 && (
        <Field name="firstTime" label={messages.firstTime}>
          <ChoiceGroup
            label={messages.firstTime}
            choices={times.map((time) => ({ value: time, label: formatter.formatLocalTime(time) }))}
            value={times.find((time) => time === values.firstTime) ?? times[0]}
            onChange={(firstTime) => updateValues({ firstTime })}
          />
        </Field>
      )}
      <ChoiceField name="end" label={messages.end} choices={toChoices(END_MODES, messages.ends)} />
      {values.end !== 'never' && (
        <NumberField
          name="courseLength"
          label={messages.courseLength}
          suffix={messages.courseUnits[values.end]}
          isInteger
        />
      )}
      <NumberField
        name="windowLeadMinutes"
        label={messages.windowLead}
        suffix={messages.minutesBefore}
        isInteger
      />
    </>
  );
}
