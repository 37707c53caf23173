import { registry } from '@/bootstrap/registry';
import { profileRepository } from '@/db/repositories';
import { JobCancelledError, UNOBSERVED_JOB } from '@/domain/job';

import { createImportRequest } from '../../../test/csv';
import { expectAtomicOperation } from '../../../test/fault-injection';
import { createTestDatabase, dumpDatabase } from '../../../test/sqlite';
import { commitImport, previewImport } from './import-csv';

const createWaterCsv = (rowCount) => `Time,ml\n${'2025-01-15 08:00,250\n'.repeat(rowCount)}`;

async function createFixture() {
  const { connection, database } = await createTestDatabase();
  await database.commitTransaction(async (transaction) => {
    for (const id of ['a', 'b'])
      await profileRepository.saveRecord(transaction, { id, name: id, color: 'blue', cardVisibility: {} });
  });
  let idCount = 0;
  async function previewCsv(trackerId, text, profileId = 'a') {
    const { repository } = registry.trackers.find(({ id }) => id === trackerId);
    const request = { ...(await createImportRequest(trackerId, text)), repository, profileId };
    return previewImport(database, request, UNOBSERVED_JOB);
  }
  const commitPreview = (preview, job = UNOBSERVED_JOB) =>
    commitImport(database, preview, () => `id${idCount++}`, job);
  const importCsv = async (...parameters) => commitPreview(await previewCsv(...parameters));
  return { connection, previewCsv, commitPreview, importCsv };
}

test('identical rows are separate entries, and a later import adds only further ones', async () => {
  const { connection, importCsv } = await createFixture();
  expect(await importCsv('water', createWaterCsv(2001))).toBe(2001);
  expect(await importCsv('water', createWaterCsv(2001))).toBe(0);
  expect(await importCsv('water', createWaterCsv(2002))).toBe(1);
  expect(await importCsv('water', createWaterCsv(2), 'b')).toBe(2);
  expect(dumpDatabase(connection).water_entries).toHaveLength(2004);
});

test('committing one preview twice adds its entries once', async () => {
  const { previewCsv, commitPreview } = await createFixture();
  const preview = await previewCsv('water', createWaterCsv(2));
  expect(await Promise.all([commitPreview(preview), commitPreview(preview)])).toEqual([2, 0]);
});

test('a session that overlaps a stored one is rejected, and an adjacent one is added', async () => {
  const { importCsv, previewCsv } = await createFixture();
  const text = 'Date,Start,End\n2025-01-15,13:00,14:00';
  await importCsv('sleep', text);
  const { plan } = await previewCsv('sleep', `${text}\n2025-01-15,12:00,13:01\n2025-01-15,14:00,15:00`);
  expect(plan).toMatchObject({
    duplicates: [{ lines: [2] }],
    rejected: [{ line: 3 }],
    entries: [{ lines: [4] }],
  });
});

test('an unknown medication blocks the import', async () => {
  const { importCsv } = await createFixture();
  await expect(importCsv('doses', 'Time,Medicine,Dose\n2025-01-15 08:00,Other,5 mL')).rejects.toThrow(
    'unanswered',
  );
});

test('failing any statement of an import leaves the old state', async () => {
  const preview = await (await createFixture()).previewCsv('water', createWaterCsv(2001));
  const statementCount = await expectAtomicOperation(createFixture, ({ commitPreview }) =>
    commitPreview(preview),
  );
  expect(statementCount).toBeGreaterThan(4);
});

test('cancelling after the rows are written rolls them back', async () => {
  const { connection, previewCsv, commitPreview } = await createFixture();
  const job = {
    async reportProgress() {
      if (dumpDatabase(connection).water_entries.length > 0) throw new JobCancelledError();
    },
  };
  await expect(commitPreview(await previewCsv('water', createWaterCsv(3)), job)).rejects.toThrow(
    JobCancelledError,
  );
  expect(dumpDatabase(connection).water_entries).toEqual([]);
});
