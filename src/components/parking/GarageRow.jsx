import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useDistanceText from '../../hooks/useDistanceText';
import useFormatters from '../../hooks/useFormatters';
import useGarageTexts from '../../hooks/useGarageTexts';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import ThemedText from '../common/ThemedText';

/** `item.distanceMeters`, where the server measured it, replaces the distance from the user. */
function GarageRow({ item, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const userDistanceText = useDistanceText(item);
  const distanceText =
    item.distanceMeters === undefined ? userDistanceText : formatDistance(item.distanceMeters);
  const { title, spacesText, prices } = useGarageTexts(item);
  return (
    <ListRow
      icon="parking"
      tone={item.memberBenefit ? 'success' : 'primary'}
      title={title}
      subtitle={joinDetails(distanceText, prices[0] ?? t('parking.garage.pricesUnknown'), spacesText)}
      onPress={() => navigation.navigate('GarageDetail', { garageId: item.id })}
    >
      {item.memberBenefit && (
        <ThemedText variant="secondary" color="success">
          {t('parking.garage.benefit', { benefit: item.memberBenefit })}
        </ThemedText>
      )}
      {children}
    </ListRow>
  );
}

export default memo(GarageRow);
