import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useTheme } from 'react-native-paper';

export default function ScreenStatusBar({ isOverHeader }) {
  const { dark } = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar barStyle={dark || isOverHeader ? 'light-content' : 'dark-content'} /> : null;
}
