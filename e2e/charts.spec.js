import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';

const MEDICATION = 'شراب 退烧 🍒';

const getPlot = (app) => app.scope.getByTestId('chart-plot');
const getReadout = (app) => app.scope.getByTestId('chart-readout');
const getXLabels = (app) => app.scope.getByTestId('chart-x-label');

/** Logs 39.4 °C in the middle of the 24-hour range and 37.2 °C at its end, then opens their chart. */
async function openFeverChart(app, { hasDose = false } = {}) {
  await app.completeOnboarding({ time: '2025-03-10T08:00+01:00' });
  if (hasDose) {
    await app.addMedication({ name: MEDICATION });
    await app.logDose(MEDICATION);
  }
  await app.logTemperature(39.4);
  await app.setTime('2025-03-10T20:00+01:00');
  await app.logTemperature(37.2);
  await app.tapControl('Temperature');
}

/** Moves one finger along each of `paths`, given as `[startX, startY, endX, endY]` relative to the plot. */
async function dragFingers(app, ...paths) {
  const stepCount = 6;
  const { x, y } = await getPlot(app).boundingBox();
  const session = await app.page.context().newCDPSession(app.page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(([startX, startY, endX, endY], id) => ({
      id,
      x: x + startX + ((endX - startX) * step) / stepCount,
      y: y + startY + ((endY - startY) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true, viewport: { width: 390, height: 720 } });

test('the fever chart responds to touch and to the keyboard', async ({ app, page }) => {
  await openFeverChart(app, { hasDose: true });
  const plot = getPlot(app);
  await expect(plot).toHaveAccessibleName(/39\.4\s°C/);
  await expect(plot).toContainText('Fever from 38.0 °C');
  await expect(plot).toContainText(MEDICATION);

  await test.step('a tap shows the exact reading or dose', async () => {
    await plot.tap({ position: { x: 180, y: 212 } });
    await expect(getReadout(app)).toContainText(MEDICATION);
    await plot.tap({ position: { x: 180, y: 40 } });
    await expect(getReadout(app)).toHaveText(/39\.4\s°C.*08:00/);
  });

  await test.step('a pinch zooms and a pan stops at the end of the range', async () => {
    await dragFingers(app, [160, 90, 100, 90], [200, 90, 260, 90]);
    await expect(app.getControl('Show later')).toBeEnabled();
    await dragFingers(app, [320, 90, 0, 90]);
    await dragFingers(app, [320, 90, 0, 90]);
    await expect(app.getControl('Show later')).toBeDisabled();
    await expect(app.getControl('Show earlier')).toBeEnabled();
  });

  await test.step('a new range resets the zoom and the selection', async () => {
    await app.selectChip('7 d');
    await expect(app.getControl('Zoom out')).toBeDisabled();
    await expect(getReadout(app)).toContainText('Tap the chart');
    await app.selectChip('24 h');
    await expect(getXLabels(app)).toHaveText(['10 Mar', '06:00', '12:00', '18:00']);
  });

  await test.step('the buttons zoom and step, and the passing of time resets neither', async () => {
    await app.getControl('Zoom in').press('Enter');
    await app.getControl('Previous value').press('Enter');
    await expect(getXLabels(app)).toHaveText(['09:00', '12:00', '15:00', '18:00']);
    await app.getControl('Show later').press('Enter');
    await app.setTime('2025-03-10T21:30+01:00');
    await expect(getXLabels(app)).toHaveText(['12:00', '15:00', '18:00', '21:00']);
    await expect(getReadout(app)).toHaveText(/37\.2\s°C.*20:00/);
  });

  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await test.step('a vertical drag on the zoomed chart scrolls the list', async () => {
    const { y } = await plot.boundingBox();
    await dragFingers(app, [180, 170, 184, 20]);
    await expect.poll(async () => (await plot.boundingBox()).y).toBeLessThan(y - 40);
  });
});

test('the history does not wait for the engine, nothing moves, and no WebGL context leaks', async ({
  app,
  page,
}) => {
  const { promise: isReleased, resolve: releaseEngine } = Promise.withResolvers();
  await page.route('**/canvaskit*.wasm', (route) => isReleased.then(() => route.continue()));
  await openFeverChart(app);
  const row = app.getControl('39.4').first();
  await row.hover();
  const initialBox = await row.boundingBox();

  releaseEngine();
  await expect(getXLabels(app)).toHaveCount(4);
  expect(await row.boundingBox()).toEqual(initialBox);

  const context = await getPlot(app)
    .locator('canvas')
    .evaluateHandle((canvas) => canvas.getContext('webgl2'));
  const isContextLost = () => context.evaluate((webgl) => webgl.isContextLost());
  expect(await isContextLost()).toBe(false);
  await app.goBack();
  await expect.poll(isContextLost).toBe(true);
});

test('without WebGL the summary and the exact values are shown', async ({ app, page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openFeverChart(app);
  await expect(app.getText('The chart could not be drawn.')).toBeVisible();
  await expect(app.getText(/2 readings.*39\.4/)).toBeVisible();
  await app.tapControl('Next value');
  await expect(getReadout(app)).toContainText('39.4 °C');
});
