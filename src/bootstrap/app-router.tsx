import { ExpoRoot } from 'expo-router';
import { memo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHomeQuery } from '@/features/home/home-query';
import { HomeScreen } from '@/features/home/home-screen';
import { useAppStore } from '@/state/app-context';
import { useHasPainted } from '@/ui/use-has-painted';

import { RouteFilesContext } from './root-layout';
import { useBackgroundTasks } from './use-background-tasks';

export type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

const styles = StyleSheet.create({ firstFrame: { flex: 1, pointerEvents: 'none' } });

const Router = memo(function Router({ context }: { context: RouteContext }): ReactElement {
  useBackgroundTasks(context);
  return (
    <RouteFilesContext value={context.keys()}>
      <ExpoRoot context={context} />
    </RouteFilesContext>
  );
});

/**
 * Initializing the router is a third of a browser's cold start, so a start on Home paints the answer first.
 * The router replaces that frame in the next one, and then receives any tap made in the meantime.
 */
export function AppRouter({ context }: { context: RouteContext }): ReactElement {
  const store = useAppStore();
  const [startsOnHome] = useState(() => {
    const { activeProfile, settings } = store.snapshot;
    return (
      store.dependencies.appWindow.getPath?.() === '/' && !!activeProfile && settings.termsAcceptedAt !== null
    );
  });
  const hasPaintedHome = useHasPainted(useHomeQuery().status !== 'loading' && startsOnHome);
  if (!startsOnHome || hasPaintedHome) return <Router context={context} />;
  return (
    <View style={styles.firstFrame}>
      <HomeScreen />
    </View>
  );
}
