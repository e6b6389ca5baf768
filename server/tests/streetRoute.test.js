import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findStreetRoute, listWalkingTimes } from '../src/services/streetRoute.service.js';
import { importOsmElements } from './support/osmFile.js';
import { createTestContext, startTestServer } from './support/testContext.js';

// A road forms three sides of a rectangle, 1112 m, 743 m and 1112 m long. A footway closes the fourth.
const CORNERS = [
  [48.2, 16.4],
  [48.21, 16.4],
  [48.21, 16.41],
  [48.2, 16.41],
];
const ROAD = { points: CORNERS, tags: { highway: 'residential', name: 'Umweg' } };
const SHORTCUT = { points: [CORNERS[0], CORNERS[3]], tags: { highway: 'footway', name: 'Steig' } };
const ISLAND_ROAD = {
  points: [
    [48.24, 16.4],
    [48.24, 16.41],
  ],
  tags: { highway: 'residential' },
};
const from = { lat: 48.2, lng: 16.4 };
const to = { lat: 48.2, lng: 16.41 };
const UNCOVERED_POSITION = { lat: 48.1, lng: 16.4 };

let server;

beforeAll(async () => {
  server = await startTestServer();
  await importOsmElements(server, { ways: [ROAD, SHORTCUT, ISLAND_ROAD] });
});
afterAll(() => server.close());

describe('findStreetRoute', () => {
  it('drives along the road', async () => {
    const { route } = await findStreetRoute(server.context, { mode: 'car', from, to });

    expect(route.coordinates).toEqual([
      [16.4, 48.2],
      [16.4, 48.21],
      [16.41, 48.21],
      [16.41, 48.2],
    ]);
  });

  it('walks over the footway', async () => {
    const { route } = await findStreetRoute(server.context, { mode: 'walk', from, to });

    expect(route).toMatchObject({ mainRoadName: 'Steig', distanceMeters: expect.closeTo(742, -1) });
  });

  it.each([
    ['outside_area', 'car', UNCOVERED_POSITION],
    ['no_route', 'car', { lat: 48.24, lng: 16.405 }],
    ['too_far', 'walk', { lat: 47.07, lng: 15.44 }],
  ])('reports %s', async (status, mode, destination) => {
    expect(await findStreetRoute(server.context, { mode, from, to: destination })).toEqual({ status });
  });

  it('refuses requests beyond the queue limit', async () => {
    const requests = Array.from({ length: 250 }, () =>
      findStreetRoute(server.context, { mode: 'car', from, to }),
    );

    const results = await Promise.allSettled(requests);

    expect(results.at(-1).reason.code).toBe('routing_busy');
  });

  it('follows a new import without a restart', async () => {
    const otherServer = await createTestContext();
    const requestRoutes = () =>
      Promise.all(
        Array.from({ length: 12 }, () => findStreetRoute(otherServer.context, { mode: 'car', from, to })),
      );
    await importOsmElements(otherServer, { ways: [ROAD] });
    await requestRoutes();

    await importOsmElements(otherServer, {
      ways: [{ ...SHORTCUT, tags: { highway: 'primary', name: 'Spange' } }],
    });

    const roadNames = (await requestRoutes()).map(({ route }) => route.mainRoadName);
    expect(new Set(roadNames)).toEqual(new Set(['Spange']));
  });
});

describe('listWalkingTimes', () => {
  it('gives null only for the targets that the streets do not reach', async () => {
    const targets = [UNCOVERED_POSITION, to, { lat: 48.24, lng: 16.405 }];

    const walks = await listWalkingTimes(server.context, { from, targets });

    expect(walks).toMatchObject([null, { distanceMeters: expect.closeTo(742, -1) }, null]);
  });

  it('gives null for every target when the start has no street', async () => {
    expect(await listWalkingTimes(server.context, { from: UNCOVERED_POSITION, targets: [to] })).toEqual([
      null,
    ]);
  });
});
