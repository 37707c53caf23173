import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createPlatformDependencies } from '@/adapters/platform-dependencies';
import { createApp } from '@/bootstrap/create-app';

import { SettableClock } from '../dev/settable-clock';
import { createConnection, TEST_NOW } from './sqlite';

const toPrefixPattern = (name) => (typeof name === 'string' ? new RegExp(`^${RegExp.escape(name)}`) : name);

/** Renders a fresh installation with the phone adapters, in-memory SQLite and a fixed clock. */
export async function renderApp() {
  const connection = createConnection();
  const clock = new SettableClock({ getNow: () => TEST_NOW });
  const App = createApp(
    { ...createPlatformDependencies(), clock, openConnection: async () => connection },
    getMockContext('src/app'),
  );
  await render(<App />);

  async function resumeAfter(durationMs) {
    clock.advanceTime(durationMs);
    await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  }

  return { connection, resumeAfter };
}

export function findControl(name, role = 'button') {
  return screen.findByRole(role, { name: toPrefixPattern(name) });
}

export async function tapControl(name, role) {
  await fireEvent.press(await findControl(name, role));
}

export async function fillInputs(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const elements = await screen.findAllByLabelText(toPrefixPattern(label));
    await fireEvent.changeText(
      elements.find(({ type }) => type === 'TextInput'),
      value,
    );
  }
}
