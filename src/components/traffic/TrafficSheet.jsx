import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useDistanceText from '../../hooks/useDistanceText';
import useFormatters from '../../hooks/useFormatters';
import useItemsInView from '../../hooks/useItemsInView';
import useMapLayer from '../../hooks/useMapLayer';
import useTrafficEvents from '../../hooks/useTrafficEvents';
import useTrafficEventTexts from '../../hooks/useTrafficEventTexts';
import useTrafficFlow from '../../hooks/useTrafficFlow';
import { joinDetails } from '../../utils/text';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import ThemedText from '../common/ThemedText';
import LayerHeading from '../map/LayerHeading';
import LayerList from '../map/LayerList';
import SelectionPanel from '../map/SelectionPanel';
import FlowLegend from './FlowLegend';
import TrafficEventRow from './TrafficEventRow';
import TrafficEventTag from './TrafficEventTag';

const EventRow = memo(function EventRow({ item: event }) {
  const navigation = useNavigation();
  const openEvent = () => navigation.navigate('TrafficEvent', { eventId: event.id });
  return <TrafficEventRow event={event} distanceText={useDistanceText(event)} onPress={openEvent} />;
});

function EventPanel({ event }) {
  const navigation = useNavigation();
  const { title, subtype, direction, period } = useTrafficEventTexts(event);
  const description = event.description || subtype;
  return (
    <SelectionPanel
      title={title}
      subtitle={joinDetails(useDistanceText(event), direction, period)}
      headerAction={<TrafficEventTag event={event} />}
      onOpenDetail={() => navigation.navigate('TrafficEvent', { eventId: event.id })}
    >
      {Boolean(description) && <ThemedText numberOfLines={4}>{description}</ThemedText>}
    </SelectionPanel>
  );
}

function TrafficHeading() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { measuredAt, isCurrent } = useTrafficFlow();

  function getFlowText() {
    if (!measuredAt) {
      return measuredAt === null && t('traffic.flow.unavailable');
    }
    return t(isCurrent ? 'traffic.flow.measuredAt' : 'traffic.flow.outdated', {
      time: formatDateTime(measuredAt),
    });
  }

  return (
    <>
      <LayerHeading title={t('traffic.list.title')} subtitle={getFlowText()}>
        <IconAction
          icon="message-alert-outline"
          label={t('traffic.form.title')}
          onPress={() => navigation.navigate('TrafficReportForm')}
        />
        <IconAction
          icon="format-list-bulleted"
          label={t('traffic.map.openList')}
          onPress={() => navigation.navigate('TrafficList')}
        />
      </LayerHeading>
      {isCurrent && <FlowLegend />}
    </>
  );
}

export default function TrafficSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filters, selectedId } = useMapLayer();
  const { query, events } = useTrafficEvents(filters);
  const { nearestItems } = useItemsInView(events);
  const selectedEvent = events.find(event => event.id === selectedId);
  if (selectedEvent) {
    return <EventPanel event={selectedEvent} />;
  }
  const emptyState = (
    <ListRow
      icon="check-circle-outline"
      tone="success"
      title={t('traffic.map.empty')}
      subtitle={t('traffic.map.openList')}
      onPress={() => navigation.navigate('TrafficList')}
    />
  );
  return (
    <LayerList
      query={query}
      items={nearestItems}
      header={<TrafficHeading />}
      Row={EventRow}
      emptyState={emptyState}
    />
  );
}
