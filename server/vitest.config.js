import { defineConfig } from 'vitest/config';

const sharedOptions = { env: { TZ: 'Europe/Vienna' }, testTimeout: 60_000, hookTimeout: 180_000 };

export default defineConfig({
  cacheDir: '../.cache/vitest',
  test: {
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'unit',
          include: ['tests/**/*.test.js'],
          exclude: ['tests/real-data/**'],
        },
      },
      { test: { ...sharedOptions, name: 'real-data', include: ['tests/real-data/**/*.test.js'] } },
    ],
  },
});
