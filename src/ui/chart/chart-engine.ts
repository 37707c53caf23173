import { Platform } from 'react-native';

import { createLazyModule } from '../lazy-module';

/** victory-native and Skia. In a browser, Skia reads the global CanvasKit when its module is evaluated. */
export const chartEngine = createLazyModule(
  async () => {
    if (Platform.OS === 'web') await (await import('./load-canvas-kit')).loadCanvasKit();
    return import('./chart-plot');
  },
  { isPreloaded: false },
);
