import { useTranslation } from 'react-i18next';
import useExternalApps from '../../hooks/useExternalApps';
import usePlatform from '../../hooks/usePlatform';
import ListRow from '../common/ListRow';

export default function FeedbackRow({ supportEmail }) {
  const { t } = useTranslation();
  const { appVersion } = usePlatform();
  const { writeEmail } = useExternalApps();
  return (
    <ListRow
      icon="message-text"
      title={t('account.feedback.title')}
      subtitle={supportEmail}
      onPress={() => writeEmail(supportEmail, t('account.feedback.subject', { appVersion }))}
    />
  );
}
