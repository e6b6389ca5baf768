import { useTranslation } from 'react-i18next';
import CaseStateTag from '../cases/CaseStateTag';
import StatusTag from '../common/StatusTag';
import { needsReply } from '../../utils/caseUrgency';

export default function AbroadTags({ abroadCase }) {
  const { t } = useTranslation();
  return (
    <div className="flex flex-wrap gap-1.5">
      {abroadCase.hasInjuries && <StatusTag tone="error">{t('console.abroad.injuries')}</StatusTag>}
      <CaseStateTag state={abroadCase.state} />
      {needsReply(abroadCase) && <StatusTag tone="assistance">{t('console.abroad.awaitingReply')}</StatusTag>}
    </div>
  );
}
