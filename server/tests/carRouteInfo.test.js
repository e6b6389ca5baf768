import { describe, expect, it } from 'vitest';
import { describeCarRoute } from '../src/services/carRouteInfo.service.js';
import { createLineLocation, createPointLocation, importTrafficRecords } from './support/datex.js';
import { importFeed } from './support/fuelFixtures.js';
import { createTestContext } from './support/testContext.js';
import { DISTRICT, importZoneFeatures } from './support/zones.js';

// Ends inside DISTRICT, where parking costs a fee on weekdays from 09:00 to 22:00.
const DESTINATION = { lat: 48.21, lng: 16.31 };
const ONE_HOUR_ROUTE = {
  coordinates: [
    [16.4, 48.2],
    [DESTINATION.lng, DESTINATION.lat],
  ],
  distanceMeters: 6800,
  durationSeconds: 3600,
};

const DELAY = '<impact><delays><delayTimeValue>1800</delayTimeValue></delays></impact>';
const ROUTE_MIDPOINT = createPointLocation(48.205, 16.355);

/** `viennaTime` is the departure on Tuesday, 12 January 2027. */
function describeDrive({ context }, viennaTime) {
  const departAt = new Date(`2027-01-12T${viennaTime}:00+01:00`);
  return describeCarRoute(context, { route: ONE_HOUR_ROUTE, to: DESTINATION, departAt, fuelType: 'diesel' });
}

describe('car route info', () => {
  it.each([
    ['20:30', 'fee'],
    ['21:30', 'free'],
  ])('gives a one-hour drive from %s the parking status "%s" of its arrival', async (viennaTime, status) => {
    const server = await createTestContext();
    await importZoneFeatures(server, [DISTRICT]);

    expect(describeDrive(server, viennaTime).parking.status).toBe(status);
  });

  it('skips the nearest garage if it has closed by the time of arrival', async () => {
    const server = await createTestContext();
    const content = 'id,name,lat,lng,openingHours\nnear,A,48.211,16.31,06:00-22:00\nopen,B,48.213,16.31,24/7';
    await server.importContent('garages', { fileName: 'garages.csv', content });

    expect(describeDrive(server, '21:30').parking.nearestGarage.id).toBe('open');
  });

  it('lists only the events that are in effect during the drive', async () => {
    const server = await createTestContext();
    await importTrafficRecords(server, [
      { id: 'ended', end: '2027-01-12T13:55:00+01:00' },
      { id: 'starting', start: '2027-01-12T14:30:00+01:00' },
      { id: 'later', start: '2027-01-12T15:05:00+01:00' },
    ]);

    expect(describeDrive(server, '14:00').trafficEvents).toMatchObject([{ id: 'starting' }]);
  });

  it('lists the stations that are open for a later departure', async () => {
    const server = await createTestContext();
    await importFeed(server, [
      { id: 1, diesel: 1.499, hours: '06:00-22:00' },
      { id: 2, diesel: 1.559, northMeters: 500 },
    ]);

    expect(describeDrive(server, '22:30').fuelStations).toMatchObject([{ id: 'feed-2' }]);
  });

  it('answers routing_unavailable without street data', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/car-route-info?from=48.2,16.4&to=48.21,16.31').expect(503);

    expect(response.body.code).toBe('routing_unavailable');
  });
});

describe('traffic delay', () => {
  async function createDelayContext({ location = ROUTE_MIDPOINT, now }) {
    const server = await createTestContext({ now });
    await importTrafficRecords(server, [{ id: 'jam', location, detail: DELAY }]);
    return server;
  }

  it.each([
    ['a point on the route', ROUTE_MIDPOINT, 1800],
    ['a line in the driving direction', createLineLocation('48.2 16.4 48.205 16.355'), 1800],
    ['a line in the opposite direction', createLineLocation('48.205 16.355 48.2 16.4'), 0],
    ['a line that crosses the route', createLineLocation('48.2 16.355 48.205 16.355 48.21 16.355'), 0],
    ['a point 500 m beside the route', createPointLocation(48.2095, 16.355), 0],
  ])('of %s', async (title, location, expectedSeconds) => {
    const server = await createDelayContext({ location });

    expect(describeDrive(server, '10:00')).toMatchObject({
      trafficEvents: [{ id: 'jam' }],
      delaySeconds: expectedSeconds,
    });
  });

  it('is 0 for a departure more than an hour ahead', async () => {
    const server = await createDelayContext({ now: '2027-01-12T10:00:00+01:00' });

    expect(describeDrive(server, '11:05').delaySeconds).toBe(0);
  });

  it('moves an arrival at 21:45 past the end of the parking fee at 22:00', async () => {
    const server = await createDelayContext({ now: '2027-01-12T20:45:00+01:00' });
    await importZoneFeatures(server, [DISTRICT]);

    expect(describeDrive(server, '20:45').parking.status).toBe('free');
  });
});
