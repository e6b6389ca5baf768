import { buffer } from 'node:stream/consumers';
import { stringify } from 'csv-stringify/sync';
import yazl from 'yazl';

// Stations along one meridian, 5.6 km apart.
export const STOPS = {
  A: { stop_id: 'A', stop_name: 'Aachdorf', stop_lat: 48, stop_lon: 16 },
  B: { stop_id: 'B', stop_name: 'Bergheim', stop_lat: 48.05, stop_lon: 16 },
  C: { stop_id: 'C', stop_name: 'Carlsfeld', stop_lat: 48.1, stop_lon: 16 },
  D: { stop_id: 'D', stop_name: 'Donaufeld', stop_lat: 48.15, stop_lon: 16 },
};

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

function createCalendarRow(serviceId, activeWeekdays) {
  const weekdayColumns = Object.fromEntries(WEEKDAYS.map(day => [day, Number(activeWeekdays.includes(day))]));
  return { service_id: serviceId, ...weekdayColumns, start_date: '20270101', end_date: '20271231' };
}

/** A call is "A 10:00", "A 10:00 10:02" (arrival, departure), "A" (untimed) or `[call, extraColumns]`. */
function createStopTimeRow(tripId, call, sequence) {
  const [text, extraColumns] = [call].flat();
  const [stopId, arrival, departure = arrival] = text.split(' ');
  const formatTime = time => (time ? `${time}:00` : '');
  return {
    trip_id: tripId,
    arrival_time: formatTime(arrival),
    departure_time: formatTime(departure),
    stop_id: stopId,
    stop_sequence: sequence,
    ...extraColumns,
  };
}

/** Returns a feed's tables by file name. `trips` are `{ line, calls, ...tripColumns }`; their IDs are their indexes. */
export function createFeedTables({ trips, stops = Object.values(STOPS), tables = {} }) {
  const lines = [...new Set(trips.map(trip => trip.line))];
  return {
    'agency.txt': [{ agency_name: 'Testbahn', agency_timezone: 'Europe/Vienna' }],
    'stops.txt': stops,
    'routes.txt': lines.map(line => ({ route_id: line, route_short_name: line, route_type: 2 })),
    'calendar.txt': [createCalendarRow('daily', WEEKDAYS), createCalendarRow('friday', ['friday'])],
    'trips.txt': trips.map((trip, index) => ({
      route_id: trip.line,
      service_id: trip.serviceId ?? 'daily',
      trip_id: index,
      shape_id: trip.shapeId,
    })),
    'stop_times.txt': trips.flatMap((trip, index) =>
      trip.calls.map((call, sequence) => createStopTimeRow(index, call, sequence)),
    ),
    ...tables,
  };
}

export function formatTable(rows) {
  return stringify(rows, { header: true, columns: [...new Set(rows.flatMap(Object.keys))] });
}

/** Zips `tables`, whose values are rows, text, or null for a missing file. */
export function createZip(tables, entryOptions) {
  const zipFile = new yazl.ZipFile();
  for (const [fileName, table] of Object.entries(tables).filter(([, content]) => content !== null)) {
    zipFile.addBuffer(Buffer.from(Array.isArray(table) ? formatTable(table) : table), fileName, entryOptions);
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export async function importFeed(server, feed, options) {
  return server.importContent('gtfs', {
    fileName: 'feed.zip',
    content: await createZip(createFeedTables(feed)),
    ...options,
  });
}

export const formatStopPosition = stop => `${stop.stop_lat},${stop.stop_lon}`;

export async function listDepartures(api, stop, dateTime) {
  const response = await api.get('/departures').query({ lat: stop.stop_lat, lng: stop.stop_lon, dateTime });
  return response.body.items.flatMap(item => item.departures);
}
