const { getDefaultConfig } = require('expo/metro-config');

// In a browser this module never reads one of its imports, whose evaluation defines the global SkiaViewApi.
const SKIA_SETUP_PATH = require.resolve('@shopify/react-native-skia/lib/module/skia/NativeSetup');

/** The Metro configuration of every entry point. It replaces no module. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  // Evaluates a module on first use instead of at startup.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: { blockList: { [SKIA_SETUP_PATH]: true } },
    },
  });
  return config;
}

module.exports = { createMetroConfig };
