import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import useDistanceText from '../../hooks/useDistanceText';
import { getCategoryIcon } from '../../utils/partners';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import ThemedText from '../common/ThemedText';

/** A branch in a list. It opens the branch's detail screen. */
function PartnerRow({ item: branch }) {
  const navigation = useNavigation();
  const distanceText = useDistanceText(branch);
  return (
    <ListRow
      icon={getCategoryIcon(branch.category)}
      title={branch.partnerName}
      subtitle={joinDetails(distanceText, branch.address)}
      onPress={() => navigation.navigate('PartnerDetail', { branchId: branch.id })}
    >
      <ThemedText variant="label" color="success">
        {branch.discountText}
      </ThemedText>
    </ListRow>
  );
}

export default memo(PartnerRow);
