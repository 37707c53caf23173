import { Platform } from 'react-native';

import type { AppDependencies } from '@/ports/app-dependencies';

/** Builds the real adapters. `Platform.OS` is a build-time constant, so each bundle holds one branch. */
export function createPlatformDependencies(): AppDependencies {
  const adapters =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import would bundle both branches.
    (Platform.OS === 'web' ? require('./browser/dependencies') : require('./phone/dependencies')) as {
      createDependencies: () => AppDependencies;
    };
  return adapters.createDependencies();
}
