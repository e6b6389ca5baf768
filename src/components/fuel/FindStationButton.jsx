import { useTranslation } from 'react-i18next';
import useOpenMap from '../../hooks/useOpenMap';
import ActionButton from '../common/ActionButton';

export default function FindStationButton() {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  return (
    <ActionButton icon="gas-station" label={t('fuel.reporter.findStation')} onPress={() => openMap('fuel')} />
  );
}
