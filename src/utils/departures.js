import { MINUTE_MS } from '../config/constants';

export const STOP_RADIUS_METERS = 500;

const MAX_COUNTDOWN_MINUTES = 59;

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
