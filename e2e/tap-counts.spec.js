import { expect, test } from './fixtures';

test('each everyday task takes its designed number of taps from Home', async ({ app, page }) => {
  await app.completeOnboarding({ name: 'Kid B', time: '2025-03-09T10:00+01:00' });
  await app.addProfile({ name: 'Kid A' });
  await app.addMedication({ interval: 1 });
  await app.addEntry('Add meal', { Description: 'Porridge', Calories: 320 });
  await app.addEntry('Add workout', { Activity: 'Swim', Duration: 30 });
  await app.addEntry('Add sleep', { 'Start, time': '19:30', 'End, time': '06:15' });
  await app.setTime('2025-03-10T10:00+01:00');

  /** Taps `controls` in order. A number is typed into the field that has the focus. */
  async function countTaps(controls, expectedText) {
    const initialCount = app.tapCount;
    for (const control of controls) {
      if (typeof control === 'number') await page.locator('input:focus').fill(String(control));
      else if (control === 'Save') await app.saveForm();
      else await app.tapControl(control, /ago$/.test(control) ? 'radio' : 'button');
    }
    await expect(app.scope).toContainText(expectedText);
    return app.tapCount - initialCount;
  }

  expect({
    doseSafety: await countTaps([], 'Safe now'),
    backdatedTemperature: await countTaps(
      ['Log temperature', 38.4, '30 min ago', 'Save'],
      '38.4 °CFever30 min ago · 09:30',
    ),
    temperature: await countTaps(
      ['Log temperature', 38.9, 'Save'],
      '38.9 °CFeverJust now · 10:00 · Rising from 38.4 °C',
    ),
    backdatedDose: await countTaps(['Log dose, Syrup A', '2 h ago', 'Save'], 'Last: 2 h ago · 08:00'),
    dose: await countTaps(['Log dose, Syrup A', 'Save'], 'Next safe dose in 1 h'),
    water: await countTaps(['+250 ml'], '250 of 2,000 ml'),
    meal: await countTaps(['Add meal', 'Porridge', 'Save'], '320 kcalToday'),
    workout: await countTaps(['Add workout', 'Swim', 'Save'], 'Swim · 30 minToday'),
    sleep: await countTaps(['Add sleep', 'Save'], '10 h 45 minLast night'),
    profileSwitch: await countTaps(['Kid A, switch profile', 'Kid B'], 'Water0 of 2,000 ml'),
  }).toEqual({
    doseSafety: 0,
    backdatedTemperature: 3,
    temperature: 2,
    backdatedDose: 3,
    dose: 2,
    water: 1,
    meal: 3,
    workout: 3,
    sleep: 2,
    profileSwitch: 2,
  });
});
