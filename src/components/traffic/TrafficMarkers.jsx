import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import useMapLayer from '../../hooks/useMapLayer';
import usePlatform from '../../hooks/usePlatform';
import useTrafficEvents from '../../hooks/useTrafficEvents';
import useTrafficFlow from '../../hooks/useTrafficFlow';
import { createFlowLines, FLOW_APPEARANCES } from '../../utils/trafficFlow';
import ClusteredMarkers from '../map/ClusteredMarkers';
import MemoizedItem from '../map/MemoizedItem';
import TrafficEventMarker from './TrafficEventMarker';

export default function TrafficMarkers() {
  const { colors } = useTheme();
  const { MapPolyline } = usePlatform().map;
  const { events } = useTrafficEvents(useMapLayer().filters);
  const { segments } = useTrafficFlow();
  const lines = useMemo(() => createFlowLines(segments), [segments]);
  return (
    <>
      {lines.map(({ id, level, coordinates }) => {
        const { color, width, isDashed } = FLOW_APPEARANCES[level];
        return (
          <MemoizedItem
            key={`${id} ${level}`}
            Component={MapPolyline}
            coordinates={coordinates}
            color={colors[color]}
            width={width}
            isDashed={isDashed}
          />
        );
      })}
      <ClusteredMarkers items={events} Marker={TrafficEventMarker} />
    </>
  );
}
