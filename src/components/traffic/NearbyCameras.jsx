import { useTranslation } from 'react-i18next';
import useCameras from '../../hooks/useCameras';
import useFormatters from '../../hooks/useFormatters';
import { getDistanceMeters } from '../../utils/geometry';
import RowGroup from '../common/RowGroup';
import SectionTitle from '../common/SectionTitle';
import CameraRow from './CameraRow';

const RADIUS_METERS = 10_000;
const MAX_CAMERA_COUNT = 2;

/** The cameras nearest to `position`, apart from the one with `excludedId`. */
export default function NearbyCameras({ position, excludedId }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const nearbyEntries = useCameras()
    .cameras.map(camera => ({ camera, distanceMeters: getDistanceMeters(position, camera) }))
    .filter(({ camera, distanceMeters }) => camera.id !== excludedId && distanceMeters <= RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_CAMERA_COUNT);
  if (nearbyEntries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('traffic.camera.nearby')}</SectionTitle>
      <RowGroup>
        {nearbyEntries.map(({ camera, distanceMeters }) => (
          <CameraRow
            key={camera.id}
            item={camera}
            subtitle={t('traffic.camera.distanceFromSpot', { distance: formatDistance(distanceMeters) })}
          />
        ))}
      </RowGroup>
    </>
  );
}
