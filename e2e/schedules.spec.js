import { readFileSync } from 'node:fs';

import ICAL from 'ical.js';

import { expect, test } from './fixtures';

async function downloadEvents(app) {
  const download = app.page.waitForEvent('download');
  await app.tapControl('Add to calendar');
  const calendar = new ICAL.Component(ICAL.parse(readFileSync(await (await download).path(), 'utf8')));
  return calendar
    .getAllSubcomponents('vevent')
    .map((event) =>
      ['summary', 'dtstart', 'rrule'].map((name) => event.getFirstPropertyValue(name)).join(' '),
    );
}

test('a course shows due, given and missed doses, reaches the calendar, and offers to archive itself', async ({
  app,
}) => {
  await app.completeOnboarding({ time: '2025-03-10T06:00+01:00' });
  await app.tapControl('Medicine');
  await app.tapControl('Add medication');
  await app.selectChip('Scheduled');
  await app.tapControl('Add a time');
  await app.selectChip('After some days');
  await app.fillInputs({
    Name: 'Course A',
    'Dose amount': 5,
    'Dose unit': 'mL',
    'Time 1': '08:00',
    'Time 2': '20:00',
    'Course length': 2,
  });
  await app.saveForm();

  await app.tapControl('Remind me');
  expect(await downloadEvents(app)).toEqual([
    'Reminder 2025-03-10T08:00:00 FREQ=DAILY;COUNT=2',
    'Reminder 2025-03-10T20:00:00 FREQ=DAILY;COUNT=2',
  ]);
  await app.tapControl('Remind me');
  await app.tapControl('Name the person', 'checkbox');
  expect((await downloadEvents(app))[0]).toContain('Course A for Kid A');

  await app.goBack();
  await expect(app.getText('Due at 08:00')).toBeVisible();
  await app.setTime('2025-03-10T08:05+01:00');
  await expect(app.getText('Due now')).toBeVisible();
  await app.logDose('Course A');
  await expect(app.scope).toContainText('Given 08:05Dose 1 of 4');

  await app.setTime('2025-03-10T18:00+01:00');
  await app.openDoseForm('Course A');
  await app.tapControl('Save');
  await expect(app.getText('The dose due at 08:00 was already given at 08:05.')).toBeVisible();
  await expect(app.getText('Wait 1 h: the next safe dose is at 19:00.')).toBeVisible();
  await app.tapControl('Cancel');
  await app.goBack();

  await app.setTime('2025-03-11T07:30+01:00');
  await expect(app.scope).toContainText('Due at 08:00Dose 3 of 4 Missed the dose due yesterday at 20:00');
  await expect(app.getText('Safe now')).toHaveCount(0);
  await app.setTime('2025-03-11T20:10+01:00');
  await app.logDose('Course A');
  await expect(app.getText('Course finished')).toBeVisible();
  await app.tapControl('Archive, Course A');
  await expect(app.getControl('Medicine')).toContainText('No entries yet');
});
