import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import ThemedText from '../common/ThemedText';
import ChoiceChips from '../form/ChoiceChips';

/** `values` are the choices, and `getLabel(value)` names one. */
export default function SettingChoice({ label, values, getLabel, value, onChange }) {
  const options = values.map(choice => ({ value: choice, label: getLabel(choice) }));
  return (
    <View style={styles.setting}>
      <ThemedText variant="rowTitle">{label}</ThemedText>
      <ChoiceChips label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, gap: SPACING.xs },
});
