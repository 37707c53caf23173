import { globSync } from 'node:fs';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createPlatformDependencies } from '@/adapters/platform-dependencies';
import { createApp } from '@/bootstrap/create-app';

import { insertHousehold } from '../dev/insert-household';
import { createTestDatabase } from './sqlite';

/** The equivalent of Metro's `require.context`. expo-router's testing library would load Reanimated twice. */
export const routeContext = Object.assign((path) => require(`../src/app/${path}`), {
  keys: () => globSync('**/*.tsx', { cwd: 'src/app' }).map((path) => `./${path.replaceAll('\\', '/')}`),
});

const toPrefixPattern = (name) => (typeof name === 'string' ? new RegExp(`^${RegExp.escape(name)}`) : name);

/** Renders the app with the phone adapters, in-memory SQLite and a fixed clock. Without `household`, it is empty. */
export async function renderApp(household) {
  const { connection, clock, database } = await createTestDatabase();
  if (household) await insertHousehold(database, household);
  const App = createApp(
    { ...createPlatformDependencies(), clock, openConnection: async () => connection },
    routeContext,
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
