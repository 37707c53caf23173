import { inArray } from 'drizzle-orm';
import fc from 'fast-check';

import { checkStoredDoses } from '@/db/dose-queries';
import { eraseProfile } from '@/db/erase';
import { loadHistoryPage } from '@/db/history-page';
import { loadProfileOverview } from '@/db/profile-overview';
import { loadEpisodeReport } from '@/db/report-queries';
import { medicationRepository } from '@/db/repositories';
import { doseEntries } from '@/db/schema';

import { createTestHousehold } from '../../test/household';
import { registry } from './registry';

async function loadTwoPages(db, source, { timeZone }) {
  const request = { pageSize: 5, timeZone, endDate: '2025-03-09' };
  const firstPage = await loadHistoryPage(db, [source], request);
  const secondPage = await loadHistoryPage(db, [source], { ...request, cursor: firstPage.nextCursor });
  return [...firstPage.rows, ...secondPage.rows];
}

/** Runs the queries of Home, every history, the overview, the report and the dose check for one profile. */
function loadProfileViews(database, context) {
  const medicationIds = context.medications
    .filter(({ profileId }) => profileId === context.profileId)
    .map(({ id }) => id);
  return database.runQuery((db) =>
    Promise.all([
      ...registry.trackers.map((tracker) => tracker.loadSummary(db, context)),
      ...registry.trackers.map(({ repository }) =>
        loadTwoPages(db, { repository, condition: repository.matchProfile(context.profileId) }, context),
      ),
      loadTwoPages(
        db,
        {
          repository: registry.trackers[0].repository,
          condition: inArray(doseEntries.medicationId, medicationIds.slice(0, 1)),
        },
        context,
      ),
      loadProfileOverview(db, context),
      loadEpisodeReport(db, context),
      checkStoredDoses(db, context, {
        id: 'new',
        medicationId: medicationIds[0],
        givenAt: context.now,
        amount: 1,
      }),
    ]),
  );
}

test('every query of Home, the histories and the dose check searches an index, and no page is sorted', async () => {
  const { database, connection, contexts } = await createTestHousehold();
  const plans = [];
  connection.onStatement = (sql, parameters) => {
    const steps = connection.sqlite.prepare(`explain query plan ${sql}`).all(...parameters);
    plans.push({ sql, plan: steps.map((step) => step[3]).join('\n') });
  };
  for (const context of contexts) await loadProfileViews(database, context);

  expect(plans.length).toBeGreaterThan(100);
  expect(plans.filter(({ plan }) => /^SCAN/m.test(plan) || !/USING (COVERING )?INDEX/.test(plan))).toEqual(
    [],
  );
  expect(plans.filter(({ sql, plan }) => / limit \?$/.test(sql) && plan.includes('TEMP B-TREE'))).toEqual([]);
  expect(plans.filter(({ sql, plan }) => sql.includes('rowid) <') && !/<\(?\?/.test(plan))).toEqual([]);
});

test('no action on one profile changes what another shows', async () => {
  const actions = fc.record({
    kind: fc.constantFrom('copy', 'edit', 'delete', 'tightenRule'),
    trackerIndex: fc.nat(registry.trackers.length - 1),
    entryIndex: fc.nat(4),
  });
  const profileIndexes = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 2, maxLength: 2 });

  async function applyAction(transaction, { profileId, medications }, { kind, trackerIndex, entryIndex }) {
    const { repository } = registry.trackers[trackerIndex];
    const entries = await repository.listLatest(transaction.db, profileId, 5);
    const entry = entries[entryIndex];
    if (kind === 'tightenRule') {
      const medication = medications.find((candidate) => candidate.profileId === profileId);
      return medicationRepository.saveRecord(transaction, {
        ...medication,
        name: 'Cherry syrup',
        minIntervalHours: 72,
        maxDosesPer24h: 1,
      });
    }
    if (!entry) return undefined;
    if (kind === 'delete') return repository.deleteRecord(transaction, entry.id);
    return repository.saveRecord(transaction, {
      ...entries[0],
      id: kind === 'copy' ? `${entry.id}-copy` : entry.id,
    });
  }

  await fc.assert(
    fc.asyncProperty(
      profileIndexes,
      fc.array(actions, { minLength: 15, maxLength: 30 }),
      async ([actorIndex, observerIndex], steps) => {
        const { database, contexts } = await createTestHousehold();
        const expectedViews = await loadProfileViews(database, contexts[observerIndex]);
        for (const step of steps)
          await database.commitTransaction((transaction) =>
            applyAction(transaction, contexts[actorIndex], step),
          );
        expect(await loadProfileViews(database, contexts[observerIndex])).toEqual(expectedViews);
        await eraseProfile(database, contexts[actorIndex].profileId);
        expect(await loadProfileViews(database, contexts[observerIndex])).toEqual(expectedViews);
      },
    ),
    { seed: 3, numRuns: 8 },
  );
});
