import {
  DAILY_LIMIT_RULE,
  DOSE_AMOUNT_RULE,
  INTERVAL_HOURS_RULE,
  MAX_INGREDIENTS,
  type Medication,
  type MedicationKind,
} from '@/domain/medication';
import type { MedicationSchedule } from '@/domain/medication-schedule';
import { TEXT_LIMITS, type EntryFields } from '@/domain/record';
import type { Formatter } from '@/i18n/formatter';
import { medicationMessages } from '@/i18n/messages/medications';
import { acceptValue, combineFields, type FieldError, type FormResult } from '@/ui/form/field-result';
import {
  EMPTY_NUMBER_INPUT,
  parseNumberInput,
  parseOptionalNumberInput,
  toNumberInput,
  type NumberInput,
} from '@/ui/form/number-field';
import { parseList, parseRequiredText } from '@/ui/form/text-field';

import { parseScheduleValues, toScheduleValues, type ScheduleValues } from './schedule-values';

export const DOSING_MODES = ['asNeeded', 'scheduled'] as const;

export interface MedicationValues extends ScheduleValues {
  name: string;
  kind: MedicationKind;
  doseAmount: NumberInput;
  doseUnit: string;
  mode: (typeof DOSING_MODES)[number];
  minIntervalHours: NumberInput;
  maxDosesPer24h: NumberInput;
  ingredients: string;
}

/** No dosage field has a default: every value comes from the label. */
export function toMedicationValues(
  medication: Medication | undefined,
  formatter: Formatter,
): MedicationValues {
  return {
    ...toScheduleValues(medication?.schedule ?? {}, formatter),
    name: medication?.name ?? '',
    kind: medication?.kind ?? 'medication',
    doseAmount: toNumberInput(medication?.doseAmount, formatter),
    doseUnit: medication?.doseUnit ?? '',
    mode: medication?.schedule ? 'scheduled' : 'asNeeded',
    minIntervalHours: toNumberInput(medication?.minIntervalHours, formatter),
    maxDosesPer24h: toNumberInput(medication?.maxDosesPer24h, formatter),
    ingredients: medication?.ingredients.join(', ') ?? '',
  };
}

function offerSchedule(intervalHours: number): FieldError | undefined {
  if (intervalHours <= INTERVAL_HOURS_RULE.max) return undefined;
  return {
    message: medicationMessages.intervalTooLong(INTERVAL_HOURS_RULE.max),
    fixes: [
      {
        label: medicationMessages.useSchedule,
        value: EMPTY_NUMBER_INPUT,
        otherValues: { mode: 'scheduled', repeat: 'interval' },
      },
    ],
  };
}

export function parseMedicationValues(
  values: MedicationValues,
  formatter: Formatter,
): FormResult<Omit<EntryFields<Medication>, 'archived'>> {
  const isScheduled = values.mode === 'scheduled';
  const parseInterval = isScheduled ? parseOptionalNumberInput : parseNumberInput;
  const schedule: FormResult<MedicationSchedule | null> = isScheduled
    ? parseScheduleValues(values, formatter)
    : acceptValue(null);
  const rule = combineFields(
    {
      name: parseRequiredText(values.name, TEXT_LIMITS.label, medicationMessages.requiredName),
      doseAmount: parseNumberInput(values.doseAmount, DOSE_AMOUNT_RULE, formatter),
      doseUnit: parseRequiredText(values.doseUnit, TEXT_LIMITS.unit, medicationMessages.requiredUnit),
      minIntervalHours: parseInterval(values.minIntervalHours, INTERVAL_HOURS_RULE, formatter, offerSchedule),
      maxDosesPer24h: parseOptionalNumberInput(values.maxDosesPer24h, DAILY_LIMIT_RULE, formatter),
      ingredients: parseList(values.ingredients, MAX_INGREDIENTS, TEXT_LIMITS.label),
    },
    acceptValue,
  );
  if (rule.errors || schedule.errors) return { errors: { ...rule.errors, ...schedule.errors } };
  return acceptValue({ ...rule.value, kind: values.kind, schedule: schedule.value });
}
