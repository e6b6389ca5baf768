import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import { selectIsAppActive } from '../../store/slices/deviceSlice';
import NoticeBanner from '../common/NoticeBanner';
import SwitchRow from '../common/SwitchRow';

/** The app's switch, with a hint while the system does not let notifications through. */
export default function NotificationSetting({ value, onChange }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const isAppActive = useSelector(selectIsAppActive);
  const [permission, setPermission] = useState(null);
  const isBlocked = permission === 'blocked';

  // Checked again when the user returns from the system settings.
  useEffect(() => {
    permissions.check('notifications').then(setPermission);
  }, [permissions, isAppActive]);

  const requestPermission = () => permissions.request('notifications').then(setPermission);

  return (
    <>
      <SwitchRow
        icon="bell"
        title={t('account.settings.notifications')}
        subtitle={t('account.settings.notificationsText')}
        value={value}
        onChange={onChange}
      />
      {value && permission && permission !== 'granted' && (
        <NoticeBanner
          text={t('account.settings.notificationsNotAllowed')}
          actionLabel={t(isBlocked ? 'common.openSettings' : 'account.settings.allow')}
          onAction={isBlocked ? () => permissions.openSettings() : requestPermission}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
