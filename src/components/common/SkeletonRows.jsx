import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../config/theme';
import RowGroup from './RowGroup';

/** The loading state of a list. `isPlain` omits the card. */
export default function SkeletonRows({ rowCount = 3, isPlain }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.outlineVariant };
  const Container = isPlain ? View : RowGroup;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Container>
        {Array.from({ length: rowCount }, (unused, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </View>
          </View>
        ))}
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  tile: { width: 44, height: 44, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: SPACING.sm },
  title: { width: '70%', height: 14, borderRadius: RADIUS.pill },
  subtitle: { width: '45%', height: 10, borderRadius: RADIUS.pill },
});
