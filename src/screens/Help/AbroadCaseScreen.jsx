import { useTranslation } from 'react-i18next';
import AbroadLineButton from '../../components/abroad/AbroadLineButton';
import CaseThread from '../../components/abroad/CaseThread';
import QueryView from '../../components/common/QueryView';
import EmergencyNumberList from '../../components/help/EmergencyNumberList';
import DetailLayout from '../../components/layout/DetailLayout';
import useAssistanceCase from '../../hooks/useAssistanceCase';

export default function AbroadCaseScreen({ route }) {
  const { t } = useTranslation();
  const query = useAssistanceCase('abroad', route.params.caseId);
  if (query.data) {
    return <CaseThread query={query} />;
  }
  return (
    <DetailLayout title={t('abroad.title')}>
      <QueryView query={query} />
      <AbroadLineButton />
      <EmergencyNumberList />
    </DetailLayout>
  );
}
