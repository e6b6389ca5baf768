import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { syncFavourites } from '../../services/favouriteApi';
import { selectIsAppActive, selectIsOnline } from '../../store/slices/deviceSlice';
import { selectFavouriteChangeCount } from '../../store/slices/favouritesSlice';
import { selectAccountEmail } from '../../store/slices/sessionSlice';

/** Syncs the favourites after sign-in, a change, a reconnect and a return to the foreground. */
export default function FavouriteSync() {
  const dispatch = useDispatch();
  const accountEmail = useSelector(selectAccountEmail);
  const changeCount = useSelector(selectFavouriteChangeCount);
  const isOnline = useSelector(selectIsOnline);
  const isAppActive = useSelector(selectIsAppActive);
  const lastSyncRef = useRef(Promise.resolve());

  useEffect(() => {
    let isSuperseded = false;
    if (accountEmail && isOnline && isAppActive) {
      // One at a time, so that a removal cannot overtake the addition before it.
      lastSyncRef.current = lastSyncRef.current.then(() => isSuperseded || dispatch(syncFavourites()));
    }
    return () => {
      isSuperseded = true;
    };
  }, [dispatch, accountEmail, changeCount, isOnline, isAppActive]);

  return null;
}
