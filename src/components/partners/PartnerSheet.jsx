import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useDistanceText from '../../hooks/useDistanceText';
import useMapLayer from '../../hooks/useMapLayer';
import usePartnerBranches from '../../hooks/usePartnerBranches';
import { getCategoryIcon, getCategoryLabel } from '../../utils/partners';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import FavouriteStar from '../favourites/FavouriteStar';
import SelectionPanel from '../map/SelectionPanel';
import PartnerList from './PartnerList';

export default function PartnerSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedId } = useMapLayer();
  const layerData = usePartnerBranches();
  const branch = layerData.branches.find(({ id }) => id === selectedId);
  const distanceText = useDistanceText(branch);

  if (!branch) {
    return <PartnerList {...layerData} />;
  }
  return (
    <SelectionPanel
      title={branch.partnerName}
      subtitle={joinDetails(branch.address, distanceText)}
      headerAction={<FavouriteStar targetType="partner" targetId={branch.id} name={branch.partnerName} />}
      destination={branch}
      onOpenDetail={() => navigation.navigate('PartnerDetail', { branchId: branch.id })}
    >
      <ListRow
        icon={getCategoryIcon(branch.category)}
        tone="success"
        title={branch.discountText}
        subtitle={joinDetails(t('partners.benefit'), getCategoryLabel(t, branch.category))}
      />
    </SelectionPanel>
  );
}
