import { createNativeStackNavigator } from '@react-navigation/native-stack';
import RenderErrorBoundary from '../../components/layout/RenderErrorBoundary';
import { DETAIL_SCREENS } from './detailScreens';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

/** A screen that throws leaves the tabs, the other screens and the live updates running. */
const renderScreenLayout = ({ children, navigation }) => (
  <RenderErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
    {children}
  </RenderErrorBoundary>
);

export default function TabStack({ tab }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name={tab.screenName} getComponent={tab.getComponent} />
      {DETAIL_SCREENS.map(({ name, getComponent }) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
