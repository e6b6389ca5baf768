import pLimit from 'p-limit';
import { InvalidFieldError, UnavailableError } from '../errors.js';
import { createStreetResourceCache } from '../routing/streets/streetData.js';
import { StreetRoute } from '../routing/streets/streetRoute.js';
import { createValhallaConfig, loadValhalla } from '../routing/streets/valhalla.js';
import { getDistanceMeters } from '../utils/geometry.js';

// Valhalla shares the four libuv threads with password hashing and file access.
const MAX_CONCURRENT_REQUEST_COUNT = 2;
const MAX_QUEUED_REQUEST_COUNT = 200;
const MAX_STREET_DISTANCE_METERS = 1000;
const MAX_WALKING_TARGET_OFFSET_METERS = 150;

const MODES = {
  car: { costing: 'auto', maxDistanceMeters: Infinity },
  bike: { costing: 'bicycle', maxDistanceMeters: 100_000 },
  walk: { costing: 'pedestrian', maxDistanceMeters: 30_000 },
};

const FAILURE_STATUSES = [
  [/No suitable edges|No data found for location/i, 'outside_area'],
  [/No path could be found|unconnected regions|unreachable/i, 'no_route'],
  [/exceeds the max distance/i, 'too_far'],
];

const limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);

const getActor = createStreetResourceCache(async ({ directory, hasGraph }) => {
  const valhalla = hasGraph ? await loadValhalla() : null;
  return valhalla && new valhalla.Actor(createValhallaConfig(directory));
});

const toLocation = ({ lat, lng }) => ({ lat, lon: lng, search_cutoff: MAX_STREET_DISTANCE_METERS });

async function callValhalla(context, action, request) {
  const actor = await getActor(context);
  if (!actor) {
    return { status: 'no_data' };
  }
  if (limitConcurrency.pendingCount >= MAX_QUEUED_REQUEST_COUNT) {
    throw new UnavailableError('routing_busy', `${MAX_QUEUED_REQUEST_COUNT} routing requests are queued`);
  }
  try {
    return { status: 'ok', response: await limitConcurrency(() => actor[action](request)) };
  } catch (error) {
    const failure = FAILURE_STATUSES.find(([pattern]) => pattern.test(error.message));
    if (!failure) {
      throw error;
    }
    return { status: failure[1] };
  }
}

/**
 * Routes by `mode` (car, bike or walk) between two `{ lat, lng }` positions. Resolves to
 * `{ status: 'ok', route }` with a StreetRoute, or to a `status` of
 * `no_data` (no graph), `outside_area` (no street within 1 km of an end), `too_far` or `no_route`.
 */
export async function findStreetRoute(context, { mode, from, to }) {
  const { costing, maxDistanceMeters } = MODES[mode];
  if (getDistanceMeters(from, to) > maxDistanceMeters) {
    return { status: 'too_far' };
  }
  const request = { costing, locations: [from, to].map(toLocation), directions_type: 'maneuvers' };
  const { status, response } = await callValhalla(context, 'route', request);
  return status === 'ok' ? { status, route: new StreetRoute(response.trip.legs[0]) } : { status };
}

/** One position without a street fails a whole matrix, so such positions are found first. */
async function listCoveredPositions(context, positions) {
  const request = { costing: 'pedestrian', locations: positions.map(toLocation) };
  const { response = [] } = await callValhalla(context, 'locate', request);
  return positions.filter((position, index) =>
    response[index]?.edges?.some(edge => {
      const streetPosition = { lat: edge.correlated_lat, lng: edge.correlated_lon };
      return getDistanceMeters(position, streetPosition) <= MAX_WALKING_TARGET_OFFSET_METERS;
    }),
  );
}

/** Resolves to one `{ durationSeconds, distanceMeters }` per target, or null where the streets give no walk. */
export async function listWalkingTimes(context, { from, targets }) {
  const [firstPosition, ...coveredTargets] = await listCoveredPositions(context, [from, ...targets]);
  if (firstPosition !== from || coveredTargets.length === 0) {
    return targets.map(() => null);
  }

  const { response } = await callValhalla(context, 'matrix', {
    costing: 'pedestrian',
    sources: [toLocation(from)],
    targets: coveredTargets.map(toLocation),
  });
  return targets.map(target => {
    const cell = response?.sources_to_targets[0][coveredTargets.indexOf(target)];
    return Number.isFinite(cell?.time)
      ? { durationSeconds: cell.time, distanceMeters: Math.round(cell.distance * 1000) }
      : null;
  });
}

/** The `route` of findStreetRoute by car. Throws the API's error where there is none. */
export async function getCarRoute(context, { from, to }) {
  const { status, route } = await findStreetRoute(context, { mode: 'car', from, to });
  if (status === 'no_data') {
    throw new UnavailableError('routing_unavailable', 'No street data is available for routing');
  }
  if (status !== 'ok') {
    throw new InvalidFieldError('route', status, `No car route between the two positions (${status})`);
  }
  return route;
}
