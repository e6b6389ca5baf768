import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isUnreachable } from '../api/apiError';
import { selectIsOnline } from '../store/slices/deviceSlice';
import { responseRemoved, responseStored, selectStoredResponse } from '../store/slices/responseCacheSlice';
import useSupersededRequestAbort from './useSupersededRequestAbort';

const GONE_STATUSES = [403, 404];

/**
 * An RTK Query hook whose last response is kept on the device and drawn before any request answers.
 *
 * @param options.cacheKey Defaults to the endpoint and its argument. Pass a key without the position or bounds to
 *   show the last response while the one for a new argument loads; the request for the old argument is then aborted.
 * @param options.isEssential Exempts the response from the size limit of the cache.
 * @param options.skip With `skip` there is no data. With `skipToken` as the argument, the stored response shows.
 */
export default function useCachedQuery(endpoint, argument, options = {}) {
  const {
    cacheKey = `${endpoint.name}(${JSON.stringify(argument) ?? ''})`,
    isEssential,
    ...queryOptions
  } = options;
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const stored = useSelector(state => (options.skip ? undefined : selectStoredResponse(state, cacheKey)));
  const query = endpoint.useQuery(argument, queryOptions);
  const isSkipped = options.skip || argument === skipToken;
  useSupersededRequestAbort(endpoint, options.cacheKey && !isSkipped ? argument : undefined);

  const { fulfilledTimeStamp } = query;
  const error = query.isError ? query.error : undefined;
  const isGone = GONE_STATUSES.includes(error?.status);
  const currentData = isSkipped ? undefined : query.currentData;

  useEffect(() => {
    if (isGone) {
      dispatch(responseRemoved(cacheKey));
    } else if (currentData !== undefined) {
      dispatch(responseStored({ cacheKey, data: currentData, loadedAtMs: fulfilledTimeStamp, isEssential }));
    }
  }, [dispatch, cacheKey, currentData, fulfilledTimeStamp, isEssential, isGone]);

  const data = isGone ? undefined : (currentData ?? stored?.data);
  return {
    data,
    error,
    loadedAtMs: currentData === undefined ? stored?.loadedAtMs : fulfilledTimeStamp,
    /** False while `data` comes from storage, possibly for another argument. */
    isCurrent: currentData !== undefined,
    isFetching: query.isFetching,
    isOffline: !isOnline || isUnreachable(error),
    refetch: () => (isSkipped ? undefined : query.refetch()),
  };
}
