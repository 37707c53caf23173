import { and, gt, inArray } from 'drizzle-orm';

import type { QueryRunner } from '@/db/database';
import { addDays, MIN_DATE } from '@/domain/local-date';
import { DAY_MS } from '@/domain/time';
import { toLocalDate } from '@/domain/zoned-time';
import type { AppSnapshot } from '@/state/app-store';
import type { TrackerDefinition } from '@/tracker/tracker-definition';

const PROMPT_INTERVAL_DAYS = 30;

/**
 * Whether an entry dated after the last backup is at least a month old, and the prompt was not dismissed
 * within the last month. Each query is one index seek per profile.
 */
export async function isBackupDue(
  db: QueryRunner,
  trackers: readonly TrackerDefinition[],
  { settings, profiles, now, today, timeZone }: Omit<AppSnapshot, 'formatter'>,
): Promise<boolean> {
  const { lastBackupAt, backupPromptDismissedAt } = settings;
  const silencedAt = Math.max(lastBackupAt ?? -Infinity, backupPromptDismissedAt ?? -Infinity);
  if (now - silencedAt < PROMPT_INTERVAL_DAYS * DAY_MS) return false;

  const startDate = lastBackupAt === null ? MIN_DATE : toLocalDate(lastBackupAt, timeZone);
  const range = { startDate, endDate: addDays(today, -PROMPT_INTERVAL_DAYS) };
  const profileIds = profiles.map(({ id }) => id);
  for (const { repository } of trackers) {
    const { table } = repository;
    const condition = and(
      inArray(table.profileId, profileIds),
      repository.matchDates(range, timeZone),
      lastBackupAt === null ? undefined : gt(table.updatedAt, lastBackupAt),
    );
    const rows = await db.select({ id: table.id }).from(table).where(condition).limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}
