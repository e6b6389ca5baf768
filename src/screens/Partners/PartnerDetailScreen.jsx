import OpeningHoursCard from '../../components/common/OpeningHoursCard';
import QueryView from '../../components/common/QueryView';
import FavouriteStar from '../../components/favourites/FavouriteStar';
import MapDetailLayout from '../../components/layout/MapDetailLayout';
import NavigateButton from '../../components/map/NavigateButton';
import DiscountCard from '../../components/partners/DiscountCard';
import PartnerMarker from '../../components/partners/PartnerMarker';
import RemindNearbyCard from '../../components/partners/RemindNearbyCard';
import useDistanceText from '../../hooks/useDistanceText';
import usePartnerBranchDetail from '../../hooks/usePartnerBranchDetail';
import { joinDetails } from '../../utils/text';

/** Params: `branchId`. */
export default function PartnerDetailScreen({ route }) {
  const { branchId } = route.params;
  const query = usePartnerBranchDetail(branchId);
  const branch = query.data;
  const distanceText = useDistanceText(branch);

  return (
    <MapDetailLayout
      position={branch}
      marker={branch && <PartnerMarker item={branch} isSelected />}
      title={branch?.partnerName}
      subtitle={joinDetails(branch?.address, distanceText)}
      headerAction={
        branch && (
          <FavouriteStar targetType="partner" targetId={branchId} name={branch.partnerName} isFloating />
        )
      }
      footer={branch && <NavigateButton destination={branch} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <DiscountCard branch={branch} />
            {branch.hours && <OpeningHoursCard hours={branch.hours} />}
            <RemindNearbyCard branchId={branchId} />
          </>
        )}
      </QueryView>
    </MapDetailLayout>
  );
}
