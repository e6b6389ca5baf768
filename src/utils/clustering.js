import Supercluster from 'supercluster';

const MAX_CLUSTER_ZOOM = 17;
const CLUSTER_RADIUS_POINTS = 52;

/** Every marker is a view that the phone turns into a bitmap; far more than this drop frames. */
const MAX_MARKER_COUNT = 40;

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

function describeCluster(clusterIndex, { properties, geometry }, zoom) {
  // Rounded, because the mean position varies in its last digits with the other items of the index.
  const [lng, lat] = geometry.coordinates.map(degrees => Number(degrees.toFixed(6)));
  const expansionZoom = Math.max(
    clusterIndex.getClusterExpansionZoom(properties.cluster_id),
    Math.round(zoom) + 1,
  );
  return { itemCount: properties.point_count, lat, lng, expansionZoom };
}

/**
 * Returns `clusters` `{ itemCount, lat, lng, expansionZoom }` and `singleItems` for the viewport: together at most
 * MAX_MARKER_COUNT, clustering more coarsely where needed.
 */
export function listMarkerEntries(clusterIndex, { bounds, zoom }) {
  const bbox = [bounds.west, bounds.south, bounds.east, bounds.north];
  let clusterZoom = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM + 1);
  let features = clusterIndex.getClusters(bbox, clusterZoom);
  while (features.length > MAX_MARKER_COUNT && clusterZoom > 0) {
    clusterZoom -= 1;
    features = clusterIndex.getClusters(bbox, clusterZoom);
  }
  return {
    clusters: features
      .filter(feature => feature.properties.cluster)
      .map(feature => describeCluster(clusterIndex, feature, zoom)),
    singleItems: features
      .filter(feature => !feature.properties.cluster)
      .map(feature => feature.properties.item),
  };
}
