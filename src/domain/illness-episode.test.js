import { parseTime } from '../../test/domain-fixtures';
import {
  countIllnessDays,
  deriveIllnessEpisodes,
  isEpisodeOngoing,
  summarizeTemperatures,
} from './illness-episode';

const rule = { feverThresholdC: 38, tempUnit: 'C' };
const createReading = (time, valueC = 38) => ({ id: time, takenAt: parseTime(time), valueC });
const createSymptom = (time, codes, customLabels = []) => ({
  id: time,
  observedAt: parseTime(time),
  codes,
  customLabels,
});
const deriveEpisodes = (temperatures, symptoms = []) =>
  deriveIllnessEpisodes({ temperatures, symptoms }, rule);

test.each([
  [['wetNappy'], [], 0],
  [['wetNappy', 'cough'], [], 1],
  [['wetNappy'], ['Dizzy'], 1],
])('a normal reading with %j and %j opens %d episodes', (codes, labels, episodeCount) => {
  expect(
    deriveEpisodes([createReading('09:00', 37.9)], [createSymptom('10:00', codes, labels)]),
  ).toHaveLength(episodeCount);
});

test('48 h with neither a fever nor a symptom closes an episode, and ranges never overlap', () => {
  const createEpisode = (id, lastSignTime, startTime, endTime) => ({
    id,
    onsetAt: parseTime(id),
    lastSignAt: parseTime(lastSignTime),
    range: { startAt: parseTime(startTime), endAt: parseTime(endTime) },
  });
  const readings = [createReading('09:59 +4'), createReading('10:00 +3', 37), createReading('10:00')];
  expect(deriveEpisodes(readings, [createSymptom('09:59 +2', ['cough'])])).toEqual([
    createEpisode('09:59 +4', '09:59 +4', '09:59 +4', '09:59 +6'),
    createEpisode('10:00', '09:59 +2', '10:00 -1', '09:59 +4'),
  ]);
});

test.each([
  ['23:58', 'UTC', true, 2],
  ['23:58', 'Asia/Tokyo', true, 1],
  ['00:00 +3', 'UTC', true, 4],
  ['00:01 +3', 'UTC', false, 2],
])(
  'at %s in %s, an episode from 22:00 to 00:01 is ongoing (%s) and counts %d days',
  (time, timeZone, isOngoing, dayCount) => {
    const [episode] = deriveEpisodes([createReading('22:00'), createReading('00:01 +1')]);
    expect(isEpisodeOngoing(episode, parseTime(time))).toBe(isOngoing);
    expect(countIllnessDays(episode, parseTime(time), timeZone)).toBe(dayCount);
  },
);

test('a summary has the first peak, the last fever and the readings since', () => {
  const readings = [38, 39.5, 39.5, 37, 38.2, 37.5, 37].map((valueC, index) =>
    createReading(`1${index}:00`, valueC),
  );
  expect(summarizeTemperatures(readings, rule)).toEqual({
    peak: readings[1],
    lastFever: readings[4],
    readingCountSinceFever: 2,
  });
});

test('there is no summary without readings', () => expect(summarizeTemperatures([], rule)).toBeUndefined());
