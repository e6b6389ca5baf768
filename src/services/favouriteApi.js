import { baseApi } from '../api/baseApi';
import {
  favouritesSynced,
  selectFavouriteChangeCount,
  selectFavouriteEntries,
} from '../store/slices/favouritesSlice';
import { selectAccountEmail } from '../store/slices/sessionSlice';
import { extractTarget } from '../utils/favourites';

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

/** Sends the pending changes and adopts the account's list. After a failure they stay pending for the next call. */
export function syncFavourites() {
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
    const { data } = await dispatch(
      favouriteApi.endpoints.exchangeFavourites.initiate(changes, { track: false }),
    );
    if (data && selectAccountEmail(getState()) === accountEmail) {
      dispatch(favouritesSynced({ items: data.items, syncedChangeCount: selectFavouriteChangeCount(state) }));
    }
  };
}
