import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppWindow } from '@/ports/app-window';

export const phoneAppWindow: AppWindow = {
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: hide,
};
