import { createTestHousehold } from '../../test/household';
import { medicationRepository, waterRepository } from './repositories';
import { doseEntries, waterEntries } from './schema';

test('a cached query runs again only after a write to a table that it read, directly, nested or by cascade', async () => {
  const { database, rows } = await createTestHousehold();
  const listDoses = (db) => db.select().from(doseEntries);
  const listWater = (db) => db.select().from(waterEntries);
  const listBoth = async (_db, runCached) => ({
    doses: await runCached(listDoses),
    water: await runCached(listWater),
  });
  const readBoth = () => database.runQuery((_db, runCached) => runCached(listBoth));

  const initial = await readBoth();
  expect(await readBoth()).toBe(initial);

  await database.commitTransaction((transaction) =>
    waterRepository.deleteRecord(transaction, rows.waterEntries[0].id),
  );
  const afterDeletion = await readBoth();
  expect(afterDeletion.doses).toBe(initial.doses);
  expect(afterDeletion.water).toHaveLength(initial.water.length - 1);

  const { id } = rows.medications[0];
  await database.commitTransaction((transaction) => medicationRepository.deleteRecord(transaction, id));
  expect((await readBoth()).doses).toEqual(initial.doses.filter(({ medicationId }) => medicationId !== id));
});
