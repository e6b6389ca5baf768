import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useMapLayer from '../../hooks/useMapLayer';
import useZoneLayer, { STREET_DETAIL_ZOOM } from '../../hooks/useZoneLayer';
import { isInsideBounds } from '../../utils/geometry';
import { joinDetails } from '../../utils/text';
import { getZoneKind, listIntersecting } from '../../utils/zones';
import { getZoneTitle } from '../../utils/zoneText';
import ActionButton from '../common/ActionButton';
import LayerHeading from '../map/LayerHeading';
import LayerList from '../map/LayerList';
import SelectionPanel from '../map/SelectionPanel';
import NoZoneData from './NoZoneData';
import ZoneCityRow from './ZoneCityRow';
import ZoneFacts from './ZoneFacts';
import ZoneRow from './ZoneRow';

const MAX_LISTED_COUNT = 15;

export default function ZoneSheet() {
  const { t } = useTranslation();
  const { selectedId, viewport, moveTo } = useMapLayer();
  const { query, zones, cities, showsCities, isComplete } = useZoneLayer();
  const selectedZone = zones.find(zone => zone.id === selectedId);
  if (selectedZone) {
    return <ZoneSelection zone={selectedZone} />;
  }

  const visibleCities = listIntersecting(cities, viewport);
  const hasHiddenZones = !isComplete && visibleCities.length > 0;
  const header = (
    <>
      <LayerHeading title={t('parking.zonesTitle')} subtitle={hasHiddenZones && t('parking.zoomInHint')} />
      {visibleCities.length > 0 && !showsCities && <ParkingCheckButton />}
    </>
  );
  const zoomIn = () => moveTo({ ...viewport.center, zoom: STREET_DETAIL_ZOOM });
  const emptyState = hasHiddenZones ? (
    <ActionButton variant="tonal" label={t('parking.zoomIn')} onPress={zoomIn} />
  ) : (
    <NoZoneData cities={cities} />
  );

  return (
    <LayerList
      query={query}
      items={showsCities ? visibleCities : zones.slice(0, MAX_LISTED_COUNT)}
      Row={showsCities ? ZoneCityRow : ZoneRow}
      header={header}
      emptyState={emptyState}
    />
  );
}

/** Asks for the user's position while it is in view, and otherwise for the centre of the map. */
function ParkingCheckButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userPosition, viewport } = useMapLayer();
  const isUserInView = userPosition && isInsideBounds(userPosition, viewport.bounds);
  return (
    <ActionButton
      icon="parking"
      label={t('parking.check.title')}
      onPress={() =>
        navigation.navigate('ParkingCheck', { position: isUserInView ? undefined : viewport.center })
      }
    />
  );
}

function ZoneSelection({ zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SelectionPanel
      title={getZoneTitle(t, zone)}
      subtitle={joinDetails(t(`parking.kinds.${getZoneKind(zone)}`), zone.city)}
      onOpenDetail={() => navigation.navigate('ZoneDetail', { zoneId: zone.id })}
    >
      <ZoneFacts zone={zone} />
    </SelectionPanel>
  );
}
