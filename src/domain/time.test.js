import { HOUR_MS, splitDuration } from './time';

test('a duration is rounded before it is split, so it is never 3 h 60 min', () => {
  expect(splitDuration(4 * HOUR_MS - 20_000)).toEqual({ hours: 4, minutes: 0 });
});

test('a countdown rounds up', () => {
  expect(splitDuration(HOUR_MS + 1, Math.ceil)).toEqual({ hours: 1, minutes: 1 });
});
