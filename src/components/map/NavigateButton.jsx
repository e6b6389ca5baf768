import { useTranslation } from 'react-i18next';
import useExternalApps from '../../hooks/useExternalApps';
import ActionButton from '../common/ActionButton';

/** Hands `destination` `{ lat, lng }` to the phone's maps app. */
export default function NavigateButton({ destination, mode }) {
  const { t } = useTranslation();
  const { startNavigation } = useExternalApps();
  return (
    <ActionButton
      icon="navigation-variant"
      label={t('common.navigate')}
      onPress={() => startNavigation({ lat: destination.lat, lng: destination.lng, mode })}
    />
  );
}
