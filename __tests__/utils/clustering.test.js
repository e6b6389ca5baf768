import { createClusterIndex, listMarkerEntries } from '../../src/utils/clustering';
import { estimateViewport } from '../../src/utils/viewport';

const CENTER = { lat: 48.2, lng: 16.4 };
const TABLET_SIZE = { width: 1024, height: 1366 };
const ZOOMS = Array.from({ length: 22 }, (value, index) => index);

/** 3,000 items on a spiral, so that the viewport is crowded at every zoom. */
const ITEMS = Array.from({ length: 3000 }, (value, index) => {
  const radiusDegrees = 0.00001 * 1.004 ** index;
  return {
    id: String(index),
    lat: CENTER.lat + radiusDegrees * Math.sin(index),
    lng: CENTER.lng + radiusDegrees * Math.cos(index),
  };
});
const clusterIndex = createClusterIndex(ITEMS);

const listEntries = zoom =>
  listMarkerEntries(clusterIndex, estimateViewport({ ...CENTER, zoom }, TABLET_SIZE));

it.each(ZOOMS)('gives 1 to 40 markers at zoom %i', zoom => {
  const { clusters, singleItems } = listEntries(zoom);

  expect(clusters.length + singleItems.length).toBeGreaterThanOrEqual(1);
  expect(clusters.length + singleItems.length).toBeLessThanOrEqual(40);
});

it('counts every item in view, however coarsely it clusters', () => {
  const { clusters, singleItems } = listEntries(7);

  expect(clusters.reduce((sum, { itemCount }) => sum + itemCount, singleItems.length)).toBe(3000);
});
