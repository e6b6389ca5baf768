import { useTranslation } from 'react-i18next';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import useFormatters from '../../hooks/useFormatters';
import useSupersededRequestAbort from '../../hooks/useSupersededRequestAbort';
import { geocodeApi } from '../../services/geocodeApi';
import { roundPosition } from '../../utils/geometry';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import RequestError from '../common/RequestError';
import RowGroup from '../common/RowGroup';
import SkeletonRows from '../common/SkeletonRows';
import StateMessage from '../common/StateMessage';

const ICONS_BY_TYPE = {
  town: 'city-variant-outline',
  street: 'road-variant',
  motorway: 'highway',
  address: 'map-marker-outline',
  landmark: 'star-four-points-outline',
  stop: 'bus-stop',
};

/** The matches for `searchText`, nearest to `position` first. The previous matches stay while the next ones load. */
export default function LocationResults({ searchText, position, onSelect }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const params = { query: useDebouncedValue(searchText), ...(position && roundPosition(position)) };
  const { data, error, isError, refetch } = geocodeApi.useSearchAddressesQuery(params);
  useSupersededRequestAbort(geocodeApi.endpoints.searchAddresses, params);

  if (isError) {
    return <RequestError error={error} onRetry={refetch} area="routes" />;
  }
  if (!data) {
    return <SkeletonRows />;
  }
  if (data.items.length === 0) {
    return (
      <StateMessage
        icon="magnify-close"
        title={t('routes.search.emptyTitle')}
        text={t('routes.search.emptyText')}
      />
    );
  }
  return (
    <RowGroup>
      {data.items.map(({ type, name, label, locality, lat, lng, distanceMeters }) => (
        <ListRow
          key={`${label} ${lat} ${lng}`}
          icon={ICONS_BY_TYPE[type]}
          title={name}
          subtitle={joinDetails(
            type === 'stop' && t('routes.search.stop'),
            locality,
            distanceMeters !== null && formatDistance(distanceMeters),
          )}
          trailing={null}
          onPress={() => onSelect({ lat, lng, label })}
        />
      ))}
    </RowGroup>
  );
}
