import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { AppWindow } from '@/ports/app-window';
import type { AppStore } from '@/state/app-store';
import { PALETTES } from '@/ui/palette';
import { ColorSchemeContext } from '@/ui/theme';

interface AppThemeProps {
  appWindow: AppWindow;
  /** Undefined if the database could not be opened. */
  store: AppStore | undefined;
  children: ReactNode;
}

export const AppTheme = observer(function AppTheme({
  appWindow,
  store,
  children,
}: AppThemeProps): ReactElement {
  const preference = store?.snapshot.settings.theme;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'light' || preference === 'dark' ? preference : systemScheme;
  useLayoutEffect(() => {
    if (preference) appWindow.applyTheme(preference, PALETTES[scheme].surface);
    appWindow.hideSplashScreen?.();
  }, [appWindow, preference, scheme]);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
});
