import { useMemo } from 'react';
import useMapLayer from '../../hooks/useMapLayer';
import { createClusterIndex, listMarkerEntries } from '../../utils/clustering';
import ClusterMarker from './ClusterMarker';
import MemoizedItem from './MemoizedItem';

/**
 * Draws `items` `{ id, lat, lng }`, a memoized array, as clusters and markers. `Marker` receives
 * `{ item, isSelected, onSelect }`. The selected item and the few `unclusteredItems` always get a marker.
 */
export default function ClusteredMarkers({ items, unclusteredItems = [], Marker }) {
  const { viewport, selectedId, selectItem, moveTo } = useMapLayer();
  const clusterIndex = useMemo(() => createClusterIndex(items), [items]);
  const { clusters, singleItems } = useMemo(
    () => listMarkerEntries(clusterIndex, viewport),
    [clusterIndex, viewport],
  );
  const selectedItems = items.filter(item => item.id === selectedId);
  const markerItems = [...new Set([...singleItems, ...selectedItems, ...unclusteredItems])];

  return (
    <>
      {clusters.map(cluster => (
        <ClusterMarker key={`${cluster.lat} ${cluster.lng}`} {...cluster} onExpand={moveTo} />
      ))}
      {markerItems.map(item => (
        <MemoizedItem
          key={item.id}
          Component={Marker}
          item={item}
          isSelected={item.id === selectedId}
          onSelect={selectItem}
        />
      ))}
    </>
  );
}
