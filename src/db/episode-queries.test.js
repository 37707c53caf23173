import { deriveIllnessEpisodes } from '@/domain/illness-episode';
import { HOUR_MS } from '@/domain/time';

import { createTestHousehold } from '../../test/household';
import { upsertRows } from './bulk-write';
import { findEpisode, listEpisodes } from './episode-queries';
import { temperatureEntries } from './schema';

test('paging through episodes, or finding one by an entry, agrees with deriving them from all entries', async () => {
  const { database, rows, contexts } = await createTestHousehold(11_000);
  const { profileId, settings, now } = contexts[1];
  const isOwn = (entry) => entry.profileId === profileId;
  // This episode has more signs than one query loads.
  const longFever = Array.from({ length: 200 }, (_, index) => ({
    ...rows.temperatureEntries.find(isOwn),
    id: `long-${index}`,
    valueC: 39,
    takenAt: now - (400 + 3 * index) * HOUR_MS,
  }));
  await database.commitTransaction((transaction) => upsertRows(transaction, temperatureEntries, longFever));
  const expectedEpisodes = deriveIllnessEpisodes(
    {
      temperatures: [...rows.temperatureEntries.filter(isOwn), ...longFever],
      symptoms: rows.symptomEntries.filter(isOwn),
    },
    settings,
  );
  expect(expectedEpisodes).toHaveLength(4);

  for (const [index, expectedEpisode] of [...expectedEpisodes, undefined].entries()) {
    const [episode] = await database.runQuery((db) =>
      listEpisodes(db, profileId, settings, 1, expectedEpisodes[index - 1]?.onsetAt),
    );
    expect(episode).toEqual(expectedEpisode);
  }
  for (const entryId of ['long-0', 'long-100', 'long-199']) {
    expect(await database.runQuery((db) => findEpisode(db, profileId, settings, entryId))).toEqual(
      expectedEpisodes[1],
    );
  }
});
