import { View } from 'react-native';

/** A test picks with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
export default function FakeDateTimePicker({ onConfirm, onDismiss }) {
  return <View testID="date-time-picker" onConfirm={onConfirm} onDismiss={onDismiss} />;
}
