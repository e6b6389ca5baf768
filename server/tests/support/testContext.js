import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pino from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createMailbox } from '../../dev/mailbox.js';
import { insertTestAccount, TEST_PASSWORD } from '../../dev/sample/accounts.js';
import { createApp } from '../../src/app.js';
import { loadApiDocument } from '../../src/config/apiDocument.js';
import { openDatabase } from '../../src/config/database.js';
import { loadServerConfig } from '../../src/config/environment.js';
import { runImport } from '../../src/importers/index.js';
import { startListener } from '../../src/listener.js';
import { hashPassword } from '../../src/services/password.service.js';
import { startSession } from '../../src/services/session.service.js';
import { createResponseChecker } from './responseContract.js';

// Tuesday, 10:00 in Vienna.
const DEFAULT_TIME = '2027-01-12T09:00:00Z';

const passwordHash = await hashPassword(TEST_PASSWORD);
const checkResponse = createResponseChecker(loadApiDocument());

function checkResponseContract({ req: request, status, type, body }) {
  if (type === 'application/json' && request.method !== 'HEAD') {
    checkResponse({ method: request.method, url: request.path, status, body });
  }
}

function createFakeClock(startTime) {
  let timeMs = Date.parse(startTime);
  return {
    now: () => new Date(timeMs),
    setTime: time => {
      timeMs = Date.parse(time);
    },
    advanceMinutes: minutes => {
      timeMs += minutes * 60_000;
    },
  };
}

/**
 * Starts the real app on a new data directory. `api` checks every response against openapi.yaml.
 * Call `close()` yourself only where a `beforeAll` shares it; a test takes `createTestContext`.
 */
export async function startTestServer({ now = DEFAULT_TIME, environment = {}, overrides = {} } = {}) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wegwart-test-'));
  const config = loadServerConfig({
    DATA_DIRECTORY: dataDirectory,
    PORT: '0',
    TOKEN_SIGNING_SECRET: 'test-token-signing-secret-0123456789',
    ...environment,
  });
  const { app, context } = createApp({
    config,
    database: openDatabase(dataDirectory),
    clock: createFakeClock(now),
    mailer: createMailbox(),
    logger: pino({ level: 'error' }),
    ...overrides,
  });
  const listener = await startListener({ app, context, host: '127.0.0.1' });
  const baseUrl = `http://127.0.0.1:${listener.port}`;
  let accountCount = 0;

  /** `role` is a key of ACCOUNT_TEMPLATES. `headers` holds a token that is valid at the fake clock's current time. */
  function createAccount(role) {
    accountCount += 1;
    const email = `account${accountCount}@wegwart.example`;
    const memberNumber = String(10_000_000 + accountCount);
    const ids = insertTestAccount(context, { role, email, memberNumber, passwordHash });
    return {
      ...ids,
      email,
      memberNumber,
      password: TEST_PASSWORD,
      get headers() {
        return { Authorization: `Bearer ${startSession(context, ids.userId).accessToken}` };
      },
    };
  }

  /** Writes `content` to a file named `fileName` and imports it. */
  function importContent(kind, { fileName, content, ...options }) {
    const filePath = path.join(dataDirectory, fileName);
    fs.writeFileSync(filePath, content);
    return runImport(context, kind, { filePath, ...options });
  }

  async function closeServer() {
    await listener.stop();
    fs.rmSync(dataDirectory, { recursive: true, force: true });
  }

  const api = supertest.agent(baseUrl).use(request => request.expect(checkResponseContract));
  return { ...context, context, api, baseUrl, createAccount, importContent, close: closeServer };
}

/** A test server that closes with the current test, with an active `member`. */
export async function createTestContext(options) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return { ...server, member: server.createAccount('member') };
}
