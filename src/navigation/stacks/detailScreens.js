import PinPickerScreen from '../../screens/Map/PinPickerScreen';
import { ACCOUNT_SCREENS } from './accountScreens';
import { BREAKDOWN_SCREENS } from './breakdownScreens';
import { CHARGING_SCREENS } from './chargingScreens';
import { FUEL_SCREENS } from './fuelScreens';
import { HELP_SCREENS } from './helpScreens';
import { PARKING_SCREENS } from './parkingScreens';
import { PARTNER_SCREENS } from './partnerScreens';
import { ROUTE_SCREENS } from './routeScreens';
import { TRAFFIC_SCREENS } from './trafficScreens';

/**
 * Every tab's stack holds all of these, so a screen opens in the tab that the user is in and Back returns there.
 * An entry is `{ name, getComponent, path }`; `getComponent` defers loading, and `path` gives it a deep link.
 */
export const DETAIL_SCREENS = [
  { name: 'PinPicker', getComponent: () => PinPickerScreen },
  ...ACCOUNT_SCREENS,
  ...BREAKDOWN_SCREENS,
  ...CHARGING_SCREENS,
  ...FUEL_SCREENS,
  ...HELP_SCREENS,
  ...PARKING_SCREENS,
  ...PARTNER_SCREENS,
  ...ROUTE_SCREENS,
  ...TRAFFIC_SCREENS,
];
