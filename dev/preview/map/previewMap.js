import MapMarker from './PreviewMapMarker';
import MapView from './PreviewMapView';
import { MapCircle, MapPolygon, MapPolyline } from './previewShapes';

export const PREVIEW_MAP_COMPONENTS = { MapView, MapMarker, MapPolyline, MapPolygon, MapCircle };
