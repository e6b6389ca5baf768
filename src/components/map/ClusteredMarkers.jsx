import { useMemo } from 'react';
import useMapLayer from '../../hooks/useMapLayer';
import { createClusterIndex, listMarkerEntries } from '../../utils/clustering';
import ClusterMarker from './ClusterMarker';

/**
 * Draws `items` `{ id, lat, lng }`, a memoized array, as clusters and markers. The selected item is never clustered.
 * `Marker` is a memoized component that receives `{ item, isSelected, onSelect }`.
 */
export default function ClusteredMarkers({ items, Marker }) {
  const { viewport, selectedId, selectItem, moveTo } = useMapLayer();
  const clusterIndex = useMemo(() => createClusterIndex(items), [items]);
  const entries = useMemo(() => listMarkerEntries(clusterIndex, viewport), [clusterIndex, viewport]);
  const selectedItem = items.find(item => item.id === selectedId);
  const isSelectionDrawn = !selectedItem || entries.some(({ item }) => item === selectedItem);

  return (isSelectionDrawn ? entries : [...entries, { item: selectedItem }]).map(
    ({ item, clusterId, ...cluster }) =>
      item ? (
        <Marker key={item.id} item={item} isSelected={item.id === selectedId} onSelect={selectItem} />
      ) : (
        <ClusterMarker key={`cluster-${clusterId}`} {...cluster} onExpand={moveTo} />
      ),
  );
}
