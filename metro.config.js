const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUILD_SETTING_NAMES } = require('./buildSettings.config');

/** Large directories without app code. Metro neither crawls nor watches them. */
const BLOCKED_DIRECTORIES = ['server', 'build', 'packages/dictionary-builder/content'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // A changed build setting must invalidate the transform cache.
  cacheVersion: JSON.stringify(BUILD_SETTING_NAMES.map((name) => process.env[name])),
  resolver: { blockList: BLOCKED_DIRECTORIES.map(createDirectoryPattern) },
});
