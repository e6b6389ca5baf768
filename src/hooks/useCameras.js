import { cameraApi } from '../services/cameraApi';
import useCachedQuery from './useCachedQuery';

const NO_CAMERAS = [];
const FRESH_LIST_SECONDS = 3600;

export default function useCameras() {
  const query = useCachedQuery(cameraApi.endpoints.listCameras, undefined, {
    refetchOnMountOrArgChange: FRESH_LIST_SECONDS,
  });
  return { query, cameras: query.data?.items ?? NO_CAMERAS };
}
