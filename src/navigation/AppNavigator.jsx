import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';
import LiveCaseUpdates from '../components/breakdown/LiveCaseUpdates';
import FavouriteSync from '../components/favourites/FavouriteSync';
import PartnerAlertSync from '../components/partners/PartnerAlertSync';
import useProfile from '../hooks/useProfile';
import useRemoteConfig from '../hooks/useRemoteConfig';
import useOwnVehicles from '../hooks/useOwnVehicles';
import SlidingTabBar from './SlidingTabBar';
import TabStack from './stacks/TabStack';
import { TABS } from './tabs';
import useDeepLinks from './useDeepLinks';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };

const renderTabBar = tabBarProps => <SlidingTabBar {...tabBarProps} />;

/** Loads what a call for help needs at every start, so that it is stored before the signal is gone. */
function EssentialDataLoader() {
  useRemoteConfig();
  useProfile();
  useOwnVehicles();
  return null;
}

export default function AppNavigator() {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const launch = useDeepLinks(navigationRef);
  if (!launch) {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      initialState={launch.initialState}
      documentTitle={DOCUMENT_TITLE}
    >
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS} backBehavior="history">
        {TABS.map(tab => (
          <Tabs.Screen key={tab.name} name={tab.name}>
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <EssentialDataLoader />
      <LiveCaseUpdates />
      <FavouriteSync />
      <PartnerAlertSync />
    </NavigationContainer>
  );
}
