import { useController } from 'react-hook-form';
import { View } from 'react-native';
import ThemedText from '../common/ThemedText';
import ChoiceChips from './ChoiceChips';
import FieldMessage from './FieldMessage';

export default function ChoiceField({ control, name, label, options, hint }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <ThemedText variant="label">{label}</ThemedText>
      <ChoiceChips label={label} options={options} value={field.value} onChange={field.onChange} />
      <FieldMessage error={fieldState.error} hint={hint} />
    </View>
  );
}
