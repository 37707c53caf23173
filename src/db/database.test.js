import { inspect } from 'node:util';

import { createTestHousehold } from '../../test/household';
import { profileRepository, temperatureRepository } from './repositories';
import { tombstones } from './schema';

let database, clock, reading;

beforeEach(async () => {
  const household = await createTestHousehold(50);
  ({ database, clock } = household);
  reading = {
    id: 'new',
    profileId: household.contexts[0].profileId,
    valueC: 38,
    enteredUnit: 'C',
    site: null,
    takenAt: 0,
    note: 'private note',
  };
});

const saveReading = (changes) =>
  database.commitTransaction((transaction) =>
    temperatureRepository.saveRecord(transaction, { ...reading, ...changes }),
  );
const findReading = (id) => database.runQuery((db) => temperatureRepository.findById(db, id));

test('a failing transaction rolls back alone among concurrent ones, and no read sees its writes', async () => {
  const initialRevision = database.databaseRevision;
  const results = await Promise.allSettled([
    saveReading({ id: 'first' }),
    database.commitTransaction(async (transaction) => {
      await temperatureRepository.saveRecord(transaction, { ...reading, id: 'failed' });
      throw new Error('Injected failure');
    }),
    findReading('failed'),
    saveReading({ id: 'last' }),
  ]);
  expect(results.map(({ status, value }) => [status, value?.id])).toEqual([
    ['fulfilled', 'first'],
    ['rejected', undefined],
    ['fulfilled', undefined],
    ['fulfilled', 'last'],
  ]);
  expect(await findReading('first')).toBeDefined();
  expect(database.databaseRevision).toBe(initialRevision + 2);
});

test('an error contains no bound parameter', async () => {
  const error = await saveReading({ profileId: 'unknown' }).catch((reason) => reason);
  expect(inspect(error)).toContain('FOREIGN KEY');
  expect(inspect(error, { depth: null })).not.toContain('private note');
});

test('updatedAt increases through edit, deletion and undo while the clock runs backwards', async () => {
  const created = await saveReading();
  clock.advanceTime(-60_000);
  const edited = await saveReading({ valueC: 39 });
  await database.commitTransaction((transaction) => temperatureRepository.deleteRecord(transaction, 'new'));
  const listTombstones = () => database.runQuery((db) => db.select().from(tombstones));
  expect(await listTombstones()).toEqual([{ id: 'new', deletedAt: created.updatedAt + 2 }]);
  await saveReading(edited);
  expect(await findReading('new')).toEqual({ ...created, valueC: 39, updatedAt: created.updatedAt + 3 });
  expect(await listTombstones()).toEqual([]);
});

test('saving a profile keeps its entries', async () => {
  await saveReading();
  await database.commitTransaction(async (transaction) => {
    const profile = await profileRepository.findById(transaction.db, reading.profileId);
    await profileRepository.saveRecord(transaction, { ...profile, name: 'Renamed' });
  });
  expect(await findReading('new')).toMatchObject(reading);
});
