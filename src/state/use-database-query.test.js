import { act, renderHook } from '@testing-library/react-native';
import { observable, runInAction } from 'mobx';

import { createTestDatabase } from '../../test/sqlite';
import { AppStoreProvider } from './app-context';
import { useDatabaseQuery } from './use-database-query';

test('a result is shown while later runs are pending, but never replaces that of a later run', async () => {
  const { database } = await createTestDatabase();
  const store = { database, minuteClock: { refreshTime: jest.fn(), stopTicking: jest.fn() } };
  const trigger = observable.box(0);
  const resolvers = [];
  const { result } = await renderHook(
    () => useDatabaseQuery(() => new Promise((resolve) => resolvers.push(resolve)), [], { trigger }),
    { wrapper: ({ children }) => <AppStoreProvider store={store}>{children}</AppStoreProvider> },
  );
  for (const value of [1, 2]) await act(async () => runInAction(() => trigger.set(value)));

  const shownResults = [];
  for (const runIndex of [0, 2, 1]) {
    await act(async () => resolvers[runIndex](runIndex));
    shownResults.push(result.current.data);
  }
  expect(shownResults).toEqual([0, 2, 2]);
});
