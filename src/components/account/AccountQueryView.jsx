import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import QueryView from '../common/QueryView';
import SignInPrompt from '../common/SignInPrompt';

/** A QueryView that asks for sign-in when the session ends while its screen is open. */
export default function AccountQueryView(viewProps) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  return isSignedIn ? (
    <QueryView area="account" {...viewProps} />
  ) : (
    <SignInPrompt text={t('account.signInText')} />
  );
}
