import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../config/constants';
import { fuelApi } from '../services/fuelApi';
import { selectSettings } from '../store/slices/settingsSlice';
import { getFuelMeasure } from '../utils/fuelPrice';
import { roundPosition } from '../utils/geometry';
import useCurrentPosition from './useCurrentPosition';
import useFocusedPolling from './useFocusedPolling';

/** The FuelDetour from the user's position, once it is known. It holds only here and now, so a failed refresh drops it. */
export default function useFuelDetour({ stationId, fuelType }) {
  const { position } = useCurrentPosition();
  const settings = useSelector(selectSettings);
  const { fillSettingName, consumptionSettingName } = getFuelMeasure(fuelType);
  const fillQuantity = settings[fillSettingName];
  // The API reads both parameters as kilograms for CNG.
  const quantities = { litresPerFill: fillQuantity, litresPer100Km: settings[consumptionSettingName] };
  const { currentData, isError } = fuelApi.useGetFuelDetourQuery(
    position ? { stationId, ...roundPosition(position), fuel: fuelType, ...quantities } : skipToken,
    useFocusedPolling(MINUTE_MS),
  );
  return { detour: isError ? undefined : currentData, fillQuantity };
}
