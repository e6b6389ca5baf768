import { addDays, getServiceDayStart } from './serviceCalendar.js';

// The importer accepts times up to 72:00:00, and a connection window reaches into the day after tomorrow.
const SERVICE_DAY_OFFSETS = [-3, -2, -1, 0, 1, 2];

/** The service days whose trips can run on `date` or the next day. `activity` is indexed by `service.index`. */
export function listServiceDays(timetable, date) {
  return SERVICE_DAY_OFFSETS.map(dayCount => addDays(date, dayCount)).map(serviceDate => ({
    startEpochSeconds: getServiceDayStart(serviceDate),
    activity: timetable.getServiceActivity(serviceDate),
  }));
}

export const getArrivalTime = (trip, callIndex) => trip.times[2 * callIndex];

export const getDepartureTime = (trip, callIndex) => trip.times[2 * callIndex + 1];

export const formatEpochSeconds = epochSeconds => new Date(epochSeconds * 1000).toISOString();
