import { createTestHousehold } from '../../test/household';
import { loadHistoryPage } from './history-page';
import { doseRepository, symptomRepository, temperatureRepository, waterRepository } from './repositories';

const REPOSITORIES = [doseRepository, temperatureRepository, symptomRepository, waterRepository];
const getInstant = (entry) => entry.givenAt ?? entry.takenAt ?? entry.observedAt ?? entry.loggedAt;

test.each([
  [1, undefined],
  [7, undefined],
  [7, '2025-03-07'],
])(
  'pages of %i rows up to %s list each entry once, newest first, despite equal times',
  async (pageSize, endDate) => {
    const { database, rows, contexts } = await createTestHousehold();
    const { profileId, timeZone } = contexts[1];
    const original = rows.waterEntries.find((entry) => entry.profileId === profileId);
    const copies = ['a', 'b', 'c'].map((id) => ({ ...original, id }));
    for (const copy of copies)
      await database.commitTransaction((transaction) => waterRepository.saveRecord(transaction, copy));

    const sources = REPOSITORIES.map((repository) => ({
      repository,
      condition: repository.matchProfile(profileId),
    }));
    const entries = [];
    let cursor;
    do {
      const page = await database.runQuery((db) =>
        loadHistoryPage(db, sources, { pageSize, timeZone, endDate, cursor }),
      );
      entries.push(...page.rows.map(({ entry }) => entry));
      cursor = page.nextCursor;
    } while (cursor);

    const endAt = endDate ? Date.parse('2025-03-08T00:00+01:00') : Infinity;
    const expectedEntries = [
      ...rows.doseEntries,
      ...rows.temperatureEntries,
      ...rows.symptomEntries,
      ...rows.waterEntries,
      ...copies,
    ].filter((entry) => entry.profileId === profileId && getInstant(entry) < endAt);
    expect(entries.map(({ id }) => id).sort()).toEqual(expectedEntries.map(({ id }) => id).sort());
    expect(entries.map(getInstant)).toEqual(
      expectedEntries.map(getInstant).sort((left, right) => right - left),
    );
  },
);
