import { compareByArrival } from '../routing/optionRanking.js';
import {
  createRouteOption,
  createStreetLeg,
  createStreetWay,
  parseEpochSeconds,
} from '../routing/routeOption.js';
import { getOpeningState } from '../utils/openingHours.js';
import { listNearbyGarages } from './garage.service.js';
import { findStreetRoute } from './streetRoute.service.js';
import { findJourneyLegs } from './transitRoute.service.js';

const PARKING_SECONDS_BY_MODE = { car: 5 * 60, bike: 2 * 60 };
const GARAGE_RADIUS_METERS = 30_000;
const MAX_GARAGE_CANDIDATE_COUNT = 100;
const GARAGE_COUNT_PER_END = 2;

function listGaragesNear(search, position, isParkAndRideOnly) {
  const garages = listNearbyGarages(search.context, {
    position,
    isParkAndRideOnly,
    radiusMeters: GARAGE_RADIUS_METERS,
    limit: MAX_GARAGE_CANDIDATE_COUNT,
  });
  return search.runTask('findTransitGarages', { from: search.from, to: search.to, garages });
}

/** Park-and-ride sites near either end, or ordinary garages near the start where there are none. */
async function listGarageHubs(search) {
  const nearStart = await listGaragesNear(search, search.from, true);
  const nearDestination = await listGaragesNear(search, search.to, true);
  const sites = [nearStart, nearDestination].flatMap(garages => garages.slice(0, GARAGE_COUNT_PER_END));
  if (sites.length === 0) {
    return (await listGaragesNear(search, search.from, false)).slice(0, GARAGE_COUNT_PER_END);
  }
  return [...new Map(sites.map(site => [site.id, site])).values()];
}

/** Returns the first journey that takes `mode` to `hub` and public transport from there, as a list of 0 or 1. */
async function findHubOptions(search, mode, hub) {
  const { route } = await findStreetRoute(search.context, { mode, from: search.from, to: hub });
  if (!route) {
    return [];
  }
  const way = createStreetWay(route, { mode, from: search.from, to: hub });
  const leadSeconds = way.durationSeconds + PARKING_SECONDS_BY_MODE[mode];
  const journeys = await findJourneyLegs(search, {
    start: hub,
    stops: hub.stops,
    departEpochSeconds: search.departEpochSeconds + leadSeconds,
    departureCount: 1,
  });
  return journeys
    .slice(0, 1)
    .map(legs => {
      const firstLeg = createStreetLeg(way, parseEpochSeconds(legs[0].departAt) - leadSeconds);
      return createRouteOption('combined', [{ ...firstLeg, garageId: hub.id }, ...legs]);
    })
    .filter(({ legs }) => getOpeningState(hub.openingHours, new Date(legs[0].arriveAt)).isOpen !== false);
}

async function findEarliestOption(search, mode, hubs) {
  const options = await Promise.all(hubs.map(hub => findHubOptions(search, mode, hub)));
  return options.flat().sort(compareByArrival).slice(0, 1);
}

/** The best park-and-ride and the best bike-and-ride journey. Returns `{ options, reason }`. */
export async function findCombinedOptions(search) {
  const stations = await search.runTask('findBikeStations', { from: search.from, to: search.to });
  const parkAndRide = await findEarliestOption(search, 'car', await listGarageHubs(search));
  const bikeAndRide = await findEarliestOption(search, 'bike', stations);
  return { options: [...parkAndRide, ...bikeAndRide], reason: 'no_route' };
}
