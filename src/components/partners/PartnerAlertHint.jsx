import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import usePlatform from '../../hooks/usePlatform';
import NoticeBanner from '../common/NoticeBanner';

/** Says why alerts are off and leads to the fix. `hint` comes from `usePartnerAlertSwitch`. */
export default function PartnerAlertHint({ hint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = usePlatform();
  if (hint === null) {
    return null;
  }
  const actionsByHint = {
    backgroundLocation: () => permissions.openSettings(),
    notifications: () => permissions.openSettings(),
    appSetting: () => navigation.navigate('Settings'),
  };
  return (
    <NoticeBanner
      icon="bell-off"
      text={t(`partners.alerts.hints.${hint}`)}
      actionLabel={t('partners.alerts.hintAction')}
      onAction={actionsByHint[hint]}
    />
  );
}
