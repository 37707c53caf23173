import type { NumberRule } from '@/domain/number-parser';

export interface CsvUnit {
  id: string;
  label: string;
  /** Spellings other than `id` and `label`. */
  aliases: readonly string[];
  /** The size of this unit, in the base unit from which `defineUnit` derived it. */
  factor: number;
  /** The accepted values, in this unit. */
  range: NumberRule;
  /** The unit that may follow this one in a cell, as in `7 lb 8 oz`. */
  subunit?: CsvUnit;
}

/** A field that an import can read from a column of a file. */
export interface CsvColumn {
  /** The name in the import screen, and the header in an export. Unique within a format. */
  label: string;
  /** Other headers that match, best first. They rank after `label`, unless they include it. */
  aliases?: readonly string[];
  /** The units that a header or a cell may name. */
  units?: readonly CsvUnit[];
}

export interface ColumnLayout {
  /** In the order in which they claim the headers of a file. */
  columns: readonly CsvColumn[];
  /** An import needs at least one column of each group. */
  requiredColumns: readonly (readonly [CsvColumn, ...CsvColumn[]])[];
  /** Set if the required columns alone, which other files have too, must not select this format. */
  identifyingColumn?: CsvColumn;
}

/** Defines a unit of `factor` base units, given the accepted range in base units. */
export function defineUnit(
  id: string,
  aliases: readonly string[],
  factor: number,
  { min, max, maxDecimals }: NumberRule,
): CsvUnit {
  const range = { min: min / factor, max: max / factor, maxDecimals: factor > 1 ? undefined : maxDecimals };
  return { id, label: id, aliases, factor, range };
}
