import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import ConfirmDialog from '../common/ConfirmDialog';
import NoticeBanner from '../common/NoticeBanner';

export default function DraftNotice({ savedAtMs, onDiscard }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <NoticeBanner
        icon="file-clock-outline"
        text={t('breakdown.draft.notice', { time: formatDateTime(savedAtMs) })}
        actionLabel={t('common.discard.confirm')}
        onAction={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('breakdown.draft.discardTitle')}
        text={t('breakdown.draft.discardText')}
        confirmLabel={t('breakdown.draft.discard')}
        isDestructive
        onConfirm={onDiscard}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
