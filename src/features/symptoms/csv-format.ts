import { TEXT_LIMITS } from '@/domain/record';
import { MAX_CUSTOM_SYMPTOMS, type SymptomEntry } from '@/domain/symptom';
import { countCodePoints, splitList } from '@/domain/text';
import { listSymptomNames, parseSymptomNames } from '@/i18n/describe-symptoms';
import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';
import { csvRowMessages } from '@/i18n/messages/csv-rows';
import { createInstantColumns, NOTE_COLUMN } from '@/serialization/csv/common-columns';
import type { CsvColumn } from '@/serialization/csv/csv-column';
import type { CsvFormat } from '@/serialization/csv/csv-format';
import { formatInstantCells, NOON, readInstant } from '@/serialization/csv/time-cells';

/** Exceeds the length of every built-in name and the longest custom labels together. */
const MAX_LIST_LENGTH = 2000;

const OBSERVED_AT = createInstantColumns('observed at');
const SYMPTOMS: CsvColumn = { label: labels.symptoms, aliases: ['symptom', 'signs'] };

export const csvFormat: CsvFormat<SymptomEntry> = {
  columns: [...OBSERVED_AT, SYMPTOMS, NOTE_COLUMN],
  requiredColumns: [[OBSERVED_AT[0], OBSERVED_AT[1]], [SYMPTOMS]],
  parseRow(row) {
    const observedAt = readInstant(row, OBSERVED_AT, NOON);
    const names = splitList(row.readText(SYMPTOMS, MAX_LIST_LENGTH));
    const { codes, customLabels } = parseSymptomNames(names);
    const isValid =
      names.length > 0 &&
      customLabels.length <= MAX_CUSTOM_SYMPTOMS &&
      customLabels.every((label) => countCodePoints(label) <= TEXT_LIMITS.label);
    if (!isValid)
      row.rejectCell(SYMPTOMS, csvRowMessages.invalidSymptoms(MAX_CUSTOM_SYMPTOMS, TEXT_LIMITS.label));
    return { codes, customLabels, observedAt, note: row.readNote() };
  },
  getDuplicateKey: ({ observedAt, codes, customLabels }) =>
    [observedAt, ...codes, ...customLabels].sort().join(),
  formatRow: (entry, { timeZone }) => [
    ...formatInstantCells(entry.observedAt, timeZone),
    { text: listSymptomNames(entry).join(', ') },
    { text: entry.note },
  ],
};
