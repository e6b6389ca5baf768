import { MINUTE_MS } from '../config/constants';
import { fuelApi } from '../services/fuelApi';
import useCachedQuery from './useCachedQuery';
import useFocusedPolling from './useFocusedPolling';

/** Polls while its screen is in front, because prices and the opening state change. */
export default function useStationDetail(stationId) {
  return useCachedQuery(fuelApi.endpoints.getFuelStation, stationId, useFocusedPolling(MINUTE_MS));
}
