const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This project root holds only the dev entry; the app and its packages are one level up.
config.watchFolders = [path.dirname(__dirname)];

// An export inlines EXPO_PUBLIC_ variables, and Metro's cache key does not cover their values.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(
    ([name]) => name.startsWith('EXPO_PUBLIC_') && name !== 'EXPO_PUBLIC_PROJECT_ROOT',
  ),
);

module.exports = config;
