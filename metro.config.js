const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const serverUrl = process.env.KARWAN_SERVER_URL ?? '';

function assertHttpsServerUrl() {
  if (!serverUrl.startsWith('https://') || !URL.canParse(serverUrl)) {
    throw new Error(
      `A release bundle requires an https:// URL in KARWAN_SERVER_URL; received "${serverUrl}". See docs/phone-builds.md.`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the URL, so a different URL must invalidate cached transforms.
  cacheVersion: serverUrl,
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertHttpsServerUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
