import { registry } from '@/bootstrap/registry';
import { DAY_MS } from '@/domain/time';

import { TestDevice } from '../../../test/backup-device';
import { TEST_NOW } from '../../../test/sqlite';
import { isBackupDue } from './backup-due';

const toInstant = (daysAgo) => (daysAgo === null ? null : TEST_NOW - daysAgo * DAY_MS);

function queryBackupDue(device, backupDaysAgo, dismissalDaysAgo) {
  const settings = {
    lastBackupAt: toInstant(backupDaysAgo),
    backupPromptDismissedAt: toInstant(dismissalDaysAgo),
  };
  const snapshot = {
    ...device.context,
    settings,
    now: TEST_NOW,
    today: '2025-03-10',
    profiles: [{ id: 'kid' }, { id: 'sibling' }],
  };
  return device.database.runQuery((db) => isBackupDue(db, registry.trackers, snapshot));
}

test.each([
  [29, null, null, false],
  [30, null, null, true],
  [50, 40, null, false],
  [35, 40, null, true],
  [50, null, 29, false],
  [50, null, 30, true],
])(
  'entry %s, backup %s and dismissal %s days ago: due is %s',
  async (entryDaysAgo, backupDaysAgo, dismissalDaysAgo, expected) => {
    const device = await TestDevice.create();
    device.clock.setTime(toInstant(entryDaysAgo));
    await device.saveProfile('kid');
    await device.saveTemperature('reading', 'kid', { takenAt: toInstant(entryDaysAgo) });
    expect(await queryBackupDue(device, backupDaysAgo, dismissalDaysAgo)).toBe(expected);
  },
);

test('each query searches a bounded range of an index', async () => {
  const device = await TestDevice.create();
  const { connection } = device;
  const plans = [];
  connection.onStatement = (sql, parameters) =>
    plans.push(connection.sqlite.prepare(`explain query plan ${sql}`).get(...parameters)[3]);
  await queryBackupDue(device, 40, null);
  expect(plans).toEqual(
    registry.trackers.map(() => expect.stringMatching(/^SEARCH .*\(profileId=\? AND \w+>\? AND \w+<\?\)/)),
  );
});
