import type { ReactElement } from 'react';

import { temperatureRepository } from '@/db/repositories';
import { getInitialUnit } from '@/domain/settings';
import {
  fromCelsius,
  isFever,
  suggestTemperature,
  TEMPERATURE_RANGES,
  TEMPERATURE_SITES,
  TEMPERATURE_UNITS,
  toCelsius,
  type TemperatureEntry,
  type TemperatureSite,
  type TemperatureUnit,
} from '@/domain/temperature';
import type { Formatter } from '@/i18n/formatter';
import { formMessages } from '@/i18n/messages/form';
import { temperatureMessages } from '@/i18n/messages/temperature';
import { unitMessages } from '@/i18n/messages/units';
import { createEntryForm, type EntryFormContext } from '@/tracker/entry-form';
import { createLogDoseAction } from '@/tracker/illness/illness-actions';
import { InfantFeverNotice } from '@/tracker/illness/infant-fever-notice';
import { NoteField, parseNote } from '@/tracker/note-field';
import { TimeField } from '@/tracker/time-field';
import { parseTimeInput, toTimeInput, type TimeInput } from '@/tracker/time-input';
import { toChoices } from '@/ui/chip';
import { ChoiceField, ChoiceInput } from '@/ui/form/choice-field';
import { acceptValue, combineFields, type FieldResult } from '@/ui/form/field-result';
import { NumberField, parseNumberInput, toNumberInput, type NumberInput } from '@/ui/form/number-field';
import { useFormValues } from '@/ui/form/use-form-field';

interface TemperatureValues {
  reading: NumberInput;
  unit: TemperatureUnit;
  site: TemperatureSite | null;
  takenAt: TimeInput;
  note: string;
}

/** Returns the reading in °C. */
function parseReading({ reading, unit }: TemperatureValues, formatter: Formatter): FieldResult<number> {
  const range = TEMPERATURE_RANGES[unit];
  const result = parseNumberInput(reading, range, formatter, (value) => {
    const suggestion = suggestTemperature(value);
    if (!suggestion)
      return {
        message: temperatureMessages.outOfRange(
          formatter.formatDegrees(range.min, unit),
          formatter.formatDegrees(range.max, unit),
        ),
      };
    const text = formatter.formatDegrees(suggestion.value, suggestion.unit);
    return {
      message: temperatureMessages.didYouMean(text),
      fixes: [
        {
          label: temperatureMessages.applySuggestion(text),
          value: toNumberInput(suggestion.value, formatter, 1),
          otherValues: { unit: suggestion.unit },
        },
      ],
    };
  });
  return result.error ? result : acceptValue(toCelsius(result.value, unit));
}

function TemperatureFields({
  context,
}: {
  context: EntryFormContext<TemperatureEntry, TemperatureEntry[]>;
}): ReactElement {
  const { values } = useFormValues<TemperatureValues>();
  const valueC = parseReading(values, context.formatter).value;
  const takenAt = parseTimeInput(values.takenAt, context).value ?? context.now;
  return (
    <>
      <NumberField
        name="reading"
        label={temperatureMessages.title}
        suffix={unitMessages.temperature[values.unit]}
        isLarge
        autoFocus={!context.entry}
      >
        <ChoiceInput
          name="unit"
          label={formMessages.unit}
          choices={toChoices(TEMPERATURE_UNITS, unitMessages.temperature)}
          isStretched
        />
      </NumberField>
      {valueC !== undefined && <InfantFeverNotice context={context} reading={{ valueC, takenAt }} />}
      <TimeField name="takenAt" />
      <ChoiceField
        name="site"
        label={temperatureMessages.site}
        choices={toChoices(TEMPERATURE_SITES, temperatureMessages.sites)}
        isOptional
        isStretched
      />
      <NoteField />
    </>
  );
}

export const TemperatureForm = createEntryForm<TemperatureEntry, TemperatureValues, TemperatureEntry[]>({
  editTitle: temperatureMessages.edit,
  loadData: (db, profileId) => temperatureRepository.listLatest(db, profileId, 1),
  createValues: ({ entry, data: [latest], settings, formatter }) => ({
    reading: toNumberInput(entry && fromCelsius(entry.valueC, entry.enteredUnit), formatter, 1),
    unit: entry?.enteredUnit ?? getInitialUnit(latest, settings.tempUnit, settings),
    site: (entry ?? latest)?.site ?? null,
    takenAt: toTimeInput(entry?.takenAt),
    note: entry?.note ?? '',
  }),
  parseValues: (values, context) =>
    combineFields(
      {
        reading: parseReading(values, context.formatter),
        takenAt: parseTimeInput(values.takenAt, context),
        note: parseNote(values.note),
      },
      ({ reading, ...fields }) =>
        acceptValue({ ...fields, valueC: reading, enteredUnit: values.unit, site: values.site }),
    ),
  getFollowUp: ({ valueC, profileId }, { settings }) =>
    isFever(valueC, settings) ? createLogDoseAction(profileId) : undefined,
  Fields: TemperatureFields,
});
