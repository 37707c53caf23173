import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from '@/domain/settings';
import type { AppWindow } from '@/ports/app-window';
import { PALETTES } from '@/ui/palette';
import { ColorSchemeContext } from '@/ui/theme';

interface AppThemeProps {
  appWindow: AppWindow;
  /** Unset if the settings could not be read. */
  preference?: ThemePreference;
  children: ReactNode;
}

export function AppTheme({ appWindow, preference, children }: AppThemeProps): ReactElement {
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
}
