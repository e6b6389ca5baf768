import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../config/constants';
import { fuelApi } from '../services/fuelApi';
import { selectSettings } from '../store/slices/settingsSlice';
import { roundPosition } from '../utils/geometry';
import useCurrentPosition from './useCurrentPosition';
import useFocusedPolling from './useFocusedPolling';

/** The FuelDetour from the user's position, once it is known. It holds only here and now, so a failed refresh drops it. */
export default function useFuelDetour({ stationId, fuelType }) {
  const { position } = useCurrentPosition();
  const { litresPerFill, litresPer100Km } = useSelector(selectSettings);
  const { currentData, isError } = fuelApi.useGetFuelDetourQuery(
    position
      ? { stationId, ...roundPosition(position), fuel: fuelType, litresPerFill, litresPer100Km }
      : skipToken,
    useFocusedPolling(MINUTE_MS),
  );
  return { detour: isError ? undefined : currentData, litresPerFill };
}
