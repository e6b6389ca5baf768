import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import ThemedText from '../common/ThemedText';
import { FILL_ALPHA, PARKING_APPEARANCES } from './parkingAppearances';

const LEGEND_KINDS = ['fee', 'disc', 'residentsOnly'];

export default function ZoneLegend() {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  return (
    <View style={[styles.legend, shadows.card, { backgroundColor: colors.surface }]}>
      {LEGEND_KINDS.map(kind => {
        const color = colors[PARKING_APPEARANCES[kind].mapColor];
        const swatchStyle =
          kind === 'residentsOnly'
            ? [styles.line, { backgroundColor: color }]
            : [styles.area, { backgroundColor: color + FILL_ALPHA.strong, borderColor: color }];
        return (
          <View key={kind} style={styles.entry}>
            <View style={swatchStyle} />
            <ThemedText variant="tag">{t(`parking.legend.${kind}`)}</ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.page,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  area: { width: 14, height: 14, borderRadius: 4, borderWidth: 1.5 },
  line: { width: 16, height: 5, borderRadius: RADIUS.pill },
});
