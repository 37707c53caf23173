// Third-party native modules that jest-expo does not mock. No module of the app is mocked.
require('@shopify/flash-list/jestSetup');
require('@shopify/react-native-skia/jestSetup');
require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `test://${path}`,
}));
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock'),
  getLocales: () => [{ languageTag: 'en-GB' }],
  getTimeZone: () => 'Europe/Berlin',
}));

// The tests open Node's SQLite instead.
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-crypto', () => require('node:crypto'));

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
}));

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: jest.fn(),
  }));

// FlashList's mock measures items narrower than their list, which no real layout does.
require('@shopify/flash-list/dist/recyclerview/utils/measureLayout').measureItemLayout.mockReturnValue({
  x: 0,
  y: 0,
  width: 400,
  height: 100,
});
