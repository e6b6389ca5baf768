import pino from 'pino';
import { expect, it } from 'vitest';
import { createOwner, OPERATIONS, prepareRequest, sendRequest, startPopulatedServer } from './operations.js';

const PRIVATE_PATTERNS = {
  accessToken: /eyJ/,
  refreshToken: /[\w-]{43}/,
  position: /\b(48\.[12]|16\.4)/,
  emailAddress: /@wegwart\.example/,
  password: /wegwart-test-login|a long new password/,
  phoneNumber: /\+43\d|0660 /,
  clientAddress: /2001:db8|127\.0\.0\.1/,
};

const logLines = [];
const logger = pino({ level: 'debug', base: null }, { write: line => logLines.push(line) });
const server = await startPopulatedServer({ overrides: { logger } });

it('logs no token, position or contact detail, whether a request succeeds or fails', async () => {
  for (const operation of OPERATIONS) {
    const request = await prepareRequest(server, operation, await createOwner(server));
    server.database.pragma('query_only = ON');
    await sendRequest(server, request);
    server.database.pragma('query_only = OFF');
    await sendRequest(server, request);
  }

  // The file paths in a stack trace depend on the checkout.
  const log = logLines.join('').replaceAll(/\\n {4}at [^"]*/g, '');
  expect(log).toContain('"route":"/breakdown","status":201');
  expect(log).toContain('attempt to write a readonly database');
  expect(Object.keys(PRIVATE_PATTERNS).filter(name => PRIVATE_PATTERNS[name].test(log))).toEqual([]);
});
