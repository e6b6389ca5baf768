import { useTranslation } from 'react-i18next';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import MembershipPrompt from '../common/MembershipPrompt';
import QueryView from '../common/QueryView';
import SignInPrompt from '../common/SignInPrompt';
import EmergencyNumberList from '../help/EmergencyNumberList';
import DetailLayout from '../layout/DetailLayout';
import AbroadLineButton from './AbroadLineButton';

/** For everyone who is not known to hold travel cover: why there are no questions, and how to get help by phone. */
export default function AbroadGate({ profileQuery }) {
  const { t } = useTranslation();
  useCurrentPosition();
  return (
    <DetailLayout title={t('abroad.title')}>
      {profileQuery.isSignedIn ? (
        <QueryView query={profileQuery}>
          {({ membership }) => (
            <MembershipPrompt reason={membership.status === 'active' ? 'travelCover' : membership.status} />
          )}
        </QueryView>
      ) : (
        <SignInPrompt text={t('abroad.signInText')} />
      )}
      <AbroadLineButton />
      <EmergencyNumberList />
    </DetailLayout>
  );
}
