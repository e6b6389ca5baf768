import { PhoneIncoming, Wrench } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import CaseList from '../components/cases/CaseList';
import ActionButton from '../components/common/ActionButton';
import EmptyView from '../components/common/EmptyView';
import BreakdownRow from '../components/dispatch/BreakdownRow';
import SplitLayout from '../components/layout/SplitLayout';
import { dispatchApi } from '../services/dispatchApi';

export default function DispatchBoardPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [scope, setScope] = useState('open');
  const query = dispatchApi.useListBreakdownCasesQuery(scope);
  return (
    <SplitLayout
      title={t('console.dispatch.title')}
      action={
        <ActionButton icon={PhoneIncoming} onClick={() => navigate('/dispatch/new')}>
          {t('console.dispatch.phoneCase')}
        </ActionButton>
      }
      emptyDetail={
        <EmptyView
          icon={Wrench}
          title={t('console.cases.selectTitle')}
          text={t('console.dispatch.selectText')}
        />
      }
    >
      <CaseList query={query} scope={scope} onScopeChange={setScope} Row={BreakdownRow} />
    </SplitLayout>
  );
}
