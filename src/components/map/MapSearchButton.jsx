import { useTranslation } from 'react-i18next';
import useMapLayer from '../../hooks/useMapLayer';
import { useScreenResult } from '../../hooks/useScreenResult';
import IconAction from '../common/IconAction';

/** Moves the map to a town or address, whichever layer is shown. */
export default function MapSearchButton() {
  const { t } = useTranslation();
  const { moveTo, selectItem } = useMapLayer();
  const openSearch = useScreenResult('LocationSearch', ({ lat, lng }) => {
    selectItem(null);
    moveTo({ lat, lng });
  });
  const title = t('overview.mapSearch');
  return <IconAction icon="magnify" label={title} isFloating onPress={() => openSearch({ title })} />;
}
