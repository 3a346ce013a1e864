const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release build inlines these values into cached modules, and Metro's cache key omits them.
// Without this, a build would keep the server address of the build before it.
config.cacheVersion += JSON.stringify([
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
]);

module.exports = config;
