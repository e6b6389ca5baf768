import { describe, expect, it } from 'vitest';
import { listStations } from '../../src/services/timetable.service.js';
import {
  createFeedTables,
  createZip,
  formatTable,
  importFeed,
  listDepartures,
  STOPS,
} from '../support/gtfsFeed.js';
import { createFileContext } from '../support/sharedServer.js';
import { createTestContext } from '../support/testContext.js';

const TRIPS = [{ line: 'S1', calls: ['A 10:10', 'B 10:20'] }];
const TABLES = createFeedTables({ trips: TRIPS });

const sharedServer = await createFileContext();

function importZip(content) {
  return sharedServer.importContent('gtfs', { fileName: 'feed.zip', content });
}

const listLines = async api => (await listDepartures(api, STOPS.A)).map(departure => departure.line);

describe('import gtfs', () => {
  it('reports the counts and the period', async () => {
    const result = await importZip(await createZip(TABLES));

    expect(result).toEqual({
      counts: { stops: 4, routes: 1, trips: 1, 'stop times': 2 },
      notices: ['The timetable covers 2027-01-01 to 2027-12-31'],
    });
  });

  it('reads a zipped directory with byte order marks, CRLF and spaces in the header', async () => {
    const entries = Object.entries(TABLES).map(([fileName, rows]) => [
      `feed/${fileName}`,
      `\uFEFF${formatTable(rows).replace(',', ', ').replaceAll('\n', '\r\n')}\r\n`,
    ]);

    const result = await importZip(await createZip(Object.fromEntries(entries)));

    expect(result.counts['stop times']).toBe(2);
  });

  it('orders unsorted stop times by their sequence', async () => {
    const result = await importZip(
      await createZip({ ...TABLES, 'stop_times.txt': TABLES['stop_times.txt'].toReversed() }),
    );

    expect(result.counts.trips).toBe(1);
  });

  it('skips a trip whose times decrease, with a notice', async () => {
    const server = await createTestContext();

    const result = await importFeed(server, {
      trips: [...TRIPS, { line: 'S2', calls: ['A 10:10', 'B 09:00'] }],
    });

    expect(result.notices).toContain(
      'Skipped 1 trips with missing or decreasing stop times (first trip_id: "1")',
    );
  });

  it('serves a replaced feed without a restart', async () => {
    const server = await createTestContext();
    await importFeed(server, { trips: TRIPS });
    await listLines(server.api);

    await importFeed(server, { trips: [{ ...TRIPS[0], line: 'S2' }] });

    expect(await listLines(server.api)).toEqual(['S2']);
  });

  it('keeps the old feed when an import fails', async () => {
    const server = await createTestContext();
    await importFeed(server, { trips: TRIPS });

    await expect(
      importFeed(server, { trips: [{ line: 'S2', calls: ['A 10:10', 'X 10:20'] }] }),
    ).rejects.toThrow();

    expect(await listLines(server.api)).toEqual(['S1']);
  });

  it('refuses to remove over a fifth of the trips', async () => {
    const server = await createTestContext();
    await importFeed(server, { trips: [...TRIPS, ...TRIPS] });

    await expect(importFeed(server, { trips: TRIPS })).rejects.toThrow('pass --allow-removals');
  });

  it('lists a station that two feeds share once', async () => {
    const server = await createTestContext();
    await importFeed(server, { trips: TRIPS }, { source: 'rail' });
    await importFeed(server, { trips: TRIPS }, { source: 'bus' });

    const names = listStations(server.context).map(station => station.name);

    expect(names).toEqual(['Aachdorf', 'Bergheim', 'Carlsfeld', 'Donaufeld']);
  });
});

describe('import gtfs with a bad file', () => {
  const [firstStopTime] = TABLES['stop_times.txt'];

  it.each([
    [{ 'stops.txt': null }, 'stops.txt is missing'],
    [{ 'calendar.txt': null }, 'neither calendar.txt nor calendar_dates.txt'],
    [{ 'stops.txt': 'stop_id;stop_name\nA;Aachdorf' }, 'stops.txt, row 1: column stop_id is missing'],
    [{ 'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\nA,"Aach' }, 'stops.txt is not valid CSV'],
    [{ 'stops.txt': [{ ...STOPS.A, stop_lat: '48,1' }] }, 'row 2: stop_lat must be a number'],
    [{ 'stops.txt': [STOPS.A, STOPS.A] }, 'row 3: stop_id "A" is defined twice'],
    [{ 'stop_times.txt': [{ ...firstStopTime, stop_id: 'X' }] }, 'stop_id "X" is not defined'],
    [{ 'stop_times.txt': [{ ...firstStopTime, arrival_time: '10.10' }] }, 'arrival_time must be a time'],
    [{ 'stop_times.txt': [firstStopTime] }, 'no trip with at least two timed stops'],
    [
      { 'calendar_dates.txt': [{ service_id: 'daily', date: '20270230', exception_type: 1 }] },
      'date must be a date',
    ],
    [{ 'agency.txt': [{ agency_timezone: 'Europe/Athens' }] }, 'other UTC offsets than Europe/Vienna'],
    [{ 'shapes.txt': '0'.repeat(5_000_000) }, 'shapes.txt expands to over 200 times'],
    [{ 'stops.txt': Buffer.from('stop_name\nMödling', 'latin1') }, 'not valid for encoding utf-8'],
    [{ 'second/stops.txt': [STOPS.A] }, 'contains stops.txt twice'],
  ])('names the cause: %#', async (tables, expectedMessage) => {
    await expect(importZip(await createZip({ ...TABLES, ...tables }))).rejects.toThrow(expectedMessage);
  });

  it('refuses over 200 entries', async () => {
    const entries = Array.from({ length: 201 }, (unused, index) => [`${index}.txt`, 'id']);

    await expect(importZip(await createZip(Object.fromEntries(entries)))).rejects.toThrow('the limit is 200');
  });

  it('refuses a truncated zip', async () => {
    const content = await createZip(TABLES);

    await expect(importZip(content.subarray(0, 500))).rejects.toThrow('is not a usable zip file');
  });

  it('refuses an entry whose checksum does not match', async () => {
    const content = await createZip(TABLES, { compress: false });
    content.write('X', content.indexOf('Bergheim'));

    await expect(importZip(content)).rejects.toThrow('checksum does not match');
  });
});
