import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useTrafficEventTexts from '../../hooks/useTrafficEventTexts';
import { joinDetails } from '../../utils/text';
import { TRAFFIC_EVENT_APPEARANCES } from '../../utils/trafficEvent';
import IconTile from '../common/IconTile';
import PressableArea from '../common/PressableArea';
import ThemedText from '../common/ThemedText';
import RoadSign from './RoadSign';
import TrafficEventTag from './TrafficEventTag';

export default function TrafficEventRow({ event, distanceText, onPress }) {
  const { name, subtype, direction, period } = useTrafficEventTexts(event);
  const { icon, tone } = TRAFFIC_EVENT_APPEARANCES[event.type];
  const description = event.description || subtype;
  return (
    <PressableArea onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={event.isPlanned ? 'neutral' : tone} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          {Boolean(event.roadRef) && <RoadSign roadRef={event.roadRef} />}
          <ThemedText variant="rowTitle" style={styles.name}>
            {name}
          </ThemedText>
          <TrafficEventTag event={event} />
        </View>
        {Boolean(description) && (
          <ThemedText variant="secondary" numberOfLines={2}>
            {description}
          </ThemedText>
        )}
        {direction && (
          <ThemedText variant="secondary" color="onSurfaceVariant">
            {direction}
          </ThemedText>
        )}
        <ThemedText variant="secondary" color="onSurfaceVariant">
          {joinDetails(distanceText, period)}
        </ThemedText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    marginBottom: 2,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
