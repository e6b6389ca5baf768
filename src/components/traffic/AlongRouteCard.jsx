import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import ThemedIcon from '../common/ThemedIcon';

/** `route` is the one that the switch applies, if any. `eventCount` is undefined until the events have loaded. */
export default function AlongRouteCard({ isAlongRoute, route, eventCount, onSwitch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isApplied = isAlongRoute && Boolean(route);
  const countText =
    isApplied && eventCount !== undefined && t('traffic.list.eventCount', { count: eventCount });
  const routeText = route ? `${route.from.label} → ${route.to.label}` : t('traffic.route.hint');
  return (
    <RowGroup>
      <SwitchRow
        title={t('traffic.route.switch')}
        subtitle={joinDetails(routeText, countText)}
        value={isAlongRoute}
        onChange={onSwitch}
      />
      {isApplied && (
        <ListRow
          leading={<ThemedIcon name="map-marker-path" />}
          title={t('traffic.route.change')}
          onPress={() => navigation.navigate('TrafficRoute')}
        />
      )}
    </RowGroup>
  );
}
