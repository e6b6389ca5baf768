import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useFormatters from '../../hooks/useFormatters';
import usePlatform from '../../hooks/usePlatform';
import { selectSettings } from '../../store/slices/settingsSlice';
import ActionButton from '../common/ActionButton';
import ThemedText from '../common/ThemedText';

/** Says when an open case was last updated and that updates need the app open, and offers notifications. */
export default function LiveUpdateNote({ assistanceCase }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const { formatDateTime } = useFormatters();
  const { areNotificationsEnabled } = useSelector(selectSettings);
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    permissions.check('notifications').then(setPermission);
  }, [permissions]);

  return (
    <>
      <ThemedText variant="secondary" color="onSurfaceVariant" isCentered>
        {t('breakdown.live.note', { time: formatDateTime(assistanceCase.receivedAtMs) })}
      </ThemedText>
      {areNotificationsEnabled && permission === 'denied' && (
        <ActionButton
          variant="text"
          icon="bell-outline"
          label={t('breakdown.live.allowNotifications')}
          onPress={async () => setPermission(await permissions.request('notifications'))}
        />
      )}
    </>
  );
}
