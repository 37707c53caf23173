import * as v from 'valibot';

import type { DoseEntry } from '@/domain/dose';
import { groupBy } from '@/domain/group-by';
import { findMaximumBy, roundToDecimals } from '@/domain/math';
import { DOSE_AMOUNT_RULE } from '@/domain/medication';
import { TEXT_LIMITS } from '@/domain/record';
import { countCodePoints, normalizeText } from '@/domain/text';
import { floorToMinute } from '@/domain/time';
import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';
import { csvAssumptions, csvQuestions, csvRowMessages as messages } from '@/i18n/messages/csv-rows';
import { formMessages } from '@/i18n/messages/form';
import { createInstantColumns, NOTE_COLUMN, UNIT_COLUMN } from '@/serialization/csv/common-columns';
import { defineUnit, type CsvColumn } from '@/serialization/csv/csv-column';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import { memoizeFunction } from '@/domain/memoize';
import { readNumber, requireInRange } from '@/serialization/csv/number-cells';
import { listChoices } from '@/serialization/csv/question-log';
import {
  BOOLEAN_KEYWORDS,
  indexKeywords,
  type RowReader,
  type CsvContext,
} from '@/serialization/csv/row-reader';
import { formatInstantCells, readInstant } from '@/serialization/csv/time-cells';

import { violationsSchema } from './entry-schema';

type KnownMedication = CsvContext['medications'][number];

const AMOUNT_DECIMALS = 3;
const SKIP_ANSWER = 'skip';
const STATUSES = indexKeywords({
  taken: ['given', 'done', 'yes', 'y', 'true', '1', 'x'],
  skipped: ['missed', 'not taken', 'not given', 'refused', 'no', 'n', 'false', '0'],
});
/** A number, then a unit that has no further number outside brackets, as `1 to 2 tablets` and `2x500 mg` do. */
const DOSAGE_PATTERN = /^([^\p{L}]+)(\p{L}[^\p{N}(]*(?:\([^)]*\))?)?$/u;
const FRACTION_PATTERN = /^(?:(\d{1,3}) +)?([1-7])[/⁄]([2-8])$/;
const warningReasonSchema = v.pipe(v.string(), v.parseJson(), violationsSchema);

const [DATE, DEFAULT_TIME, OFFSET] = createInstantColumns();
/** The time at which a dose was taken is preferred to a plain "Time", which may be that of its reminder. */
const TIME: CsvColumn = {
  ...DEFAULT_TIME,
  aliases: [
    'taken iso 8601',
    'given at',
    'taken at',
    'time given',
    'time taken',
    DEFAULT_TIME.label,
    'taken',
  ],
};
const MEDICATION: CsvColumn = {
  label: labels.medication,
  aliases: ['medicine', 'medication name', 'medicine name', 'drug', 'med', 'meds', 'vitamin', 'name'],
};
const AMOUNT: CsvColumn = {
  label: labels.amount,
  aliases: ['dose', 'dosage', 'dose amount', 'quantity', 'ml', 'mg'],
  units: ['mL', 'mg', 'mcg', 'µg', 'g', 'IU', 'tsp', 'drops', 'puffs', 'tablets'].map((id) =>
    defineUnit(id, [], 1, DOSE_AMOUNT_RULE),
  ),
};
const STATUS: CsvColumn = { label: labels.status, aliases: ['status', 'taken', 'given'] };
const OVERRIDE: CsvColumn = { label: labels.overrideWarning };
const WARNING: CsvColumn = { label: labels.warningReason };
const EXPORT_COLUMNS = [DATE, TIME, OFFSET, MEDICATION, AMOUNT, UNIT_COLUMN, NOTE_COLUMN, OVERRIDE, WARNING];

const indexMedications = memoizeFunction(
  ({ medications }: CsvContext) => ({
    byId: new Map(medications.map((medication) => [medication.id, medication])),
    byName: groupBy(medications, ({ name }) => normalizeText(name)),
    toKey: memoizeFunction(normalizeText),
  }),
  new WeakMap(),
);

function isDoseGiven(row: RowReader): boolean {
  if (!row.hasColumn(STATUS))
    return row.getCell(TIME) !== '' || !/taken|given|iso 8601/i.test(row.getHeader(TIME));
  // MedTimer's "Taken" holds a time for a dose, and nothing for a skipped reminder.
  return (
    /\p{Nd}[:.]\p{Nd}|[✓✔✅]/u.test(row.getCell(STATUS)) || row.readKeyword(STATUS, STATUSES) === 'taken'
  );
}

function readMedication(row: RowReader): KnownMedication {
  const name = row.readRequiredText(MEDICATION, TEXT_LIMITS.label);
  const { byId, byName, toKey } = indexMedications(row.context);
  const match = findMaximumBy(
    byName.get(toKey(name)) ?? [],
    (medication) => 2 * Number(medication.name === name) + Number(!medication.archived),
  );
  if (match) return match;
  const answer = row.requireAnswer(`medication:${toKey(name)}`, () => ({
    prompt: csvQuestions.medication(name),
    choices: [
      ...row.context.medications.map((medication) => ({ value: medication.id, label: medication.name })),
      { value: SKIP_ANSWER, label: csvQuestions.skipRows },
    ],
    medicationName: name,
  }));
  return byId.get(answer) ?? row.skipRow(messages.medicationSkipped);
}

/** Reads a decimal number, or a proper fraction such as `1/2`, `½` or `1 1/2`. */
function readAmount(row: RowReader, text: string): number {
  const [, whole = 0, numerator, denominator] =
    FRACTION_PATTERN.exec(text.replace(/[¼-¾⅓⅔⅛]/, (glyph) => ` ${glyph.normalize('NFKC')}`).trim()) ?? [];
  if (Number(numerator) < Number(denominator)) {
    const amount = roundToDecimals(Number(whole) + Number(numerator) / Number(denominator), AMOUNT_DECIMALS);
    return requireInRange(row, AMOUNT, amount, { range: DOSE_AMOUNT_RULE, label: '' });
  }
  const amount = readNumber(row, AMOUNT, DOSE_AMOUNT_RULE, text);
  const isExact = roundToDecimals(amount, AMOUNT_DECIMALS) === amount;
  return isExact ? amount : row.rejectCell(AMOUNT, formMessages.tooPrecise(AMOUNT_DECIMALS));
}

/** A dose's unit is free text, so any word in the header's brackets is one. */
function findHeaderUnit(row: RowReader): string | undefined {
  return row.getHeaderUnit(AMOUNT)?.id ?? /[([](\p{L}{1,20})[)\]]/u.exec(row.getHeader(AMOUNT))?.[1];
}

function readDosage(row: RowReader, medication: KnownMedication): Pick<DoseEntry, 'amount' | 'unit'> {
  const { doseAmount, doseUnit } = medication;
  const text = row.readText(AMOUNT, TEXT_LIMITS.label);
  if (text === '') {
    const answer = row.requireAnswer('missing-amount', () => ({
      prompt: csvQuestions.missingAmount,
      choices: listChoices({ saved: csvQuestions.savedDose, [SKIP_ANSWER]: csvQuestions.skipRows }),
    }));
    return answer === SKIP_ANSWER
      ? row.skipRow(messages.doseWithoutAmount)
      : { amount: doseAmount, unit: doseUnit };
  }

  const [, amountText = '', unitText = ''] =
    DOSAGE_PATTERN.exec(text) ?? row.rejectCell(AMOUNT, messages.malformedDose);
  if (countCodePoints(unitText) > TEXT_LIMITS.unit) row.rejectCell(AMOUNT, messages.malformedDose);
  const amount = readAmount(row, amountText.trim());
  const { toKey } = indexMedications(row.context);
  const columnUnit = row.readText(UNIT_COLUMN, TEXT_LIMITS.unit);
  if (columnUnit && unitText && toKey(columnUnit) !== toKey(unitText))
    row.rejectCell(UNIT_COLUMN, messages.conflictingUnit);
  if (columnUnit && row.isOwnExport) return { amount, unit: columnUnit };

  const unit = columnUnit || unitText || findHeaderUnit(row);
  if (unit === undefined && doseUnit)
    row.assumptions.push(csvAssumptions.doseUnit(medication.name, doseUnit));
  // The dose check compares amounts only where the unit is spelled like the medication's.
  return { amount, unit: unit === undefined || toKey(unit) === toKey(doseUnit) ? doseUnit : unit };
}

function readWarning(row: RowReader): Pick<DoseEntry, 'overrideWarning' | 'warningReason'> {
  const overrideWarning = row.readKeyword(OVERRIDE, BOOLEAN_KEYWORDS) === 'yes';
  if (!overrideWarning || row.isBlank(WARNING)) return { overrideWarning, warningReason: null };
  const result = v.safeParse(warningReasonSchema, row.readText(WARNING, Infinity));
  return result.success
    ? { overrideWarning, warningReason: result.output }
    : row.rejectCell(WARNING, messages.malformedWarning);
}

export const csvFormat: CsvFormat<DoseEntry> = {
  columns: [...EXPORT_COLUMNS, STATUS],
  requiredColumns: [[DATE, TIME], [MEDICATION]],
  identifyingColumn: AMOUNT,
  parseRow(row) {
    if (!isDoseGiven(row)) row.skipRow(messages.doseNotGiven);
    const givenAt = floorToMinute(readInstant(row, [DATE, TIME, OFFSET]));
    const medication = readMedication(row);
    const { amount, unit } = readDosage(row, medication);
    const { overrideWarning, warningReason } = readWarning(row);
    return {
      medicationId: medication.id,
      givenAt,
      amount,
      unit,
      overrideWarning,
      warningReason,
      note: row.readNote(),
    };
  },
  // By name, since a file cannot tell two medications of one name apart.
  getDuplicateKey({ medicationId, givenAt, amount }, context) {
    const { byId, toKey } = indexMedications(context);
    return `${floorToMinute(givenAt)} ${amount} ${toKey(byId.get(medicationId)?.name ?? medicationId)}`;
  },
  exportColumns: EXPORT_COLUMNS,
  formatRow: (dose, context) => [
    ...formatInstantCells(dose.givenAt, context.timeZone),
    { text: indexMedications(context).byId.get(dose.medicationId)?.name ?? null },
    dose.amount,
    { text: dose.unit },
    { text: dose.note },
    dose.overrideWarning ? 'yes' : 'no',
    { text: dose.warningReason && JSON.stringify(dose.warningReason) },
  ],
};
