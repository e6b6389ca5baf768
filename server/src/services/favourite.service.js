import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../config/database.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { deleteFavourite, insertFavourite, listFavourites } from '../repositories/favourite.repository.js';

const MAX_FAVOURITE_COUNT = 200;

/** Applies all changes or none, and returns the user's favourites. */
export function syncFavourites({ database, clock }, userId, { added, removed }) {
  const createdAt = clock.now().toISOString();
  return runInTransaction(database, () => {
    removed.forEach(target => deleteFavourite(database, { ...target, userId }));
    added.forEach(target => insertFavourite(database, { ...target, id: randomUUID(), userId, createdAt }));
    const favourites = listFavourites(database, userId);
    if (favourites.length > MAX_FAVOURITE_COUNT) {
      throw new ConflictError('too_many_favourites', `Limit of ${MAX_FAVOURITE_COUNT} favourites exceeded`);
    }
    return favourites;
  });
}

export function addFavourite(context, userId, target) {
  return syncFavourites(context, userId, { added: [target], removed: [] }).find(
    ({ targetType, targetId }) => targetType === target.targetType && targetId === target.targetId,
  );
}

export function removeFavourite({ database }, { favouriteId, userId }) {
  const favourite = listFavourites(database, userId).find(({ id }) => id === favouriteId);
  if (!favourite) {
    throw new NotFoundError(`Favourite ${favouriteId} not found`);
  }
  deleteFavourite(database, { ...favourite, userId });
}
