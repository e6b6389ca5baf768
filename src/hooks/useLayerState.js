import { useCallback, useMemo, useRef, useState } from 'react';
import { getDistanceMeters, roundPosition } from '../utils/geometry';
import { getQueryBbox } from '../utils/viewport';

/** The user counts as in view while within this share of the viewport's width from its centre. */
const IN_VIEW_WIDTH_RATIO = 0.5;

function getOrigin({ bounds, center }, userPosition) {
  const widthMeters = getDistanceMeters(
    { lat: center.lat, lng: bounds.west },
    { lat: center.lat, lng: bounds.east },
  );
  const isUserInView =
    userPosition && getDistanceMeters(center, userPosition) <= widthMeters * IN_VIEW_WIDTH_RATIO;
  return roundPosition(isUserInView ? userPosition : center);
}

/** Builds the value of MapLayerContext. Each layer keeps its filters while another one shows. */
export default function useLayerState({ layer, camera, userPosition }) {
  const { viewport, moveTo, fitBounds } = camera;
  const [filtersByLayer, setFiltersByLayer] = useState({});
  const [selection, setSelection] = useState(null);
  const hitTestRef = useRef(null);
  const selectedId = selection?.layerId === layer.id ? selection.id : null;
  const filters = filtersByLayer[layer.id] ?? layer.initialFilters;
  const { lat, lng } = getOrigin(viewport, userPosition);
  const origin = useMemo(() => ({ lat, lng }), [lat, lng]);

  const selectItem = useCallback(id => setSelection({ layerId: layer.id, id }), [layer]);
  const setFilters = useCallback(
    changes =>
      setFiltersByLayer(previous => ({
        ...previous,
        [layer.id]: { ...layer.initialFilters, ...previous[layer.id], ...changes },
      })),
    [layer],
  );

  return useMemo(
    () => ({
      viewport,
      bbox: getQueryBbox(viewport),
      origin,
      userPosition,
      selectedId,
      selectItem,
      filters,
      setFilters,
      moveTo,
      fitBounds,
      hitTestRef,
    }),
    [viewport, origin, userPosition, selectedId, selectItem, filters, setFilters, moveTo, fitBounds],
  );
}
