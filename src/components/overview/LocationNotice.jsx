import { useTranslation } from 'react-i18next';
import LocationPrompt from '../common/LocationPrompt';
import NoticeBanner from '../common/NoticeBanner';

/** Asks for the permission, or offers another fix after a failed one. `isCompact` leaves room for cards below. */
export default function LocationNotice({ location, isCompact }) {
  const { t } = useTranslation();
  const isGranted = location.permission === 'granted';
  if (location.permission === 'unknown' || (isGranted && !location.errorCode)) {
    return null;
  }
  if (!isCompact) {
    return <LocationPrompt location={location} text={t('overview.locationReason')} />;
  }
  const accessLabel = t(location.permission === 'blocked' ? 'common.openSettings' : 'common.location.allow');
  return (
    <NoticeBanner
      tone="primary"
      icon="map-marker-off-outline"
      text={t(isGranted ? 'common.location.failedTitle' : 'overview.locationOff')}
      actionLabel={isGranted ? t('common.retry') : accessLabel}
      onAction={isGranted ? location.locate : location.requestAccess}
    />
  );
}
