import { fuelApi } from '../services/fuelApi';
import useCachedQuery from './useCachedQuery';

export default function useStationDetail(stationId) {
  return useCachedQuery(fuelApi.endpoints.getFuelStation, stationId);
}
