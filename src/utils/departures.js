import { MINUTE_MS } from '../config/constants';
import { getDistanceMeters } from './geometry';

export const STOP_RADIUS_METERS = 500;

const MAX_COUNTDOWN_MINUTES = 59;

/** Whether a stored board of `stops` can have been loaded near `position`. */
export function isBoardNear(stops, position) {
  return (
    stops.length > 0 &&
    stops.every(
      stop => Math.abs(getDistanceMeters(position, stop) - stop.distanceMeters) <= STOP_RADIUS_METERS,
    )
  );
}

/** The departures that have not left by `nowMs`, each with `minutesLeft`, which is null from an hour on. */
export function listUpcomingDepartures(departures, nowMs) {
  return departures
    .map(departure => ({
      ...departure,
      minutesLeft: Math.floor((Date.parse(departure.departAt) - nowMs) / MINUTE_MS),
    }))
    .filter(({ minutesLeft }) => minutesLeft >= 0)
    .map(departure =>
      departure.minutesLeft > MAX_COUNTDOWN_MINUTES ? { ...departure, minutesLeft: null } : departure,
    );
}
