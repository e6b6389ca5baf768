import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectLocation } from '../store/slices/locationSlice';
import { getCountryCode } from '../utils/country';

/** The ISO code of the country at the current position, or null without one. */
export default function useCurrentCountry() {
  const position = useSelector(state => selectLocation(state).position);
  return useMemo(() => position && getCountryCode(position), [position]);
}
