import { observer } from 'mobx-react-lite';
import { createContext, type ReactElement, type ReactNode } from 'react';

import type { AppWindow } from '@/ports/app-window';
import { AppStoreProvider } from '@/state/app-context';
import type { AppStore } from '@/state/app-store';
import { RegistryContext } from '@/tracker/registry';
import { FeedbackProvider } from '@/ui/feedback';
import { useRequiredContext } from '@/ui/use-required-context';

import { AppTheme } from './app-theme';
import { registrySource } from './registry-source';
import { StartupErrorScreen } from './startup-error-screen';

export type StartupResult = { store: AppStore } | { store?: undefined; error: unknown };

interface Startup {
  /** Undefined while the database opens. */
  result: StartupResult | undefined;
  appWindow: AppWindow;
  routeNames: string[];
  retryStartup(): void;
}

export const StartupContext = createContext<Startup | undefined>(undefined);

/** Renders `children` once the database is open, or else says why it could not be opened. */
export const AppProviders = observer(function AppProviders({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { result, appWindow, retryStartup } = useRequiredContext(StartupContext);
  if (!result) return null;
  return (
    <AppTheme appWindow={appWindow} preference={result.store?.snapshot.settings.theme}>
      {result.store ? (
        <AppStoreProvider store={result.store}>
          <RegistryContext value={registrySource}>
            <FeedbackProvider>{children}</FeedbackProvider>
          </RegistryContext>
        </AppStoreProvider>
      ) : (
        <StartupErrorScreen error={result.error} onRetry={retryStartup} />
      )}
    </AppTheme>
  );
});
