import { expect, test } from './fixtures';

test('acceptance 1: terms appear on a fresh install only, and stay available in Settings', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await expect(app.getText('Medical disclaimer')).toBeVisible();
  await app.tapControl('I agree');
  await app.expectScreen('Create profile');
  await page.goto('/');
  await app.submitProfile({ name: 'Kid A' });
  await page.reload();
  await app.tapControl('Settings');
  await app.tapControl('Terms and conditions');
  await expect(app.getText('It supplies no dosage values')).toBeVisible();
  await expect(app.getControl('I agree')).toHaveCount(0);
});

test('a fever and a dose are still there after a restart', async ({ app, page }) => {
  await app.completeOnboarding();
  await app.addMedication();
  await app.logTemperature('38,6');
  await app.logDose();
  await page.reload();
  await expect(app.getControl('Temperature')).toContainText('38.6 °CFever');
  await expect(app.getText('Next safe dose in 4 h')).toBeVisible();
});
