import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import ListRow from '../common/ListRow';
import NoticeBanner from '../common/NoticeBanner';
import OpeningStateText from '../common/OpeningStateText';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';
import GarageRow from './GarageRow';
import { PARKING_APPEARANCES } from './parkingAppearances';
import ParkingVerdict from './ParkingVerdict';
import ZoneRow from './ZoneRow';

export default function ParkingAnswerView({ answer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { zone, isNearBoundary, residentsBays, nearestGarage } = answer;
  const openZone = zoneId => navigation.navigate('ZoneDetail', { zoneId });
  return (
    <>
      <ParkingVerdict answer={answer} />
      {isNearBoundary && <NoticeBanner text={t('parking.check.nearBoundary')} />}
      {answer.status !== null && <NoticeBanner tone="primary" text={t('parking.signDecides')} />}
      {(zone || residentsBays.length > 0) && (
        <RowGroup>
          {residentsBays
            .filter(bay => bay.id !== zone?.id)
            .map(bay => (
              <ListRow
                key={bay.id}
                icon={PARKING_APPEARANCES.residentsOnly.icon}
                tone="error"
                title={t('parking.check.residentsBay', { distance: formatDistance(bay.distanceMeters) })}
                subtitle={bay.name}
                onPress={() => openZone(bay.id)}
              />
            ))}
          {zone && <ZoneRow item={zone} />}
        </RowGroup>
      )}
      {nearestGarage && (
        <>
          <SectionTitle>{t('parking.check.nearestGarage')}</SectionTitle>
          <RowGroup>
            <GarageRow item={nearestGarage}>
              <OpeningStateText state={nearestGarage.openingState} />
            </GarageRow>
          </RowGroup>
        </>
      )}
    </>
  );
}
