const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../metro.config');

// Debug builds ask Metro for index.bundle. This configuration answers with dev/index.js as the entry file.
module.exports = mergeConfig(appConfig, {
  projectRoot: path.dirname(__dirname),
  server: {
    rewriteRequestUrl: url => url.replace(/^(\w+:\/\/[^/]+)?\/index\.(bundle|map)/, '$1/dev/index.$2'),
  },
});
