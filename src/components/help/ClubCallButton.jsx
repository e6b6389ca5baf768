import { useTranslation } from 'react-i18next';
import useExternalApps from '../../hooks/useExternalApps';
import useRemoteConfig from '../../hooks/useRemoteConfig';
import ActionButton from '../common/ActionButton';

/** Calls the club's breakdown line. It is absent while no number is configured. */
export default function ClubCallButton(buttonProps) {
  const { t } = useTranslation();
  const { breakdownPhone } = useRemoteConfig();
  const { callNumber } = useExternalApps();
  if (!breakdownPhone) {
    return null;
  }
  return (
    <ActionButton
      variant="assistance"
      icon="phone"
      label={t('common.callBreakdownLine')}
      onPress={() => callNumber(breakdownPhone)}
      {...buttonProps}
    />
  );
}
