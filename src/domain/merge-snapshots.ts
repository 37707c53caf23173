import { splitJob, UNOBSERVED_JOB, type Job } from './job';
import { createEmptySnapshot, ensureCollection, visitRecords, type Snapshot } from './snapshot';
import type { Instant } from './time';

/** Orders JSON values by content, ignoring key order. Returns 0 only if they are equal. */
function compareContent(left: unknown, right: unknown): number {
  if (left === right) return 0;
  if (typeof left !== 'object' || typeof right !== 'object' || !left || !right) {
    const toSortKey = (value: unknown): string =>
      typeof value === 'object' && value ? 'object' : `${typeof value} ${String(value)}`;
    return toSortKey(left) < toSortKey(right) ? -1 : 1;
  }
  let firstDifference: { key: string; order: number } | undefined;
  for (const source of [left, right]) {
    for (const key in source) {
      const order = compareContent(left[key as keyof object], right[key as keyof object]);
      if (order !== 0 && (!firstDifference || key < firstDifference.key)) firstDifference = { key, order };
    }
  }
  return firstDifference?.order ?? 0;
}

/** Returns the later edit. Content breaks a tie, so that every device picks the same; `left` if both are equal. */
export function selectLaterEdit<T extends { updatedAt: Instant | null }>(left: T, right: T): T {
  if (left.updatedAt === right.updatedAt) return compareContent(left, right) >= 0 ? left : right;
  return (left.updatedAt ?? -Infinity) > (right.updatedAt ?? -Infinity) ? left : right;
}

/**
 * Keeps, for each id, the latest edit or deletion; a deletion wins a tie. Idempotent, commutative and
 * associative. A record whose parent was deleted stays, because a third snapshot may restore the parent:
 * `planRestore` resolves such references.
 */
export async function mergeSnapshots(
  left: Snapshot,
  right: Snapshot,
  job: Job = UNOBSERVED_JOB,
): Promise<Snapshot> {
  const merged = createEmptySnapshot(selectLaterEdit(left.preferences, right.preferences));
  const tombstones = (merged.tombstones = new Map(left.tombstones));
  for (const [id, deletedAt] of right.tombstones)
    tombstones.set(id, Math.max(deletedAt, tombstones.get(id) ?? -Infinity));

  const createStep = splitJob(job, 2);
  for (const source of [left, right]) {
    await visitRecords(source, createStep(), (record, collection) => {
      const deletedAt = tombstones.get(record.id);
      if (deletedAt !== undefined) {
        if (deletedAt >= record.updatedAt) return;
        tombstones.delete(record.id);
      }
      const records = ensureCollection(merged, collection);
      const existing = records.get(record.id);
      records.set(record.id, existing ? selectLaterEdit(existing, record) : record);
    });
  }
  return merged;
}
