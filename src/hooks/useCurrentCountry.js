import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectLocation } from '../store/slices/locationSlice';
import { findCurrentCountryCode } from '../utils/country';

/** The ISO code of the country that the user is in, or null where that is unknown. */
export default function useCurrentCountry() {
  const position = useSelector(state => selectLocation(state).position);
  const lastKnownPosition = useSelector(state => selectLocation(state).lastKnownPosition);
  return useMemo(
    () => findCurrentCountryCode({ position, lastKnownPosition }, Date.now()),
    [position, lastKnownPosition],
  );
}
