import { and, gt, gte } from 'drizzle-orm';

import { EPISODE_GAP_MS } from '@/domain/illness-episode';
import { needsAttention, type MedicationStatus } from '@/domain/medication-status';
import { getMinimumFeverC, isFever, type FeverRule, type TemperatureEntry } from '@/domain/temperature';

import type { QueryRunner } from './database';
import { listActiveMedicationStatuses, type DoseQueryContext } from './dose-queries';
import { temperatureRepository } from './repositories';
import { temperatureEntries } from './schema';

export interface ProfileOverview {
  /** The two latest readings, newest first. */
  readings: TemperatureEntry[];
  /** Whether any reading of the last 48 hours was a fever. */
  hasRecentFever: boolean;
  statuses: MedicationStatus[];
  /** Whether the profile has a recent fever, a running countdown or a dose due. */
  isWatched: boolean;
}

export async function loadProfileOverview(
  db: QueryRunner,
  context: DoseQueryContext & { settings: FeverRule },
): Promise<ProfileOverview> {
  const { profileId, now, settings } = context;
  const isRecentFever = and(
    gt(temperatureEntries.takenAt, now - EPISODE_GAP_MS),
    gte(temperatureEntries.valueC, getMinimumFeverC(settings)),
  );
  const [readings, statuses] = await Promise.all([
    temperatureRepository.listLatest(db, profileId, 2),
    listActiveMedicationStatuses(db, context),
  ]);
  const recentReadings = readings.filter(({ takenAt }) => takenAt > now - EPISODE_GAP_MS);
  // Earlier readings matter only if the latest two are both recent and neither is a fever.
  const hasRecentFever =
    recentReadings.some(({ valueC }) => isFever(valueC, settings)) ||
    (recentReadings.length === 2 &&
      (await temperatureRepository.listLatest(db, profileId, 1, isRecentFever)).length > 0);
  return { readings, hasRecentFever, statuses, isWatched: hasRecentFever || statuses.some(needsAttention) };
}
