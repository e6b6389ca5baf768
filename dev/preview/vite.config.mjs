import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
// Libraries ship .web files for react-native-web. This project has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json'];
const WORKLET_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/;
const WORKLET_USAGE = /worklet|useAnimated|useDerivedValue|Gesture\./;

/** Reanimated needs its Babel plugin over our source and over the libraries that use worklets. */
const workletPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const isOwnSource = /\.jsx?$/.test(id) && !id.includes('node_modules') && !id.includes('.cache');
    if (!(isOwnSource || WORKLET_LIBRARY.test(id)) || !WORKLET_USAGE.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      cwd: PROJECT_DIRECTORY,
      filename: id,
      configFile: false,
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        'react-native-worklets/plugin',
      ],
    });
    return { code: result.code, map: null };
  },
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_DIRECTORY, '.cache/preview-dependencies'),
  logLevel: 'warn',
  plugins: [workletPlugin],
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx', '.ttf': 'dataurl' },
      plugins: [workletPlugin],
    },
  },
  worker: { format: 'es' },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, '.cache/preview-build'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 8000,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(fileName => path.join(import.meta.dirname, fileName)),
      moduleTypes: { '.js': 'jsx' },
      // The libraries' "use client" directives mean nothing without server components.
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
}));
