// Kills the browser with SIGKILL while the production web build writes, and checks the next start.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { chromium, type Locator, type Page } from '@playwright/test';

import { createSampleBackup } from '../dev/sample-backup';
import { generateHousehold, SAMPLE_LOCALE } from '../dev/sample-household';
import { getChromiumOptions } from './chromium';
import { startStaticServer } from './static-server.mjs';

const WATER_AMOUNT_ML = 250;
const RESTORED_ENTRY_COUNT = 100_000;
const SAMPLE_TIME = Date.parse('2025-03-10T12:00Z');

interface Session {
  page: Page;
  killBrowser(): Promise<void>;
}

const getButton = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name }).last();

async function startSession(url: string, userDataDirectory: string): Promise<Session> {
  const options = {
    ...getChromiumOptions(),
    locale: 'en-GB',
    timezoneId: 'UTC',
    serviceWorkers: 'block' as const,
  };
  const context = await chromium.launchPersistentContext(userDataDirectory, options);
  const browserSession = await context.browser()?.newBrowserCDPSession();
  assert.ok(browserSession, 'The persistent context has no browser');
  const page = await context.newPage();
  // A fixed date keeps every entry in "today's" total, even if the run passes midnight.
  await page.clock.setFixedTime(SAMPLE_TIME);
  await page.goto(url);
  return {
    page,
    async killBrowser() {
      const closed = context.waitForEvent('close');
      const { processInfo } = await browserSession.send('SystemInfo.getProcessInfo');
      // All of this browser's processes are stopped first, so that none can react to another's exit.
      for (const signal of ['SIGSTOP', 'SIGKILL']) for (const { id } of processInfo) process.kill(id, signal);
      await closed;
    },
  };
}

/** Home reads its total only after a commit, so every entry in it has been acknowledged. */
async function countWaterEntries(page: Page): Promise<number> {
  const text = await page.getByText(/^[\d,]+ of 2,000/).innerText();
  return Number.parseInt(text.replaceAll(',', ''), 10) / WATER_AMOUNT_ML;
}

async function killWhileSaving(origin: string, directory: string, killCount: number): Promise<void> {
  let session = await startSession(origin, directory);
  await getButton(session.page, 'I agree').click();
  await session.page.getByRole('textbox', { name: 'Name' }).fill('Kid A');
  await getButton(session.page, 'Save').click();

  let storedCount = await countWaterEntries(session.page);
  for (let killNumber = 1; killNumber <= killCount; killNumber += 1) {
    // Taps arrive about as fast as they commit, so a transaction is usually open when the kill lands.
    await getButton(session.page, `+${WATER_AMOUNT_ML}`).evaluate(
      (button: HTMLElement) => void setInterval(() => button.click(), 10),
    );
    while ((await countWaterEntries(session.page)) === storedCount) await delay(10);
    await delay((killNumber * 37) % 300);
    const acknowledgedCount = await countWaterEntries(session.page);
    await session.killBrowser();

    session = await startSession(origin, directory);
    storedCount = await countWaterEntries(session.page);
    console.log(`Save kill ${killNumber}: ${acknowledgedCount} entries acknowledged, ${storedCount} stored`);
    assert.ok(storedCount >= acknowledgedCount, 'An acknowledged entry was lost');
  }
  await session.page.context().close();
}

async function openPreview(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose backup file').click();
  await (await chooser).setFiles({ name: 'backup.jsonl.gz', mimeType: 'application/gzip', buffer });
}

/** After each kill, the preview of the same file must offer either all of its entries or none. */
async function killWhileRestoring(origin: string, directory: string): Promise<void> {
  const locale = { ...SAMPLE_LOCALE, timeZone: 'UTC' };
  const household = generateHousehold({
    seed: 1,
    entryCount: RESTORED_ENTRY_COUNT,
    now: SAMPLE_TIME,
    locale,
  });
  const backup = createSampleBackup(household, SAMPLE_TIME);
  const expectedHeadlines = [
    `${RESTORED_ENTRY_COUNT.toLocaleString('en-GB')} new entries`,
    'Nothing would change',
  ];

  for (const percent of [30, 60, 90]) {
    const userDataDirectory = join(directory, String(percent));
    const { page, killBrowser } = await startSession(origin, userDataDirectory);
    await getButton(page, 'I agree').click();
    await getButton(page, 'Restore from a backup').click();
    await openPreview(page, backup);
    await getButton(page, /^Restore$/).click();
    await page.waitForFunction(
      (threshold) =>
        location.pathname === '/' ||
        Number(document.querySelector('[aria-valuenow]')?.ariaValueNow) >= threshold,
      percent,
    );
    await killBrowser();

    const nextSession = await startSession(`${origin}/restore`, userDataDirectory);
    await openPreview(nextSession.page, backup);
    const headline = await nextSession.page.getByText(/new entr|Nothing would change/).innerText();
    console.log(`Restore kill at ${percent}%: ${headline}`);
    assert.ok(expectedHeadlines.includes(headline), 'The restore was applied in part');
    await nextSession.page.context().close();
  }
}

async function runCrashTest(): Promise<void> {
  const { values } = parseArgs({ options: { kills: { type: 'string', default: '50' } } });
  const { server, origin } = await startStaticServer('dist');
  const directory = await mkdtemp(join(tmpdir(), 'family-health-log-'));
  try {
    await killWhileSaving(origin, join(directory, 'save'), Number(values.kills));
    await killWhileRestoring(origin, directory);
  } finally {
    server.close();
    await rm(directory, { recursive: true, maxRetries: 3 });
  }
}

void runCrashTest();
