import { expect, test } from './fixtures';

async function pressControl(app, name, role, key = 'Enter') {
  const control = app.getControl(name, role).last();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; !(await hasFocus()); tabCount += 1) {
    expect(tabCount).toBeLessThan(60);
    await app.page.keyboard.press('Tab');
  }
  await app.page.keyboard.press(key);
}

async function enterText(app, label, text) {
  await expect(app.getInput(label)).toBeFocused();
  await app.page.keyboard.type(`${text}\n`);
}

test('a fever, a dose, its warning and a profile switch need only the keyboard', async ({ app, page }) => {
  const { keyboard } = page;
  await app.setTime('2025-03-10T10:00+01:00');
  await page.goto('/');
  await pressControl(app, 'I agree');
  await enterText(app, 'Name', 'Kid A');
  await pressControl(app, 'Log temperature');
  await expect(app.getInput('Temperature')).toBeFocused();
  await keyboard.type('39');
  await pressControl(app, '1 h ago', 'radio', 'Space');
  await pressControl(app, 'Save');
  await expect(app.getControl('Temperature')).toContainText('39.0 °CFever1 h ago');

  await pressControl(app, 'Medicine');
  await pressControl(app, 'Add medication');
  for (const [label, text] of Object.entries({
    Name: 'Syrup A',
    'Dose amount': 5,
    'Dose unit': 'mL',
    'Minimum interval': 4,
  }))
    await enterText(app, label, text);
  for (const name of ['Log dose, Syrup A', 'Save', 'Log dose, Syrup A', 'Save'])
    await pressControl(app, name);
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Too soon');
  await pressControl(app, 'Log anyway');
  await expect(app.getText('poison centre')).toBeVisible();
  await keyboard.press('Escape');
  await pressControl(app, /^Back$/);
  await app.expectScreen('Medications');
  await pressControl(app, /^Back$/);
  await pressControl(app, /switch profile$/);
  await pressControl(app, 'Add profile');
  await enterText(app, 'Name', 'Kid B');
  await app.expectScreen('Kid B');
});

test('export, import, backup and restore need only the keyboard', async ({ app, page }) => {
  async function pressForEvent(name, eventName) {
    return (await Promise.all([page.waitForEvent(eventName), pressControl(app, name)]))[0];
  }
  async function openDownload(screenName, download) {
    await pressControl(app, screenName);
    await (await pressForEvent('Choose', 'filechooser')).setFiles(await download.path());
  }

  await app.completeOnboarding();
  await app.logTemperature(38.5);
  await pressControl(app, 'Settings');
  await pressControl(app, 'Export CSV');
  const csvDownload = await pressForEvent('Temperature', 'download');
  await pressControl(app, /^Back$/);
  await openDownload('Import CSV', csvDownload);
  await expect(app.getText('1 entry already in the log')).toBeVisible();
  await pressControl(app, /^Back$/);

  await pressControl(app, 'Back up');
  await enterText(app, 'Passphrase', 'four unrelated words here');
  const backupDownload = page.waitForEvent('download');
  await enterText(app, 'Repeat passphrase', 'four unrelated words here');
  await openDownload('Restore or merge', await backupDownload);
  await enterText(app, 'Passphrase', 'four unrelated words here');
  await expect(app.getText('Nothing would change')).toBeVisible();
});
