import { memo } from 'react';
import useGarageTexts from '../../hooks/useGarageTexts';
import { joinDetails } from '../../utils/text';
import IconMarker from '../map/IconMarker';

function GarageMarker(markerProps) {
  const { item } = markerProps;
  const { title } = useGarageTexts(item);
  return (
    <IconMarker
      {...markerProps}
      icon="parking"
      label={joinDetails(title, item.memberBenefit)}
      background={item.memberBenefit ? 'success' : 'primary'}
    />
  );
}

export default memo(GarageMarker);
