import { remoteConfigApi } from '../services/remoteConfigApi';
import { REMOTE_CONFIG_CACHE_KEY } from '../store/slices/responseCacheSlice';
import useCachedQuery from './useCachedQuery';
import usePlatform from './usePlatform';

const FRESH_CONFIG_SECONDS = 3600;

/** The club's contact details. What the server has not set, or not sent yet, comes from the build; else it is null. */
export default function useRemoteConfig() {
  const { buildConfig } = usePlatform();
  const { data } = useCachedQuery(remoteConfigApi.endpoints.getRemoteConfig, undefined, {
    cacheKey: REMOTE_CONFIG_CACHE_KEY,
    isEssential: true,
    refetchOnMountOrArgChange: FRESH_CONFIG_SECONDS,
  });
  return Object.fromEntries(
    Object.entries(buildConfig).map(([name, value]) => [name, data?.[name] ?? value]),
  );
}
