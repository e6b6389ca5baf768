import { baseApi } from '../api/baseApi';
import {
  favouritesSynced,
  selectFavouriteChangeCount,
  selectFavouriteEntries,
} from '../store/slices/favouritesSlice';
import { selectAccountEmail } from '../store/slices/sessionSlice';
import { extractTarget, listTargetsWithinLimit } from '../utils/favourites';

/** @typedef {import('../api/schema').components['schemas']['FavouriteSummary']} FavouriteSummary */

export const favouriteApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    listFavouriteSummaries: builder.query({
      query: targets => ({ url: '/favourites/summaries', method: 'POST', data: { targets } }),
    }),
    exchangeFavourites: builder.mutation({
      query: data =>
        data.added.length + data.removed.length > 0
          ? { url: '/me/favourites', method: 'PATCH', data }
          : '/me/favourites',
    }),
  }),
});

function sendChanges(dispatch, changes) {
  return dispatch(favouriteApi.endpoints.exchangeFavourites.initiate(changes, { track: false }));
}

async function sendChangesWithinLimit(dispatch, { added, removed }) {
  const result = await sendChanges(dispatch, { added: [], removed });
  return result.data
    ? sendChanges(dispatch, { added: listTargetsWithinLimit(added, result.data.items), removed: [] })
    : result;
}

/**
 * Sends the pending changes and adopts the account's list. After a failure they stay pending for the next call.
 * Additions beyond the account's limit are dropped, and `onLimitExceeded` is called.
 */
export function syncFavourites({ onLimitExceeded }) {
  return async (dispatch, getState) => {
    const state = getState();
    const accountEmail = selectAccountEmail(state);
    if (!accountEmail) {
      return;
    }
    const listTargets = pendingChange =>
      selectFavouriteEntries(state)
        .filter(entry => entry.pendingChange === pendingChange)
        .map(extractTarget);
    const changes = { added: listTargets('added'), removed: listTargets('removed') };
    const result = await sendChanges(dispatch, changes);
    const isLimitExceeded = result.error?.code === 'too_many_favourites';
    const { data } = isLimitExceeded ? await sendChangesWithinLimit(dispatch, changes) : result;
    if (!data || selectAccountEmail(getState()) !== accountEmail) {
      return;
    }
    dispatch(favouritesSynced({ items: data.items, syncedChangeCount: selectFavouriteChangeCount(state) }));
    if (isLimitExceeded) {
      onLimitExceeded();
    }
  };
}
