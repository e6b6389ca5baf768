import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { caseApi } from '../../services/caseApi';
import { getErrorText } from '../../utils/errorText';
import ActionButton from '../common/ActionButton';
import ConfirmDialog from '../common/ConfirmDialog';
import NoticeBanner from '../common/NoticeBanner';

export default function CancelCaseButton({ caseId }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelCase, { isLoading, error, reset }] = caseApi.useCancelBreakdownCaseMutation();

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <ActionButton
        variant="destructive"
        label={t('breakdown.cancel.button')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('breakdown.cancel.title')}
        text={t('breakdown.cancel.text')}
        confirmLabel={t('breakdown.cancel.confirm')}
        cancelLabel={t('breakdown.cancel.keep')}
        isDestructive
        isBusy={isLoading}
        onConfirm={() => cancelCase(caseId)}
        onDismiss={closeDialog}
      >
        {error && (
          <NoticeBanner
            tone="error"
            text={`${t('breakdown.cancel.failed')} ${getErrorText(t, error, 'breakdown')}`}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
