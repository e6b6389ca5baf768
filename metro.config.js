const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Matches everything inside a top-level directory of the project. */
function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

// The default configuration inlines requires, so a module is evaluated when it is first used.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Not part of the phone app; the server's data directory also changes constantly.
    blockList: ['server', 'console', '.cache', 'test-results'].map(createDirectoryPattern),
  },
});
