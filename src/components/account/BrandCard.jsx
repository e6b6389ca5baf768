import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import ChicoryLogo from '../common/ChicoryLogo';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';

/** The club's navy card with its name and flower. `tag` sits in the top corner and `children` at the bottom. */
export default function BrandCard({ tag, children, ...cardProps }) {
  const { colors } = useTheme();
  return (
    <SurfaceCard style={[styles.card, { backgroundColor: colors.header }]} {...cardProps}>
      <View style={styles.flower}>
        <ChicoryLogo size={200} color="headerDecoration" />
      </View>
      <View style={styles.heading}>
        <ThemedText variant="screenTitle" color="onHeader">
          Wegwart
        </ThemedText>
        {tag}
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 186, padding: 20, gap: SPACING.xl, justifyContent: 'space-between', overflow: 'hidden' },
  flower: { position: 'absolute', right: -36, bottom: -44 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
