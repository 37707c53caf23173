import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Finds the browser through `CHROMIUM_PATH`, or else on `PATH`. */
export function getChromiumOptions(): LaunchOptions {
  // The headless shell comes first because it starts pages much faster.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${names.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
  return { executablePath, args: ['--disable-quic', '--disable-gpu-compositing'] };
}
