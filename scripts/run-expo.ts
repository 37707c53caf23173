import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline, and throws if its exit code is not 0. */
export function runExpo(cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
