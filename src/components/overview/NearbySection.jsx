import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/useNow';
import { filterTrafficEvents } from '../../utils/trafficEvent';
import ListRow from '../common/ListRow';
import RequestError from '../common/RequestError';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';
import SkeletonRows from '../common/SkeletonRows';
import { NearbyEventRow, NearbyGarageRow, NearbyPartnerRow } from './NearbyRows';

function NearbyCard({ overview, partnerCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, formatDistanceTo } = overview;
  const { trafficEvents, garage, partners, failedFields } = query.data;
  const [nearestEvent] = filterTrafficEvents(trafficEvents, { nowMs: useNow() });

  const renderFailure = fieldName =>
    failedFields.includes(fieldName) && (
      <ListRow
        icon="refresh"
        tone="neutral"
        title={t(`overview.failed.${fieldName}`)}
        subtitle={t('common.retry')}
        trailing={null}
        onPress={query.refetch}
      />
    );

  return (
    <RowGroup>
      {nearestEvent && <NearbyEventRow event={nearestEvent} />}
      {!nearestEvent && !failedFields.includes('trafficEvents') && (
        <ListRow
          icon="road-variant"
          title={t('overview.empty.trafficEvents')}
          subtitle={t('overview.allTrafficReports')}
          onPress={() => navigation.navigate('TrafficList')}
        />
      )}
      {renderFailure('trafficEvents')}
      {garage && <NearbyGarageRow garage={garage} distanceText={formatDistanceTo(garage)} />}
      {renderFailure('garage')}
      {partners.slice(0, partnerCount).map(branch => (
        <NearbyPartnerRow key={branch.id} branch={branch} distanceText={formatDistanceTo(branch)} />
      ))}
      {renderFailure('partners')}
    </RowGroup>
  );
}

/** `overview` is a result of `useOverview`. Only the current position is called "nearby". */
export default function NearbySection({ overview, partnerCount }) {
  const { t } = useTranslation();
  const { query, origin, localityName } = overview;
  const isCurrentPosition = !origin || origin.source === 'current';
  const areaTitle = localityName
    ? t('overview.around', { name: localityName })
    : t('overview.sources.lastKnown');
  return (
    <>
      <SectionTitle>{isCurrentPosition ? t('overview.nearby') : areaTitle}</SectionTitle>
      {query.data && <NearbyCard overview={overview} partnerCount={partnerCount} />}
      {!query.data && query.error && <RequestError error={query.error} onRetry={query.refetch} />}
      {!query.data && !query.error && <SkeletonRows />}
    </>
  );
}
