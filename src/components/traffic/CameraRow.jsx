import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useDistanceText from '../../hooks/useDistanceText';
import ListRow from '../common/ListRow';

/** `subtitle` replaces the distance from the user. */
function CameraRow({ item: camera, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = useDistanceText(camera);
  return (
    <ListRow
      icon="cctv"
      title={camera.name}
      subtitle={subtitle ?? (distance && t('traffic.event.away', { distance }))}
      onPress={() => navigation.navigate('CameraView', { cameraId: camera.id })}
    />
  );
}

export default memo(CameraRow);
