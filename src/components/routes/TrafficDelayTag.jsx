import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import StatusTag from '../common/StatusTag';

export default function TrafficDelayTag({ delaySeconds }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <StatusTag
      tone="error"
      label={t('overview.carRoute.delay', { duration: formatDuration(delaySeconds) })}
    />
  );
}
