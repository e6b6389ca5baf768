import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { getZoneKind } from '../../utils/zones';
import { getZoneTitle } from '../../utils/zoneText';
import ListRow from '../common/ListRow';
import { PARKING_APPEARANCES } from './parkingAppearances';

function ZoneRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const kind = getZoneKind(item);
  const { icon, tone } = PARKING_APPEARANCES[kind];
  const stayText =
    item.maxMinutes && t('parking.maxStayShort', { duration: formatDuration(item.maxMinutes * 60) });
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={getZoneTitle(t, item)}
      subtitle={joinDetails(item.city, t(`parking.legend.${kind}`), stayText)}
      onPress={() => navigation.navigate('ZoneDetail', { zoneId: item.id })}
    />
  );
}

export default memo(ZoneRow);
