import { AppPage } from './app-page';
import { expect, test } from './fixtures';

test('acceptance 8: sleep that ends before it starts, or overlaps another, is refused', async ({ app }) => {
  await app.completeOnboarding({ time: '2024-10-27T16:00+01:00' });
  await app.tapControl('Add sleep');
  await app.fillInputs({ 'Start, time': '08:00', 'End, time': '06:00' });
  await app.tapControl('Save');
  await expect(app.getText('Sleep must end after it starts.')).toBeVisible();
  await app.fillInputs({ 'Start, time': '22:00' });
  await app.saveForm();
  // The clocks went back during this night.
  await expect(app.getControl('Sleep')).toContainText('9 hLast night');

  await app.tapControl('Add sleep');
  await app.fillInputs({ 'Start, time': '05:59', 'End, time': '14:00' });
  await app.tapControl('Save');
  await expect(
    app.getText('This overlaps the sleep from Sat 26 Oct, 22:00 to Sun 27 Oct, 06:00.'),
  ).toBeVisible();
  await app.fillInputs({ 'Start, time': '06:00' });
  await app.saveForm();
  await expect(app.getControl('Sleep')).toContainText('9 hLast night · Naps today 8 h');
});

test('acceptance 9: starts on 1 Mar, 29 Mar and 26 Apr outline a predicted start on 24 May', async ({
  app,
}) => {
  await app.completeOnboarding({ time: '2025-05-05T10:00+02:00', name: 'Ana', sex: 'Female' });
  await app.tapControl('Cycle');
  for (const date of ['2025-03-01', '2025-03-29'])
    await app.addEntry('Add period', { 'Period start date': date });
  await app.tapControl('Previous month');
  await app.tapControl('26 April 2025');
  await app.tapControl('Start a period on this day');
  await app.tapControl('30 April 2025');
  await app.tapControl('End the period of 26 Apr');
  await expect(app.getControl(/April 2025, Period$/)).toHaveCount(5);
  await app.tapControl('Next month');
  await expect(app.getControl('24 May 2025, Estimated start')).toHaveCSS('border-style', 'dashed');
  await expect(app.scope).toContainText('Day 10Next period estimated 24 May, in 19 days');
  await expect(app.getControl('29 Mar Cycle of 28 days')).toBeAttached();

  await app.tapControl('Add period');
  await app.fillInputs({ 'Period start date': '2025-04-28' });
  await app.tapControl('Save');
  await expect(app.getText('This overlaps the period of 26 Apr – 30 Apr.')).toBeVisible();
  await app.fillInputs({ 'Period start date': '2025-05-02' });
  await app.tapControl('Save');
  await app.tapControl('Extend that period');
  await expect(app.getControl('26 Apr – 2 May')).toBeAttached();
  await app.setTime('2025-05-27T10:00+02:00');
  await expect(app.getText('Next period was estimated 24 May, 3 days ago')).toBeVisible();
});

test('water is deleted by a swipe or its button, Undo restores it, and "today" ends at midnight', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date('2025-03-10T23:50+01:00') });
  await app.completeOnboarding({ time: null });
  await app.tapControl('Water');
  await app.addEntry('Custom', { Amount: '1,200' });
  await app.tapControl('+500 ml');
  await app.tapControl('Delete 500 ml');
  await expect(app.getText('Deleted 500 ml.')).toBeVisible();
  await app.tapControl('Undo');
  await expect(app.getText('1,700 of 2,000 ml')).toBeVisible();

  const row = app.getControl('1,200 ml');
  // The gesture code loads after the row is shown, and then claims horizontal drags.
  await expect(page.locator('[style*="pan-y"]').filter({ hasText: '1,200 ml' })).toBeAttached();
  await row.hover();
  const { y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(10, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(app.getText('500 of 2,000 ml')).toBeAttached();

  await page.clock.fastForward('10:00');
  await expect(app.getText(/^0 of 2,000/)).toBeAttached();
  await expect(app.scope).toContainText('Yesterday500 ml');
});

test('travel re-renders times but moves no daily total, even through an edit', async ({ browser }) => {
  const context = await browser.newContext({ timezoneId: undefined });
  const app = new AppPage(await context.newPage());
  const session = await context.newCDPSession(app.page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' });
  await app.completeOnboarding({ time: '2025-03-10T20:00+01:00' });
  await app.tapControl('Calories');
  await app.addEntry('Add meal', { Description: 'Soup', Calories: 400 });

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await app.setTime('2025-03-11T20:00+09:00');
  await expect(app.scope).toContainText('Yesterday400 kcal');
  await app.addEntry('Soup · 400 kcal 04:00', { Calories: 450 });
  await expect(app.scope).toContainText('Yesterday450 kcalDinner · 450 kcal');
  await context.close();
});

test('weight comes back as typed in pounds and ounces, with its change, and its history jumps to a date', async ({
  app,
}) => {
  await app.completeOnboarding();
  await app.tapControl('Settings');
  await app.selectChip('lb');
  await app.goBack();
  await app.setTime('2025-03-10T11:00+01:00');
  await app.tapControl('Weight');
  await app.tapControl('Add weight');
  await app.selectChip('lb and oz');
  await app.fillInputs({ Weight: 7, Ounces: '8,5', Date: '2025-02-01' });
  await app.saveForm();
  await app.addEntry('Add weight', { Weight: 9, Ounces: 2 });
  await expect(app.scope).toContainText('+1 lb 9.5 ozSince the last reading');
  await app.tapControl('Jump to date');
  await app.fillInputs({ 'Jump to date': '2025-02-20' });
  await expect(app.getControl(/oz/)).toHaveText(['7 lb 8.5 oz']);
});
