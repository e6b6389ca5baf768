import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../config/database.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { deleteFavourite } from '../repositories/favourite.repository.js';
import {
  deleteSavedRouteRow,
  findSavedRoute,
  insertSavedRoute,
  listSavedRoutes,
  updateSavedRouteName,
} from '../repositories/savedRoute.repository.js';

const MAX_SAVED_ROUTE_COUNT = 50;
const MAX_NAME_LENGTH = 100;

const getRouteKey = ({ from, to, modes }) => [from.lat, from.lng, to.lat, to.lng, ...modes].join();

export function getSavedRoute({ database }, { routeId, userId }) {
  const route = findSavedRoute(database, { routeId, userId });
  if (!route) {
    throw new NotFoundError(`Saved route ${routeId} does not exist`);
  }
  return route;
}

/** Saving the same ends and modes again returns the existing route, so that a retry creates no duplicate. */
export function saveRoute(context, { userId, name, from, to, modes }) {
  const route = {
    id: randomUUID(),
    name: name?.trim() ?? [...`${from.label} → ${to.label}`].slice(0, MAX_NAME_LENGTH).join(''),
    from,
    to,
    modes: modes.toSorted(),
    createdAt: context.clock.now().toISOString(),
  };
  const savedRoutes = listSavedRoutes(context.database, userId);
  const existingRoute = savedRoutes.find(savedRoute => getRouteKey(savedRoute) === getRouteKey(route));
  if (existingRoute) {
    return existingRoute;
  }
  if (savedRoutes.length >= MAX_SAVED_ROUTE_COUNT) {
    throw new ConflictError('saved_route_limit', `A user can save at most ${MAX_SAVED_ROUTE_COUNT} routes`);
  }
  insertSavedRoute(context.database, { ...route, userId });
  return route;
}

export function renameSavedRoute(context, { routeId, userId, name }) {
  const route = { ...getSavedRoute(context, { routeId, userId }), name: name.trim() };
  updateSavedRouteName(context.database, { routeId, name: route.name });
  return route;
}

export function deleteSavedRoute(context, { routeId, userId }) {
  getSavedRoute(context, { routeId, userId });
  runInTransaction(context.database, () => {
    deleteFavourite(context.database, { userId, targetType: 'route', targetId: routeId });
    deleteSavedRouteRow(context.database, routeId);
  });
}
