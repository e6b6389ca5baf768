import DeparturesScreen from '../../screens/Routes/DeparturesScreen';
import LocationSearchScreen from '../../screens/Routes/LocationSearchScreen';
import RouteDetailScreen from '../../screens/Routes/RouteDetailScreen';
import SavedRouteScreen from '../../screens/Routes/SavedRouteScreen';
import SavedRoutesScreen from '../../screens/Routes/SavedRoutesScreen';

export const ROUTE_SCREENS = [
  { name: 'Departures', getComponent: () => DeparturesScreen, path: 'departures' },
  { name: 'LocationSearch', getComponent: () => LocationSearchScreen },
  { name: 'RouteDetail', getComponent: () => RouteDetailScreen },
  { name: 'SavedRoute', getComponent: () => SavedRouteScreen, path: 'saved-route/:routeId' },
  { name: 'SavedRoutes', getComponent: () => SavedRoutesScreen, path: 'saved-routes' },
];
