import { expect, test } from './fixtures';
import { queryStoredDatabase } from './stored-database';

test.describe('on a device set to the United States', () => {
  test.use({ locale: 'en-US' });

  test('acceptance 2: 101.3 °F is listed with a fever badge and stored as 38.5 °C', async ({ app, page }) => {
    await app.completeOnboarding();
    await app.tapControl('Temperature');
    await expect(app.getText('No entries yet')).toBeVisible();
    await app.logTemperature('101.3');
    await expect(app.getControl('101.3 °F')).toContainText('Fever10:00 AM');
    await expect(app.getText('The chart appears once this range has two values.')).toBeVisible();
    expect(
      await queryStoredDatabase(page, 'select valueC, enteredUnit, site, takenAt from temperature_entries'),
    ).toEqual([{ valueC: 38.5, enteredUnit: 'F', site: null, takenAt: '2025-03-10T09:00:00.000Z' }]);
  });
});

test('bad input gets a message beside its field, and the form keeps everything', async ({ app }) => {
  const note = `<b>"It's"</b> 🤒 حرارة'); drop table profiles;--`;
  await app.completeOnboarding({ time: '2024-10-27T12:00+01:00', birthDate: '2024-09-01' });
  await app.tapControl('Log temperature');
  await app.selectChip('Other time');
  for (const [inputs, expectedMessage] of [
    [{ Temperature: '38.5.1', Note: 'x'.repeat(501) }, 'Use at most 500 characters. This has 501.'],
    [{ Note: note }, 'This is not a number.'],
    [{ Temperature: '50' }, 'Check the reading. It must be from 30.0 °C to 45.0 °C.'],
    [{ Temperature: '101.3' }, 'Check the reading. Did you mean 101.3 °F?'],
    [{ 'Time, time': '12:06' }, 'This time is in the future.'],
    [{ 'Time, date': '2024-03-31', 'Time, time': '02:30' }, 'There was no 02:30 on this day'],
    [{ 'Time, date': '2024-10-27' }, '02:30 came twice on this day'],
  ]) {
    await app.fillInputs(inputs);
    await app.tapControl('Save for Kid A');
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
  await app.tapControl('Back');
  await app.tapControl('Keep editing');
  await app.tapControl('After the clocks changed');
  await app.tapControl('Use 101.3 °F');
  await expect(app.getText('advises calling the doctor right away')).toBeVisible();
  await app.saveForm();
  await app.tapControl('Temperature');
  await expect(app.getControl('38.5 °C')).toContainText(`Entered as 101.3 °F · ${note}02:309 h 30 min ago`);
});

test('an entry can be edited, moved and deleted, and its link then explains itself', async ({
  app,
  page,
}) => {
  await app.completeOnboarding({ name: 'Kid B' });
  await app.addProfile({ name: 'Kid A' });
  await app.tapControl('Temperature');
  await app.tapControl('Log temperature');
  await app.fillInputs({ Temperature: 37.2 });
  // "Now" is read at Save, even if the minute tick has not fired.
  await page.clock.setFixedTime(new Date('2025-03-10T10:20+01:00'));
  await app.saveForm();

  await app.setTime('2025-03-10T11:00+01:00');
  await app.tapControl('37.2 °C');
  await app.fillInputs({ Temperature: 39 });
  await app.selectChip('Kid B');
  await expect(app.getControl('Save for Kid B')).toBeVisible();
  await app.saveForm();
  await expect(app.getText('No entries yet')).toBeVisible();

  await app.goBack();
  await app.switchProfile('Kid B');
  await app.tapControl('Temperature');
  await expect(app.getControl('39.0 °C')).toContainText('10:20');
  await app.tapControl('39.0 °C');
  await app.tapControl('Delete entry');
  const entryUrl = page.url();
  await app.tapControl(/^Delete$/);
  await expect(app.getText('No entries yet')).toBeVisible();
  await page.goto(entryUrl);
  await app.expectScreen('Not found');
  await app.tapControl('Go to Home');
  await app.expectScreen('Kid B');
});
