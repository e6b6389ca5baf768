import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { fuelApi } from '../services/fuelApi';
import { selectSettings } from '../store/slices/settingsSlice';
import { roundPosition } from '../utils/geometry';
import useCurrentPosition from './useCurrentPosition';

/** The FuelDetour from the user's position, once it is known. It is not stored: it holds only here and now. */
export default function useFuelDetour({ stationId, fuelType }) {
  const { position } = useCurrentPosition();
  const { litresPerFill, litresPer100Km } = useSelector(selectSettings);
  const { currentData } = fuelApi.useGetFuelDetourQuery(
    position
      ? { stationId, ...roundPosition(position), fuel: fuelType, litresPerFill, litresPer100Km }
      : skipToken,
  );
  return { detour: currentData, litresPerFill };
}
