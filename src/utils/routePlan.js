import { roundPosition } from './geometry';

export const ROUTE_MODES = ['car', 'transit', 'bike', 'walk', 'combined'];

/** The end of a route that moves with the user. */
export const CURRENT_POSITION = { isCurrentPosition: true };

export const MODE_ICONS = {
  car: 'car',
  transit: 'train',
  bike: 'bike',
  walk: 'walk',
  combined: 'transit-connection-variant',
};

// If the modes fail for different reasons, the first of these says most about the request.
const REASONS_BY_PRIORITY = ['no_route', 'too_close', 'outside_area', 'no_data', 'too_far'];
const DATA_GAP_REASONS = ['no_route', 'outside_area', 'no_data'];

export const formatPosition = ({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

export function getPlanParams({ from, to, modes, departAt }) {
  return { from: formatPosition(from), to: formatPosition(to), modes: modes.join(), departAt };
}

export function getPlanCacheKey({ from, to, modes, departAt = 'now' }) {
  return ['routes', ...[from, to].map(roundPosition).map(formatPosition), modes.join(), departAt].join(' ');
}

/** Why a plan has no option at all. Most trips have no combined option, so its reason counts only on its own. */
export function getEmptyPlanReason({ unavailableModes }) {
  const entries = unavailableModes.filter(({ mode }) => mode !== 'combined' || unavailableModes.length === 1);
  return REASONS_BY_PRIORITY.find(reason => entries.some(entry => entry.reason === reason));
}

/** The missing modes worth a note beside other options. Most trips have no combined option, so that needs none. */
export function listNotableGaps({ unavailableModes }) {
  return unavailableModes.filter(
    ({ mode, reason }) => mode !== 'combined' && DATA_GAP_REASONS.includes(reason),
  );
}

/** The first option that takes least time; none if no other option takes longer. */
export function findFastestOption(options) {
  const shortestSeconds = Math.min(...options.map(option => option.durationSeconds));
  const isFastest = option => option.durationSeconds === shortestSeconds;
  return options.every(isFastest) ? undefined : options.find(isFastest);
}

export function findMatchingSavedRoute(savedRoutes, { from, to, modes }) {
  const cacheKey = getPlanCacheKey({ from, to, modes });
  return savedRoutes.find(savedRoute => getPlanCacheKey(savedRoute) === cacheKey);
}

/** Replaces CURRENT_POSITION by `position` under `positionLabel`; null while there is no position. */
export function resolveRouteEnd(end, position, positionLabel) {
  if (!end?.isCurrentPosition) {
    return end;
  }
  return position && { ...end, lat: position.lat, lng: position.lng, label: positionLabel };
}
