import { createSubJob, type Job } from '@/domain/job';
import type { Entry } from '@/domain/record';
import type { TimeRange } from '@/domain/time';
import { csvRowMessages as messages } from '@/i18n/messages/csv-rows';

import { processInBatches } from './batches';
import type { ParsedEntry } from './csv-format';
import type { ParseRequest, ParseResult, RowReport } from './parse-entries';

/** What an import would do. `entries` holds only those that it would add. */
export interface ImportPlan extends ParseResult {
  duplicates: ParsedEntry[];
}

function compareStarts(left: TimeRange, right: TimeRange): number {
  return left.startAt - right.startAt;
}

/** Maps each entry that overlaps a stored one, or one of the file that starts no later, to the reason. */
function findOverlaps(
  candidates: (TimeRange & { entry: ParsedEntry })[],
  storedRanges: TimeRange[],
): Map<ParsedEntry, string> {
  const reasons = new Map<ParsedEntry, string>();
  storedRanges.sort(compareStarts);
  let storedIndex = 0;
  let previous: (typeof candidates)[number] | undefined;
  for (const candidate of candidates.sort(compareStarts)) {
    while ((storedRanges[storedIndex]?.endAt ?? Infinity) <= candidate.startAt) storedIndex += 1;
    if ((storedRanges[storedIndex]?.startAt ?? Infinity) < candidate.endAt)
      reasons.set(candidate.entry, messages.overlapsStoredEntry);
    else if (previous && previous.endAt > candidate.startAt)
      reasons.set(candidate.entry, messages.overlapsLine(previous.entry.lines[0]));
    else previous = candidate;
  }
  return reasons;
}

/**
 * Sets aside the duplicates of `storedEntries`, and rejects overlaps. Each stored entry matches one parsed entry
 * at most, so identical rows are separate entries and yet a second import adds none.
 */
export async function planImport(
  result: ParseResult,
  { format, context }: Pick<ParseRequest, 'format' | 'context'>,
  storedEntries: readonly Entry[],
  job: Job,
): Promise<ImportPlan> {
  const storedCounts = new Map<string, number>();
  const storedRanges: TimeRange[] = [];
  await processInBatches(storedEntries, createSubJob(job, 0, 0.5), (batch) => {
    for (const entry of batch) {
      const key = format.getDuplicateKey(entry, context);
      storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
      if (format.getTimeRange) storedRanges.push(format.getTimeRange(entry));
    }
  });

  const newEntries: ParsedEntry[] = [];
  const duplicates: ParsedEntry[] = [];
  const newRanges: Parameters<typeof findOverlaps>[0] = [];
  await processInBatches(result.entries, createSubJob(job, 0.5, 1), (batch) => {
    for (const entry of batch) {
      const key = format.getDuplicateKey(entry.fields, context);
      const storedCount = storedCounts.get(key);
      if (storedCount) {
        storedCounts.set(key, storedCount - 1);
        duplicates.push(entry);
        continue;
      }
      newEntries.push(entry);
      const range = format.getTimeRange?.(entry.fields);
      if (range) newRanges.push({ startAt: range.startAt, endAt: range.endAt, entry });
    }
  });

  const overlaps = findOverlaps(newRanges, storedRanges);
  const overlapReports = [...overlaps].flatMap(([{ lines }, reason]) =>
    lines.map((line): RowReport => ({ line, reason })),
  );
  return {
    ...result,
    entries: newEntries.filter((entry) => !overlaps.has(entry)),
    rejected: [...result.rejected, ...overlapReports].sort((left, right) => left.line - right.line),
    duplicates,
  };
}
