import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useSnackbar from '../../hooks/useSnackbar';
import { syncFavourites } from '../../services/favouriteApi';
import { selectIsAppActive, selectIsOnline } from '../../store/slices/deviceSlice';
import { selectFavouriteChangeCount } from '../../store/slices/favouritesSlice';
import { selectAccountEmail } from '../../store/slices/sessionSlice';
import { MAX_FAVOURITE_COUNT } from '../../utils/favourites';

/** Syncs the favourites after sign-in, a change, a reconnect and a return to the foreground. */
export default function FavouriteSync() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const accountEmail = useSelector(selectAccountEmail);
  const changeCount = useSelector(selectFavouriteChangeCount);
  const isOnline = useSelector(selectIsOnline);
  const isAppActive = useSelector(selectIsAppActive);
  const lastSyncRef = useRef(Promise.resolve());

  const startSync = useEffectEvent(() => {
    const message = t('account.favourites.limitExceeded', { max: MAX_FAVOURITE_COUNT });
    return dispatch(syncFavourites({ onLimitExceeded: () => showSnackbar(message) }));
  });

  useEffect(() => {
    let isSuperseded = false;
    if (accountEmail && isOnline && isAppActive) {
      // One at a time, so that a removal cannot overtake the addition before it.
      lastSyncRef.current = lastSyncRef.current.then(() => isSuperseded || startSync());
    }
    return () => {
      isSuperseded = true;
    };
  }, [accountEmail, changeCount, isOnline, isAppActive]);

  return null;
}
