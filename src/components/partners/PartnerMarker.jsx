import { memo } from 'react';
import { getCategoryIcon } from '../../utils/partners';
import IconMarker from '../map/IconMarker';

function PartnerMarker({ item, ...markerProps }) {
  return (
    <IconMarker item={item} icon={getCategoryIcon(item.category)} label={item.partnerName} {...markerProps} />
  );
}

export default memo(PartnerMarker);
