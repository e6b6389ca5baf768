import LocationSearchScreen from '../../screens/Routes/LocationSearchScreen';

export const ROUTE_SCREENS = [{ name: 'LocationSearch', getComponent: () => LocationSearchScreen }];
