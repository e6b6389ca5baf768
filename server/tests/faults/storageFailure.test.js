import fs from 'node:fs';
import path from 'node:path';
import pino from 'pino';
import { describe, expect, it } from 'vitest';
import { BREAKDOWN_BODY } from '../assistance/assistanceContext.js';
import { createTestContext } from '../support/testContext.js';
import { createProcessConfig } from './dataDirectory.js';
import { runCli } from './processes.js';
import { openSecondConnection } from './secondConnection.js';

const UNAVAILABLE = { status: 503, body: { code: 'storage_unavailable' } };

async function createStorageContext() {
  const server = await createTestContext({ overrides: { logger: pino({ level: 'silent' }) } });
  const { headers, vehicleId } = server.member;
  const postBreakdown = () =>
    server.api
      .post('/breakdown')
      .set({ ...headers, 'Idempotency-Key': 'key-1' })
      .send({ ...BREAKDOWN_BODY, vehicleId, note: '😀'.repeat(500), locationDescription: '😀'.repeat(200) });
  return { ...server, headers, postBreakdown };
}

/** Makes SQLite report SQLITE_FULL for any write that needs a new page, as the next breakdown case does. */
async function fillDisk({ api, database, headers, member }) {
  const body = { ...BREAKDOWN_BODY, vehicleId: member.vehicleId, note: '😀'.repeat(500) };
  const { body: earlierCase } = await api.post('/breakdown').set(headers).send(body);
  await api.post(`/breakdown/${earlierCase.id}/cancel`).set(headers).expect(200);
  database.exec('VACUUM');
  database.pragma('max_page_count = 1');
}

describe('a full disk', () => {
  it('answers a breakdown request with 503, and announces no case', async () => {
    const server = await createStorageContext();
    await fillDisk(server);
    const events = [];
    server.events.on('caseChanged', event => events.push(event));

    expect(await server.postBreakdown()).toMatchObject(UNAVAILABLE);
    expect(events).toEqual([]);
  });

  it('takes the retry once there is space again', async () => {
    const server = await createStorageContext();
    await fillDisk(server);
    await server.postBreakdown().expect(503);

    server.database.pragma('max_page_count = 1000000');

    expect((await server.postBreakdown()).status).toBe(201);
  });
});

describe('a locked database', () => {
  it('answers writes with 503, waits only for the first, serves reads and recovers', async () => {
    const server = await createStorageContext();
    const lockHolder = openSecondConnection(server).exec('BEGIN IMMEDIATE');

    expect(await server.postBreakdown()).toMatchObject(UNAVAILABLE);
    expect(server.database.pragma('busy_timeout', { simple: true })).toBe(20);
    expect((await server.api.get('/me').set(server.headers)).status).toBe(200);
    lockHolder.exec('ROLLBACK');
    expect((await server.postBreakdown()).status).toBe(201);
  });
});

describe('a damaged database', () => {
  it('fails the health check with 503', async () => {
    const { api, database } = await createStorageContext();
    database.pragma('wal_checkpoint(TRUNCATE)');
    fs.writeFileSync(database.name, Buffer.alloc(fs.statSync(database.name).size, 'x'));
    database.pragma('shrink_memory');

    expect(await api.get('/health')).toMatchObject(UNAVAILABLE);
  });

  it('is named by the command line without a stack trace', async () => {
    const config = createProcessConfig();
    fs.writeFileSync(path.join(config.dataDirectory, 'wegwart.sqlite'), 'x'.repeat(4096));

    expect(await runCli(config, ['create-staff', 'staff@example.at'])).toMatchObject({
      exitCode: 1,
      stderr: 'Storage is unavailable (SQLITE_NOTADB): file is not a database\n',
    });
  });
});
