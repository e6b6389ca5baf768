import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import useGarageTexts from '../../hooks/useGarageTexts';
import useNow from '../../hooks/useNow';
import useTrafficEventTexts from '../../hooks/useTrafficEventTexts';
import { resolveIsOpen } from '../../utils/openingState';
import { parseDiscountPercent } from '../../utils/overview';
import { getCategoryIcon } from '../../utils/partners';
import { joinDetails } from '../../utils/text';
import { TRAFFIC_EVENT_APPEARANCES } from '../../utils/trafficEvent';
import ListRow from '../common/ListRow';
import StatusTag from '../common/StatusTag';

export function NearbyEventRow({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { name, direction, delay } = useTrafficEventTexts(event);
  const { icon, tone } = TRAFFIC_EVENT_APPEARANCES[event.type];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={event.roadRef ? t('overview.eventOnRoad', { name, road: event.roadRef }) : name}
      subtitle={joinDetails(
        direction,
        t('traffic.event.away', { distance: formatDistance(event.distanceMeters) }),
      )}
      trailing={delay ? <StatusTag tone="error" label={delay} /> : undefined}
      onPress={() => navigation.navigate('TrafficEvent', { eventId: event.id })}
    />
  );
}

export function NearbyGarageRow({ garage, distanceText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, spacesText } = useGarageTexts(garage);
  const isClosed = resolveIsOpen(garage.openingState, useNow()) === false;
  const discountPercent = garage.memberBenefit && parseDiscountPercent(garage.memberBenefit);
  const benefitLabel = discountPercent ? `−${discountPercent}\u00A0%` : t('overview.memberBenefit');
  return (
    <ListRow
      icon="parking"
      title={title}
      subtitle={joinDetails(distanceText, isClosed ? t('fuel.hours.closed') : spacesText)}
      trailing={garage.memberBenefit ? <StatusTag tone="success" label={benefitLabel} /> : undefined}
      onPress={() => navigation.navigate('GarageDetail', { garageId: garage.id })}
    />
  );
}

export function NearbyPartnerRow({ branch, distanceText }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={getCategoryIcon(branch.category)}
      title={branch.partnerName}
      subtitle={joinDetails(distanceText, branch.discountText)}
      onPress={() => navigation.navigate('PartnerDetail', { branchId: branch.id })}
    />
  );
}
