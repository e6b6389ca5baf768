import { Globe } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AbroadRow from '../components/abroad/AbroadRow';
import CaseList from '../components/cases/CaseList';
import EmptyView from '../components/common/EmptyView';
import SplitLayout from '../components/layout/SplitLayout';
import { abroadInboxApi } from '../services/abroadInboxApi';

export default function AbroadInboxPage() {
  const { t } = useTranslation();
  const [scope, setScope] = useState('open');
  const query = abroadInboxApi.useListAbroadCasesQuery(scope);
  return (
    <SplitLayout
      title={t('console.abroad.title')}
      emptyDetail={
        <EmptyView
          icon={Globe}
          title={t('console.cases.selectTitle')}
          text={t('console.abroad.selectText')}
        />
      }
    >
      <CaseList query={query} scope={scope} onScopeChange={setScope} Row={AbroadRow} />
    </SplitLayout>
  );
}
