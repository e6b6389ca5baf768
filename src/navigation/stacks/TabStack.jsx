import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DETAIL_SCREENS } from './detailScreens';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

export default function TabStack({ tab }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={tab.screenName} getComponent={tab.getComponent} />
      {DETAIL_SCREENS.map(({ name, getComponent }) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
