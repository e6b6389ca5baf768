import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import OfflineBanner from '../../components/common/OfflineBanner';
import OpeningHoursCard from '../../components/common/OpeningHoursCard';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import SurfaceCard from '../../components/common/SurfaceCard';
import FavouriteStar from '../../components/favourites/FavouriteStar';
import MapDetailLayout from '../../components/layout/MapDetailLayout';
import NavigateButton from '../../components/map/NavigateButton';
import GarageMarker from '../../components/parking/GarageMarker';
import GaragePrices from '../../components/parking/GaragePrices';
import useCachedQuery from '../../hooks/useCachedQuery';
import useDistanceText from '../../hooks/useDistanceText';
import useGarageTexts from '../../hooks/useGarageTexts';
import { garageApi } from '../../services/garageApi';
import { joinDetails } from '../../utils/text';

export default function GarageDetailScreen({ route }) {
  const query = useCachedQuery(garageApi.endpoints.getGarage, route.params.garageId);
  if (!query.data) {
    return (
      <MapDetailLayout>
        <QueryView query={query} />
      </MapDetailLayout>
    );
  }
  return <GarageDetail garage={query.data} query={query} />;
}

function GarageDetail({ garage, query }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText(garage);
  const { title, spacesText } = useGarageTexts(garage);
  return (
    <MapDetailLayout
      position={garage}
      marker={<GarageMarker item={garage} isSelected />}
      title={title}
      subtitle={joinDetails(garage.address, distanceText)}
      headerAction={<FavouriteStar targetType="garage" targetId={garage.id} name={title} isFloating />}
      footer={<NavigateButton destination={garage} />}
    >
      <OfflineBanner query={query} />
      <SurfaceCard>
        <GaragePrices garage={garage} />
      </SurfaceCard>
      <OpeningHoursCard hours={garage.hours} />
      <RowGroup>
        <ListRow
          icon="tag-heart"
          tone={garage.memberBenefit ? 'success' : 'neutral'}
          title={garage.memberBenefit ?? t('parking.garage.noBenefit')}
          subtitle={garage.memberBenefit && t('parking.garage.hasMemberBenefit')}
        />
        <ListRow
          icon="car-multiple"
          title={spacesText ?? t('parking.garage.spacesUnknown')}
          subtitle={garage.isParkAndRide && t('parking.garage.isParkAndRide')}
        />
        {garage.operator && (
          <ListRow icon="domain" title={garage.operator} subtitle={t('charging.operator')} />
        )}
      </RowGroup>
    </MapDetailLayout>
  );
}
