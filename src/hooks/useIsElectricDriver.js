import { useSelector } from 'react-redux';
import { selectSettings } from '../store/slices/settingsSlice';
import { isElectricDriver } from '../utils/overview';
import useOwnVehicles from './useOwnVehicles';

export default function useIsElectricDriver() {
  const { preferredFuel } = useSelector(selectSettings);
  return isElectricDriver({ preferredFuel, vehicles: useOwnVehicles().data?.items ?? [] });
}
