import { useTranslation } from 'react-i18next';
import useSnackbar from '../../hooks/useSnackbar';
import IconAction from '../common/IconAction';

/** `location` is a result of `useCurrentPosition`. */
export default function LocateButton({ location, onLocated, style }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  async function handlePress() {
    const position = await (location.permission === 'granted' ? location.locate() : location.requestAccess());
    if (position) {
      onLocated(position);
    } else {
      showSnackbar(t('common.location.failedText'));
    }
  }

  return (
    <IconAction
      icon="crosshairs-gps"
      label={t('map.locate')}
      isFloating
      onPress={handlePress}
      style={style}
    />
  );
}
