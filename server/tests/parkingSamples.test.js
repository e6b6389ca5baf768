import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { loadChargerSamples } from '../dev/sample/charger.js';
import { loadParkingSamples } from '../dev/sample/parking.js';
import { startTestServer } from './support/testContext.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await loadChargerSamples(server.context);
  await loadParkingSamples(server.context);
});
afterAll(() => server.close());

describe('sample data', () => {
  it.each([
    ['/chargers?bbox=9,46,18,50', 300],
    ['/garages?bbox=9,46,18,50', 601],
    ['/zone-cities', 20],
  ])('gives %s at least %i items', async (path, minimumCount) => {
    expect((await server.api.get(path)).body.items.length).toBeGreaterThanOrEqual(minimumCount);
  });
});
