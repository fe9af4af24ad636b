const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro's settings for any Expo project that mounts this app. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The browser's QR decoder ships with the app instead of coming from a CDN.
  config.resolver.assetExts.push('wasm');
  // A module runs when it is first used, so start-up pays only for what the Wallet draws.
  // For the web, Babel compiles the imports, because it can defer re-exports too.
  config.transformer.getTransformOptions = async (_, { platform }) => ({
    transform: { experimentalImportSupport: platform !== 'web', inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
