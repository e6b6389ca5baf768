import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import { getReadableTextColor } from '../../utils/colorContrast';
import ThemedText from '../common/ThemedText';

/** The name of a line on its own colour. `service` is a transit leg or a departure. */
export default function LineBadge({ service: { line, vehicle, color } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = color ?? colors.roadSign;
  return (
    <View
      role="img"
      aria-label={`${t(`routes.vehicles.${vehicle}`)} ${line}`}
      style={[styles.badge, { backgroundColor }]}
    >
      <ThemedText variant="secondary" color={getReadableTextColor(backgroundColor)} isBold isCentered>
        {line}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 32, maxWidth: 140, borderRadius: RADIUS.tag, paddingHorizontal: 7, paddingVertical: 2 },
});
