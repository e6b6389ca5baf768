import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import NoticeBanner from './NoticeBanner';

/** Shows while the data of `query`, a result of `useCachedQuery`, cannot be renewed. */
export default function OfflineBanner({ query, style }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (query.data === undefined || !query.isOffline) {
    return null;
  }
  return (
    <NoticeBanner
      icon="cloud-off-outline"
      text={t('common.offlineData', { time: formatDateTime(query.loadedAtMs) })}
      actionLabel={t('common.reload')}
      onAction={query.refetch}
      style={style}
    />
  );
}
