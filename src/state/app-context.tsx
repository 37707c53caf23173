import { observer } from 'mobx-react-lite';
import { createContext, use, useEffect, type Context, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { AppSnapshot, AppStore } from './app-store';

const StoreContext = createContext<AppStore | undefined>(undefined);
const SnapshotContext = createContext<AppSnapshot | undefined>(undefined);

export const AppStoreProvider = observer(function AppStoreProvider({
  store,
  children,
}: {
  store: AppStore;
  children: ReactNode;
}): ReactElement {
  useEffect(() => {
    store.minuteClock.refreshTime();
    // Timers do not run while the app is suspended.
    const subscription = AppState.addEventListener('change', () => store.minuteClock.refreshTime());
    return () => {
      subscription.remove();
      store.minuteClock.stopTicking();
    };
  }, [store]);

  return (
    <StoreContext value={store}>
      <SnapshotContext value={store.snapshot}>{children}</SnapshotContext>
    </StoreContext>
  );
});

function useRequiredContext<T>(context: Context<T | undefined>): T {
  const value = use(context);
  if (value === undefined) throw new Error('The component is rendered outside AppStoreProvider');
  return value;
}

export function useAppStore(): AppStore {
  return useRequiredContext(StoreContext);
}

export function useAppSnapshot(): AppSnapshot {
  return useRequiredContext(SnapshotContext);
}
