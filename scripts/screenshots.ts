import { chromium } from '@playwright/test';

import { AppPage } from '../e2e/app-page';
import { restoreSampleHousehold } from '../e2e/sample-household';
import { getChromiumOptions } from './chromium';
import { startStaticServer } from './static-server.mts';

/** The controls to tap from Home, and text that appears once the screen is complete. */
const SCREENSHOTS: Record<string, { taps: string[]; text: string; isDark?: boolean }> = {
  home: { taps: [], text: 'Hide or show cards' },
  'dose-warning': { taps: ['Log dose, Cherry', 'Save'], text: 'Too soon', isDark: true },
  timeline: { taps: ['Timeline'], text: 'Fever from', isDark: true },
  'log-temperature': { taps: ['Log temperature'], text: 'Other time' },
  medications: { taps: ['Medicine'], text: 'Remind me' },
  household: { taps: ['Household'], text: 'Everyone else' },
  report: { taps: ["Doctor's report"], text: 'Latest weight' },
  backup: { taps: ['Settings', 'Back up'], text: 'Save backup' },
  water: { taps: ['Mia, switch', 'Anna', 'Water'], text: 'Goal 2,000' },
  weight: { taps: ['Weight'], text: 'Feb', isDark: true },
  cycle: { taps: ['Cycle'], text: 'Next period' },
};

/** Regenerates docs/images from the build in dist/. */
async function captureScreenshots(): Promise<void> {
  const { server, origin } = await startStaticServer('dist');
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  });
  const app = new AppPage(page);
  await restoreSampleHousehold(app, { entryCount: 8000 });
  for (const [name, { taps, text, isDark }] of Object.entries(SCREENSHOTS)) {
    await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
    await page.goto('/');
    for (const control of taps) await app.tapControl(control);
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    for (const plot of await page.getByTestId('chart-plot').all()) await plot.locator('canvas').waitFor();
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
    await page.screenshot({ path: `docs/images/${name}.png` });
  }
  await browser.close();
  server.close();
}

void captureScreenshots();
