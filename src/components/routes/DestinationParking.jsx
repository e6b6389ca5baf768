import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import useWeekTimeFormatter from '../../hooks/useWeekTimeFormatter';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';
import ThemedText from '../common/ThemedText';
import GarageRow from '../parking/GarageRow';
import { PARKING_APPEARANCES } from '../parking/parkingAppearances';

/** The rule and the nearest garage of a ParkingAnswer for the time of arrival. */
export default function DestinationParking({ parking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const formatWeekTime = useWeekTimeFormatter();
  const { status, statusUntil, maxMinutes, zone, dateTime, nearestGarage } = parking;
  const { icon, tone } = PARKING_APPEARANCES[status ?? 'unknown'];
  const hasRule = status !== null && status !== 'unknown';
  const ruleText = joinDetails(
    statusUntil && t('parking.check.until', { time: formatWeekTime(statusUntil) }),
    parking.isTimeLimited &&
      maxMinutes &&
      t('parking.maxStayShort', { duration: formatDuration(maxMinutes * 60) }),
    status === 'fee' && zone.tariffText,
  );

  return (
    <>
      <SectionTitle>{t('overview.carRoute.parkingTitle', { time: formatWeekTime(dateTime) })}</SectionTitle>
      <RowGroup>
        <ListRow
          icon={icon}
          tone={tone}
          title={status ? t(`overview.carRoute.statuses.${status}`) : t('parking.noZoneData')}
          subtitle={hasRule ? ruleText : t('parking.check.readSign')}
          onPress={zone ? () => navigation.navigate('ZoneDetail', { zoneId: zone.id }) : undefined}
        />
        {nearestGarage && (
          <GarageRow item={nearestGarage}>
            {nearestGarage.openingState.isOpen === false && (
              <ThemedText variant="secondary" color="error">
                {t('overview.carRoute.closedOnArrival')}
              </ThemedText>
            )}
          </GarageRow>
        )}
      </RowGroup>
    </>
  );
}
