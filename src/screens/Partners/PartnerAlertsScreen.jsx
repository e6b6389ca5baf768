import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import NoticeBanner from '../../components/common/NoticeBanner';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import SignInPrompt from '../../components/common/SignInPrompt';
import StateMessage from '../../components/common/StateMessage';
import DetailLayout from '../../components/layout/DetailLayout';
import PartnerAlertDialogs from '../../components/partners/PartnerAlertDialogs';
import PartnerAlertHint from '../../components/partners/PartnerAlertHint';
import PartnerAlertRow from '../../components/partners/PartnerAlertRow';
import useOpenMap from '../../hooks/useOpenMap';
import usePartnerAlertSwitch from '../../hooks/usePartnerAlertSwitch';
import useSnackbar from '../../hooks/useSnackbar';
import { MAX_ENABLED_ALERT_COUNT } from '../../services/partnerAlertDelivery';
import { partnerApi } from '../../services/partnerApi';
import { getErrorText } from '../../utils/errorText';

export default function PartnerAlertsScreen() {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const showSnackbar = useSnackbar();
  const alertSwitch = usePartnerAlertSwitch();
  const { query, enabledCount } = alertSwitch;
  const [deleteAlert, { isLoading: isDeleting }] = partnerApi.useDeletePartnerAlertMutation();
  const [alertToRemove, setAlertToRemove] = useState(null);
  const openPartnerMap = () => openMap('partners');

  async function removeAlert() {
    const { error } = await deleteAlert(alertToRemove.id);
    setAlertToRemove(null);
    showSnackbar(error ? getErrorText(t, error, 'partners') : t('partners.alerts.removed'));
  }

  function renderAlerts(alerts) {
    if (alerts.length === 0) {
      return (
        <StateMessage
          icon="bell-outline"
          title={t('partners.alerts.emptyTitle')}
          text={t('partners.alerts.emptyText')}
          actionLabel={t('partners.alerts.findPartners')}
          onAction={openPartnerMap}
        />
      );
    }
    return (
      <>
        <PartnerAlertHint hint={alertSwitch.hint} />
        <SectionTitle>
          {t('partners.alerts.usage', { used: enabledCount, limit: MAX_ENABLED_ALERT_COUNT })}
        </SectionTitle>
        <RowGroup>
          {alerts.map(alert => (
            <PartnerAlertRow
              key={alert.id}
              alert={alert}
              alertSwitch={alertSwitch}
              onRemove={() => setAlertToRemove(alert)}
            />
          ))}
        </RowGroup>
        <NoticeBanner tone="primary" icon="battery-alert" text={t('partners.batteryWarning')} />
      </>
    );
  }

  return (
    <DetailLayout
      title={t('partners.alerts.title')}
      footer={
        query.data?.length > 0 && (
          <ActionButton
            variant="tonal"
            icon="map-search"
            label={t('partners.alerts.findPartners')}
            onPress={openPartnerMap}
          />
        )
      }
    >
      {query.isSignedIn ? (
        <QueryView query={query}>{renderAlerts}</QueryView>
      ) : (
        <SignInPrompt text={t('partners.alerts.signIn')} />
      )}
      <PartnerAlertDialogs alertSwitch={alertSwitch} />
      <ConfirmDialog
        isVisible={alertToRemove !== null}
        isDestructive
        isBusy={isDeleting}
        title={t('partners.alerts.removeTitle')}
        text={t('partners.alerts.removeText', { name: alertToRemove?.branch.partnerName })}
        confirmLabel={t('partners.alerts.remove')}
        onConfirm={removeAlert}
        onDismiss={() => setAlertToRemove(null)}
      />
    </DetailLayout>
  );
}
