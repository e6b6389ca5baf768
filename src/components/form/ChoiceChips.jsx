import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import FilterChip from '../common/FilterChip';

/** One choice among `options` `{ value, label, disabled }`, as chips that wrap. */
export default function ChoiceChips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <FilterChip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
