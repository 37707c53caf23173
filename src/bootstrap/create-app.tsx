import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { memo, useEffect, useState, type ComponentProps, type ComponentType, type ReactElement } from 'react';

import type { AppDependencies } from '@/ports/app-dependencies';
import { AppStoreProvider, useAppSnapshot, useAppStore } from '@/state/app-context';
import type { AppStore } from '@/state/app-store';
import { RegistryContext } from '@/tracker/registry';
import { FONT_ASSETS } from '@/ui/fonts';

import { AppTheme } from './app-theme';
import { registrySource } from './registry-source';
import { startStore } from './start-store';
import { StartupErrorScreen } from './startup-error-screen';
import { useBackgroundTasks } from './use-background-tasks';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];
type StartupResult = { store: AppStore } | { store?: undefined; error: unknown };

/** Memoized, so that the minute tick does not render the router again. */
const Router = memo(ExpoRoot);

async function startApp(dependencies: AppDependencies): Promise<StartupResult> {
  // If the fonts fail to load, text falls back to the system font.
  const [result] = await Promise.allSettled([startStore(dependencies), loadFonts(FONT_ASSETS)]);
  return result.status === 'fulfilled' ? { store: result.value } : { error: result.reason };
}

function RunningApp({ routeContext }: { routeContext: RouteContext }): ReactElement {
  useBackgroundTasks(routeContext);
  return (
    <AppTheme appWindow={useAppStore().dependencies.appWindow} preference={useAppSnapshot().settings.theme}>
      <RegistryContext value={registrySource}>
        <Router context={routeContext} />
      </RegistryContext>
    </AppTheme>
  );
}

/** Starts opening the database, and returns the root component. */
export function createApp(dependencies: AppDependencies, routeContext: RouteContext): ComponentType {
  const firstStartup = startApp(dependencies);

  return function App(): ReactElement | null {
    const [result, setResult] = useState<StartupResult>();
    useEffect(() => void firstStartup.then(setResult), []);

    function retryStartup(): void {
      setResult(undefined);
      void startApp(dependencies).then(setResult);
    }

    if (!result) return null;
    return result.store ? (
      <AppStoreProvider store={result.store}>
        <RunningApp routeContext={routeContext} />
      </AppStoreProvider>
    ) : (
      <AppTheme appWindow={dependencies.appWindow}>
        <StartupErrorScreen error={result.error} onRetry={retryStartup} />
      </AppTheme>
    );
  };
}
