import type { HistoryRow } from '@/db/history-page';
import type { Entry } from '@/domain/record';
import type { LocalDate } from '@/domain/time';

/** A titled part of one day, such as its breakfast. */
export interface EntryGroup {
  title: string;
  entries: Entry[];
}

export type HistoryItem = { key: string } & (
  { type: 'day'; date: LocalDate } | { type: 'group'; title: string } | ({ type: 'entry' } & HistoryRow)
);

/** Flattens `rows` for a virtualized list, with a heading before each day and each of its groups. */
export function listHistoryItems(
  rows: readonly HistoryRow[],
  groupEntries?: (entries: Entry[]) => EntryGroup[],
): HistoryItem[] {
  const days: [HistoryRow, ...HistoryRow[]][] = [];
  for (const row of rows) {
    const day = days.at(-1);
    if (day?.[0].date === row.date) day.push(row);
    else days.push([row]);
  }

  const toEntryItem = (row: HistoryRow): HistoryItem => ({ ...row, type: 'entry', key: row.entry.id });
  return days.flatMap((day): HistoryItem[] => {
    const [firstRow] = day;
    // After westward travel a date can occur twice, so the key includes an entry's id.
    const key = `${firstRow.date}/${firstRow.entry.id}`;
    const items =
      groupEntries?.(day.map(({ entry }) => entry)).flatMap(({ title, entries }, index): HistoryItem[] => [
        { type: 'group', key: `${key}/${index}`, title },
        ...entries.map((entry) => toEntryItem({ ...firstRow, entry })),
      ]) ?? day.map(toEntryItem);
    return [{ type: 'day', key, date: firstRow.date }, ...items];
  });
}
