import { createTamagui, TamaguiProvider } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';

import { PALETTES } from './palette';
import { mapRecord, useThemeScheme } from './theme';

const config = createTamagui({
  themes: mapRecord(PALETTES, ({ ground, ink, surface, rule, scrim }) => ({
    background: ground,
    color: ink,
    surface,
    rule,
    scrim,
  })),
  settings: { disableSSR: true },
});

/** Themes the cards and sheets inside it. It is not at the app's root, to keep Tamagui out of the startup bundle. */
export function TamaguiScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <TamaguiProvider config={config} defaultTheme={useThemeScheme()} isSubtreeRoot>
      {children}
    </TamaguiProvider>
  );
}
