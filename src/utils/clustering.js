import Supercluster from 'supercluster';

const MAX_CLUSTER_ZOOM = 17;
const CLUSTER_RADIUS_POINTS = 52;

/** Every marker is a view that the phone turns into a bitmap; far more than this drop frames. */
export const MAX_MARKER_COUNT = 40;

export function createClusterIndex(items) {
  const points = items.map(item => ({
    type: 'Feature',
    properties: { item },
    geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
  }));
  return new Supercluster({ radius: CLUSTER_RADIUS_POINTS, extent: 256, maxZoom: MAX_CLUSTER_ZOOM }).load(
    points,
  );
}

/**
 * Returns at most MAX_MARKER_COUNT entries for the viewport, clustering more coarsely where needed.
 * An entry is `{ item }` or `{ clusterId, itemCount, lat, lng, expansionZoom }`.
 */
export function listMarkerEntries(clusterIndex, { bounds, zoom }) {
  const bbox = [bounds.west, bounds.south, bounds.east, bounds.north];
  let clusterZoom = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM + 1);
  let features = clusterIndex.getClusters(bbox, clusterZoom);
  while (features.length > MAX_MARKER_COUNT && clusterZoom > 0) {
    clusterZoom -= 1;
    features = clusterIndex.getClusters(bbox, clusterZoom);
  }
  return features.map(({ properties, geometry }) => {
    if (!properties.cluster) {
      return { item: properties.item };
    }
    const [lng, lat] = geometry.coordinates;
    const expansionZoom = Math.max(
      clusterIndex.getClusterExpansionZoom(properties.cluster_id),
      Math.round(zoom) + 1,
    );
    return { clusterId: properties.cluster_id, itemCount: properties.point_count, lat, lng, expansionZoom };
  });
}
