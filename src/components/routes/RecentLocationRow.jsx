import ListRow from '../common/ListRow';

export default function RecentLocationRow({ location, onSelect }) {
  return (
    <ListRow
      icon="history"
      tone="neutral"
      title={location.label}
      trailing={null}
      onPress={() => onSelect(location)}
    />
  );
}
