import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TEXT_STYLES } from '../../config/theme';

/** `variant` is a key of TEXT_STYLES and `color` a colour role of the theme. */
export default function ThemedText({
  variant = 'body',
  color = 'onSurface',
  isBold,
  isCentered,
  style,
  ...textProps
}) {
  const { colors, fonts } = useTheme();
  const textStyle = {
    ...TEXT_STYLES[variant],
    fontFamily: fonts.default.fontFamily,
    color: colors[color],
    ...(isBold && { fontWeight: '700' }),
    ...(isCentered && { textAlign: 'center' }),
  };
  return <Text style={[textStyle, style]} {...textProps} />;
}
