import { useTranslation } from 'react-i18next';
import useExternalApps from '../../hooks/useExternalApps';
import { EUROPEAN_EMERGENCY_NUMBER } from '../../i18n/emergencyNumbers';
import ActionButton from '../common/ActionButton';

export default function InjuryCallButton() {
  const { t } = useTranslation();
  const { callNumber } = useExternalApps();
  return (
    <ActionButton
      variant="emergency"
      icon="phone"
      label={t('help.injuryCall')}
      onPress={() => callNumber(EUROPEAN_EMERGENCY_NUMBER)}
    />
  );
}
