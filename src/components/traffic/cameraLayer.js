import CameraMarkers from './CameraMarkers';
import CameraSheet from './CameraSheet';

export const CAMERA_LAYER = {
  id: 'cameras',
  icon: 'cctv',
  initialFilters: {},
  Markers: CameraMarkers,
  Sheet: CameraSheet,
};
