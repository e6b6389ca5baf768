import { useTranslation } from 'react-i18next';
import useTrafficEventTexts from '../../hooks/useTrafficEventTexts';
import StatusTag from '../common/StatusTag';

/** "Planned" or the delay, where one of them applies. */
export default function TrafficEventTag({ event }) {
  const { t } = useTranslation();
  const { delay } = useTrafficEventTexts(event);
  if (event.isPlanned) {
    return <StatusTag icon="calendar-clock" label={t('traffic.event.planned')} />;
  }
  return delay && <StatusTag tone="error" label={delay} />;
}
