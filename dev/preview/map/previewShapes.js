import CheapRuler from 'cheap-ruler';
import { useContext, useEffect, useEffectEvent, useId, useMemo } from 'react';
import { PreviewMapContext } from './mapContext';

const CIRCLE_POINT_COUNT = 48;

/** Keeps one GeoJSON source with its `layers` on the map. */
function useShape({ type, coordinates, layers, zIndex = 0, onPress }) {
  const map = useContext(PreviewMapContext);
  const sourceId = useId();
  const serializedLayers = JSON.stringify(layers);
  const isPressable = Boolean(onPress);
  const handlePress = useEffectEvent(() => onPress());

  useEffect(() => {
    const shapeLayers = JSON.parse(serializedLayers).map(layer => ({
      ...layer,
      id: sourceId + layer.type,
      source: sourceId,
      metadata: { zIndex },
    }));
    map.addSource(sourceId, { type: 'geojson', data: { type, coordinates } });
    const nextLayerId = map.getLayersOrder().find(id => map.getLayer(id).metadata?.zIndex > zIndex);
    shapeLayers.forEach(layer => map.addLayer(layer, nextLayerId));
    if (isPressable) {
      map.shapePressHandlers.set(sourceId, () => handlePress());
    }
    return () => {
      map.shapePressHandlers.delete(sourceId);
      if (!map.isRemoved) {
        shapeLayers.forEach(layer => map.removeLayer(layer.id));
        map.removeSource(sourceId);
      }
    };
  }, [map, sourceId, type, coordinates, serializedLayers, zIndex, isPressable]);
}

export function MapPolyline({ coordinates, color, width, isDashed, zIndex, onPress }) {
  const paint = { 'line-color': color, 'line-width': width, ...(isDashed && { 'line-dasharray': [0.2, 2] }) };
  const layout = { 'line-cap': 'round', 'line-join': 'round' };
  useShape({ type: 'LineString', coordinates, layers: [{ type: 'line', paint, layout }], zIndex, onPress });
  return null;
}

export function MapPolygon({ rings, fillColor, strokeColor, zIndex, onPress }) {
  const layers = [
    { type: 'fill', paint: { 'fill-color': fillColor } },
    { type: 'line', paint: { 'line-color': strokeColor, 'line-width': 1.5 } },
  ];
  useShape({ type: 'Polygon', coordinates: rings, layers, zIndex, onPress });
  return null;
}

export function MapCircle({ center: { lat, lng }, radiusMeters, fillColor }) {
  const coordinates = useMemo(() => {
    const ruler = new CheapRuler(lat, 'meters');
    const getPoint = (unused, index) =>
      ruler.destination([lng, lat], radiusMeters, (index * 360) / CIRCLE_POINT_COUNT);
    return [Array.from({ length: CIRCLE_POINT_COUNT + 1 }, getPoint)];
  }, [lat, lng, radiusMeters]);
  useShape({ type: 'Polygon', coordinates, layers: [{ type: 'fill', paint: { 'fill-color': fillColor } }] });
  return null;
}
