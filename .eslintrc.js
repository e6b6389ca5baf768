const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['services', 'store'],
  ['api'],
  ['utils', 'config'],
];
const SERVER_LAYERS = [['routes'], ['services'], ['repositories']];

/** Forbids each layer to import from the layers listed before it. */
function createLayerZones(rootDirectory, layers) {
  const getPaths = names => names.map(name => `${rootDirectory}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: getPaths(layer),
    from: getPaths(layers.slice(0, index + 1).flat()),
  }));
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2024: true },
  ignorePatterns: ['dist/', 'android/', 'ios/', 'coverage/', '*.d.ts'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    'id-length': ['error', { exceptions: ['t', 'x', 'y'], properties: 'never' }],
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...createLayerZones('src', APP_LAYERS),
          ...createLayerZones('server/src', SERVER_LAYERS),
          { target: ['src', 'App.jsx', 'index.js', 'console/src'], from: 'dev' },
          { target: 'server/src', from: 'server/dev' },
        ],
      },
    ],
    'no-nested-ternary': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: '@babel/eslint-parser',
      parserOptions: {
        requireConfigFile: false,
        sourceType: 'module',
        babelOptions: { configFile: false, parserOpts: { plugins: ['jsx', 'flow'] } },
      },
    },
    {
      // Hermes lacks these, or has them only in later releases.
      files: ['src/**', 'App.jsx', 'index.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder', 'crypto', 'URL'],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ],
      },
    },
    {
      files: ['server/**', 'scripts/**', 'e2e/**', '*.config.*', '.eslintrc.js'],
      env: { node: true },
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
    { files: ['server/tests/**'], rules: { 'jest/valid-expect': 'off' } },
    { files: ['console/**', 'dev/preview/**', 'e2e/**'], env: { browser: true } },
    { files: ['__tests__/**', 'jest.setup.js'], env: { jest: true, node: true } },
  ],
};
