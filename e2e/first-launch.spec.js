import { AppPage } from './app-page';
import { expect, test } from './fixtures';
import { modifyStoredDatabase, readDatabaseFile } from './stored-database';

test('acceptance 1: terms appear on a fresh install only, no link skips them, and Settings has them', async ({
  app,
  page,
}) => {
  await page.goto('/temperature/new');
  await expect(app.getText('Medical disclaimer')).toBeVisible();
  await app.tapControl('I agree');
  await app.expectScreen('Create profile');
  await page.goto('/');
  await app.submitProfile({ name: 'Kid A' });
  await app.tapControl('Settings');
  await app.tapControl('Terms and conditions');
  await expect(app.getText('It supplies no dosage values')).toBeVisible();
  await expect(app.getControl('I agree')).toHaveCount(0);
});

test('a second tab is refused, and finds everything once the first has closed', async ({
  app,
  page,
  context,
}) => {
  await app.completeOnboarding();
  await app.addMedication();
  await app.logTemperature('38,6');
  await app.logDose();

  const secondTab = new AppPage(await context.newPage());
  await secondTab.page.goto('/');
  await secondTab.expectScreen('Already open in another tab');
  await page.close();
  await secondTab.tapControl('Try again');
  await expect(secondTab.getControl('Temperature')).toContainText('38.6 °CFever');
  await expect(secondTab.getText('Next safe dose in 4 h')).toBeVisible();
});

test('a database from a newer release is left untouched', async ({ app, page }) => {
  await app.completeOnboarding();
  const expectedBytes = await modifyStoredDatabase(page, 'PRAGMA user_version = 999');
  await page.goto('/');
  await app.expectScreen('This version is too old for your records');
  expect((await readDatabaseFile(page)).bytes.equals(expectedBytes)).toBe(true);
});

test('a restart shows the answer in every frame from its first, and Home then responds', async ({
  app,
  page,
}) => {
  await app.completeOnboarding();
  await app.addMedication();
  await app.logDose();
  await page.addInitScript(() => {
    window.answerCounts = [];
    requestAnimationFrame(function countAnswers() {
      window.answerCounts.push(document.body?.textContent.match(/Next safe dose in 4 h/g)?.length ?? 0);
      requestAnimationFrame(countAnswers);
    });
  });
  await page.reload();
  await app.openDoseForm();
  await app.goBack();
  expect(await page.evaluate(() => window.answerCounts.join(''))).toMatch(/^0*[12]+$/);
});
