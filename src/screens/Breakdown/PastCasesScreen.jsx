import { useTranslation } from 'react-i18next';
import CaseHistory from '../../components/breakdown/CaseHistory';
import SignInPrompt from '../../components/common/SignInPrompt';
import DetailLayout from '../../components/layout/DetailLayout';
import useProfile from '../../hooks/useProfile';

export default function PastCasesScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useProfile();
  return (
    <DetailLayout title={t('breakdown.history.title')}>
      {isSignedIn ? <CaseHistory /> : <SignInPrompt text={t('breakdown.history.signInText')} />}
    </DetailLayout>
  );
}
