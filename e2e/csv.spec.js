import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.completeOnboarding();
  await app.tapControl('Settings');
  await app.tapControl('Import CSV');
});

test('imports a spreadsheet, exports it, and finds nothing new in the export', async ({ app, page }) => {
  await app.chooseFile(await readFile('test/fixtures/csv/spreadsheet-temperature.csv'));
  await expect(app.getText('2 entries to add')).toBeVisible();
  await expect(app.scope).toContainText('Line 6Temp is “385”.');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await app.tapControl('Import for Kid A');
  await app.expectScreen('Temperature');
  await expect(app.getText('Shivering')).toBeVisible();

  await app.goBack();
  await app.tapControl('Export CSV');
  const downloadEvent = page.waitForEvent('download');
  await app.tapControl('Temperature');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('temperature-Kid-A-2025-03-10.csv');
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\ufeffDate,Time,UTC offset,Temperature,Unit,Site,Note,Person',
    '2025-01-12,02:15,UTC+01:00,38.5,°C,,Shivering,Kid A',
    '2025-01-13,14:40,UTC+01:00,101.3,°F,,,Kid A',
    '',
  ]);

  await app.goBack();
  await app.tapControl('Import CSV');
  await app.chooseFile(await readFile(await download.path()));
  await expect(app.getText('2 entries already in the log')).toBeVisible();
  await expect(app.getControl('Import for')).toBeDisabled();
});

test('an unknown medication needs its rule before its doses are imported', async ({ app, page }) => {
  await app.chooseFile('Date,Time,Medicine,Dose\n2025-03-10,9:00 AM,Pink syrup,5 ml');
  await expect(app.getControl('Import for')).toBeDisabled();
  await app.tapControl('Add as a new medication');
  await expect(app.getInput('Name')).toHaveValue('Pink syrup');
  await expect(app.getInput('Minimum interval')).toHaveValue('');
  expect(page.url()).not.toMatch(/pink/i);
  await app.fillInputs({ Name: 'Syrup A', 'Dose amount': 5, 'Dose unit': 'mL', 'Minimum interval': 4 });
  await app.saveForm();
  await expect(app.getText('1 entry to add')).toBeVisible();
  await app.tapControl('Import for Kid A');
  await expect(app.getText('Imported 1 entry for Kid A.')).toBeVisible();
  await app.goBack();
  await app.goBack();
  await expect(app.scope).toContainText('13:00');
});

test('explains an unreadable file, and lets the user match columns and answer questions', async ({ app }) => {
  await app.chooseFile([0x50, 0x4b, 0xff, 0xfe]);
  await expect(app.scope.getByRole('alert')).toContainText('not a CSV file in UTF-8');

  await app.chooseFile('Date;Gewicht\n01/02/2025;22,5');
  await app.selectChip('Weight');
  await app.tapControl(/^Weight\s*Needed/);
  await app.tapControl('Gewicht');
  await app.selectChip('Day first');
  await app.selectChip('lb');
  await expect(app.scope).toContainText('1 Feb 202510.206 kg');
  await expect(app.getControl('Import for')).toBeEnabled();
});
