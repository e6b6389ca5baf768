import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import ListRow from '../common/ListRow';
import ThemedIcon from '../common/ThemedIcon';

/**
 * Shows the value of a text field as a row, and the field itself after a tap, after an error, or when a required
 * value is missing. `children({ autoFocus })` draws the field.
 */
export default function FieldRow({
  control,
  name,
  icon,
  label,
  emptyTitle,
  emptyHint,
  isRequired,
  children,
}) {
  const value = useWatch({ control, name });
  const { errors } = useFormState({ control, name });
  const [openReason, setOpenReason] = useState(null);
  if (openReason === null && (errors[name] || (isRequired && !value))) {
    setOpenReason('validation');
  }

  if (openReason !== null) {
    return <View style={styles.field}>{children({ autoFocus: openReason === 'tap' })}</View>;
  }
  return (
    <ListRow
      icon={icon}
      title={value || emptyTitle}
      subtitle={value ? label : emptyHint}
      trailing={<ThemedIcon name={value ? 'pencil' : 'plus'} size={22} color="onSurfaceVariant" />}
      onPress={() => setOpenReason('tap')}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING.md },
});
