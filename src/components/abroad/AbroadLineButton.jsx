import { useTranslation } from 'react-i18next';
import useExternalApps from '../../hooks/useExternalApps';
import useFormatters from '../../hooks/useFormatters';
import useRemoteConfig from '../../hooks/useRemoteConfig';
import ActionButton from '../common/ActionButton';

/** Shows the club's line for calls from abroad in full, so that it can be dialled from another phone too. */
export default function AbroadLineButton() {
  const { t } = useTranslation();
  const { abroadPhone } = useRemoteConfig();
  const { callNumber } = useExternalApps();
  const { formatPhoneNumber } = useFormatters();
  if (!abroadPhone) {
    return null;
  }
  const label = t('abroad.callLine', { number: formatPhoneNumber(abroadPhone) });
  return (
    <ActionButton variant="assistance" icon="phone" label={label} onPress={() => callNumber(abroadPhone)} />
  );
}
