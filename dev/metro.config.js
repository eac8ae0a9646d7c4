const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This project root holds only the dev entry; the app and its packages are one level up.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
