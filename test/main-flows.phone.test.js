import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { printAsync } from 'expo-print';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { registry } from '@/bootstrap/registry';
import { HOUR_MS } from '@/domain/time';

import { generateHousehold } from '../dev/sample-household';
import { fillInputs, findControl, renderApp, routeContext, tapControl } from './render-app';
import { TEST_LOCALE, TEST_NOW } from './sqlite';

jest.useFakeTimers();
// With a cold cache, the first tests also transform every lazily imported module.
jest.setTimeout(240_000);

const logProblem = jest.fn();
let app;

function queryRows(sql) {
  return app.connection.executeStatement(sql, []);
}

function failStatements(pattern) {
  app.connection.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('disk I/O error');
  };
}

async function saveForm() {
  const button = await findControl('Save');
  await fireEvent.press(button);
  await waitFor(() => expect(button).not.toBeOnTheScreen());
}

async function addMedication() {
  await tapControl('Medicine');
  await tapControl('Add medication');
  await fillInputs({ Name: 'Syrup A', 'Dose amount': '5', 'Dose unit': 'mL', 'Minimum interval': '4' });
  await saveForm();
  await tapControl(/^Back$/);
}

async function logDose() {
  await tapControl('Log dose, Syrup A');
  await saveForm();
}

/** Sets a native picker, which runs in UTC, to the wall-clock time `dateTime`. */
async function pickDateTime(label, androidModule, dateTime) {
  const timestamp = Date.parse(`${dateTime}Z`);
  if (Platform.OS === 'ios') {
    const picker = await screen.findByLabelText(label);
    expect(picker).toHaveProp('timeZoneName', 'UTC');
    await fireEvent(picker, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
    return;
  }
  const { promise, resolve } = Promise.withResolvers();
  androidModule.open.mockReturnValue(promise);
  await tapControl(label);
  // A second call of `open` would reset the dialog's selection.
  await app.resumeAfter(HOUR_MS);
  expect(androidModule.open.mock.calls).toEqual([[expect.objectContaining({ timeZoneName: 'UTC' })]]);
  const action = androidModule === NativeDatePicker ? 'dateSetAction' : 'timeSetAction';
  await act(async () => resolve({ action, timestamp, utcOffset: 0 }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(logProblem);
  jest.spyOn(console, 'warn').mockImplementation(logProblem);
});

describe('on a fresh installation', () => {
  beforeEach(async () => {
    app = await renderApp();
    await tapControl('I agree');
    await fillInputs({ Name: 'Kid A' });
    await saveForm();
  });

  test("a temperature is stored at the time chosen in the platform's pickers", async () => {
    await tapControl('Log temperature');
    await fillInputs({ Temperature: '38,6' });
    await tapControl('Other time', 'radio');
    await pickDateTime('Time, date', NativeDatePicker, '2025-03-09T12:00');
    await pickDateTime('Time, time of day', NativeTimePicker, '2000-01-01T23:30');
    await saveForm();

    expect(await screen.findByText('Fever')).toBeVisible();
    expect(await queryRows('select * from temperature_entries')).toEqual([
      expect.arrayContaining([38.6, '2025-03-09T22:30:00.000Z']),
    ]);
  });

  test('an early dose is stored only after the warning is overridden twice', async () => {
    await addMedication();
    await logDose();
    await app.resumeAfter(HOUR_MS);
    expect(await screen.findByText('Next safe dose in 3 h')).toBeVisible();

    await tapControl('Log dose, Syrup A');
    await tapControl('Save');
    expect(await screen.findByText('Dose warning')).toBeVisible();
    await tapControl('Log anyway');
    await screen.findByText('Log this dose anyway?');
    expect(await queryRows('select overrideWarning from dose_entries')).toEqual([[0]]);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await tapControl('Yes, log anyway');

    expect(await screen.findByText('Next safe dose in 4 h')).toBeVisible();
    expect(await queryRows('select overrideWarning from dose_entries order by 1')).toEqual([[0], [1]]);
  });

  test('the switcher sheet adds a profile and separates its entries', async () => {
    await addMedication();
    await tapControl(/switch profile$/);
    await tapControl('Add profile');
    await fillInputs({ Name: 'Kid B' });
    await saveForm();
    await findControl(/^Kid B.*switch profile$/);
    expect(screen.queryByText(/Syrup A/)).toBeNull();

    await tapControl(/switch profile$/);
    await tapControl(/Kid A/);
    expect(await findControl('Log dose, Syrup A')).toBeVisible();
  });

  test('a failed write is reported, keeps the input and can be retried', async () => {
    await tapControl('Log temperature');
    await fillInputs({ Temperature: '38.6' });
    failStatements(/^insert/i);
    await tapControl('Save');
    expect(await screen.findByText('Could not save — try again')).toBeVisible();
    expect(screen.getByDisplayValue('38.6')).toBeVisible();

    app.connection.onStatement = undefined;
    await saveForm();
    expect(await queryRows('select count(*) from temperature_entries')).toEqual([[1]]);
  });

  test('a failed read removes "Safe now"', async () => {
    await addMedication();
    await screen.findByText('Safe now');
    failStatements(/^select/i);
    await app.resumeAfter(HOUR_MS);

    expect(await findControl('Try again')).toBeVisible();
    expect(screen.queryByText('Safe now')).toBeNull();
  });

  test("the doctor's report reaches the print dialog, and a failure is reported", async () => {
    await tapControl('Log temperature');
    await fillInputs({ Temperature: '39.1' });
    await saveForm();
    await tapControl(/report/i);
    await screen.findAllByText(/39\.1/);

    await tapControl('Print or save PDF');
    expect(printAsync.mock.calls).toEqual([
      [expect.objectContaining({ html: expect.stringMatching(/Kid A.*39\.1/s) })],
    ]);
    expect(screen.queryByText('The report was not printed.')).toBeNull();

    printAsync.mockRejectedValueOnce({ code: 'ERR_PDF_NOT_RENDERED' });
    await tapControl('Print or save PDF');
    expect(await screen.findByText('The report was not printed.')).toBeVisible();
  });

  test('a reminder reaches the calendar dialog without names', async () => {
    await addMedication();
    await logDose();
    await tapControl('Medicine');
    await tapControl('Remind me');
    await tapControl('Add to calendar');

    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1);
    const [event] = createEventInCalendarAsync.mock.lastCall;
    expect(event).toMatchObject({
      title: 'Reminder',
      startDate: new Date(TEST_NOW + 4 * HOUR_MS),
      timeZone: 'Europe/Berlin',
    });
    expect(JSON.stringify(event)).not.toMatch(/Kid A|Syrup A/);
  });
});

describe('with a sample household', () => {
  beforeEach(async () => {
    app = await renderApp(
      generateHousehold({ seed: 1, entryCount: 700, now: TEST_NOW, locale: TEST_LOCALE }),
    );
    await findControl('Settings');
    await act(() => jest.advanceTimersByTimeAsync(1000));
  });

  afterEach(() => expect(logProblem).not.toHaveBeenCalled());

  test('every screen renders', async () => {
    const staticRoutes = routeContext
      .keys()
      .filter((filePath) => !/[[_+]/.test(filePath))
      .map((filePath) => filePath.replace(/^\.|(index)?\.tsx$/g, ''))
      .filter((route) => route !== '/');
    const trackerRoutes = registry.trackers.flatMap(({ id }) => [`/${id}`, `/${id}/new`]);
    for (const route of [...staticRoutes, ...trackerRoutes]) {
      await act(async () => router.push(route));
      await act(() => jest.advanceTimersByTimeAsync(100));
      await tapControl(/^Back$/);
      expect(await findControl('Settings')).toBeVisible();
    }
  });

  test('the temperature chart draws its readings and threshold', async () => {
    // Skia's Jest mock draws with CanvasKit.
    globalThis.CanvasKit = await initializeCanvasKit();
    await tapControl('Temperature');
    const plot = await screen.findByTestId('chart-plot');
    const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 100 } };
    // The first layout loads the chart engine, and the second sizes its canvas.
    for (let layoutPass = 0; layoutPass < 2; layoutPass += 1) {
      for (const view of plot.queryAll(({ props }) => props.onLayout))
        await fireEvent(view, 'layout', { nativeEvent });
      await act(() => jest.advanceTimersByTimeAsync(100));
    }
    expect(plot).toHaveTextContent(/Fever from 38\.0 °C/);
    expect(plot.queryAll(({ type }) => type === 'skPoints')).not.toHaveLength(0);
  });
});
