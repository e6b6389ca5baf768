import { useTranslation } from 'react-i18next';
import usePlatform from '../../hooks/usePlatform';
import { useScreenResult } from '../../hooks/useScreenResult';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';

/** `value` is `{ lat, lng, label }`, or null. */
export default function HomeLocationRow({ value, onChange }) {
  const { t } = useTranslation();
  const { map } = usePlatform();
  const openPicker = useScreenResult(map.isAvailable ? 'PinPicker' : 'LocationSearch', onChange);
  const title = t('account.settings.home');
  return (
    <ListRow
      icon="home"
      title={title}
      subtitle={value?.label ?? t('account.settings.homeUnset')}
      onPress={() => openPicker({ title, position: value ?? undefined })}
      action={
        value && (
          <IconAction
            icon="close"
            color="onSurfaceVariant"
            label={t('account.settings.clearHome')}
            onPress={() => onChange(null)}
          />
        )
      }
    />
  );
}
