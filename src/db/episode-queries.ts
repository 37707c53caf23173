import { and, gte, lt, sql } from 'drizzle-orm';

import type { DoseEntry } from '@/domain/dose';
import { deriveIllnessEpisodes, EPISODE_GAP_MS, type IllnessEpisode } from '@/domain/illness-episode';
import type { SymptomEntry } from '@/domain/symptom';
import { getMinimumFeverC, type FeverRule, type TemperatureEntry } from '@/domain/temperature';
import type { Instant, TimeRange } from '@/domain/time';

import type { QueryRunner } from './database';
import { matchTimeRange } from './entry-repository';
import { doseRepository, symptomRepository, temperatureRepository } from './repositories';
import { doseEntries, symptomEntries, temperatureEntries } from './schema';

export interface IllnessEntries {
  temperatures: TemperatureEntry[];
  doses: DoseEntry[];
  symptoms: SymptomEntry[];
}

const INITIAL_SIGNS_PER_EPISODE = 32;

/** The SQL form of `indicatesIllness`. */
const INDICATES_ILLNESS = sql`(${symptomEntries.codes} != '["wetNappy"]' or ${symptomEntries.customLabels} != '[]')`;

/** Lists up to `episodeCount` episodes from the signs before `beforeAt`, newest first. */
export async function listEpisodes(
  db: QueryRunner,
  profileId: string,
  rule: FeverRule,
  episodeCount: number,
  beforeAt?: Instant,
): Promise<IllnessEpisode[]> {
  const isBounded = beforeAt !== undefined;
  const isFeverReading = and(
    gte(temperatureEntries.valueC, getMinimumFeverC(rule)),
    isBounded ? lt(temperatureEntries.takenAt, beforeAt) : undefined,
  );
  const isSymptom = and(INDICATES_ILLNESS, isBounded ? lt(symptomEntries.observedAt, beforeAt) : undefined);

  for (let limit = episodeCount * INITIAL_SIGNS_PER_EPISODE; ; limit *= 4) {
    const [temperatures, symptoms] = await Promise.all([
      temperatureRepository.listLatest(db, profileId, limit, isFeverReading),
      symptomRepository.listLatest(db, profileId, limit, isSymptom),
    ]);
    // Signs at or before this instant may have been cut off by `limit`.
    const truncatedAt = Math.max(
      temperatures[limit - 1]?.takenAt ?? -Infinity,
      symptoms[limit - 1]?.observedAt ?? -Infinity,
    );
    const episodes = deriveIllnessEpisodes({ temperatures, symptoms }, rule).filter(
      ({ range }) => range.startAt >= truncatedAt + EPISODE_GAP_MS,
    );
    if (episodes.length >= episodeCount || truncatedAt === -Infinity) return episodes.slice(0, episodeCount);
  }
}

/** Finds the episode that contains the fever reading or symptom entry with `entryId`. */
export async function findEpisode(
  db: QueryRunner,
  profileId: string,
  rule: FeverRule,
  entryId: string,
): Promise<IllnessEpisode | undefined> {
  const [temperature, symptom] = await Promise.all([
    temperatureRepository.findById(db, entryId),
    symptomRepository.findById(db, entryId),
  ]);
  const signAt = temperature?.takenAt ?? symptom?.observedAt;
  if (signAt === undefined) return undefined;
  for (let endAt = signAt + EPISODE_GAP_MS; ;) {
    const [episode] = await listEpisodes(db, profileId, rule, 1, endAt);
    if (!episode || episode.range.endAt <= signAt) return undefined;
    if (episode.range.endAt <= endAt) return episode;
    endAt = episode.range.endAt;
  }
}

/** Lists a profile's temperatures, doses and symptoms in `range`, oldest first. */
export async function listIllnessEntries(
  db: QueryRunner,
  profileId: string,
  range: TimeRange,
): Promise<IllnessEntries> {
  const [temperatures, doses, symptoms] = await Promise.all([
    temperatureRepository.listChronologically(
      db,
      profileId,
      matchTimeRange(temperatureEntries.takenAt, range),
    ),
    doseRepository.listChronologically(db, profileId, matchTimeRange(doseEntries.givenAt, range)),
    symptomRepository.listChronologically(db, profileId, matchTimeRange(symptomEntries.observedAt, range)),
  ]);
  return { temperatures, doses, symptoms };
}
