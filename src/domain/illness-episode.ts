import { countDaysBetween } from './local-date';
import { findMaximumBy } from './math';
import { indicatesIllness, type SymptomEntry } from './symptom';
import { isFever, type FeverRule, type TemperatureEntry } from './temperature';
import { HOUR_MS, type Instant, type TimeRange } from './time';
import { toLocalDate } from './zoned-time';

/** An episode closes after this long with neither a fever reading nor a symptom. */
export const EPISODE_GAP_MS = 48 * HOUR_MS;

/** A dose is often given before the first reading is logged, so an episode's report starts this much earlier. */
const EPISODE_LEAD_MS = 24 * HOUR_MS;

export interface IllnessEpisode {
  /** The id of the entry that opened the episode. */
  id: string;
  onsetAt: Instant;
  /** The time of the latest fever reading or symptom. */
  lastSignAt: Instant;
  /** The range whose entries belong to the episode. Ranges of consecutive episodes do not overlap. */
  range: TimeRange;
}

interface IllnessEntries {
  temperatures: readonly Pick<TemperatureEntry, 'id' | 'takenAt' | 'valueC'>[];
  symptoms: readonly Pick<SymptomEntry, 'id' | 'observedAt' | 'codes' | 'customLabels'>[];
}

/** Groups fever readings and symptoms, given in any order, into episodes. Returns the newest first. */
export function deriveIllnessEpisodes(
  { temperatures, symptoms }: IllnessEntries,
  rule: FeverRule,
): IllnessEpisode[] {
  const signs = [
    ...temperatures
      .filter(({ valueC }) => isFever(valueC, rule))
      .map(({ id, takenAt }) => ({ id, instant: takenAt })),
    ...symptoms.filter(indicatesIllness).map(({ id, observedAt }) => ({ id, instant: observedAt })),
  ].sort((left, right) => left.instant - right.instant);

  const episodes: IllnessEpisode[] = [];
  for (const { id, instant } of signs) {
    const current = episodes.at(-1);
    const endAt = instant + EPISODE_GAP_MS;
    if (current && instant < current.range.endAt) {
      current.lastSignAt = instant;
      current.range.endAt = endAt;
    } else {
      const startAt = Math.max(instant - EPISODE_LEAD_MS, current?.range.endAt ?? -Infinity);
      episodes.push({ id, onsetAt: instant, lastSignAt: instant, range: { startAt, endAt } });
    }
  }
  return episodes.reverse();
}

export function isEpisodeOngoing(episode: IllnessEpisode, now: Instant): boolean {
  return now < episode.range.endAt;
}

/** Counts calendar days with the onset as day 1: up to today while ongoing, else up to the last sign. */
export function countIllnessDays(episode: IllnessEpisode, now: Instant, timeZone: string): number {
  const endAt = isEpisodeOngoing(episode, now) ? Math.max(now, episode.lastSignAt) : episode.lastSignAt;
  return countDaysBetween(toLocalDate(episode.onsetAt, timeZone), toLocalDate(endAt, timeZone)) + 1;
}

export interface TemperatureSummary {
  peak: TemperatureEntry;
  lastFever?: TemperatureEntry;
  /** The readings after `lastFever`, all below the threshold. Zero readings is not evidence of no fever. */
  readingCountSinceFever: number;
}

/** Summarizes chronological `temperatures`. Returns undefined if there are none. */
export function summarizeTemperatures(
  temperatures: readonly TemperatureEntry[],
  rule: FeverRule,
): TemperatureSummary | undefined {
  const peak = findMaximumBy(temperatures, ({ valueC }) => valueC);
  if (!peak) return undefined;
  const lastFeverIndex = temperatures.findLastIndex(({ valueC }) => isFever(valueC, rule));
  return {
    peak,
    lastFever: temperatures[lastFeverIndex],
    readingCountSinceFever: temperatures.length - lastFeverIndex - 1,
  };
}
