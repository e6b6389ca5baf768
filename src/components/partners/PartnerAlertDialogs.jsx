import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_ENABLED_ALERT_COUNT } from '../../services/partnerAlertDelivery';
import ConfirmDialog from '../common/ConfirmDialog';
import NoticeBanner from '../common/NoticeBanner';

/** The battery warning with the background-location disclosure, and the limit. `alertSwitch` is `usePartnerAlertSwitch()`. */
export default function PartnerAlertDialogs({ alertSwitch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialog, closeDialog, acceptDisclosure } = alertSwitch;

  function openAlertList() {
    closeDialog();
    navigation.navigate('PartnerAlerts');
  }

  return (
    <>
      <ConfirmDialog
        isVisible={dialog?.type === 'disclosure'}
        title={t('partners.disclosure.title')}
        text={t('partners.disclosure.text')}
        confirmLabel={t('partners.disclosure.accept')}
        cancelLabel={t('partners.disclosure.decline')}
        onConfirm={acceptDisclosure}
        onDismiss={closeDialog}
      >
        <NoticeBanner icon="battery-alert" text={t('partners.batteryWarning')} />
      </ConfirmDialog>
      <ConfirmDialog
        isVisible={dialog?.type === 'limit'}
        title={t('partners.alerts.limitTitle', { limit: MAX_ENABLED_ALERT_COUNT })}
        text={t('partners.errors.partner_alert_limit')}
        confirmLabel={t('partners.alerts.manage')}
        onConfirm={openAlertList}
        onDismiss={closeDialog}
      />
    </>
  );
}
