import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import QueryContent from '../common/QueryContent';
import MemberSearch from '../members/MemberSearch';
import { membersApi } from '../../services/membersApi';
import PhoneCaseDialog from './PhoneCaseDialog';

/** Finds the member who phones, then opens the form for their case. */
export default function CallerSearch() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { memberId } = useParams();
  const memberQuery = membersApi.useGetMemberQuery(memberId, { skip: !memberId });
  const showNewCase = newCase => navigate(`/dispatch/${newCase?.id ?? 'new'}`, { replace: true });

  return (
    <div className="flex min-h-0 max-w-2xl flex-col p-6 pt-4">
      <h2 className="text-xl font-bold">{t('console.dispatch.phoneCase')}</h2>
      <p className="mb-4 text-on-surface-variant">{t('console.dispatch.phoneCaseText')}</p>
      {memberId ? (
        <QueryContent query={memberQuery}>
          {member => <PhoneCaseDialog member={member} onClose={showNewCase} />}
        </QueryContent>
      ) : (
        <div className="card flex min-h-0 flex-col overflow-hidden pt-4">
          <MemberSearch basePath="/dispatch/new" autoFocus />
        </div>
      )}
    </div>
  );
}
