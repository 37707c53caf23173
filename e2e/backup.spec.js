import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';

import { AppPage } from './app-page';
import { expect, test } from './fixtures';

const PASSPHRASE = 'four unrelated words here';

async function expectAccessible(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

async function downloadBackup(app) {
  const download = app.page.waitForEvent('download');
  await app.tapControl('Save backup');
  return readFile(await (await download).path());
}

test('the prompt leads to an encrypted backup, which restores on first launch', async ({ app, page }) => {
  await app.completeOnboarding();
  await app.logTemperature(38.5);
  await app.setTime('2025-04-10T10:00+02:00');
  await app.tapControl('Not now');
  await expect(app.getControl('Back up now')).toBeHidden();
  await app.setTime('2025-05-12T10:00+02:00');
  await app.tapControl('Back up now');

  await expect(app.getText('A forgotten passphrase cannot be recovered')).toBeVisible();
  await app.fillInputs({ Passphrase: PASSPHRASE, 'Repeat passphrase': 'something else' });
  await app.tapControl('Save backup');
  await expect(app.getText('The two passphrases are not the same.')).toBeVisible();
  await expectAccessible(page);
  await app.fillInputs({ 'Repeat passphrase': PASSPHRASE });
  const backup = await downloadBackup(app);
  expect(backup.toString('latin1')).toMatch(/^age-encryption\.org\/v1\n-> scrypt \S+ 15\n/);

  await app.tapControl('Settings');
  await expect(app.getText('Last backup: 12 May 2025')).toBeVisible();
  await app.tapControl('Delete all data');
  await app.fillInputs({ 'Type DELETE': 'DELETE' });
  await app.tapControl('Delete all data');
  await app.tapControl('I agree');
  await app.tapControl('Restore from a backup');

  await app.chooseFile(Buffer.from('date,value\n'));
  await expect(app.getText('This file is not a Family Health Log backup.')).toBeVisible();
  await app.chooseFile(backup);
  await app.fillInputs({ Passphrase: 'a wrong passphrase' });
  await app.tapControl('Open backup');
  await expect(app.getText('This passphrase does not open the backup.')).toBeVisible();
  await app.fillInputs({ Passphrase: PASSPHRASE });
  await page.keyboard.press('Enter');
  await expect(app.getText('1 new entry')).toBeVisible();
  await app.tapControl('Restore');
  await app.expectScreen('Kid A');
  await expect(app.getText('38.5 °C')).toBeVisible();
});

test('two caregivers merge separately created records and see doses that are too close', async ({
  app,
  page,
  browser,
}) => {
  const otherApp = new AppPage(await browser.newPage());
  await Promise.all(
    [app, otherApp].map(async (device, index) => {
      await device.completeOnboarding({ time: `2025-03-10T0${3 - index}:00+01:00` });
      await device.addMedication();
      await device.logDose();
      await device.tapControl('Settings');
    }),
  );
  await otherApp.tapControl('Back up');
  await otherApp.selectChip('No passphrase');
  const backup = await downloadBackup(otherApp);
  await otherApp.page.close();

  await app.tapControl('Restore or merge');
  await app.chooseFile(backup);
  await expect(app.getControl('Merge')).toBeDisabled();
  await app.selectChip('Yes, Kid A');
  await app.selectChip('Yes, Syrup A');
  await expect(app.getText('Too close to the dose at 03:00')).toBeVisible();
  await expectAccessible(page);
  await app.tapControl('Merge');
  await app.tapControl('Open this dose');
  await expect(app.getInput('Amount')).toHaveValue('5');
  await app.goBack();
  await app.tapControl('Go to Home');
  await expect(app.getControl('Log dose, Syrup A')).toHaveCount(1);

  await app.tapControl('Settings');
  await app.tapControl('Restore or merge');
  await app.chooseFile(backup);
  await expect(app.getText('Nothing would change')).toBeVisible();
});

test('a backup brings back an entry that was deleted by mistake', async ({ app, page }) => {
  await app.completeOnboarding();
  await app.logTemperature(38.5);
  await page.goto('/backup');
  await app.selectChip('No passphrase');
  const backup = await downloadBackup(app);
  await app.tapControl('Temperature');
  await app.expectScreen('Temperature');
  await app.tapControl(/38\.5 °C/);
  await app.tapControl('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await app.expectScreen('Temperature');
  await app.goBack();

  await app.tapControl('Settings');
  await app.tapControl('Restore or merge');
  await app.chooseFile(backup);
  await expect(app.getText('1 record in the backup stays deleted.')).toBeVisible();
  await expect(app.getText(/^38\.5 °C$/)).toBeVisible();
  await app.selectChip('Bring back');
  await app.tapControl('Merge');
  await app.expectScreen('Kid A');
  await expect(app.getText('38.5 °C')).toBeVisible();
});
