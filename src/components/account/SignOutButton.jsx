import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { signOut } from '../../services/sessionApi';
import ActionButton from '../common/ActionButton';
import ConfirmDialog from '../common/ConfirmDialog';

export default function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        variant="destructive"
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('account.signOut.title')}
        text={t('account.signOut.text')}
        confirmLabel={t('account.signOut.confirm')}
        isDestructive
        onConfirm={() => dispatch(signOut())}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
