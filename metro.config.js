const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Matches everything inside a top-level directory of the project. */
function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

/** Paper imports the icon package's main entry, which adds a second copy of the font that the native build contains. */
function resolveRequest(context, moduleName, platform) {
  const entryName = moduleName === ICON_PACKAGE ? `${ICON_PACKAGE}/static` : moduleName;
  return context.resolveRequest(context, entryName, platform);
}

// The default configuration inlines requires, so a module is evaluated when it is first used.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest,
    // Not part of the phone app; the server's data directory also changes constantly.
    blockList: ['server', 'console', '.cache', 'test-results'].map(createDirectoryPattern),
  },
});
