import { canExtendPeriod, FLOWS, getLastDate, type CycleEntry } from '@/domain/cycle';
import { countDaysBetween, toEpochDay } from '@/domain/local-date';
import type { EntryFields } from '@/domain/record';
import { DAY_MS } from '@/domain/time';
import { csvColumnLabels as labels } from '@/i18n/messages/csv-columns';
import { csvQuestions, csvRowMessages } from '@/i18n/messages/csv-rows';
import { cycleMessages } from '@/i18n/messages/cycle';
import { createDateColumn } from '@/serialization/csv/common-columns';
import type { CsvColumn } from '@/serialization/csv/csv-column';
import type { CsvFormat, ParsedEntry } from '@/serialization/csv/csv-format';
import { listChoices, type QuestionLog } from '@/serialization/csv/question-log';
import { BOOLEAN_KEYWORDS, indexKeywords, type RowReader } from '@/serialization/csv/row-reader';
import { readDate } from '@/serialization/csv/time-cells';

type PeriodFields = EntryFields<CycleEntry>;

const FLOW_KEYWORDS = indexKeywords({
  none: ['no'],
  spotting: ['0'],
  light: ['1'],
  medium: ['2', 'moderate'],
  heavy: ['3'],
});

const START: CsvColumn = {
  label: labels.startDate,
  aliases: ['start', 'period start', 'period start date', 'first day', 'from'],
};
const END: CsvColumn = {
  label: labels.endDate,
  aliases: ['end', 'period end', 'period end date', 'last day', 'to'],
};
const FLOW: CsvColumn = { label: labels.flow, aliases: ['bleeding value', 'bleeding', 'period'] };
const DATE = createDateColumn();
const EXCLUDED: CsvColumn = { label: labels.excluded, aliases: ['bleeding exclude'] };

/** Whether each row is one day rather than one period. */
function isDailyLayout(source: Pick<RowReader, 'hasColumn'>): boolean {
  return !source.hasColumn(START) && !source.hasColumn(END);
}

function parsePeriod(row: RowReader): PeriodFields {
  const flow = row.readKeyword(FLOW, FLOW_KEYWORDS);
  const isBleedingLog = isDailyLayout(row) && row.hasColumn(FLOW);
  if (flow === 'none' || (flow === null && isBleedingLog)) return row.skipRow(csvRowMessages.noBleeding);
  if (flow === 'spotting') return row.skipRow(csvRowMessages.spotting);
  if (row.readKeyword(EXCLUDED, BOOLEAN_KEYWORDS) === 'yes') return row.skipRow(csvRowMessages.excluded);

  const startDate = readDate(row, row.hasColumn(START) ? START : DATE);
  if (isBleedingLog) return { startDate, endDate: startDate, flow };
  const period = { startDate, endDate: row.isBlank(END) ? null : readDate(row, END), flow };
  return getLastDate(period) < startDate ? row.rejectRow(cycleMessages.endBeforeStart) : period;
}

function continuesPeriod(period: PeriodFields, day: PeriodFields, questionLog: QuestionLog): boolean {
  if (countDaysBetween(getLastDate(period), day.startDate) <= 1) return true;
  return (
    canExtendPeriod(period, day.startDate) &&
    questionLog.askQuestion('close-periods', () => ({
      prompt: csvQuestions.closePeriods,
      choices: listChoices(csvQuestions.closePeriodChoices),
      answer: 'separate',
    })) === 'join'
  );
}

/** Joins consecutive days into periods, each with the heaviest flow of its days. */
function mergeDays(days: ParsedEntry<CycleEntry>[], questionLog: QuestionLog): ParsedEntry<CycleEntry>[] {
  const periods: ParsedEntry<CycleEntry>[] = [];
  days.sort(
    ({ fields: left }, { fields: right }) =>
      Number(left.startDate > right.startDate) - Number(left.startDate < right.startDate),
  );
  for (const day of days) {
    const period = periods.at(-1);
    if (!period || !continuesPeriod(period.fields, day.fields, questionLog)) {
      periods.push(day);
      continue;
    }
    const flows = [period.fields.flow, day.fields.flow];
    period.lines.push(day.lines[0]);
    period.fields.endDate = day.fields.startDate;
    period.fields.flow = FLOWS.findLast((flow) => flows.includes(flow)) ?? null;
  }
  return periods;
}

export const csvFormat: CsvFormat<CycleEntry> = {
  columns: [START, END, FLOW, DATE, EXCLUDED],
  requiredColumns: [[START, DATE]],
  identifyingColumn: FLOW,
  parseRow: parsePeriod,
  mergeEntries: (entries, source) =>
    isDailyLayout(source) ? mergeDays(entries, source.questionLog) : entries,
  getDuplicateKey: (period) => `${period.startDate} ${getLastDate(period)}`,
  getTimeRange: (period) => ({
    startAt: toEpochDay(period.startDate) * DAY_MS,
    endAt: (toEpochDay(getLastDate(period)) + 1) * DAY_MS,
  }),
  exportColumns: [START, END, FLOW],
  formatRow: ({ startDate, endDate, flow }) => [startDate, endDate, flow],
};
