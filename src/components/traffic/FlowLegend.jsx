import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import { FLOW_APPEARANCES } from '../../utils/trafficFlow';
import ThemedText from '../common/ThemedText';

export default function FlowLegend() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {Object.entries(FLOW_APPEARANCES).map(([level, { color, width, isDashed }]) => {
        const strokeStyle = [styles.stroke, { height: width, backgroundColor: colors[color] }];
        return (
          <View key={level} style={styles.entry}>
            <View style={styles.line}>
              <View style={strokeStyle} />
              {isDashed && <View style={strokeStyle} />}
            </View>
            <ThemedText variant="tag" color="onSurfaceVariant">
              {t(`traffic.flow.${level}`)}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { width: 20, flexDirection: 'row', gap: 3 },
  stroke: { flex: 1, borderRadius: RADIUS.pill },
});
