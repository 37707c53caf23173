import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { PALETTES, type ColorScheme } from '@/ui/palette';

import { getChromiumOptions } from './chromium';

interface IconSpecification {
  path: string;
  size: number;
  /** The width of the mark as a fraction of `size`. */
  scale: number;
  background?: string;
  colorScheme?: ColorScheme;
  source?: string;
}

const background = PALETTES.light.ink;
/** Keeps the mark's corners within the 66 dp circle of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.46;

const ICONS: IconSpecification[] = [
  { path: 'assets/icon.png', size: 1024, scale: 0.76, background },
  { path: 'assets/adaptive-icon.png', size: 1024, scale: ADAPTIVE_SCALE },
  { path: 'assets/monochrome-icon.png', size: 1024, scale: ADAPTIVE_SCALE, source: 'mark-monochrome.svg' },
  { path: 'assets/splash-light.png', size: 1024, scale: 1 },
  { path: 'assets/splash-dark.png', size: 1024, scale: 1, colorScheme: 'dark' },
  { path: 'public/icons/favicon.png', size: 48, scale: 0.88, background },
  { path: 'public/icons/icon-192.png', size: 192, scale: 0.76, background },
  { path: 'public/icons/icon-512.png', size: 512, scale: 0.76, background },
  { path: 'public/icons/icon-maskable.png', size: 512, scale: 0.62, background },
];

async function generateIcons(): Promise<void> {
  await using browser = await chromium.launch(getChromiumOptions());
  for (const { path, size, scale, background = 'none', colorScheme, source = 'mark.svg' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size }, colorScheme });
    const mark = await readFile(`assets/${source}`, 'utf8');
    await page.setContent(
      `<body style="display: grid; margin: ${(size * (1 - scale)) / 2}px; background: ${background}">${mark}`,
    );
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
}

void generateIcons();
