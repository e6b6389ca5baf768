import { buffer } from 'node:stream/consumers';
import { stringify } from 'csv-stringify/sync';
import dayjs from 'dayjs';
import { ZipFile } from 'yazl';
import { ruler } from './lines.js';

const SERVICE_ID = 'daily';
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const SERVICE_PERIODS = [
  { startHour: 5, endHour: 23, headwayField: 'dayHeadwayMinutes' },
  { startHour: 23, endHour: 29, headwayField: 'nightHeadwayMinutes' },
];
const LINE_TYPES = {
  metro: { routeType: 1, speedKmh: 42, dwellMinutes: 0, dayHeadwayMinutes: 5, nightHeadwayMinutes: 15 },
  suburban: { routeType: 2, speedKmh: 70, dwellMinutes: 1, dayHeadwayMinutes: 30, nightHeadwayMinutes: 60 },
  intercity: {
    routeType: 2,
    speedKmh: 115,
    dwellMinutes: 2,
    dayHeadwayMinutes: 60,
    nightHeadwayMinutes: 120,
  },
  bus: { routeType: 3, speedKmh: 18, dwellMinutes: 0, dayHeadwayMinutes: 12, nightHeadwayMinutes: 30 },
};

function formatTime(minutes) {
  return [Math.floor(minutes / 60), minutes % 60, 0].map(part => String(part).padStart(2, '0')).join(':');
}

function listStopTimes({ tripId, stops, lineType }, stopIds) {
  const { speedKmh, dwellMinutes } = LINE_TYPES[lineType];
  let departureMinutes = 0;
  return stops.map((stop, index) => {
    const distanceKm = index === 0 ? 0 : ruler.distance(stops[index - 1].point, stop.point) / 1000;
    const arrivalMinutes = departureMinutes + Math.ceil((distanceKm / speedKmh) * 60);
    departureMinutes = arrivalMinutes + (index === 0 ? 0 : dwellMinutes);
    return {
      trip_id: tripId,
      arrival_time: formatTime(arrivalMinutes),
      departure_time: formatTime(departureMinutes),
      stop_id: stopIds.get(stop.name),
      stop_sequence: index + 1,
    };
  });
}

function listFrequencies({ tripId, lineType }, tripIndex) {
  // Staggers the lines, so that they do not all leave in the same minute.
  const offsetMinutes = (tripIndex * 7) % LINE_TYPES[lineType].dayHeadwayMinutes;
  return SERVICE_PERIODS.map(({ startHour, endHour, headwayField }) => ({
    trip_id: tripId,
    start_time: formatTime(startHour * 60 + offsetMinutes),
    end_time: formatTime(endHour * 60 + offsetMinutes),
    headway_secs: LINE_TYPES[lineType][headwayField] * 60,
    exact_times: 1,
  }));
}

function createTables(lines, now) {
  const stops = [...new Map(lines.flatMap(line => line.stops).map(stop => [stop.name, stop])).values()];
  const stopIds = new Map(stops.map((stop, index) => [stop.name, `stop-${index + 1}`]));
  const trips = lines.flatMap((line, routeId) => [
    { ...line, routeId, tripId: `${routeId}-out` },
    {
      ...line,
      routeId,
      tripId: `${routeId}-back`,
      stops: line.stops.toReversed(),
      shape: line.shape.toReversed(),
    },
  ]);
  return {
    agency: [
      {
        agency_name: 'Musterlinien',
        agency_url: 'https://wegwart.example',
        agency_timezone: 'Europe/Vienna',
      },
    ],
    calendar: [
      {
        service_id: SERVICE_ID,
        ...Object.fromEntries(WEEKDAYS.map(weekday => [weekday, 1])),
        start_date: dayjs(now).subtract(6, 'month').format('YYYYMMDD'),
        end_date: dayjs(now).add(14, 'month').format('YYYYMMDD'),
      },
    ],
    stops: stops.map(({ name, point }) => ({
      stop_id: stopIds.get(name),
      stop_name: name,
      stop_lat: point[1].toFixed(6),
      stop_lon: point[0].toFixed(6),
    })),
    routes: lines.map(({ name, lineType, color }, routeId) => ({
      route_id: routeId,
      route_short_name: name,
      route_type: LINE_TYPES[lineType].routeType,
      route_color: color,
      route_text_color: 'FFFFFF',
    })),
    trips: trips.map(trip => ({
      route_id: trip.routeId,
      service_id: SERVICE_ID,
      trip_id: trip.tripId,
      trip_headsign: trip.stops.at(-1).name,
      shape_id: trip.tripId,
    })),
    stop_times: trips.flatMap(trip => listStopTimes(trip, stopIds)),
    frequencies: trips.flatMap(listFrequencies),
    shapes: trips.flatMap(({ tripId, shape }) =>
      shape.map(([lng, lat], index) => ({
        shape_id: tripId,
        shape_pt_lat: lat.toFixed(6),
        shape_pt_lon: lng.toFixed(6),
        shape_pt_sequence: index + 1,
      })),
    ),
  };
}

/** Resolves to a GTFS zip in which `lines` run day and night, from 6 months before `now` to 14 months after. */
export function createGtfsFile(lines, now) {
  const zipFile = new ZipFile();
  for (const [tableName, rows] of Object.entries(createTables(lines, now))) {
    zipFile.addBuffer(Buffer.from(stringify(rows, { header: true })), `${tableName}.txt`);
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}
