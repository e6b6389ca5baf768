const SOURCE_ID = 'shapes';
const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': ['get', 'zIndex'] };
const LINE_PAINT = { 'line-color': ['get', 'strokeColor'], 'line-width': ['get', 'strokeWidth'] };
const LAYERS = [
  {
    id: 'shape-fills',
    type: 'fill',
    filter: ['has', 'fillColor'],
    paint: { 'fill-color': ['get', 'fillColor'] },
  },
  {
    id: 'shape-lines',
    type: 'line',
    filter: ['all', ['has', 'strokeColor'], ['!', ['get', 'isDashed']]],
    layout: LINE_LAYOUT,
    paint: LINE_PAINT,
  },
  {
    id: 'shape-dashed-lines',
    type: 'line',
    filter: ['get', 'isDashed'],
    layout: LINE_LAYOUT,
    paint: { ...LINE_PAINT, 'line-dasharray': [0.2, 2] },
  },
];

/** Draws all lines and polygons of `map` from one source. MapLibre slows down with every further source and layer. */
export function createShapeOverlay(map) {
  const shapesById = new Map();
  let isRedrawScheduled = false;

  function redrawShapes() {
    isRedrawScheduled = false;
    const features = [...shapesById].map(([shapeId, { geometry, style }]) => ({
      type: 'Feature',
      geometry,
      properties: { ...style, shapeId },
    }));
    // A removed map has no source.
    map.getSource(SOURCE_ID)?.setData({ type: 'FeatureCollection', features });
  }

  function scheduleRedraw() {
    if (!isRedrawScheduled) {
      isRedrawScheduled = true;
      Promise.resolve().then(redrawShapes);
    }
  }

  map.addSource(SOURCE_ID, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
  LAYERS.forEach(layer => map.addLayer({ ...layer, source: SOURCE_ID }));

  return {
    /** `shape` is `{ geometry, style, onPress }`. Returns the function that removes it. */
    addShape(shapeId, shape) {
      shapesById.set(shapeId, shape);
      scheduleRedraw();
      return () => {
        shapesById.delete(shapeId);
        scheduleRedraw();
      };
    },
    /** The press handler of the topmost pressable shape at the screen `point`. */
    findPressHandler: point =>
      map
        .queryRenderedFeatures(point, { layers: LAYERS.map(({ id }) => id) })
        .map(({ properties }) => shapesById.get(properties.shapeId)?.onPress)
        .find(Boolean),
  };
}
