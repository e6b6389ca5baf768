import { Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../components/common/EmptyView';
import SplitLayout from '../components/layout/SplitLayout';
import MemberSearch from '../components/members/MemberSearch';

export default function MembersPage() {
  const { t } = useTranslation();
  return (
    <SplitLayout
      title={t('console.members.title')}
      emptyDetail={
        <EmptyView
          icon={Users}
          title={t('console.members.selectTitle')}
          text={t('console.members.selectText')}
        />
      }
    >
      <MemberSearch basePath="/members" autoFocus />
    </SplitLayout>
  );
}
