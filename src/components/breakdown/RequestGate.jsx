import { useTranslation } from 'react-i18next';
import useRecentPosition from '../../hooks/useRecentPosition';
import MembershipPrompt from '../common/MembershipPrompt';
import RequestError from '../common/RequestError';
import SignInPrompt from '../common/SignInPrompt';
import SkeletonRows from '../common/SkeletonRows';
import ClubCallButton from '../help/ClubCallButton';
import EmergencyNumberList from '../help/EmergencyNumberList';
import DetailLayout from '../layout/DetailLayout';
import ReadOutPositionCard from './ReadOutPositionCard';

function GateMessage({ profileQuery: { isSignedIn, data, error, refetch } }) {
  const { t } = useTranslation();
  if (!isSignedIn) {
    return <SignInPrompt text={t('breakdown.signInText')} />;
  }
  if (data) {
    return <MembershipPrompt reason={data.membership.status} />;
  }
  return error ? <RequestError error={error} onRetry={refetch} /> : <SkeletonRows />;
}

/** For everyone who is not known to be an active member: why there is no form, and how to get help by phone. */
export default function RequestGate({ profileQuery }) {
  const { t } = useTranslation();
  const position = useRecentPosition();
  return (
    <DetailLayout title={t('breakdown.title')}>
      <GateMessage profileQuery={profileQuery} />
      <ClubCallButton />
      <EmergencyNumberList />
      <ReadOutPositionCard position={position} />
    </DetailLayout>
  );
}
