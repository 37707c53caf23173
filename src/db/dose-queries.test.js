import fc from 'fast-check';

import { checkDoseSafety } from '@/domain/dose-safety';
import { HOUR_MS } from '@/domain/time';

import { createTestHousehold } from '../../test/household';
import { upsertRows } from './bulk-write';
import { checkStoredDoses } from './dose-queries';
import { doseEntries } from './schema';

test('the bounded query gives the same result as checking the whole history', async () => {
  const {
    database,
    rows,
    contexts: [context],
  } = await createTestHousehold(3000);
  const { profileId, now } = context;
  const medications = rows.medications.filter((medication) => medication.profileId === profileId);
  const template = rows.doseEntries.find(({ medicationId }) => medicationId === medications[0].id);
  // A dose every 6 hours for 30 days puts the next safe time of a backdated dose weeks ahead.
  const denseDoses = Array.from({ length: 120 }, (_, index) => ({
    ...template,
    id: `dense-${index}`,
    givenAt: now - (index + 20) * 6 * HOUR_MS,
  }));
  const futureDose = { ...template, id: 'future', givenAt: now + 9000 * HOUR_MS };
  await database.commitTransaction((transaction) =>
    upsertRows(transaction, doseEntries, [...denseDoses, futureDose]),
  );
  const doses = [...rows.doseEntries, ...denseDoses, futureDose];

  const candidates = fc.record({
    id: fc.constantFrom('new', 'future', 'dense-5'),
    medicationId: fc.constantFrom(...medications.map(({ id }) => id)),
    givenAt: fc.integer({ min: now - 1000 * HOUR_MS, max: now }),
    amount: fc.constant(1),
  });
  await fc.assert(
    fc.asyncProperty(candidates, async (candidate) => {
      expect(await database.runQuery((db) => checkStoredDoses(db, context, candidate))).toEqual(
        checkDoseSafety({ ...context, candidate, medications, doses }),
      );
    }),
    { seed: 7, numRuns: 60 },
  );
});
