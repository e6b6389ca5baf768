import { useEffect, useEffectEvent } from 'react';
import { MINUTE_MS } from '../config/constants';
import { parkingApi } from '../services/parkingApi';
import { isAnswerValid } from '../utils/parkingAnswer';
import useCachedQuery from './useCachedQuery';
import useNow from './useNow';

const EXPIRY_CHECK_INTERVAL_MS = 5000;
const PIN_ACCURACY_METERS = 10;

/** The cached query for the parking rule at `position`. An answer for another position or an earlier rule is dropped. */
export default function useParkingAnswer(position) {
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const params = position && {
    lat: Number(position.lat.toFixed(5)),
    lng: Number(position.lng.toFixed(5)),
    accuracyMeters: Math.ceil(position.accuracyMeters ?? PIN_ACCURACY_METERS),
  };
  const query = useCachedQuery(parkingApi.endpoints.getParkingAnswer, params, {
    cacheKey: 'parking-answer',
    skip: !position,
    pollingInterval: MINUTE_MS,
    refetchOnMountOrArgChange: true,
  });
  const isDropped = query.data !== undefined && !isAnswerValid(query.data, { position, nowMs });
  const refetchAnswer = useEffectEvent(() => query.refetch());

  useEffect(() => {
    if (isDropped) {
      refetchAnswer();
    }
  }, [isDropped]);

  return isDropped ? { ...query, data: undefined } : query;
}
