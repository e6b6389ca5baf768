import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ConfirmDialog from '../common/ConfirmDialog';

/** Asks before the user leaves a form with unsent changes. Leaving during the submit, as a success does, is free. */
export default function DiscardGuard({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    // The keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
