import { Marker } from 'maplibre-gl';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { PreviewMapContext } from './mapContext';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export default function PreviewMapMarker({
  position,
  anchor = CENTER_ANCHOR,
  zIndex = 0,
  accessibilityLabel,
  onPress,
  children,
}) {
  const map = useContext(PreviewMapContext);
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), anchor: 'top-left' }));
  const element = marker.getElement();
  const handleClick = useEffectEvent(event => {
    event.stopPropagation();
    onPress?.();
  });

  useEffect(() => {
    marker.setLngLat([position.lng, position.lat]);
    element.style.zIndex = zIndex;
  }, [marker, element, position.lat, position.lng, zIndex]);

  useEffect(() => {
    const listener = event => handleClick(event);
    marker.addTo(map);
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.pointerEvents = 'none';
    element.addEventListener('click', listener);
    return () => {
      element.removeEventListener('click', listener);
      marker.remove();
    };
  }, [map, marker, element]);

  const style = {
    display: 'flex',
    transform: `translate(${-anchor.x * 100}%, ${-anchor.y * 100}%)`,
    ...(onPress && { cursor: 'pointer', pointerEvents: 'auto' }),
  };
  const imageRole = accessibilityLabel ? 'img' : undefined;
  return createPortal(
    <div
      data-testid="map-marker"
      role={onPress ? 'button' : imageRole}
      aria-label={accessibilityLabel}
      style={style}
    >
      {children}
    </div>,
    element,
  );
}
