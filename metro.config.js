const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Matches everything inside a top-level directory of the project. */
function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Not part of the phone app; the server's data directory also changes constantly.
    blockList: ['server', 'console', '.cache', 'test-results'].map(createDirectoryPattern),
  },
  transformer: {
    // Evaluates a module, and so a screen, when it is first used instead of at start.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
