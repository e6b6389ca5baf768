import { describe, expect, it } from 'vitest';
import { importFeed, listDepartures, STOPS } from '../support/gtfsFeed.js';
import { createFileContext } from '../support/sharedServer.js';
import { createTestContext } from '../support/testContext.js';

const POSITION_A = { lat: 48, lng: 16 };

const sharedServer = await createFileContext();

async function createApi(feed) {
  await importFeed(sharedServer, feed, { allowRemovals: true });
  return sharedServer.api;
}

async function listDepartureTimes(api, stop, dateTime) {
  return (await listDepartures(api, stop, dateTime)).map(departure => departure.departAt);
}

describe('GET /departures', () => {
  it('gives line, direction, arrival and departure', async () => {
    const api = await createApi({ trips: [{ line: 'S1', calls: ['A 10:00', 'B 10:10 10:12', 'C 10:20'] }] });

    expect(await listDepartures(api, STOPS.B)).toMatchObject([
      {
        line: 'S1',
        headsign: 'Carlsfeld',
        arriveAt: '2027-01-12T09:10:00.000Z',
        departAt: '2027-01-12T09:12:00.000Z',
      },
    ]);
  });

  it('groups the platforms of a parent station and leaves out stops beyond 500 m', async () => {
    const stops = [
      { stop_id: 'P', stop_name: 'Hauptplatz', stop_lat: 48, stop_lon: 16, location_type: 1 },
      { stop_id: 'P1', stop_name: 'Steig 1', stop_lat: 48.001, stop_lon: 16, parent_station: 'P' },
      { stop_id: 'P2', stop_name: 'Steig 2', stop_lat: 48.002, stop_lon: 16, parent_station: 'P' },
      { stop_id: 'F', stop_name: 'Friedhof', stop_lat: 48.0046, stop_lon: 16 },
    ];
    const trips = [
      { line: '1', calls: ['P1 10:05', 'F 10:10'] },
      { line: '2', calls: ['P2 10:03', 'F 10:10'] },
    ];
    const api = await createApi({ stops, trips });

    const response = await api.get('/departures').query(POSITION_A);

    expect(response.body.items).toMatchObject([
      { name: 'Hauptplatz', distanceMeters: 111, departures: [{ line: '2' }, { line: '1' }] },
    ]);
  });

  it("lists Friday's trip at 25:10 on Saturday only", async () => {
    const api = await createApi({
      trips: [{ line: 'N1', serviceId: 'friday', calls: ['A 25:10', 'B 25:20'] }],
    });

    expect(await listDepartureTimes(api, STOPS.A, '2027-01-16T01:00:00+01:00')).toEqual([
      '2027-01-16T00:10:00.000Z',
    ]);
    expect(await listDepartureTimes(api, STOPS.A, '2027-01-15T01:00:00+01:00')).toEqual([]);
  });

  it.each([
    ['2027-03-28T00:00:00Z', '2027-03-28T04:30:00.000Z'],
    ['2027-10-31T00:00:00Z', '2027-10-31T05:30:00.000Z'],
  ])('counts from noon minus 12 hours on the daylight-saving day %s', async (dateTime, expectedTime) => {
    const api = await createApi({ trips: [{ line: 'S1', calls: ['A 06:30', 'B 06:40'] }] });

    expect(await listDepartureTimes(api, STOPS.A, dateTime)).toEqual([expectedTime]);
  });

  it('leaves out a trip that ends at the stop or does not pick up there', async () => {
    const trips = [
      { line: 'S1', calls: ['A 10:00', 'B 10:10'] },
      { line: 'S2', calls: ['A 10:00', ['B 10:10', { pickup_type: 1 }], 'C 10:20'] },
    ];
    const api = await createApi({ trips });

    expect(await listDepartures(api, STOPS.B)).toEqual([]);
  });

  it('interpolates empty stop times', async () => {
    const api = await createApi({ trips: [{ line: 'S1', calls: ['A 10:00', 'B', 'C', 'D 10:30'] }] });

    expect(await listDepartureTimes(api, STOPS.C)).toEqual(['2027-01-12T09:20:00.000Z']);
  });

  it('repeats a trip by its frequency', async () => {
    const frequencies = [{ trip_id: 0, start_time: '11:00:00', end_time: '11:40:00', headway_secs: 1200 }];
    const api = await createApi({
      trips: [{ line: 'U1', calls: ['A 00:00', 'B 00:05', 'C 00:10'] }],
      tables: { 'frequencies.txt': frequencies },
    });

    expect(await listDepartureTimes(api, STOPS.B)).toEqual([
      '2027-01-12T10:05:00.000Z',
      '2027-01-12T10:25:00.000Z',
    ]);
  });

  it('applies added and removed dates', async () => {
    const trips = [
      { line: 'S1', calls: ['A 11:00', 'B 11:10'] },
      { line: 'S2', serviceId: 'extra', calls: ['A 11:00', 'B 11:10'] },
    ];
    const exceptions = [
      { service_id: 'daily', date: '20270112', exception_type: 2 },
      { service_id: 'extra', date: '20270112', exception_type: 1 },
    ];
    const api = await createApi({ trips, tables: { 'calendar_dates.txt': exceptions } });

    expect(await listDepartures(api, STOPS.A)).toMatchObject([{ line: 'S2' }]);
  });

  it('says when there is no timetable', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/departures').query(POSITION_A);

    expect(response.body).toEqual({ items: [], hasTimetable: false });
  });

  it('rejects an instant outside the supported years', async () => {
    const { api } = await createTestContext();

    const response = await api.get('/departures').query({ ...POSITION_A, dateTime: '0001-01-01T00:00:00Z' });

    expect(response.body.fields.dateTime.code).toBe('invalid');
  });
});
