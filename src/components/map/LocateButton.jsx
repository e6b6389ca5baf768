import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useSnackbar from '../../hooks/useSnackbar';
import { locateUser, requestLocationAccess, selectLocation } from '../../store/slices/locationSlice';
import IconAction from '../common/IconAction';

// A cached fix from a minute ago is two kilometres behind on a motorway.
const FRESH_FIX_OPTIONS = { maximumAgeMs: 0 };

/** Takes a new fix, asking for the permission where needed, and passes it to `onLocated`. */
export default function LocateButton({ onLocated, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const isGranted = useSelector(state => selectLocation(state).permission === 'granted');
  const [isLocating, setIsLocating] = useState(false);

  async function handlePress() {
    setIsLocating(true);
    const position = await dispatch(
      isGranted ? locateUser(FRESH_FIX_OPTIONS) : requestLocationAccess(FRESH_FIX_OPTIONS),
    );
    setIsLocating(false);
    if (position) {
      onLocated(position);
    } else {
      showSnackbar(t('common.location.failedText'));
    }
  }

  return (
    <IconAction
      icon={isGranted && !isLocating ? 'crosshairs-gps' : 'crosshairs'}
      label={t('map.locate')}
      isFloating
      aria-busy={isLocating}
      disabled={isLocating}
      onPress={handlePress}
      style={style}
    />
  );
}
