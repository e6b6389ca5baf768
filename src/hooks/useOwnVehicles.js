import { vehicleApi } from '../services/vehicleApi';
import useAccountQuery from './useAccountQuery';

/** The user's vehicles in `data.items`. They always stay on the device, because a breakdown request needs them. */
export default function useOwnVehicles() {
  return useAccountQuery(vehicleApi.endpoints.listVehicles, { isEssential: true });
}
