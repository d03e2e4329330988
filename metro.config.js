// Expo's Metro config, with Sentry's debug ids, and a cache that cannot hold on to an old setting.
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const root = dirname(require.resolve('./package.json'));
// A debug id reads a stack as the script starts, for which Chromium parses all of it again. So only
// a build that reports crashes has one.
const config = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? getSentryExpoConfig(root, {
      includeWebReplay: false,
      injectReleaseForWeb: false,
      enableSourceContextInDevelopment: false,
    })
  : getDefaultConfig(root);

// Expo writes each EXPO_PUBLIC_ setting into the file that reads it, and Metro caches the result
// under a key that ends in the source's SHA-1. Those few files skip the cache, as a `cacheVersion`
// made of the settings would rebuild every file.
const settingReaders = readdirSync(join(root, 'src'), { recursive: true })
  .filter((name) => /\.tsx?$/.test(name))
  .map((name) => readFileSync(join(root, 'src', name)))
  .filter((source) => source.includes('process.env.EXPO_PUBLIC_'))
  .map((source) => createHash('sha1').update(source).digest());
const readsSetting = (key) => settingReaders.some((digest) => key.includes(digest));

config.cacheStores = config.cacheStores.map((store) => ({
  get: (key) => (readsSetting(key) ? null : store.get(key)),
  set: (key, value) => (readsSetting(key) ? undefined : store.set(key, value)),
  clear: () => store.clear(),
}));

// A module then runs when it is first used, and not when it is first imported.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// By default, one core of two would stay idle.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
