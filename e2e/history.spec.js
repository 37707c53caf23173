import { expect, test } from './fixtures';
import { restoreSampleHousehold } from './sample-household';

test('the timeline mixes four trackers, and scrolls to its oldest entry with few rows mounted', async ({
  app,
  page,
}) => {
  await restoreSampleHousehold(app, {
    entryCount: 1000,
    editRows({ temperatureEntries, profiles }) {
      const reading = temperatureEntries.find(({ profileId }) => profileId === profiles[0].id);
      Object.assign(reading, { takenAt: Date.parse('2020-01-01T12:00Z'), note: 'Oldest entry' });
    },
  });
  // FlashList sizes its window by the scroll velocity, which a frozen `Date` makes boundless.
  await page.clock.setSystemTime(await page.evaluate(() => Date.now()));
  await app.tapControl('Timeline');
  await app.getControl('Jump to date').hover();
  const rows = app.getControl(/\d\d:\d\d/);
  const seenRows = new Set();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    for (const text of await rows.allTextContents()) seenRows.add(text);
    expect([...seenRows].join()).toContain('Oldest entry');
  }).toPass({ intervals: [50] });
  for (const text of ['°CFever', 'Cherry syrup 5 mL', 'Cough', '0 ml'])
    expect([...seenRows].join()).toContain(text);
  expect(await rows.count()).toBeLessThan(seenRows.size / 2);
});

test('earlier illness episodes load on scrolling, and each opens its own report', async ({ app }) => {
  await restoreSampleHousehold(app, { entryCount: 6000 });
  await app.tapControl('Illness episodes');
  await app.tapControl("Doctor's report, 22 Dec 2024");
  await expect(app.scope).toContainText(/Report for Mia22 Dec 2024 – 27 Dec 2024[^]*Cherry syrup: 6 doses/);
});
