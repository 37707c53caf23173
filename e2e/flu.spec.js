import { expect, test } from './fixtures';

const HOUR_MS = 3_600_000;
/** Monday 10 March 2025, 06:00 in Berlin. */
const START_AT = Date.parse('2025-03-10T06:00+01:00');

/** Each child has a reading every 5 hours, and a dose 10 minutes after two readings out of three. */
const READINGS = {
  Ada: [
    38.2, 38.9, 37.9, 39.1, 39.4, 38.3, 39.8, 39.2, 38.1, 39.0, 38.8, 37.8, 38.9, 38.6, 37.7, 38.4, 38.5,
    37.6, 38.1, 38.0, 37.4, 37.6, 37.2, 36.9,
  ],
  Ben: [
    37.5, 37.9, 37.8, 38.4, 38.8, 38.0, 39.0, 39.3, 38.2, 39.5, 40.1, 38.6, 39.4, 39.1, 38.1, 38.9, 38.7,
    37.9, 38.6, 38.3, 37.7, 38.2, 38.4, 38.1,
  ],
};

test('five days of flu in two children take under 200 taps, and the report has the right figures', async ({
  app,
  page,
}) => {
  test.slow();
  await app.completeOnboarding({
    time: START_AT,
    name: 'Ada',
    birthDate: '2020-01-15',
    allergies: 'Egg <b>&</b> "nuts"',
  });
  await app.addEntry('Add weight', { Weight: 18.4, Date: '2025-03-01' });
  for (const name of ['Ada', 'Ben']) {
    if (name === 'Ben') await app.addProfile({ name });
    await app.addMedication({ name: 'Syrup A', amount: 7.5, interval: 6, limit: 4 });
    await app.addMedication({ name: 'Syrup B', amount: 4, interval: 8, limit: 3 });
  }
  await app.tapControl('Household');

  for (let index = 0; index < 24; index += 1) {
    for (const [name, readings] of Object.entries(READINGS)) {
      const takenAt = START_AT + index * 5 * HOUR_MS;
      await app.setTime(takenAt + (index === 2 ? HOUR_MS : 0));
      await app.tapControl(`Log temperature, ${name}`);
      await page.locator('input:focus').fill(String(readings[index]));
      if (index === 0) await app.selectChip('Ear');
      if (index === 2) await app.selectChip('1 h ago');
      await app.saveForm();
      if (index % 3 === 2) continue;

      await app.setTime(takenAt + HOUR_MS / 6 + (index === 4 ? HOUR_MS / 2 : 0));
      if (name === 'Ben' && index === 0) {
        // Without a fever or a countdown, Ben's medications are not listed yet.
        await app.tapControl('Log dose, Ben');
        await app.selectChip('Syrup A');
      } else {
        await app.openDoseForm(`Syrup ${index % 3 === 0 ? 'A' : 'B'} for ${name}`);
      }
      if (index === 4) await app.selectChip('30 min ago');
      await app.saveForm();
    }
  }

  await app.openDoseForm('Syrup B for Ada');
  await app.tapControl('Save for Ada');
  await expect(app.getText('Too soon: last dose yesterday at 20:10; next safe at 04:10.')).toBeVisible();
  await app.tapControl('Cancel');
  await app.goBack();
  await app.tapControl('Ada Timeline');
  await app.tapControl("Doctor's report");
  await app.expectScreen("Doctor's report");
  console.log(`The flu took ${app.tapCount} taps, from installation to the report.`);
  expect(app.tapCount).toBeLessThan(200);

  // Reading i is at Monday 06:00 + 5i hours. The peak is reading 6, the last fever 19, and now is reading 23.
  const expectedReport = [
    'Age5 years 2 months Born 15 Jan 2020',
    'Latest weight18.4 kg Measured 1 Mar 2025',
    'AllergiesEgg <b>&</b> "nuts"',
    'OnsetMon 10 Mar, 06:00 Day 6 of illness',
    'Peak39.8 °C Ear · Tue 11 Mar, 12:00',
    'Last fever reading20 h ago 38.0 °C · Fri 14 Mar, 05:00 4 readings below the threshold after it',
  ];
  const expectedDoses = [
    'Syrup A: 8 doses Mon 10 Mar: 06:10 (7.5 mL), 21:10 (7.5 mL) Tue 11 Mar: 12:10 (7.5 mL) Wed 12 Mar: 03:10 (7.5 mL), 18:10 (7.5 mL) Thu 13 Mar: 09:10 (7.5 mL) Fri 14 Mar: 00:10 (7.5 mL), 15:10 (7.5 mL)',
    'Syrup B: 8 doses Mon 10 Mar: 11:10 (4 mL) Tue 11 Mar: 02:10 (4 mL), 17:10 (4 mL) Wed 12 Mar: 08:10 (4 mL), 23:10 (4 mL) Thu 13 Mar: 14:10 (4 mL) Fri 14 Mar: 05:10 (4 mL), 20:10 (4 mL)',
  ];
  await expect(app.scope).toContainText(expectedReport.join(''));
  await expect(app.scope).toContainText(expectedDoses.join(''));

  const printedHtml = page.evaluate(
    () =>
      new Promise((resolve) =>
        new MutationObserver((_, observer) => {
          observer.disconnect();
          resolve(document.querySelector('iframe').srcdoc);
        }).observe(document.body, { childList: true }),
      ),
  );
  await app.tapControl('Print or save PDF');
  expect(await printedHtml).toContain('Egg &lt;b&gt;&amp;&lt;/b&gt; &quot;nuts&quot;');

  for (let count = 0; count < 3; count += 1) await app.goBack();
  await expect(app.getControl('Ada · 36.9 °C')).toContainText('Syrup B: Next safe dose in 3 h 10 min');
  await app.tapControl('Illness episodes');
  await expect(app.scope).toContainText(
    'OngoingOnsetMon 10 Mar, 21:00 Day 6 of illnessPeak40.1 °C Ear · Wed 12 Mar, 08:00Last fever readingJust now 38.1 °C · Sat 15 Mar, 01:00 No readings after itDosesSyrup A: 8 dosesSyrup B: 8 doses',
  );
});
