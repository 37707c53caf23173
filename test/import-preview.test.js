import { spawnSync } from 'node:child_process';
import path from 'node:path';

function runPreview(fixtureName, options) {
  const filePath = path.join(__dirname, 'fixtures/csv', `${fixtureName}.csv`);
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/import-preview.ts', '--time-zone', 'UTC', ...options.split(' '), filePath],
    { cwd: path.join(__dirname, '..'), encoding: 'utf8' },
  );
  return { status, ...JSON.parse(stdout) };
}

test('prints entries with ISO times and no ids', () => {
  const { status, entries, errors } = runPreview('medtimer-doses', '--tracker doses');
  expect({ status, errors }).toEqual({ status: 0, errors: [] });
  expect(entries[0]).toEqual({
    medicationName: 'Syrup A',
    givenAt: '2025-02-03T07:04:00.000Z',
    amount: 5,
    unit: 'ml',
    overrideWarning: false,
    warningReason: null,
    note: 'With juice',
  });
});

test('reports an ambiguity as an error that names its option', () => {
  expect(runPreview('baby-buddy-temperature', '--tracker temperature --unit F')).toEqual({
    status: 1,
    entries: [],
    errors: [{ line: 2, reason: expect.stringContaining('Pass --person with one of: "1", "2", "*"') }],
  });
});
