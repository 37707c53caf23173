import { upsertRows } from '@/db/bulk-write';
import { weightEntries } from '@/db/schema';
import { listDates } from '@/domain/local-date';

import { createTestHousehold } from '../../../test/household';
import { listChartedWeights } from './weight-queries';

test('ten years of readings are reduced without losing a peak, a trough or either end', async () => {
  const {
    database,
    contexts: [{ profileId }],
  } = await createTestHousehold(0);
  const range = { startDate: '2015-03-10', endDate: '2025-03-10' };
  const outliers = { '2018-07-04': 99, '2018-07-05': 40, '2022-01-01': 85 };
  const entries = listDates(range).map((measuredOn, index) => ({
    id: measuredOn,
    profileId,
    createdAt: 0,
    updatedAt: 0,
    measuredOn,
    valueKg: outliers[measuredOn] ?? 70 + ((index + 3) % 9),
    enteredUnit: 'kg',
    note: null,
  }));
  await database.commitTransaction((transaction) => upsertRows(transaction, weightEntries, entries));

  const dates = (await database.runQuery((db) => listChartedWeights(db, profileId, range))).map(
    ({ measuredOn }) => measuredOn,
  );
  expect(dates.length).toBeLessThan(170);
  expect(dates).toEqual(expect.arrayContaining([...Object.values(range), ...Object.keys(outliers)]));
});
