import fs from 'node:fs';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import concurrently from 'concurrently';

const HEALTH_POLL_INTERVAL_MS = 300;
const { PORT = '3000', PREVIEW_PORT = '5173', CONSOLE_PORT = '5174', METRO_PORT = '8081' } = process.env;
const apiUrl = `http://127.0.0.1:${PORT}`;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
const consoleUrl = `http://127.0.0.1:${CONSOLE_PORT}/console/`;

if (!fs.existsSync('server/node_modules/better-sqlite3')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const browserEnvironment = { VITE_API_BASE_URL: apiUrl, VITE_CONSOLE_URL: consoleUrl };
const { result } = concurrently(
  [
    { name: 'server', command: 'node server/dev/server.js', env: { PORT } },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mjs --port ${PREVIEW_PORT}`,
      env: browserEnvironment,
    },
    {
      name: 'console',
      command: `vite console --port ${CONSOLE_PORT} --logLevel warn`,
      env: browserEnvironment,
    },
    { name: 'metro', command: `npm run --silent start:dev -- --port ${METRO_PORT} --no-interactive` },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

const isResponding = url =>
  fetch(url).then(
    response => response.ok,
    () => false,
  );

while (!(await isResponding(`${apiUrl}/health`)) || !(await isResponding(previewUrl))) {
  await waitForDelay(HEALTH_POLL_INTERVAL_MS);
}
console.log(`
Wegwart is running. Ctrl-C stops it.

  App preview       ${previewUrl}
  Operator console  ${consoleUrl}
  API               ${apiUrl}  (test logins: ${apiUrl}/dev/accounts)
  Metro             port ${METRO_PORT}, for a phone
`);
