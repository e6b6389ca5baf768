import fs from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runImport } from '../../src/importers/index.js';
import { getRealDataPath } from '../support/realData.js';
import { startTestServer } from '../support/testContext.js';

const expected = JSON.parse(fs.readFileSync(getRealDataPath('expected/vorarlberg-transit.json'), 'utf8'));

const formatDeparture = ({ departAt, line }) => `${new Date(departAt).toISOString()} ${line}`;

describe('the Vorarlberg feed', () => {
  let server;
  let importResult;

  beforeAll(async () => {
    server = await startTestServer();
    const filePath = getRealDataPath('gtfs/vorarlberg-vmobil-2026.zip');
    importResult = await runImport(server.context, 'gtfs', { filePath });
  });
  afterAll(() => server.close());

  it('imports every route and stop time', () => {
    expect(importResult.counts).toMatchObject({ routes: 295, 'stop times': 395_027 });
  });

  it.each(expected.departures)('lists the first departures at $stopName', async stop => {
    const response = await server.api
      .get('/departures')
      .query({ lat: stop.lat, lng: stop.lng, dateTime: stop.dateTime });

    const { departures } = response.body.items.find(item => item.name === stop.stopName);
    expect(departures.slice(0, 3).map(formatDeparture).sort()).toEqual(
      stop.firstDepartures.map(formatDeparture).sort(),
    );
  });

  it.each(expected.journeys)('arrives from $from at $to by $latestArriveAt', async journey => {
    const response = await server.api.get('/routes').query({
      from: `${journey.fromLat},${journey.fromLng}`,
      to: `${journey.toLat},${journey.toLng}`,
      modes: 'transit',
      departAt: journey.departAt,
    });

    const [option] = response.body.items;
    expect(Date.parse(option.departAt)).toBeGreaterThanOrEqual(Date.parse(journey.departAt));
    expect(Date.parse(option.arriveAt)).toBeLessThanOrEqual(Date.parse(journey.latestArriveAt));
  });
});
