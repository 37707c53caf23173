import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { HomeQueryProvider } from '@/features/home/home-query';
import type { AppDependencies } from '@/ports/app-dependencies';
import { AppStoreProvider } from '@/state/app-context';
import type { AppStore } from '@/state/app-store';
import { RegistryContext } from '@/tracker/registry';
import { FeedbackProvider } from '@/ui/feedback';
import { FONT_ASSETS } from '@/ui/fonts';

import { AppRouter, type RouteContext } from './app-router';
import { AppTheme } from './app-theme';
import { CrashScreen, StartupErrorScreen } from './error-screens';
import { registrySource } from './registry-source';
import { startStore } from './start-store';

type StartupResult = { store: AppStore } | { store?: undefined; error: unknown };

async function startApp(dependencies: AppDependencies): Promise<StartupResult> {
  // If the fonts fail to load, text falls back to the system font.
  const [result] = await Promise.allSettled([startStore(dependencies), loadFonts(FONT_ASSETS)]);
  return result.status === 'fulfilled' ? { store: result.value } : { error: result.reason };
}

/** Starts opening the database, and returns the root component. */
export function createApp(dependencies: AppDependencies, routeContext: RouteContext): ComponentType {
  const firstStartup = startApp(dependencies);

  function AppContent(): ReactElement | null {
    const [result, setResult] = useState<StartupResult>();
    useEffect(() => void firstStartup.then(setResult), []);

    function retryStartup(): void {
      setResult(undefined);
      void startApp(dependencies).then(setResult);
    }

    if (!result) return null;
    return (
      <AppTheme appWindow={dependencies.appWindow} store={result.store}>
        {result.store ? (
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <AppStoreProvider store={result.store}>
              <RegistryContext value={registrySource}>
                <FeedbackProvider>
                  <HomeQueryProvider>
                    <AppRouter context={routeContext} />
                  </HomeQueryProvider>
                </FeedbackProvider>
              </RegistryContext>
            </AppStoreProvider>
          </ErrorBoundary>
        ) : (
          <StartupErrorScreen error={result.error} onRetry={retryStartup} />
        )}
      </AppTheme>
    );
  }

  return function App() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContent />
      </SafeAreaProvider>
    );
  };
}
