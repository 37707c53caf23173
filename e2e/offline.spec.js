import { cp, glob, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateServiceWorker } from '../scripts/build-web/service-worker';
import { startStaticServer } from '../scripts/static-server.mts';
import { test as base, expect } from './fixtures';

/** Each test serves its own copy of the build, which it can replace or take offline. */
const test = base.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  host: async ({}, provideFixture, testInfo) => {
    const directory = testInfo.outputPath('dist');
    await cp('dist', directory, { recursive: true });
    const { server, origin } = await startStaticServer(directory);
    const stopServer = () => server.close().closeAllConnections();
    await provideFixture({ directory, origin, stopServer });
    stopServer();
  },
  baseURL: ({ host }, provideFixture) => provideFixture(host.origin),
});

function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Changes the URL of every script, as a release does, and marks the document with `data-release`. */
async function deployNextRelease(directory) {
  await rename(path.join(directory, '_expo/static'), path.join(directory, '_expo/next'));
  for await (const filePath of glob(`${directory}/{index.html,_expo/**/*.js}`)) {
    const source = await readFile(filePath, 'utf8');
    await writeFile(
      filePath,
      source.replaceAll('/_expo/static/', '/_expo/next/').replace('<div id="root"', '$& data-release="next"'),
    );
  }
  await generateServiceWorker(directory);
}

async function openDrawnChart(app) {
  await app.tapControl('Temperature');
  await expect(app.scope.locator('canvas').first()).toBeVisible();
}

test('the second start works offline, with a chart and a report, within the content security policy', async ({
  app,
  page,
  host,
}) => {
  const violations = [];
  page.on('console', (message) => {
    if (/Content.Security.Policy/i.test(message.text())) violations.push(message.text());
  });
  await app.completeOnboarding();
  await app.logTemperature('38.6');
  await waitForServiceWorker(page);
  host.stopServer();

  await page.goto('/settings');
  await app.goBack();
  await app.setTime('2025-03-10T11:00+01:00');
  await app.logTemperature('39.1');
  await openDrawnChart(app);
  await app.goBack();
  await app.tapControl(/report/i);
  await expect(app.getText('39.1').first()).toBeVisible();
  const frameNavigation = page.waitForEvent('framenavigated', (frame) => frame.url() === 'about:srcdoc');
  await app.tapControl('Print or save PDF');
  await frameNavigation;
  await app.goBack();
  expect(violations).toEqual([]);
});

test('the app is installable, requests persistent storage and allows no other origin', async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.hasRequestedPersistence = true);
  });
  await page.goto('/');
  await expect(app.getControl('I agree')).toBeVisible();
  expect(await page.evaluate(() => window.hasRequestedPersistence)).toBe(true);

  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Every Playwright context is an incognito profile.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const policy = await page
    .locator('head > meta[http-equiv="Content-Security-Policy"]')
    .getAttribute('content');
  expect(policy).toContain("default-src 'self';");
  expect(policy).toMatch(/script-src 'self' 'wasm-unsafe-eval'( 'sha256-\S+')+;/);
  for (const source of policy.split('; ').flatMap((directive) => directive.split(' ').slice(1)))
    expect(source).toMatch(/^('.+'|data:)$/);
});

test('an update leaves an open form and its chunks intact, and applies at the next start', async ({
  app,
  page,
  context,
  host,
}) => {
  await app.completeOnboarding();
  await app.logTemperature('38.6');
  await app.setTime('2025-03-10T11:00+01:00');
  await waitForServiceWorker(page);
  await app.tapControl('Log temperature');
  await app.fillInputs({ Temperature: '39.1' });

  await deployNextRelease(host.directory);
  const nextWorker = context.waitForEvent('serviceworker');
  const registration = await page.evaluateHandle(async () => (await navigator.serviceWorker.ready).update());
  await page.waitForFunction(({ waiting }) => waiting, registration);

  await expect(app.getInput('Temperature')).toHaveValue('39.1');
  await app.saveForm();
  // The chart engine is not preloaded, and the host no longer has this release's copy of it.
  await openDrawnChart(app);
  await expect(page.locator('#root')).not.toHaveAttribute('data-release');

  await page.close();
  const worker = await nextWorker;
  await expect.poll(() => worker.evaluate(() => self.serviceWorker.state)).toBe('activated');
  // The closed page releases its lock on the database asynchronously.
  await expect.poll(() => worker.evaluate(async () => (await navigator.locks.query()).held)).toEqual([]);
  const nextPage = await context.newPage();
  await nextPage.goto('/');
  await expect(nextPage.locator('#root[data-release="next"]')).toContainText('39.1');
});
