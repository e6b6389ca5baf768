import useMapLayer from '../../hooks/useMapLayer';
import TrafficTypeChips from './TrafficTypeChips';

export default function TrafficFilters() {
  const { filters, setFilters } = useMapLayer();
  return <TrafficTypeChips type={filters.type} onChange={type => setFilters({ type })} />;
}
