import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished, vi } from 'vitest';
import { BREAKDOWN_BODY } from '../assistance/assistanceContext.js';
import { createProcessConfig, insertSignedInMember, useDataDirectory } from './dataDirectory.js';
import { startProcess, startServerProcess } from './processes.js';

const WAIT_OPTIONS = { timeout: 50_000 };

async function occupyPort() {
  const portHolder = net.createServer().listen(0, '127.0.0.1');
  await once(portHolder, 'listening');
  onTestFinished(() => portHolder.close());
  return { portHolder, port: portHolder.address().port };
}

it('finishes a running request, closes sockets and the database, and exits with 0 on SIGTERM', async () => {
  const config = createProcessConfig();
  const member = useDataDirectory(config, context => insertSignedInMember(context, '1'));
  const server = await startServerProcess(config);
  const accessToken = member.headers.Authorization.replace('Bearer ', '');
  const socket = io(server.baseUrl, {
    transports: ['websocket'],
    auth: { accessToken },
    reconnection: false,
  });
  await new Promise(resolve => socket.on('connect', resolve));
  const headers = { ...member.headers, 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = http.request(`${server.baseUrl}/breakdown`, { method: 'POST', headers, agent: false });
  await once(request, 'continue');

  const exitCode = server.stop('SIGTERM');
  await new Promise(resolve => socket.on('disconnect', resolve));
  request.end(JSON.stringify({ ...BREAKDOWN_BODY, vehicleId: member.vehicleId }));
  const [response] = await once(request, 'response');

  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
  expect(fs.readdirSync(config.dataDirectory)).toEqual(['wegwart.sqlite']);
});

it('keeps serving and still stops when its log cannot be written', async () => {
  const config = createProcessConfig();
  const logPath = path.join(config.dataDirectory, 'server.log');
  fs.writeFileSync(logPath, '');
  const readOnlyDescriptor = fs.openSync(logPath, 'r');
  onTestFinished(() => fs.closeSync(readOnlyDescriptor));
  const { portHolder, port } = await occupyPort();
  portHolder.close();
  const server = startProcess(config, ['src/server.js'], {
    stdout: readOnlyDescriptor,
    environment: { PORT: port },
  });
  const getHealth = () => fetch(`http://127.0.0.1:${port}/health`);

  await vi.waitFor(getHealth, WAIT_OPTIONS);

  expect((await getHealth()).status).toBe(200);
  expect(await server.stop('SIGTERM')).toBe(0);
});

it('names a port that is in use, without a stack trace', async () => {
  const { port } = await occupyPort();

  const { child, exit } = startProcess(createProcessConfig(), ['src/server.js'], {
    environment: { PORT: port },
  });

  expect(await text(child.stderr)).toBe(`listen EADDRINUSE: address already in use 127.0.0.1:${port}\n`);
  expect(await exit).toEqual([1, null]);
});

it('applies retention after it starts', async () => {
  const config = createProcessConfig();
  useDataDirectory(config, context => {
    insertSignedInMember(context, '1');
    context.database.exec("UPDATE sessions SET expires_at = '2020-01-01T00:00:00.000Z'");
  });
  const listSessions = ({ database }) => database.prepare('SELECT id FROM sessions').all();

  await startServerProcess(config);

  await expect.poll(() => useDataDirectory(config, listSessions), WAIT_OPTIONS).toEqual([]);
});
