import { expect, test } from './fixtures';
import { restoreSampleHousehold } from './sample-household';

test('the timeline mixes four trackers, and scrolls to its oldest entry with few rows mounted', async ({
  app,
  page,
}) => {
  await restoreSampleHousehold(app, {
    editRows({ temperatureEntries, profiles }) {
      const reading = temperatureEntries.find(({ profileId }) => profileId === profiles[0].id);
      Object.assign(reading, { takenAt: Date.parse('2020-01-01T12:00Z'), note: 'Oldest entry' });
    },
  });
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
