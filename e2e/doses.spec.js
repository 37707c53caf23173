import { expect, test } from './fixtures';
import { queryStoredDatabase } from './stored-database';

const toTime = (time, day = 10) => `2025-03-${day}T${time}+01:00`;
const listStoredDoses = (page) =>
  queryStoredDatabase(page, 'select givenAt, amount, overrideWarning from dose_entries order by givenAt');

async function openDoseHistory(app) {
  await app.tapControl('Medicine');
  await app.tapControl('Dose history');
}

async function attemptEarlyDose(app) {
  await app.completeOnboarding();
  await app.addMedication({ interval: 4 });
  await app.logDose();
  await app.setTime(toTime('12:30'));
  await app.openDoseForm();
  await app.tapControl('Save for Kid A');
}

test('acceptance 3: a dose within the interval is warned of, and Cancel saves nothing', async ({
  app,
  page,
}) => {
  await attemptEarlyDose(app);
  await expect(app.scope.getByRole('alert')).toContainText(
    'Too soon: last dose at 10:00; next safe at 14:00.Wait 1 h 30 min',
  );
  await app.tapControl('Cancel');
  await expect(app.getText('Check the label or ask a clinician for the correct dose.')).toBeInViewport();
  expect(await listStoredDoses(page)).toHaveLength(1);

  await app.goBack();
  await app.setTime(toTime('13:59:59'));
  await expect(app.getText('Next safe dose in 1 min')).toBeVisible();
  await app.setTime(toTime('14:00'));
  await expect(app.getText('Safe now')).toBeVisible();
});

test('acceptance 4: an override needs a second confirmation, and is flagged in Dose history', async ({
  app,
  page,
}) => {
  await attemptEarlyDose(app);
  await app.tapControl('Log anyway');
  await expect(app.getText('call a poison centre or a clinician')).toBeVisible();
  expect(await listStoredDoses(page)).toHaveLength(1);
  await app.tapControl('Yes, log anyway');
  await openDoseHistory(app);
  await expect(app.getControl('Syrup A 5 mL')).toHaveText([
    /OverrideToo soon: last dose at 10:00\.12:30/,
    /mL10:00/,
  ]);

  // Editing the note runs no check; editing the time runs it again.
  await app.tapControl('Syrup A 5 mL Override');
  await app.fillInputs({ Note: 'Spat out' });
  await app.saveForm();
  await app.setTime(toTime('15:00'));
  await app.tapControl('Syrup A 5 mL Override');
  await app.fillInputs({ 'Time, time': '09:30' });
  await app.tapControl('Save');
  await expect(app.getText('Too close to the dose at 10:00; next safe at 14:00.')).toBeVisible();
  await app.tapControl('Cancel');
  await app.selectChip('1 h ago');
  await app.saveForm();
  await expect(app.getControl('Syrup A 5 mL')).toHaveText([/mLSpat out14:00/, /mL10:00/]);
});

test('acceptance 5: the last allowed dose is announced, and the next exceeds the daily limit', async ({
  app,
}) => {
  await app.completeOnboarding({ time: toTime('08:00') });
  await app.addMedication({ interval: 1, limit: 4 });
  for (const time of ['08:00', '12:00', '16:00', '20:00']) {
    await app.setTime(toTime(time));
    await app.openDoseForm();
    await expect(app.getText('This is the last dose allowed')).toHaveCount(time === '20:00' ? 1 : 0);
    await app.saveForm();
  }
  await app.setTime(toTime('22:00'));
  await app.openDoseForm();
  await app.tapControl('Save');
  await expect(app.getText('Daily limit reached: 4 of 4 in 24 h.')).toBeVisible();
  await expect(app.getText('Wait 10 h: the next safe dose is tomorrow at 08:00.')).toBeVisible();
});

test('acceptance 6: Dose history combines vitamins and medications, and filters them', async ({ app }) => {
  await app.completeOnboarding();
  await app.addMedication();
  await app.addMedication({ name: 'Drops', amount: '.5', interval: 20, isVitamin: true });
  await app.logDose('Drops');
  await app.setTime(toTime('10:30'));
  await app.logDose('Syrup A');
  await openDoseHistory(app);
  const rows = app.getControl(/mL/);
  await expect(rows).toContainText(['Syrup A 5 mL', 'Drops 0.5 mL']);
  await app.selectChip('Vitamin');
  await expect(rows).toHaveText([/^Drops/]);
  await app.selectChip('Syrup A');
  await expect(rows).toHaveText([/^Syrup A/]);
});

test('a double tap saves once, and a warning gives every reason, across archived brands of one ingredient', async ({
  app,
  page,
}) => {
  await app.completeOnboarding({ allergies: 'Penicillin' });
  await app.addMedication({ name: 'Brand A', interval: 6, ingredients: 'Paracetamol' });
  await app.addMedication({ name: 'Brand B', interval: 4, ingredients: ' ACETAMINOPHEN ' });
  await app.openDoseForm('Brand A');
  await expect(app.getText('Allergies: Penicillin')).toBeVisible();
  await app.fillInputs({ Amount: '2,5' });
  await app.getControl('Save').evaluate((button) => [button.click(), button.click()]);
  await app.tapControl('Medicine');
  expect(await listStoredDoses(page)).toEqual([
    { givenAt: '2025-03-10T09:00:00.000Z', amount: 2.5, overrideWarning: 0 },
  ]);

  await app.tapControl('Archive, Brand A');
  await expect(app.getControl('Restore, Brand A')).toBeVisible();
  await app.openDoseForm('Brand B');
  await app.fillInputs({ Amount: 50 });
  await app.tapControl('Save');
  await expect(
    app.getText(
      'Too soon: last dose at 10:00; next safe at 16:00. 2.5 of 5 mL given. Counted with Brand A, which also contains ACETAMINOPHEN.',
    ),
  ).toBeVisible();
  await expect(app.getText('50 mL is more than the saved dose of 5 mL.')).toBeVisible();
  await app.tapControl('Edit that entry');
  await app.expectScreen('Edit dose');
  await expect(app.getInput('Amount')).toHaveValue('2.5');
});

test("a moved dose needs the other profile's medication and is checked again", async ({ app }) => {
  await app.completeOnboarding({ name: 'Kid B' });
  await app.addMedication({ name: 'Syrup B' });
  await app.logDose('Syrup B');
  await app.addProfile({ name: 'Kid A' });
  await app.addMedication();
  await app.logDose();
  await openDoseHistory(app);
  await app.tapControl('Syrup A 5 mL');
  await app.selectChip('Kid B');
  await app.tapControl('Save for Kid B');
  await expect(app.getText('Choose one of the medications saved for Kid B.')).toBeVisible();
  await app.selectChip('Syrup B');
  await app.tapControl('Save for Kid B');
  await expect(app.getText('Too soon: last dose at 10:00')).toBeVisible();
});

test('the editor asks about ambiguous amounts, long intervals and loosened rules', async ({ app }) => {
  await app.completeOnboarding();
  await app.addMedication({ interval: 6 });
  await app.logDose();
  await app.tapControl('Medicine');
  await app.tapControl('Edit, Syrup A');
  await app.fillInputs({ 'Dose amount': '1,200', 'Dose unit': 'mg', 'Minimum interval': 168 });
  await app.tapControl('Save');
  await expect(app.getControl('Schedule this medication')).toBeVisible();
  await app.tapControl('1200');
  await app.fillInputs({ 'Minimum interval': 4 });
  await app.tapControl('Save');
  await app.tapControl('Change the rule');
  await expect(app.getText('Next safe dose in 4 h')).toBeVisible();
  await expect(app.getText('Syrup A · 1,200 mg')).toBeVisible();
  await app.tapControl('Dose history');
  await expect(app.getControl('Syrup A 5 mL')).toBeVisible();
});
