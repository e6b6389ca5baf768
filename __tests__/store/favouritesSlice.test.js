import favouritesSlice, {
  favouriteAdded,
  favouriteRemoved,
  favouritesSynced,
  guestFavouriteRemoved,
  selectFavourites,
} from '../../src/store/slices/favouritesSlice';
import { sessionEnded } from '../../src/store/slices/sessionSlice';

const STATION = { targetType: 'station', targetId: '1' };
const GARAGE = { targetType: 'garage', targetId: '1' };

const reduceActions = actions => actions.reduce(favouritesSlice.reducer, undefined);
const listFavouritesAfter = actions => selectFavourites({ favourites: reduceActions(actions) });

it("adopts the account's list and keeps the names known here", () => {
  const favourites = listFavouritesAfter([
    favouriteAdded({ ...STATION, name: 'Donau Tank' }),
    favouritesSynced({ items: [GARAGE, STATION], syncedChangeCount: 1 }),
  ]);

  expect(favourites).toEqual([
    { ...GARAGE, name: null },
    { ...STATION, name: 'Donau Tank' },
  ]);
});

it('keeps changes that were made while a sync was under way', () => {
  const favourites = listFavouritesAfter([
    favouriteAdded(STATION),
    favouriteRemoved(STATION),
    favouriteAdded(GARAGE),
    favouritesSynced({ items: [STATION], syncedChangeCount: 1 }),
  ]);

  expect(favourites).toMatchObject([GARAGE]);
});

it('drops a favourite that another device removed', () => {
  const favourites = listFavouritesAfter([
    favouritesSynced({ items: [STATION], syncedChangeCount: 0 }),
    favouritesSynced({ items: [], syncedChangeCount: 0 }),
  ]);

  expect(favourites).toEqual([]);
});

it("leaves no pending change after a guest's removal", () => {
  expect(reduceActions([favouriteAdded(STATION), guestFavouriteRemoved(STATION)]).entries).toEqual([]);
});

it('is cleared when the session ends', () => {
  expect(listFavouritesAfter([favouriteAdded(STATION), sessionEnded({ isVoluntary: true })])).toEqual([]);
});
