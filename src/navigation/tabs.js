import MeScreen from '../screens/Account/MeScreen';
import HelpHubScreen from '../screens/Help/HelpHubScreen';
import LayeredMapScreen from '../screens/Map/LayeredMapScreen';
import OverviewScreen from '../screens/Overview/OverviewScreen';
import RoutePlannerScreen from '../screens/Routes/RoutePlannerScreen';

export const TABS = [
  {
    name: 'OverviewTab',
    screenName: 'Overview',
    path: 'overview',
    icon: 'view-dashboard-outline',
    activeIcon: 'view-dashboard',
    getComponent: () => OverviewScreen,
  },
  {
    name: 'MapTab',
    screenName: 'Map',
    path: 'map/:layerId?',
    icon: 'map-outline',
    activeIcon: 'map',
    getComponent: () => LayeredMapScreen,
  },
  {
    name: 'HelpTab',
    screenName: 'Help',
    path: 'help',
    icon: 'lifebuoy',
    activeIcon: 'lifebuoy',
    getComponent: () => HelpHubScreen,
  },
  {
    name: 'RoutesTab',
    screenName: 'Routes',
    path: 'routes',
    icon: 'directions',
    activeIcon: 'directions',
    getComponent: () => RoutePlannerScreen,
  },
  {
    name: 'MeTab',
    screenName: 'Me',
    path: 'me',
    icon: 'account-outline',
    activeIcon: 'account',
    getComponent: () => MeScreen,
  },
];
