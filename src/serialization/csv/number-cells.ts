import { isInRange, roundToDecimals, type NumberRange } from '@/domain/math';
import { parseNumber, type NumberParseResult, type NumberRule } from '@/domain/number-parser';
import { csvQuestions, csvRowMessages as messages } from '@/i18n/messages/csv-rows';

import { findUnit } from './column-matching';
import { NOTE_COLUMN, UNIT_COLUMN } from './common-columns';
import type { CsvColumn, CsvUnit } from './csv-column';
import { listChoices } from './question-log';
import type { RowReader } from './row-reader';

const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?e[+-]?\d\d?$/i;
/** A number and the unit that follows it. */
const QUANTITY_PATTERN = /([^\p{L}°℃℉]+(?:e[+-]?\d+)?)(\P{Nd}*)/giuy;
const MAX_QUANTITY_LENGTH = 60;

/** Like `parseNumber`, but also accepts a spreadsheet's exponent notation. */
export function parseCellNumber(text: string, range: NumberRange): NumberParseResult {
  return EXPONENT_PATTERN.test(text)
    ? parseNumber(String(Number(text.replace(',', '.'))), range, '.')
    : parseNumber(text, range);
}

/** Whether an unquoted decimal comma may have split `38,5` into this cell and the next. */
function isSplitAtDecimalComma(row: RowReader, column: CsvColumn): boolean {
  const { table, mapping, current } = row;
  const nextIndex = (mapping.get(column) as number) + 1;
  return (
    table.delimiter === ',' &&
    (mapping.get(NOTE_COLUMN) === nextIndex || current.cells.length > table.headers.length) &&
    /^\d+,\d\d?$/.test(`${row.getCell(column)},${current.cells[nextIndex]}`)
  );
}

/** Parses `text`, which is the cell of `column` or a part of it. The caller rounds excess decimals. */
export function readNumber(
  row: RowReader,
  column: CsvColumn,
  { min, max, maxDecimals }: NumberRule,
  text = row.getCell(column),
  unitLabel = '',
): number {
  if (isSplitAtDecimalComma(row, column)) row.rejectCell(column, messages.splitNumber);
  const range = { min, max };
  let result = parseCellNumber(text, range);
  // In an integer field `1,200` is 1200, unless other numbers in the file have a decimal comma.
  const groupMark = maxDecimals === 0 ? /^[1-9]\d?([.,])\d{3}$/.exec(text)?.[1] : undefined;
  if (groupMark) row.questionLog.addEvidence('decimal-mark', groupMark === ',' ? 'point' : 'comma');
  if (groupMark || result.status === 'ambiguous') {
    const mark = row.requireAnswer('decimal-mark', () => ({
      prompt: csvQuestions.decimalMark(text),
      choices: listChoices(csvQuestions.decimalMarks),
    }));
    const decimalSeparator = mark === 'point' ? '.' : ',';
    result = parseNumber(text.replace(mark === 'point' ? ',' : '.', ''), range, decimalSeparator);
  } else if (result.status === 'valid' && !Number.isInteger(result.value)) {
    row.questionLog.addEvidence('decimal-mark', /,\d+$/.test(text) ? 'comma' : 'point');
  }
  if (!('value' in result)) return row.rejectCell(column, messages.malformedNumber);
  return requireInRange(row, column, result.value, { range, label: unitLabel });
}

/** Asks which of `units` the file's numbers are in. */
export function requireUnit<Unit extends CsvUnit>(
  row: RowReader,
  column: CsvColumn,
  units: readonly Unit[],
): Unit {
  const unitId = row.requireAnswer('unit', () => ({
    prompt: csvQuestions.unit(row.getHeader(column), row.getCell(column)),
    choices: units.map(({ id, label }) => ({ value: id, label })),
  }));
  return units.find(({ id }) => id === unitId) as Unit;
}

function readUnit(
  row: RowReader,
  column: CsvColumn,
  text: string,
  sourceColumn: CsvColumn,
): CsvUnit | undefined {
  const key = row.toNameKey(text);
  if (key === '') return undefined;
  return (
    findUnit(column, key) ??
    row.rejectCell(sourceColumn, messages.unknownUnit(column.units?.map(({ label }) => label) ?? []))
  );
}

export interface Quantity {
  /** In `unit`. */
  value: number;
  unit: CsvUnit;
  /** Whether the cell continued in a smaller unit, as `7 lb 8 oz` does. */
  isCompound: boolean;
}

/**
 * Takes the unit from the cell, else the unit column, else the header, else `getDefaultUnit`. With `isPartial`,
 * another column continues the quantity, and the caller checks the total against the minimum.
 */
export function readQuantity(
  row: RowReader,
  column: CsvColumn,
  getDefaultUnit: (numberText: string) => CsvUnit,
  isPartial = false,
): Quantity {
  const text = row.getCell(column);
  const [firstPart, ...otherParts] = text.length > MAX_QUANTITY_LENGTH ? [] : text.matchAll(QUANTITY_PATTERN);
  if (!firstPart) return row.rejectCell(column, messages.malformedNumber);
  const [, numberText = '', unitText = ''] = firstPart;
  const unit =
    readUnit(row, column, unitText, column) ??
    readUnit(row, column, row.getCell(UNIT_COLUMN), UNIT_COLUMN) ??
    row.getHeaderUnit(column) ??
    getDefaultUnit(numberText);
  const isCompound = otherParts.length > 0;
  const range = isCompound || isPartial ? { min: 0, max: unit.range.max } : unit.range;
  let value = readNumber(row, column, range, numberText.trim(), unit.label);
  let partUnit: CsvUnit | undefined = unit;
  for (const [, partText = '', partUnitText = ''] of otherParts) {
    partUnit = partUnit.subunit;
    if (!partUnit || (readUnit(row, column, partUnitText, column) ?? partUnit) !== partUnit)
      return row.rejectCell(column, messages.malformedNumber);
    const ratio = unit.factor / partUnit.factor;
    value += readNumber(row, column, { min: 0, max: ratio }, partText.trim(), partUnit.label) / ratio;
  }
  return { value: isPartial ? value : requireInRange(row, column, value, unit), unit, isCompound };
}

/** Checks a `value` that was computed from the cell of `column`. */
export function requireInRange(
  row: RowReader,
  column: CsvColumn,
  value: number,
  unit: Pick<CsvUnit, 'range' | 'label'>,
): number {
  if (isInRange(value, unit.range)) return value;
  const { min, max } = unit.range;
  return row.rejectCell(
    column,
    messages.outOfRange(roundToDecimals(min, 3), roundToDecimals(max, 2), unit.label),
  );
}
