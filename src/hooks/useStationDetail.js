import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '../config/constants';
import { fuelApi } from '../services/fuelApi';
import useCachedQuery from './useCachedQuery';

/** Polls while its screen is in front, because prices and the opening state change. */
export default function useStationDetail(stationId) {
  return useCachedQuery(fuelApi.endpoints.getFuelStation, stationId, {
    pollingInterval: useIsFocused() ? MINUTE_MS : 0,
    skipPollingIfUnfocused: true,
  });
}
