import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useSnackbar from '../../hooks/useSnackbar';
import { priceReportApi } from '../../services/priceReportApi';
import { getErrorText } from '../../utils/errorText';
import ActionButton from '../common/ActionButton';
import ConfirmDialog from '../common/ConfirmDialog';

export default function UnregisterReporterButton() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unregisterReporter, { isLoading }] = priceReportApi.useUnregisterReporterMutation();

  async function handleConfirm() {
    const { error } = await unregisterReporter();
    setIsConfirming(false);
    showSnackbar(error ? getErrorText(t, error, 'fuel') : t('fuel.reporter.unregistered'));
  }

  return (
    <>
      <ActionButton
        variant="destructive"
        label={t('fuel.reporter.unregister')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('fuel.reporter.unregisterTitle')}
        text={t('fuel.reporter.unregisterText')}
        confirmLabel={t('fuel.reporter.unregisterConfirm')}
        isDestructive
        isBusy={isLoading}
        onConfirm={handleConfirm}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
