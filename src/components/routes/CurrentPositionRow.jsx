import { useTranslation } from 'react-i18next';
import usePositionLabel from '../../hooks/usePositionLabel';
import ListRow from '../common/ListRow';

function getHintKey({ permission, errorCode }) {
  if (permission === 'granted') {
    return errorCode ? 'common.location.failedTitle' : 'routes.search.locating';
  }
  return permission === 'blocked' ? 'common.openSettings' : 'common.location.allow';
}

/** Offers the position of `location`, a result of `useCurrentPosition`, or the step that leads to one. */
export default function CurrentPositionRow({ location, onSelect }) {
  const { t } = useTranslation();
  const { position, permission } = location;
  const { label, address } = usePositionLabel(position);

  function handlePress() {
    if (position) {
      onSelect({ lat: position.lat, lng: position.lng, label });
    } else if (permission === 'granted') {
      location.locate();
    } else {
      location.requestAccess();
    }
  }

  return (
    <ListRow
      icon="crosshairs-gps"
      title={t('common.myPosition')}
      subtitle={position ? address : t(getHintKey(location))}
      trailing={null}
      onPress={handlePress}
    />
  );
}
