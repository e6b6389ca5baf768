import { expect, it } from 'vitest';
import { connectToTimetable } from '../../src/services/timetable.service.js';
import { importFeed } from '../support/gtfsFeed.js';
import { createTestContext } from '../support/testContext.js';

it('refuses timetable tasks beyond the queue limit and finishes the others', async () => {
  const server = await createTestContext();
  await importFeed(server, { trips: [{ line: 'S1', calls: ['A 10:10', 'B 10:20'] }] });
  const runTask = connectToTimetable(server.context);
  const query = { position: { lat: 48, lng: 16 }, epochSeconds: server.clock.now().getTime() / 1000 };

  const results = await Promise.allSettled(
    Array.from({ length: 200 }, () => runTask('findDepartures', query)),
  );

  expect(results[0].status).toBe('fulfilled');
  expect(results.at(-1).reason).toMatchObject({ status: 503, code: 'routing_busy' });
});
