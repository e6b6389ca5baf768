import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useSnackbar from '../../hooks/useSnackbar';
import { getErrorText } from '../../utils/errorText';
import ConfirmDialog from '../common/ConfirmDialog';
import IconAction from '../common/IconAction';
import NoticeBanner from '../common/NoticeBanner';

/** A bin that asks first, then runs the mutation `endpoint` with `itemId`. A refusal shows in the dialog. */
export default function DeleteAction({ endpoint, itemId, name, text }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteItem, { error, isLoading, reset }] = endpoint.useMutation();

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  async function handleConfirm() {
    const result = await deleteItem(itemId);
    if (!result.error) {
      closeDialog();
      showSnackbar(t('account.removed', { name }));
    }
  }

  return (
    <>
      <IconAction
        icon="trash-can-outline"
        color="onSurfaceVariant"
        label={t('account.removeItem', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('account.removeQuestion', { name })}
        text={text}
        confirmLabel={t('account.remove')}
        isDestructive
        isBusy={isLoading}
        onConfirm={handleConfirm}
        onDismiss={closeDialog}
      >
        {error && <NoticeBanner tone="error" text={getErrorText(t, error, 'account')} />}
      </ConfirmDialog>
    </>
  );
}
