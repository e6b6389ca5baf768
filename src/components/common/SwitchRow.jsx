import ListRow from './ListRow';
import ToggleIndicator from './ToggleIndicator';

export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<ToggleIndicator isOn={value} />}
      {...rowProps}
    />
  );
}
