const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

/** Overrides `android.blockedPermissions` in the debug build types, which need INTERNET to reach Metro. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of ['debug', 'debugOptimized']) {
        const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const document = await readAndroidManifestAsync(manifestPath);
        document.manifest['uses-permission'] = [
          { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' } },
        ];
        await writeAndroidManifestAsync(manifestPath, document);
      }
      return modConfig;
    },
  ]);
};
