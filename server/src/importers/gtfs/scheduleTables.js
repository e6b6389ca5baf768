import { OperatorError } from '../../errors.js';
import { insertShapePoint, insertStopTime } from '../../repositories/gtfsStaging.repository.js';
import {
  readDate,
  readInteger,
  readNumber,
  readReference,
  readText,
  readTime,
  readUniqueId,
} from './fields.js';

const WEEKDAY_COLUMNS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const ADDED_EXCEPTION_TYPE = 1;
const UNAVAILABLE_BOARDING_TYPE = '1';
const MIN_HEADWAY_SECONDS = 10;
const MAX_FREQUENCY_DEPARTURE_COUNT = 2_000_000;

/** Returns the services by `service_id`. `weekdays` holds day numbers, with 0 for Sunday. */
export async function readServices(archive) {
  const services = new Map();
  function addService(serviceId, calendar) {
    services.set(serviceId, { index: services.size, ...calendar, addedDates: [], removedDates: [] });
  }

  await archive.readTable(
    'calendar.txt',
    ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'],
    row => {
      addService(readUniqueId(row, 'service_id', services), {
        weekdays: [...WEEKDAY_COLUMNS.keys()].filter(
          day => readInteger(row, WEEKDAY_COLUMNS[day], 0, 1) === 1,
        ),
        startDate: readDate(row, 'start_date'),
        endDate: readDate(row, 'end_date'),
      });
    },
  );
  await archive.readTable('calendar_dates.txt', ['service_id', 'date', 'exception_type'], row => {
    if (!services.has(readText(row, 'service_id'))) {
      addService(row.service_id, { weekdays: [], startDate: null, endDate: null });
    }
    const { addedDates, removedDates } = services.get(row.service_id);
    const isAdded = readInteger(row, 'exception_type', 1, 2) === ADDED_EXCEPTION_TYPE;
    (isAdded ? addedDates : removedDates).push(readDate(row, 'date'));
  });
  return services;
}

/** Returns the trips by `trip_id`. `startTimes` is filled for a trip that frequencies.txt repeats. */
export async function readTrips(archive, { lines, services }) {
  const trips = new Map();
  await archive.readTable('trips.txt', ['route_id', 'service_id', 'trip_id'], row => {
    trips.set(readUniqueId(row, 'trip_id', trips), {
      id: row.trip_id,
      index: trips.size,
      lineIndex: readReference(row, 'route_id', lines).index,
      serviceIndex: readReference(row, 'service_id', services).index,
      headsign: row.trip_headsign,
      shapeId: row.shape_id,
      startTimes: [],
    });
  });

  let departureCount = 0;
  await archive.readTable('frequencies.txt', ['trip_id', 'start_time', 'end_time', 'headway_secs'], row => {
    const { startTimes } = readReference(row, 'trip_id', trips);
    const headwaySeconds = readInteger(row, 'headway_secs', MIN_HEADWAY_SECONDS);
    const endSeconds = readTime(row, 'end_time');
    for (let seconds = readTime(row, 'start_time'); seconds < endSeconds; seconds += headwaySeconds) {
      startTimes.push(seconds);
      departureCount += 1;
    }
    if (departureCount > MAX_FREQUENCY_DEPARTURE_COUNT) {
      throw new OperatorError(`the headways yield over ${MAX_FREQUENCY_DEPARTURE_COUNT} trips`);
    }
  });
  return trips;
}

/** Returns the number of rows staged. A row for an on-demand area instead of a stop is left out. */
export async function stageStopTimes(archive, database, { trips, stops }) {
  let rowCount = 0;
  const requiredColumns = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
  await archive.readTable('stop_times.txt', requiredColumns, row => {
    if (row.location_id || row.location_group_id) {
      return;
    }
    const arrivalSeconds = row.arrival_time && readTime(row, 'arrival_time');
    const departureSeconds = row.departure_time && readTime(row, 'departure_time');
    insertStopTime(database, {
      tripIndex: readReference(row, 'trip_id', trips).index,
      sequence: readInteger(row, 'stop_sequence'),
      stopIndex: readReference(row, 'stop_id', stops).index,
      arrivalSeconds: arrivalSeconds ?? departureSeconds ?? null,
      departureSeconds: departureSeconds ?? arrivalSeconds ?? null,
      canBoard: Number(row.pickup_type !== UNAVAILABLE_BOARDING_TYPE),
      canAlight: Number(row.drop_off_type !== UNAVAILABLE_BOARDING_TYPE),
      headsign: row.stop_headsign ?? null,
    });
    rowCount += 1;
  });
  return rowCount;
}

export function stageShapes(archive, database) {
  const requiredColumns = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];
  return archive.readTable('shapes.txt', requiredColumns, row => {
    insertShapePoint(database, {
      shapeId: readText(row, 'shape_id'),
      sequence: readInteger(row, 'shape_pt_sequence'),
      lat: readNumber(row, 'shape_pt_lat', -90, 90),
      lng: readNumber(row, 'shape_pt_lon', -180, 180),
    });
  });
}
