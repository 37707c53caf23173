import fc from 'fast-check';

import { mergeSnapshots } from './merge-snapshots';
import { createEmptySnapshot, ensureCollection } from './snapshot';

/** Builds a snapshot from `[id, time, content]` triples, where undefined content is a deletion. */
function createSnapshot(states, preferences = { updatedAt: null }) {
  const snapshot = createEmptySnapshot(preferences);
  for (const [id, time, content] of states) {
    if (content === undefined) snapshot.tombstones.set(id, time);
    else
      ensureCollection(snapshot, id < 'c' ? 'profiles' : 'water').set(id, { id, updatedAt: time, content });
  }
  return snapshot;
}

// Few ids, times and values, so that most merges contain collisions and ties.
const timeArbitrary = fc.nat(2);
const scalarArbitrary = fc.constantFrom(null, 1, '1', 'null', true);
const contentArbitrary = fc.oneof(
  fc.constant(undefined),
  scalarArbitrary,
  fc.array(scalarArbitrary, { minLength: 1, maxLength: 2 }),
  fc.dictionary(fc.constantFrom('x', 'y'), scalarArbitrary, { noNullPrototype: true }),
);
const snapshotArbitrary = fc
  .tuple(
    fc.uniqueArray(fc.tuple(fc.constantFrom(...'abcd'), timeArbitrary, contentArbitrary), {
      selector: ([id]) => id,
    }),
    fc.record({ theme: fc.constantFrom('light', 'dark'), updatedAt: fc.option(timeArbitrary) }),
  )
  .map((parts) => createSnapshot(...parts));

function assertProperty(predicate) {
  const property = fc.asyncProperty(snapshotArbitrary, snapshotArbitrary, snapshotArbitrary, predicate);
  return fc.assert(property, { seed: 5, numRuns: 400 });
}

test('merging is idempotent', () =>
  assertProperty(async (first, second) => {
    expect(await mergeSnapshots(first, first)).toEqual(first);
    const merged = await mergeSnapshots(first, second);
    expect(await mergeSnapshots(merged, second)).toEqual(merged);
  }));

test('merging is commutative', () =>
  assertProperty(async (first, second) => {
    expect(await mergeSnapshots(first, second)).toEqual(await mergeSnapshots(second, first));
  }));

test('merging is associative', () =>
  assertProperty(async (first, second, third) => {
    expect(await mergeSnapshots(await mergeSnapshots(first, second), third)).toEqual(
      await mergeSnapshots(first, await mergeSnapshots(second, third)),
    );
  }));

test.each([
  ['a later edit replaces an edit', ['a', 1, 'z'], ['a', 2, 'y']],
  ['a later deletion replaces an edit', ['a', 1, 'z'], ['a', 2]],
  ['a later edit replaces a deletion', ['a', 1], ['a', 2, 'y']],
  ['a deletion wins a tie', ['a', 1, 'z'], ['a', 1]],
  ['the later of two deletions is kept', ['a', 1], ['a', 2]],
])('%s', async (_name, losingState, expectedState) => {
  const expected = createSnapshot([expectedState]);
  expect(await mergeSnapshots(createSnapshot([losingState]), expected)).toEqual(expected);
});
