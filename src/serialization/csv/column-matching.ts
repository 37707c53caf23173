import { findMaximumBy } from '@/domain/math';

import { PERSON_COLUMN, PERSON_ID_COLUMN } from './common-columns';
import type { CsvColumn, ColumnLayout, CsvUnit } from './csv-column';
import { memoizeFunction } from '@/domain/memoize';

/** The index, in the file, of each column that an import reads. */
export type ColumnMapping = ReadonlyMap<CsvColumn, number>;

const MAX_NAME_LENGTH = 80;

/** Splits `text` into lower-case words, at punctuation and at camel-case boundaries. */
function splitWords(text: string): string[] {
  return text
    .slice(0, MAX_NAME_LENGTH)
    .replace(/º/g, '°')
    .normalize('NFKC')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^\p{L}\p{N}%]+/u)
    .filter(Boolean);
}

/** Returns a comparison key for a header, unit or keyword, without letter case, spaces and punctuation. */
export function toNameKey(text: string): string {
  return splitWords(text).join('');
}

const indexUnits = memoizeFunction(
  ({ units = [] }: CsvColumn) =>
    new Map(
      units.flatMap((unit) => [unit.id, unit.label, ...unit.aliases].map((name) => [toNameKey(name), unit])),
    ),
  new WeakMap(),
);

const listNameKeys = memoizeFunction(
  ({ label, aliases = [] }: CsvColumn) =>
    (aliases.includes(label) ? aliases : [label, ...aliases]).map(toNameKey),
  new WeakMap(),
);

export function findUnit(column: CsvColumn, nameKey: string): CsvUnit | undefined {
  return indexUnits(column).get(nameKey);
}

/** Returns the unit that `header` names, unless it names several. */
export function findHeaderUnit(column: CsvColumn, header: string): CsvUnit | undefined {
  const units = new Set(splitWords(header).flatMap((word) => findUnit(column, word) ?? []));
  return units.size === 1 ? [...units][0] : undefined;
}

/** Lists every column that an import in `format` can read. */
export function listColumns(format: ColumnLayout): CsvColumn[] {
  return [...format.columns, PERSON_COLUMN, PERSON_ID_COLUMN];
}

/** Matches whole names only, with or without a unit or a remark in brackets: `Fat mass (kg)` is not `Mass`. */
export function matchColumns(headers: readonly string[], format: ColumnLayout): ColumnMapping {
  const unclaimedHeaders = headers.map((header, index) => ({
    index,
    fullKey: toNameKey(header),
    words: splitWords(header.split(/[([（]/, 1)[0] as string),
  }));
  const mapping = new Map<CsvColumn, number>();
  for (const column of listColumns(format)) {
    const isUnitWord = (word: string): boolean => word === 'in' || word === 'fl' || !!findUnit(column, word);
    const fullKeys = unclaimedHeaders.map(({ fullKey }) => fullKey);
    const shortKeys = unclaimedHeaders.map(({ words }) =>
      words.filter((word) => !column.units || !isUnitWord(word)).join(''),
    );
    const position = listNameKeys(column)
      .flatMap((key) => [fullKeys.indexOf(key), shortKeys.indexOf(key)])
      .find((index) => index >= 0);
    const [header] = position === undefined ? [] : unclaimedHeaders.splice(position, 1);
    if (header) mapping.set(column, header.index);
  }
  return mapping;
}

/** Returns `mapping` with `column` read from `index`, or not read. A column of the file has one use at most. */
export function assignColumn(
  mapping: ColumnMapping,
  column: CsvColumn,
  index: number | undefined,
): ColumnMapping {
  const others = [...mapping].filter(([other, otherIndex]) => other !== column && otherIndex !== index);
  return new Map(index === undefined ? others : [...others, [column, index]]);
}

export function listMissingColumns(format: ColumnLayout, mapping: ColumnMapping): CsvColumn[] {
  return format.requiredColumns
    .filter((group) => !group.some((column) => mapping.has(column)))
    .map(([column]) => column);
}

export function listUnusedHeaders(headers: readonly string[], mapping: ColumnMapping): string[] {
  const usedIndexes = new Set(mapping.values());
  return headers.filter((header, index) => header !== '' && !usedIndexes.has(index));
}

/** Returns the format that has its required columns in `headers` and matches more of them than any other. */
export function detectFormat<Format extends ColumnLayout>(
  headers: readonly string[],
  formats: readonly Format[],
): Format | undefined {
  const candidates = formats
    .map((format) => ({ format, mapping: matchColumns(headers, format) }))
    .filter(({ format, mapping }) => listMissingColumns(format, mapping).length === 0)
    .filter(({ format, mapping }) => !format.identifyingColumn || mapping.has(format.identifyingColumn));
  const best = findMaximumBy(candidates, ({ mapping }) => mapping.size);
  const isTied = candidates.some((other) => other !== best && other.mapping.size === best?.mapping.size);
  return isTied ? undefined : best?.format;
}
