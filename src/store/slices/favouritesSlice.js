import { createSelector, createSlice } from '@reduxjs/toolkit';
import { extractTarget, isSameTarget } from '../../utils/favourites';
import { sessionEnded } from './sessionSlice';

/**
 * An entry is `{ targetType, targetId, name, pendingChange, changeNumber }`. `pendingChange` is `added` or `removed`
 * until the server has it, so a guest's entries stay `added` and reach the account with the first sync.
 */
const initialState = { entries: [], changeCount: 0 };

function removeEntry(state, target) {
  state.entries = state.entries.filter(entry => !isSameTarget(entry, target));
}

function recordChange(state, { name = null, ...target }, pendingChange) {
  removeEntry(state, target);
  state.changeCount += 1;
  state.entries.push({ ...extractTarget(target), name, pendingChange, changeNumber: state.changeCount });
}

const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteAdded: (state, { payload }) => recordChange(state, payload, 'added'),
    favouriteRemoved: (state, { payload }) => recordChange(state, payload, 'removed'),
    /** A guest's removal leaves no trace, so that it cannot remove a favourite of the account at sign-in. */
    guestFavouriteRemoved: (state, { payload }) => removeEntry(state, payload),
    /** `items` is the server's list after the changes up to `syncedChangeCount`. Later changes stay pending. */
    favouritesSynced(state, { payload: { items, syncedChangeCount } }) {
      const laterChanges = state.entries.filter(entry => entry.changeNumber > syncedChangeCount);
      const savedEntries = items
        .filter(item => !laterChanges.some(entry => isSameTarget(entry, item)))
        .map(item => ({
          ...extractTarget(item),
          name: state.entries.find(entry => isSameTarget(entry, item))?.name ?? null,
          pendingChange: null,
          changeNumber: 0,
        }));
      state.entries = [...savedEntries, ...laterChanges];
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.entries = [];
    }),
  selectors: {
    selectFavouriteEntries: state => state.entries,
    selectFavouriteChangeCount: state => state.changeCount,
  },
});

export const { favouriteAdded, favouriteRemoved, guestFavouriteRemoved, favouritesSynced } =
  favouritesSlice.actions;
export const { selectFavouriteEntries, selectFavouriteChangeCount } = favouritesSlice.selectors;

/** `{ targetType, targetId, name }`, oldest first. `name` is null for a favourite from another device. */
export const selectFavourites = createSelector(selectFavouriteEntries, entries =>
  entries
    .filter(entry => entry.pendingChange !== 'removed')
    .map(entry => ({ ...extractTarget(entry), name: entry.name })),
);

export default favouritesSlice;
