import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'react-native-paper';

/** A decorative Material icon. `color` is a colour role of the theme. */
export default function ThemedIcon({ name, size = 24, color = 'primary' }) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
