const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of every entry point. It replaces no module. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  // `inlineRequires` evaluates a module on first use instead of at startup. That can drop an import's side
  // effects, so it is on only for the build that the browser tests run.
  config.transformer.getTransformOptions = async (_entryPoints, { dev, platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: !dev && platform === 'web' },
  });
  return config;
}

module.exports = { createMetroConfig };
