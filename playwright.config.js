const { defineConfig } = require('@playwright/test');
const which = require('which');
const { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } = require('./e2e/support/addresses');

const VITE_OPTIONS = '--config dev/preview/vite.config.mjs';
const SERVER_START_TIMEOUT_MS = 300_000;

const executablePath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium', { nothrow: true }) ??
  which.sync('chromium-browser', { nothrow: true });
if (!executablePath) {
  throw new Error('Chromium was not found: put it on PATH or set CHROMIUM_PATH');
}

// Setting E2E_PORT tests servers that already run on that port and the next.
const reuseExistingServer = Boolean(process.env.E2E_PORT);

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: {
      executablePath,
      args: ['--disable-background-networking', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.js' },
    { name: 'screenshots', testMatch: '**/*.screens.js', fullyParallel: true },
  ],
  webServer: [
    {
      command: 'npm run build:console && node e2e/support/startApi.mjs',
      url: `${API_URL}/health`,
      env: { PORT: String(API_PORT) },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer,
    },
    {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { VITE_API_BASE_URL: API_URL },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer,
    },
  ],
});
