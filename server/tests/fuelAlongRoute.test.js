import { describe, expect, it } from 'vitest';
import { listCheapestAlongRoute } from '../src/services/fuelAlongRoute.service.js';
import { CENTER, getLatitudeNorth, importFeed } from './support/fuelFixtures.js';
import { createTestContext } from './support/testContext.js';

// 100 km due north in one hour.
const ROUTE = {
  coordinates: [
    [CENTER.lng, CENTER.lat],
    [CENTER.lng, getLatitudeNorth(100_000)],
  ],
  distanceMeters: 100_000,
  durationSeconds: 3600,
};

async function listStationIds(stations, options) {
  const server = await createTestContext(options);
  await importFeed(server, stations);
  return listCheapestAlongRoute(server.context, { route: ROUTE, fuelType: 'diesel' }).map(
    station => station.id,
  );
}

describe('cheapest stations along a route', () => {
  it('are the three cheapest', async () => {
    const stationIds = await listStationIds(
      [1.7, 1.4, 1.6, 1.5].map((diesel, index) => ({ id: index + 1, diesel, northMeters: index * 20_000 })),
    );

    expect(stationIds).toEqual(['feed-2', 'feed-4', 'feed-3']);
  });

  it('lie within 1 km of the line', async () => {
    const stationIds = await listStationIds([
      { id: 1, diesel: 1.5, northMeters: -900 },
      { id: 2, diesel: 1.4, northMeters: -1100 },
    ]);

    expect(stationIds).toEqual(['feed-1']);
  });

  it('are open when the car passes', async () => {
    const stationIds = await listStationIds(
      [
        { id: 1, diesel: 1.5, northMeters: 20_000, hours: '06:00-22:00' },
        { id: 2, diesel: 1.4, northMeters: 80_000, hours: '06:00-22:00' },
      ],
      { now: '2027-01-12T21:30:00+01:00' },
    );

    expect(stationIds).toEqual(['feed-1']);
  });
});
