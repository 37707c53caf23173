import {
  fromCelsius,
  TEMPERATURE_RANGES,
  TEMPERATURE_UNITS,
  toCelsius,
  type TemperatureEntry,
  type TemperatureSite,
  type TemperatureUnit,
} from '@/domain/temperature';
import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';
import { csvAssumptions, csvRowMessages } from '@/i18n/messages/csv-rows';
import { unitMessages } from '@/i18n/messages/units';
import { createInstantColumns, NOTE_COLUMN, UNIT_COLUMN } from '@/serialization/csv/common-columns';
import type { CsvColumn, CsvUnit } from '@/serialization/csv/csv-column';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import { parseCellNumber, readQuantity, requireUnit } from '@/serialization/csv/number-cells';
import { indexKeywords, type RowReader } from '@/serialization/csv/row-reader';
import { formatInstantCells, NOON, readInstant } from '@/serialization/csv/time-cells';

const UNIT_ALIASES = { C: ['celsius', 'deg c', 'degrees c'], F: ['fahrenheit', 'deg f', 'degrees f'] };
const UNITS = TEMPERATURE_UNITS.map((id): CsvUnit => ({
  id,
  label: unitMessages.temperature[id],
  aliases: UNIT_ALIASES[id],
  factor: 1,
  range: TEMPERATURE_RANGES[id],
}));
const SITES = indexKeywords<TemperatureSite>({
  oral: ['mouth', 'orally'],
  ear: ['tympanic', 'left ear', 'right ear'],
  armpit: ['axillary', 'underarm'],
  forehead: ['temporal', 'temple'],
  rectal: ['rectum', 'rectally'],
});

const TAKEN_AT = createInstantColumns('taken at', 'time taken', 'measured at', 'temperature time');
const VALUE: CsvColumn = {
  label: labels.temperature,
  aliases: ['temp', 'body temperature', 'body temp', 'temperature value', 'fever', 'reading', 'value'],
  units: UNITS,
};
const SITE: CsvColumn = { label: labels.site, aliases: ['method', 'measurement site'] };

/** The valid ranges of the two units are disjoint, so a reading determines its unit. */
function inferUnit(row: RowReader, numberText: string): CsvUnit {
  if (row.questionLog.answers.unit !== undefined) return requireUnit(row, VALUE, UNITS);
  row.assumptions.push(csvAssumptions.temperatureUnit);
  return (
    UNITS.find(({ range }) => parseCellNumber(numberText, range).status === 'valid') ??
    row.rejectCell(VALUE, csvRowMessages.notATemperature)
  );
}

export const csvFormat: CsvFormat<TemperatureEntry> = {
  columns: [...TAKEN_AT, VALUE, UNIT_COLUMN, SITE, NOTE_COLUMN],
  requiredColumns: [[TAKEN_AT[0], TAKEN_AT[1]], [VALUE]],
  parseRow(row) {
    const takenAt = readInstant(row, TAKEN_AT, NOON);
    const { value, unit } = readQuantity(row, VALUE, (numberText) => inferUnit(row, numberText));
    const enteredUnit = unit.id as TemperatureUnit;
    return {
      valueC: toCelsius(value, enteredUnit),
      enteredUnit,
      site: row.readKeyword(SITE, SITES),
      takenAt,
      note: row.readNote(),
    };
  },
  getDuplicateKey: ({ takenAt, valueC }) => `${takenAt} ${valueC}`,
  formatRow: ({ takenAt, valueC, enteredUnit, site, note }, { timeZone }) => [
    ...formatInstantCells(takenAt, timeZone),
    fromCelsius(valueC, enteredUnit),
    unitMessages.temperature[enteredUnit],
    site,
    { text: note },
  ],
};
