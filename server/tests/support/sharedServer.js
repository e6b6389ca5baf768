import { afterAll } from 'vitest';
import { startTestServer } from './testContext.js';

/** One server for a whole file, for tests that each work in accounts of their own. */
export async function createFileContext() {
  const server = await startTestServer();
  afterAll(server.close);
  return server;
}
