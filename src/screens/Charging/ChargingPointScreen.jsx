import { useTranslation } from 'react-i18next';
import ChargerMarker from '../../components/charging/ChargerMarker';
import ChargerPower from '../../components/charging/ChargerPower';
import ListRow from '../../components/common/ListRow';
import OfflineBanner from '../../components/common/OfflineBanner';
import OpeningHoursCard from '../../components/common/OpeningHoursCard';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import SurfaceCard from '../../components/common/SurfaceCard';
import ThemedText from '../../components/common/ThemedText';
import FavouriteStar from '../../components/favourites/FavouriteStar';
import MapDetailLayout from '../../components/layout/MapDetailLayout';
import NavigateButton from '../../components/map/NavigateButton';
import useCachedQuery from '../../hooks/useCachedQuery';
import useChargerTexts from '../../hooks/useChargerTexts';
import useDistanceText from '../../hooks/useDistanceText';
import { chargerApi } from '../../services/chargerApi';
import { joinDetails } from '../../utils/text';

const CONNECTOR_ICONS = {
  CCS: 'ev-plug-ccs2',
  'Type 2': 'ev-plug-type2',
  'Type 1': 'ev-plug-type1',
  CHAdeMO: 'ev-plug-chademo',
  Tesla: 'ev-plug-tesla',
  Schuko: 'power-socket-de',
};

export default function ChargingPointScreen({ route }) {
  const query = useCachedQuery(chargerApi.endpoints.getCharger, route.params.chargerId);
  if (!query.data) {
    return (
      <MapDetailLayout>
        <QueryView query={query} />
      </MapDetailLayout>
    );
  }
  return <ChargingPointDetail charger={query.data} query={query} />;
}

function ChargingPointDetail({ charger, query }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText(charger);
  const { title, connectorNames, connectorText } = useChargerTexts(charger);
  return (
    <MapDetailLayout
      position={charger}
      marker={<ChargerMarker item={charger} isSelected />}
      title={title}
      subtitle={joinDetails(charger.address, distanceText)}
      headerAction={<FavouriteStar targetType="charger" targetId={charger.id} name={title} isFloating />}
      footer={<NavigateButton destination={charger} />}
    >
      <OfflineBanner query={query} />
      <SurfaceCard>
        <ChargerPower charger={charger}>
          {charger.pointCount !== null && (
            <ThemedText color="onSurfaceVariant">
              {t('charging.pointCount', { count: charger.pointCount })}
            </ThemedText>
          )}
        </ChargerPower>
      </SurfaceCard>
      <RowGroup>
        {charger.connectors.map((connector, index) => (
          <ListRow
            key={connector}
            icon={CONNECTOR_ICONS[connector] ?? 'power-plug'}
            title={connectorNames[index]}
            subtitle={t('charging.connector')}
          />
        ))}
        {charger.connectors.length === 0 && (
          <ListRow icon="power-plug" tone="neutral" title={connectorText} />
        )}
        <ListRow
          icon="domain"
          title={charger.operator ?? t('common.unknown')}
          subtitle={t('charging.operator')}
        />
      </RowGroup>
      <OpeningHoursCard hours={charger.hours} />
    </MapDetailLayout>
  );
}
