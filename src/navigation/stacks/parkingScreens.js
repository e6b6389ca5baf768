import GarageDetailScreen from '../../screens/Parking/GarageDetailScreen';
import ParkingCheckScreen from '../../screens/Parking/ParkingCheckScreen';
import ZoneDetailScreen from '../../screens/Parking/ZoneDetailScreen';

export const PARKING_SCREENS = [
  { name: 'GarageDetail', getComponent: () => GarageDetailScreen, path: 'garage/:garageId' },
  { name: 'ZoneDetail', getComponent: () => ZoneDetailScreen, path: 'zone/:zoneId' },
  { name: 'ParkingCheck', getComponent: () => ParkingCheckScreen, path: 'parking' },
];
