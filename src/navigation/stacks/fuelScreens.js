import FuelStationScreen from '../../screens/Fuel/FuelStationScreen';
import PriceReportFormScreen from '../../screens/Fuel/PriceReportFormScreen';
import PriceReportSentScreen from '../../screens/Fuel/PriceReportSentScreen';
import PriceReportsScreen from '../../screens/Fuel/PriceReportsScreen';
import ReporterRegistrationScreen from '../../screens/Fuel/ReporterRegistrationScreen';

export const FUEL_SCREENS = [
  { name: 'FuelStation', getComponent: () => FuelStationScreen, path: 'station/:stationId' },
  { name: 'PriceReportForm', getComponent: () => PriceReportFormScreen },
  { name: 'PriceReportSent', getComponent: () => PriceReportSentScreen },
  { name: 'PriceReports', getComponent: () => PriceReportsScreen, path: 'price-reports' },
  { name: 'ReporterRegistration', getComponent: () => ReporterRegistrationScreen, path: 'reporter' },
];
