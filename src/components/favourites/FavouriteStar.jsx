import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import usePlatform from '../../hooks/usePlatform';
import useSnackbar from '../../hooks/useSnackbar';
import {
  favouriteAdded,
  favouriteRemoved,
  guestFavouriteRemoved,
  selectFavourites,
} from '../../store/slices/favouritesSlice';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { isSameTarget, MAX_FAVOURITE_COUNT } from '../../utils/favourites';
import IconAction from '../common/IconAction';

/** Toggles a favourite at once, also for guests and offline. `name` labels it until its summary has loaded. */
export default function FavouriteStar({ targetType, targetId, name, isFloating }) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const isSignedIn = useSelector(selectIsSignedIn);
  const favourites = useSelector(selectFavourites);
  const favourite = { targetType, targetId, name };
  const isFavourite = favourites.some(other => isSameTarget(other, favourite));

  function toggleFavourite() {
    if (isFavourite) {
      dispatch(isSignedIn ? favouriteRemoved(favourite) : guestFavouriteRemoved(favourite));
    } else if (favourites.length >= MAX_FAVOURITE_COUNT) {
      showSnackbar(t('account.favourites.limit', { max: MAX_FAVOURITE_COUNT }));
    } else {
      dispatch(favouriteAdded(favourite));
      haptics.confirm();
    }
  }

  return (
    <IconAction
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'assistance' : 'primary'}
      label={t(isFavourite ? 'account.favourites.remove' : 'account.favourites.add')}
      isFloating={isFloating}
      onPress={toggleFavourite}
    />
  );
}
