import { doseRepository } from '@/db/repositories';
import { HOUR_MS } from '@/domain/time';

import { createTestHousehold } from '../../../test/household';
import { reviewDose } from './review-dose';

let saveDose, context;

beforeEach(async () => {
  const { database, contexts, rows } = await createTestHousehold(0);
  [context] = contexts;
  const template = {
    profileId: context.profileId,
    medicationId: rows.medications[0].id,
    givenAt: context.now,
    amount: 5,
    unit: 'mL',
    overrideWarning: false,
    warningReason: null,
    note: null,
  };
  saveDose = (changes, confirmedViolations = []) =>
    database.commitTransaction(async (transaction) => {
      const review = await reviewDose(
        transaction.db,
        context,
        { ...template, ...changes },
        confirmedViolations,
      );
      return review.draft ? doseRepository.saveRecord(transaction, review.draft) : review;
    });
});

test('of two concurrent saves, the second is warned of', async () => {
  const [first, second] = await Promise.all([saveDose({ id: 'a' }), saveDose({ id: 'b' })]);
  expect(first).toMatchObject({ id: 'a', overrideWarning: false });
  expect(second.violations).toMatchObject([{ code: 'previousDoseWithinInterval' }]);
});

test('a confirmation covers only the reasons that it showed', async () => {
  const { violations } = await saveDose({ id: 'large', amount: 50 });
  await saveDose({ id: 'other', givenAt: context.now - HOUR_MS });
  const secondWarning = await saveDose({ id: 'large', amount: 50 }, violations);
  expect(secondWarning.violations.map(({ code }) => code).sort()).toEqual([
    'doseAmountExceeded',
    'previousDoseWithinInterval',
  ]);
  expect(await saveDose({ id: 'large', amount: 50 }, secondWarning.violations)).toMatchObject({
    overrideWarning: true,
    warningReason: secondWarning.violations,
  });
});
