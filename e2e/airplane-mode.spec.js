import { expect, test } from './fixtures';

test.use({ serviceWorkers: 'allow' });

test('acceptance 11: with the browser offline, the app starts and every tracker saves', async ({
  app,
  page,
  context,
}) => {
  await app.completeOnboarding({ name: 'Ana', sex: 'Female' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();

  await app.addMedication();
  await app.logDose();
  await app.logTemperature(38.2);
  await app.addEntry('Add water', { Amount: 300 });
  await app.addEntry('Add sleep');
  await app.addEntry('Add meal', { Calories: 520 });
  await app.addEntry('Add weight', { Weight: '61,25' });
  await app.addEntry('Add workout', { Activity: 'Run', Duration: 35 });
  await app.addEntry('Add period');
  await app.addEntry('Log symptoms', { 'Something else': 'chills, COUGH' });

  await page.reload();
  await expect(app.getText('Next safe dose in 4 h')).toBeVisible();
  const expectedCards = {
    Temperature: '38.2 °C',
    Water: '300 of',
    Sleep: '9 h',
    Calories: '520 kcal',
    Weight: '61.25 kg',
    Gym: 'Run · 35 min',
    Cycle: 'Day 1',
    Symptoms: 'Cough, chills',
  };
  for (const [title, value] of Object.entries(expectedCards))
    await expect(app.getControl(title)).toContainText(value);
});
