import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import IconTile from '../common/IconTile';
import ThemedText from '../common/ThemedText';

export default function FormIntro({ icon, tone, title, text }) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <ThemedText role="heading" variant="headline" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="onSurfaceVariant" isCentered>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
