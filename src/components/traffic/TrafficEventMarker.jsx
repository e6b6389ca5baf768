import { memo } from 'react';
import useTrafficEventTexts from '../../hooks/useTrafficEventTexts';
import { TRAFFIC_EVENT_APPEARANCES } from '../../utils/trafficEvent';
import IconMarker from '../map/IconMarker';

function TrafficEventMarker({ item: event, ...markerProps }) {
  const { title } = useTrafficEventTexts(event);
  const { icon, markerColor, markerBackground } = TRAFFIC_EVENT_APPEARANCES[event.type];
  return (
    <IconMarker
      item={event}
      label={title}
      icon={event.isPlanned ? 'calendar-clock' : icon}
      color={event.isPlanned ? 'surface' : markerColor}
      background={event.isPlanned ? 'onSurfaceVariant' : markerBackground}
      {...markerProps}
    />
  );
}

export default memo(TrafficEventMarker);
