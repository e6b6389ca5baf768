import { Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';

export default function DeleteReportButton({ report, onClick }) {
  const { t } = useTranslation();
  if (report.status === 'deleted') {
    return null;
  }
  return <ActionButton variant="danger" icon={Trash2} aria-label={t('common.delete')} onClick={onClick} />;
}
