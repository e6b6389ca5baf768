import { useTranslation } from 'react-i18next';
import CorrectionForm from '../../components/breakdown/CorrectionForm';
import QueryView from '../../components/common/QueryView';
import DetailLayout from '../../components/layout/DetailLayout';
import useAssistanceCase from '../../hooks/useAssistanceCase';

/** Params: `caseId`. */
export default function BreakdownCorrectionScreen({ route }) {
  const { t } = useTranslation();
  const query = useAssistanceCase('breakdown', route.params.caseId);
  if (query.data) {
    return <CorrectionForm breakdownCase={query.data} />;
  }
  return (
    <DetailLayout title={t('breakdown.correction.title')}>
      <QueryView query={query} />
    </DetailLayout>
  );
}
