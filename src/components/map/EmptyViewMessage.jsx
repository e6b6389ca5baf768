import { useTranslation } from 'react-i18next';
import useMapLayer from '../../hooks/useMapLayer';
import StateMessage from '../common/StateMessage';

const ZOOM_OUT_STEP = 2;

/** The empty state of a layer's list. It offers `onResetFilters` where given, and otherwise a wider view. */
export default function EmptyViewMessage({ icon, title, onResetFilters }) {
  const { t } = useTranslation();
  const { viewport, moveTo } = useMapLayer();
  const zoomOut = () => moveTo({ ...viewport.center, zoom: Math.max(0, viewport.zoom - ZOOM_OUT_STEP) });
  return (
    <StateMessage
      icon={icon}
      title={title}
      actionLabel={t(onResetFilters ? 'map.resetFilters' : 'map.zoomOut')}
      onAction={onResetFilters ?? zoomOut}
      isPlain
    />
  );
}
