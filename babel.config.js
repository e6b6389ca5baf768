const REACT_NATIVE_PRESET = 'module:@react-native/babel-preset';

// Metro's inline requires skip default imports. With this, a screen is evaluated when `getComponent` first asks for it.
const LAZY_SCREEN_IMPORTS = {
  test: filename => /[\\/]src[\\/]navigation[\\/]/.test(filename ?? ''),
  presets: [[REACT_NATIVE_PRESET, { lazyImportExportTransform: path => path.includes('/screens/') }]],
};

module.exports = api => ({
  presets: [REACT_NATIVE_PRESET],
  plugins: [['module:react-native-dotenv', { quiet: true }], 'react-native-worklets/plugin'],
  overrides: api.caller(caller => caller?.name === 'metro') ? [LAZY_SCREEN_IMPORTS] : [],
});
