import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme';
import ThemedText from '../common/ThemedText';

/** The band carries no country letter, because members also own foreign cars. */
export default function LicensePlate({ plate }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.plate, { backgroundColor: colors.white, borderColor: colors.outline }]}>
      <View style={[styles.band, { backgroundColor: colors.roadSign }]}>
        <View style={[styles.ring, { borderColor: colors.assistance }]} />
      </View>
      <View style={[styles.field, { borderColor: colors.plateStripe }]}>
        <ThemedText variant="secondary" color="black" isBold>
          {plate}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { flexDirection: 'row', flexShrink: 1, borderRadius: 4, borderWidth: 1, overflow: 'hidden' },
  band: { width: 12, alignItems: 'center', paddingTop: SPACING.xs },
  ring: { width: 7, height: 7, borderRadius: 4, borderWidth: 1 },
  field: { flexShrink: 1, paddingHorizontal: 6, borderTopWidth: 1.5, borderBottomWidth: 1.5 },
});
