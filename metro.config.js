const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const envPath = path.join(__dirname, '.env');
if (existsSync(envPath)) {
  process.loadEnvFile(envPath);
}
const serverUrl = process.env.WARDIYA_SERVER_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines serverUrl, so a transform cached for another address is stale.
  cacheVersion: serverUrl,
  resolver: {
    blockList: ['.dev', 'build', 'screenshots', 'server', 'test-results'].map(
      directory =>
        new RegExp(
          `^${path
            .join(__dirname, directory, path.sep)
            .replace(/\W/g, '\\$&')}`,
        ),
    ),
  },
  transformer: {
    // Gradle, Xcode and `npm run bundle` all pass through here before they bundle.
    async getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev && !/^https:\/\/\S*[^\s/]$/.test(serverUrl)) {
        throw new Error(
          `A release build requires WARDIYA_SERVER_URL to be an https:// URL with no trailing slash, got "${serverUrl}"`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependenciesOf,
      );
    },
  },
});
