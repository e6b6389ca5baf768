import ChargingPointScreen from '../../screens/Charging/ChargingPointScreen';

export const CHARGING_SCREENS = [
  { name: 'ChargerDetail', getComponent: () => ChargingPointScreen, path: 'charger/:chargerId' },
];
