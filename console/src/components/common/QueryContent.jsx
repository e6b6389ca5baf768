import { CloudOff, RotateCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';
import { getErrorText } from '../../../../src/utils/errorText';
import ActionButton from './ActionButton';
import AlertBanner from './AlertBanner';
import EmptyView from './EmptyView';

const SKELETON_ROW_COUNT = 4;

function SkeletonRows() {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="space-y-3 p-4 motion-safe:animate-pulse"
    >
      {Array.from({ length: SKELETON_ROW_COUNT }, (value, index) => (
        <div key={index} className="h-14 rounded-lg bg-outline-variant" />
      ))}
    </div>
  );
}

/** Calls `children(data)` once `query` has data. When a reload fails, the data stays under a notice of its age. */
export default function QueryContent({ query, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } = query;
  const retryButton = (
    <ActionButton icon={RotateCw} isDisabled={isFetching} onClick={refetch}>
      {t('common.retry')}
    </ActionButton>
  );

  if (currentData) {
    return (
      <>
        {error && (
          <div className="p-2">
            <AlertBanner tone="warning" icon={CloudOff} action={retryButton}>
              {t('console.staleData', { time: formatDateTime(fulfilledTimeStamp) })}
            </AlertBanner>
          </div>
        )}
        {children(currentData)}
      </>
    );
  }
  if (error && !isFetching) {
    return (
      <div role="alert">
        <EmptyView
          icon={CloudOff}
          title={t('console.loadFailed')}
          text={getErrorText(t, error, 'console')}
          action={retryButton}
        />
      </div>
    );
  }
  return <SkeletonRows />;
}
