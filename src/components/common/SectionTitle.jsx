import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import ThemedText from './ThemedText';

export default function SectionTitle({ children }) {
  return (
    <ThemedText role="heading" variant="section" style={styles.title}>
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs },
});
