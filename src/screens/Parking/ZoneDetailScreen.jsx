import { useTranslation } from 'react-i18next';
import NoticeBanner from '../../components/common/NoticeBanner';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryView from '../../components/common/QueryView';
import SurfaceCard from '../../components/common/SurfaceCard';
import MapDetailLayout from '../../components/layout/MapDetailLayout';
import ZoneFacts from '../../components/parking/ZoneFacts';
import ZoneSchedule from '../../components/parking/ZoneSchedule';
import ZoneShape from '../../components/parking/ZoneShape';
import useCachedQuery from '../../hooks/useCachedQuery';
import { parkingApi } from '../../services/parkingApi';
import { joinDetails } from '../../utils/text';
import { getZoneKind, getZoneZoom } from '../../utils/zones';
import { getZoneTitle } from '../../utils/zoneText';

const SCHEDULE_TITLE_KEYS = {
  paid: 'parking.facts.paidHours',
  timeLimit: 'parking.facts.timeLimitHours',
  residents: 'parking.facts.residentsOnly',
};

export default function ZoneDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useCachedQuery(parkingApi.endpoints.getZone, route.params.zoneId);
  const zone = query.data;
  if (!zone) {
    return (
      <MapDetailLayout>
        <QueryView query={query} />
      </MapDetailLayout>
    );
  }

  const { paid, timeLimit } = zone.schedules;
  const isLimitedWhilePaid = JSON.stringify(paid) === JSON.stringify(timeLimit);
  const schedules = Object.entries({ ...zone.schedules, ...(isLimitedWhilePaid && { timeLimit: null }) });
  return (
    <MapDetailLayout
      position={zone}
      zoom={getZoneZoom(zone)}
      marker={<ZoneShape zone={zone} isSelected />}
      title={getZoneTitle(t, zone)}
      subtitle={joinDetails(t(`parking.kinds.${getZoneKind(zone)}`), zone.city)}
    >
      <OfflineBanner query={query} />
      <SurfaceCard>
        <ZoneFacts zone={zone} />
      </SurfaceCard>
      <NoticeBanner tone="primary" text={t('parking.signDecides')} />
      {schedules
        .filter(([, schedule]) => schedule?.nextChangeAt)
        .map(([name, schedule]) => (
          <ZoneSchedule key={name} title={t(SCHEDULE_TITLE_KEYS[name])} days={schedule.days} />
        ))}
    </MapDetailLayout>
  );
}
