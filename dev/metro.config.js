const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The exported preview and `expo start --no-dev` inline this value. See ../metro.config.js.
config.cacheVersion += process.env.EXPO_PUBLIC_API_PORT ?? '';

module.exports = config;
