import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import ThemedText from '../common/ThemedText';

export default function RoadSign({ roadRef }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.sign, { backgroundColor: colors.roadSign }]}>
      <ThemedText variant="secondary" color="white" isBold>
        {roadRef}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { flexShrink: 1, borderRadius: RADIUS.tag - 2, paddingHorizontal: 6, paddingVertical: 1 },
});
