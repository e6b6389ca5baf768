import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useCarRouteInfo from '../../hooks/useCarRouteInfo';
import useFormatters from '../../hooks/useFormatters';
import useIsElectricDriver from '../../hooks/useIsElectricDriver';
import usePriceAge from '../../hooks/usePriceAge';
import useWeekTimeFormatter from '../../hooks/useWeekTimeFormatter';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import QueryView from '../common/QueryView';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';
import SourcedPrice from '../fuel/SourcedPrice';
import TrafficEventCard from '../traffic/TrafficEventCard';
import DestinationParking from './DestinationParking';

function EmptyRow({ icon, text }) {
  return (
    <RowGroup>
      <ListRow icon={icon} title={text} />
    </RowGroup>
  );
}

function DelayRow({ delaySeconds, arrivalDateTime }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const formatWeekTime = useWeekTimeFormatter();
  return (
    <RowGroup>
      <ListRow
        icon="timer-sand"
        tone="error"
        title={t('overview.carRoute.totalDelay', { duration: formatDuration(delaySeconds) })}
        subtitle={t('overview.carRoute.delayedArrival', { time: formatWeekTime(arrivalDateTime) })}
      />
    </RowGroup>
  );
}

/** It names no opening state: the station is open when the car passes, which need not be now. */
function RouteStationRow({ station, isCheapest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { id: stationId, name, price, alongMeters } = station;
  const { isStale, ageText } = usePriceAge(price);
  return (
    <ListRow
      icon="gas-station"
      tone={isCheapest ? 'success' : 'primary'}
      title={name}
      subtitle={joinDetails(t('traffic.event.after', { distance: formatDistance(alongMeters) }), ageText)}
      trailing={<SourcedPrice price={price} isStale={isStale} isBest={isCheapest} />}
      onPress={() => navigation.navigate('FuelStation', { stationId, fuelType: price.fuelType })}
    />
  );
}

function RouteStations({ stations, fuelType }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>
        {t('overview.carRoute.fuelTitle', { fuel: t(`common.fuelTypes.${fuelType}`) })}
      </SectionTitle>
      {stations.length > 0 ? (
        <RowGroup>
          {stations.map((station, index) => (
            <RouteStationRow key={station.id} station={station} isCheapest={index === 0} />
          ))}
        </RowGroup>
      ) : (
        <EmptyRow icon="gas-station-off" text={t('overview.carRoute.noStations')} />
      )}
    </>
  );
}

/** Traffic, fuel and parking for a RouteOption by car. */
export default function CarRouteSections({ option }) {
  const { t } = useTranslation();
  const query = useCarRouteInfo(option);
  const isElectric = useIsElectricDriver();
  return (
    <QueryView query={query} area="routes">
      {({ trafficEvents, delaySeconds, fuelStations, parking }) => (
        <>
          <SectionTitle>{t('overview.carRoute.trafficTitle')}</SectionTitle>
          {delaySeconds > 0 && <DelayRow delaySeconds={delaySeconds} arrivalDateTime={parking.dateTime} />}
          {trafficEvents.map(event => (
            <TrafficEventCard key={event.id} event={event} isAlongRoute />
          ))}
          {trafficEvents.length === 0 && (
            <EmptyRow icon="road-variant" text={t('overview.carRoute.noEvents')} />
          )}
          {!isElectric && <RouteStations stations={fuelStations} fuelType={query.fuel} />}
          <DestinationParking parking={parking} />
        </>
      )}
    </QueryView>
  );
}
