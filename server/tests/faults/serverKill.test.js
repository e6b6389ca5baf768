import { expect, inject, it } from 'vitest';
import { BREAKDOWN_BODY } from '../assistance/assistanceContext.js';
import { createPhoto, postTrafficReport } from '../support/trafficReport.js';
import { createProcessConfig, insertSignedInMember, useDataDirectory } from './dataDirectory.js';
import { startServerProcess } from './processes.js';

const MEMBER_COUNT_PER_KILL = 20;
const CONCURRENT_REQUEST_COUNT = 8;

const photo = await createPhoto();

function createWrites(context, memberNumber) {
  const member = insertSignedInMember(context, memberNumber);
  const idempotencyKey = `key-${memberNumber}`;
  const postBreakdown = api =>
    api
      .post('/breakdown')
      .set({ ...member.headers, 'Idempotency-Key': idempotencyKey })
      .send({ ...BREAKDOWN_BODY, vehicleId: member.vehicleId });
  return [
    { send: postBreakdown },
    { send: api => postTrafficReport(api, member, { photo, idempotencyKey }) },
  ];
}

/** Sends each write that has no `acknowledgedId`, and kills the server after `killAfterCount` acknowledgements. */
async function sendPendingWrites(server, writes, killAfterCount = Infinity) {
  const queue = writes.filter(write => !write.acknowledgedId);
  let acknowledgedCount = 0;

  async function sendUntilKilled() {
    while (queue.length > 0 && !server.child.killed) {
      const write = queue.shift();
      const [{ value: response }] = await Promise.allSettled([write.send(server.api)]);
      if (response) {
        expect(response.ok, response.text).toBe(true);
        write.acknowledgedId = response.body.id;
        acknowledgedCount += 1;
      }
      if (acknowledgedCount >= killAfterCount) {
        await server.stop('SIGKILL');
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, sendUntilKilled));
}

it('stores every acknowledged write exactly once across kills', async () => {
  const config = createProcessConfig();
  const killCount = inject('killCount');
  const writes = useDataDirectory(config, context =>
    Array.from({ length: killCount * MEMBER_COUNT_PER_KILL }, (unused, index) =>
      createWrites(context, String(index)),
    ).flat(),
  );

  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    const server = await startServerProcess(config);
    await sendPendingWrites(server, writes, 5 + ((killIndex * 7) % 25));
    expect(server.child.signalCode).toBe('SIGKILL');
  }
  const lastServer = await startServerProcess(config);
  await sendPendingWrites(lastServer, writes);
  await lastServer.stop('SIGKILL');

  useDataDirectory(config, ({ database }) => {
    const storedIds = database
      .prepare('SELECT id FROM breakdown_cases UNION ALL SELECT id FROM traffic_reports')
      .pluck()
      .all();
    expect(storedIds.sort()).toEqual(writes.map(write => write.acknowledgedId).sort());
    expect(database.prepare('SELECT count(*) FROM traffic_report_photos').pluck().get()).toBe(
      writes.length / 2,
    );
    expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
  });
});
