import tailwindcss from '@tailwindcss/vite';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  cacheDir: '../.cache/console-dependencies',
  plugins: [tailwindcss()],
  // The modules shared with the app use React Native's name for the global object.
  define: { global: 'globalThis' },
  server: { host: '127.0.0.1', strictPort: true },
  build: {
    chunkSizeWarningLimit: 1500,
    // React libraries carry "use client", which means nothing without server components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
