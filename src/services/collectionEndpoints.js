import { baseApi } from '../api/baseApi';

/** Replaces or appends `item` in the `items` of a cached list. */
export function upsertItem({ items }, item) {
  const index = items.findIndex(({ id }) => id === item.id);
  items[index === -1 ? items.length : index] = item;
}

export function removeItem(list, result, itemId) {
  list.items = list.items.filter(({ id }) => id !== itemId);
}

/**
 * Returns an `onQueryStarted` that applies `updateList(list, response, argument)` to the cached list `endpointName`
 * once a mutation has succeeded. The list then shows the change even if its refetch finds no signal.
 */
export function createListUpdater(endpointName, updateList) {
  return (argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) =>
        dispatch(
          baseApi.util.updateQueryData(endpointName, undefined, list => updateList(list, data, argument)),
        ),
      // The caller of the mutation shows the error.
      () => {},
    );
}

/** A PATCH for an item with an `id`, otherwise a POST. */
export function createSaveRequest(collectionUrl, { id, ...data }) {
  return id
    ? { url: `${collectionUrl}/${id}`, method: 'PATCH', data }
    : { url: collectionUrl, method: 'POST', data };
}
