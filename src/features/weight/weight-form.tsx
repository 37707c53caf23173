import type { ReactElement } from 'react';

import { weightRepository } from '@/db/repositories';
import { isInRange } from '@/domain/math';
import { getInitialUnit } from '@/domain/settings';
import {
  fromKilograms,
  fromPoundsAndOunces,
  OUNCE_RULE,
  toKilograms,
  toPoundsAndOunces,
  WEIGHT_ENTRY_UNITS,
  WEIGHT_RULES,
  WHOLE_POUND_RULE,
  type WeightEntry,
  type WeightEntryUnit,
} from '@/domain/weight';
import { formMessages } from '@/i18n/messages/form';
import { unitMessages } from '@/i18n/messages/units';
import { weightMessages } from '@/i18n/messages/weight';
import { DateField } from '@/tracker/date-field';
import { createEntryForm, type EntryFormContext } from '@/tracker/entry-form';
import { NoteField, parseNote } from '@/tracker/note-field';
import { parseDateInput } from '@/tracker/time-input';
import { toChoices } from '@/ui/chip';
import { ChoiceInput } from '@/ui/form/choice-field';
import { acceptValue, combineFields, rejectField } from '@/ui/form/field-result';
import {
  NumberField,
  parseNumberInput,
  parseOptionalNumberInput,
  toNumberInput,
  type NumberInput,
} from '@/ui/form/number-field';
import { useFormValues } from '@/ui/form/use-form-field';
import { Column, Grid } from '@/ui/layout';

interface WeightValues {
  /** Whole pounds while `unit` is `lbOz`. */
  weight: NumberInput;
  ounces: NumberInput;
  unit: WeightEntryUnit;
  measuredOn: string;
  note: string;
}

function getEnteredValues({ valueKg, enteredUnit }: WeightEntry): { weight: number; ounces?: number } {
  if (enteredUnit !== 'lbOz') return { weight: fromKilograms(valueKg, enteredUnit) };
  const { pounds, ounces } = toPoundsAndOunces(valueKg);
  return { weight: pounds, ounces };
}

function WeightFields({ context }: { context: EntryFormContext<WeightEntry, WeightEntry[]> }): ReactElement {
  const { unit } = useFormValues<WeightValues>().values;
  return (
    <>
      <Column gap="sm">
        <Grid basis={130}>
          <NumberField
            name="weight"
            label={weightMessages.title}
            suffix={unitMessages.weight[unit === 'kg' ? 'kg' : 'lb']}
            isInteger={unit === 'lbOz'}
            isLarge
            autoFocus={!context.entry}
          />
          {unit === 'lbOz' && (
            <NumberField name="ounces" label={weightMessages.ounces} suffix={unitMessages.ounce} isLarge />
          )}
        </Grid>
        <ChoiceInput
          name="unit"
          label={formMessages.unit}
          choices={toChoices(WEIGHT_ENTRY_UNITS, unitMessages.weight)}
          isStretched
        />
      </Column>
      <DateField name="measuredOn" label={formMessages.date} />
      <NoteField />
    </>
  );
}

export const WeightForm = createEntryForm<WeightEntry, WeightValues, WeightEntry[]>({
  editTitle: weightMessages.edit,
  loadData: (db, profileId) => weightRepository.listLatest(db, profileId, 1),
  createValues({ entry, data: [latest], settings, formatter, today }) {
    const entered = entry && getEnteredValues(entry);
    return {
      weight: toNumberInput(entered?.weight, formatter),
      ounces: toNumberInput(entered?.ounces, formatter),
      unit: entry?.enteredUnit ?? getInitialUnit<WeightEntryUnit>(latest, settings.weightUnit, settings),
      measuredOn: entry?.measuredOn ?? today,
      note: entry?.note ?? '',
    };
  },
  parseValues: ({ unit, ...values }, { formatter, today }) =>
    combineFields(
      {
        weight: parseNumberInput(
          values.weight,
          unit === 'lbOz' ? WHOLE_POUND_RULE : WEIGHT_RULES[unit],
          formatter,
        ),
        ounces:
          unit === 'lbOz'
            ? parseOptionalNumberInput(values.ounces, OUNCE_RULE, formatter)
            : acceptValue(null),
        measuredOn: parseDateInput(values.measuredOn, today),
        note: parseNote(values.note),
      },
      ({ weight, ounces, ...fields }) => {
        const valueKg =
          unit === 'lbOz' ? fromPoundsAndOunces(weight, ounces ?? 0) : toKilograms(weight, unit);
        return isInRange(valueKg, WEIGHT_RULES.kg)
          ? acceptValue({ ...fields, valueKg, enteredUnit: unit })
          : rejectField('weight', weightMessages.outOfRange);
      },
    ),
  Fields: WeightFields,
});
