import { expect, test } from './fixtures';
import { queryStoredDatabase, readDatabaseFile } from './stored-database';

test("acceptance 7: one profile's water does not show for another, and neither does a hidden card", async ({
  app,
}) => {
  await app.completeOnboarding({ name: 'Kid B' });
  await app.addProfile({ name: 'Kid A' });
  for (const expectedTotal of [250, 500, 750]) {
    await app.tapControl('+250 ml');
    await expect(app.getControl('Water')).toContainText(`${expectedTotal} of 2,000 ml`);
  }
  await app.tapControl('Hide or show cards');
  await app.tapControl('Water', 'checkbox');
  await app.tapControl('Close');
  await expect(app.getControl('Sleep')).toBeVisible();
  await expect(app.getControl('Water')).toHaveCount(0);

  await app.switchProfile('Kid B');
  await expect(app.getControl('Water')).toHaveText('Water0 of 2,000 ml');
  await app.switchProfile('Kid A');
  await app.tapControl('Hide or show cards');
  await app.tapControl('Water', 'checkbox');
  await app.tapControl('Close');
  await expect(app.getControl('Water')).toContainText('750 of 2,000 ml');
});

test('acceptance 10: deleting a profile erases its entries and activates another', async ({ app, page }) => {
  async function deleteActiveProfile() {
    await app.tapControl(/switch profile$/);
    await app.tapControl('Edit profile');
    await app.tapControl('Delete profile');
    await app.tapControl(/^Delete$/);
  }

  await app.completeOnboarding({ name: 'Kid B' });
  await app.addProfile({ name: 'Kid A' });
  await app.logTemperature(39.1);
  await deleteActiveProfile();
  await app.expectScreen('Kid B');
  await expect(app.getControl('Temperature')).toContainText('No entries yet — tap to add.');
  await expect(app.scope).not.toContainText('Kid A');
  expect(await queryStoredDatabase(page, 'select * from temperature_entries')).toEqual([]);
  expect((await readDatabaseFile(page)).bytes.includes('Kid A')).toBe(false);

  await deleteActiveProfile();
  await app.expectScreen('Create profile');
  await app.submitProfile({ name: 'Kid C' });
});

test('settings change units and the threshold, and "Delete all data" returns to a fresh install', async ({
  app,
  page,
}) => {
  await app.completeOnboarding();
  await app.logTemperature(37.8);
  await app.tapControl('Settings');
  await app.selectChip('°F');
  await app.selectChip('fl oz');
  await app.tapControl('Fever threshold 100.4 °F');
  await app.fillInputs({ 'Fever threshold': '100' });
  await app.saveForm();
  await app.tapControl('Daily water goal');
  await app.fillInputs({ 'Daily water goal': 64 });
  await app.saveForm();
  await app.goBack();
  await expect(app.getControl('Temperature')).toContainText('100.0 °FFever');
  for (let count = 0; count < 4; count += 1) await app.tapControl('+16 fl oz');
  await expect(app.getControl('Water')).toContainText('64 of 64 fl ozGoal met');

  await app.tapControl('Settings');
  await app.tapControl('Delete all data');
  await app.fillInputs({ 'Type DELETE': 'yes' });
  await app.tapControl('Delete all data');
  await expect(app.getText('Type the word DELETE to go on.')).toBeVisible();
  await app.fillInputs({ 'Type DELETE': 'DELETE' });
  await app.tapControl('Delete all data');
  await app.tapControl('I agree');
  await app.submitProfile({ name: 'Kid B' });
  await expect(app.getControl('Water')).toContainText('0 of 2,000 ml');
  expect(await queryStoredDatabase(page, 'select * from tombstones')).toEqual([]);
  expect((await readDatabaseFile(page)).bytes.includes('Kid A')).toBe(false);
});
