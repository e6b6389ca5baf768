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
          provide: { killCount: 3, fuzzRunCount: 20 },
        },
      },
      {
        test: {
          ...sharedOptions,
          name: 'faults',
          include: ['tests/faults/{serverKill,malformedInput,damagedFiles}.test.js'],
          testTimeout: 900_000,
          provide: { killCount: 50, fuzzRunCount: 300 },
        },
      },
      { test: { ...sharedOptions, name: 'real-data', include: ['tests/real-data/**/*.test.js'] } },
    ],
  },
});
