import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { restoreSampleHousehold } from './sample-household';

test.use({ viewport: { width: 320, height: 700 }, reducedMotion: 'reduce' });

test.beforeEach(({ page }) =>
  page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  ),
);

function lengthenNames({ profiles, medications }) {
  for (const profile of profiles) profile.name += ' Featherstonehaugh-Cholmondeley';
  for (const medication of medications) medication.name += ' oral suspension for children, sugar-free';
}

/** Lists text that leaves the window or its own box. A name in a header ends in an ellipsis by design. */
function listClippedText(scope) {
  return [...scope.querySelectorAll('*')]
    .filter((element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const overflows =
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis';
      return overflows || left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.textContent);
}

/** Audits the screen or dialog that contains `text`, in both themes. */
async function auditView(app, text) {
  const { page } = app;
  await expect(app.scope).toContainText(text);
  expect.soft(await app.scope.evaluate(listClippedText), `clipped text in "${text}"`).toEqual([]);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('meta[name="theme-color"]').first()).toHaveAttribute(
      'content',
      colorScheme === 'dark' ? '#171C1F' : '#FFFFFF',
    );
    // The themes differ only in colour, so one of them needs only the contrast rule.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
    expect
      .soft(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        `axe violations in ${colorScheme} "${text}"`,
      )
      .toEqual([]);
  }
}

/** Each step is `[control, text]`: taps the control and, if `text` is given, audits the view that has it. */
async function auditSteps(app, steps) {
  for (const [control, text, role] of steps) {
    if (control === 'Back') await app.goBack();
    else await app.tapControl(control, role);
    if (text) await auditView(app, text);
  }
}

test('first launch, empty states and settings are accessible', async ({ app, page }) => {
  await page.goto('/');
  await auditView(app, 'Medical disclaimer');
  await auditSteps(app, [['I agree'], ['Save', 'Enter a name']]);
  await app.submitProfile({ name: 'Kid A' });
  await auditView(app, 'Hide or show cards');
  await auditSteps(app, [
    ['Medicine', 'No medications yet'],
    ['Back'],
    ['Temperature', 'Log a reading'],
    ['Back'],
    ['Settings', 'Your data'],
    ['Fever threshold', 'for every profile'],
    ['Back'],
    ['Daily water goal', 'personal goal'],
    ['Back'],
    ['Back up', 'passphrase'],
    ['Back'],
    ['Export CSV', 'Temperature'],
    ['Back'],
    ['Import CSV', 'Choose CSV file'],
    ['Back'],
    ['Delete all data', 'Type DELETE'],
  ]);
  await page.goto('/unknown');
  await auditView(app, 'Not found');
});

test('Home, its sheets and the medicine screens are accessible', async ({ app }) => {
  const backup = await restoreSampleHousehold(app, { editRows: lengthenNames });
  await auditView(app, 'Hide or show cards');
  await auditSteps(app, [
    ['Hide or show cards', 'deletes nothing'],
    ['Close'],
    [/switch profile$/, 'Add profile'],
    ['Edit profile', 'Allergies'],
    ['Delete profile', 'will be erased'],
    ['Cancel'],
    ['Back'],
    ['Log dose, Cherry', 'Amount'],
    ['Save', 'Dose warning'],
    ['Log anyway', 'poison centre'],
    ['Cancel'],
    ['Back'],
    ['Medicine', 'Dose history'],
    ['Remind me, Cherry', 'Add to calendar'],
    ['Cancel'],
    ['Edit, Daily', 'Times of day'],
    ['Back'],
    ['Dose history', 'Jump to date'],
    ['Back'],
    ['Back'],
    ['Settings'],
    ['Restore or merge', 'Choose'],
  ]);
  await app.chooseFile(backup);
  await auditView(app, 'Nothing would change');
});

test('the illness screens are accessible', async ({ app }) => {
  await restoreSampleHousehold(app, { editRows: lengthenNames });
  const views = {
    Household: 'Everyone else',
    Temperature: 'Fever from',
    Timeline: 'Fever from',
    'Illness episodes': 'Ongoing',
    "Doctor's report": 'Fever from',
    Symptoms: 'Jump to date',
    'Log temperature': 'Site',
    'Log symptoms': 'Rash',
  };
  await auditSteps(
    app,
    Object.entries(views).flatMap((step) => [step, ['Back']]),
  );
});

test('the everyday trackers are accessible', async ({ app }) => {
  await restoreSampleHousehold(app);
  await app.switchProfile('Anna');
  const forms = {
    Water: 'Custom',
    Calories: 'Add meal',
    Sleep: 'Add sleep',
    Weight: 'Add weight',
    Gym: 'Add workout',
    Cycle: 'Add period',
  };
  await auditSteps(
    app,
    Object.entries(forms).flatMap(([title, button]) => [
      [title, 'Jump to date'],
      [button, 'Save for'],
      ['Back'],
      ['Back'],
    ]),
  );
  await auditSteps(app, [['Cycle'], ['6 March', 'End the period'], ['Edit period', 'Move to']]);
});
