import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import StateMessage from './StateMessage';

/** `text` says why this screen needs an account. Sign-in returns here. */
export default function SignInPrompt({ text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="account-lock-outline"
      title={t('common.signInPrompt')}
      text={text}
      actionLabel={t('common.signIn')}
      actionVariant="primary"
      onAction={() => navigation.navigate('SignIn')}
    />
  );
}
