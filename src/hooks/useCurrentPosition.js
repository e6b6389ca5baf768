import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsAppActive } from '../store/slices/deviceSlice';
import { locateUser, requestLocationAccess, selectLocation } from '../store/slices/locationSlice';

/**
 * Takes a fix whenever the screen or the app comes to the front. It asks for the permission only in `requestAccess`.
 * Until that fix arrives, `position` may be an earlier one: check its `timestampMs` where age matters.
 */
export default function useCurrentPosition({ maximumAgeMs } = {}) {
  const dispatch = useDispatch();
  const location = useSelector(selectLocation);
  const isAppActive = useSelector(selectIsAppActive);
  const locate = useCallback(() => dispatch(locateUser({ maximumAgeMs })), [dispatch, maximumAgeMs]);
  const requestAccess = useCallback(
    () => dispatch(requestLocationAccess({ maximumAgeMs })),
    [dispatch, maximumAgeMs],
  );

  useFocusEffect(
    useCallback(() => {
      if (isAppActive) {
        locate();
      }
    }, [isAppActive, locate]),
  );

  return { ...location, locate, requestAccess };
}
