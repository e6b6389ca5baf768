import { CHARGING_LAYER } from '../charging/chargingLayer';
import { FUEL_LAYER } from '../fuel/fuelLayer';
import { GARAGE_LAYER } from '../parking/garageLayer';
import { ZONE_LAYER } from '../parking/zoneLayer';
import { PARTNER_LAYER } from '../partners/partnerLayer';
import { CAMERA_LAYER } from '../traffic/cameraLayer';
import { TRAFFIC_LAYER } from '../traffic/trafficLayer';

/**
 * A layer is `{ id, icon, initialFilters, Filters, Markers, Sheet }`. `Filters` (optional) is drawn under the layer
 * switcher, `Markers` inside the map and `Sheet` inside the sheet. They read the map's state with `useMapLayer`.
 */
export const MAP_LAYERS = [
  FUEL_LAYER,
  CHARGING_LAYER,
  TRAFFIC_LAYER,
  CAMERA_LAYER,
  GARAGE_LAYER,
  ZONE_LAYER,
  PARTNER_LAYER,
];
