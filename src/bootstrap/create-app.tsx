import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { memo, useEffect, useState, type ComponentProps, type ComponentType, type ReactElement } from 'react';

import type { AppDependencies } from '@/ports/app-dependencies';
import { FONT_ASSETS } from '@/ui/fonts';

import { StartupContext, type StartupResult } from './app-providers';
import { startStore } from './start-store';
import { useBackgroundTasks } from './use-background-tasks';

const Router = memo(ExpoRoot);

async function startApp(dependencies: AppDependencies): Promise<StartupResult> {
  // If the fonts fail to load, text falls back to the system font.
  const [result] = await Promise.allSettled([startStore(dependencies), loadFonts(FONT_ASSETS)]);
  return result.status === 'fulfilled' ? { store: result.value } : { error: result.reason };
}

/** Starts opening the database, and returns the root component. The router initializes in the meantime. */
export function createApp(
  dependencies: AppDependencies,
  routeContext: ComponentProps<typeof ExpoRoot>['context'],
): ComponentType {
  const firstStartup = startApp(dependencies);
  const routeNames = routeContext
    .keys()
    .map((path) => path.replace(/^\.\/|\.tsx$/g, ''))
    .filter((name) => name !== '_layout');

  return function App(): ReactElement {
    const [result, setResult] = useState<StartupResult>();
    useEffect(() => void firstStartup.then(setResult), []);
    useBackgroundTasks(result?.store?.database, routeContext);

    function retryStartup(): void {
      setResult(undefined);
      void startApp(dependencies).then(setResult);
    }

    return (
      <StartupContext value={{ result, retryStartup, routeNames, appWindow: dependencies.appWindow }}>
        <Router context={routeContext} />
      </StartupContext>
    );
  };
}
