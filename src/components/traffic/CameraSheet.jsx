import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useCameras from '../../hooks/useCameras';
import useItemsInView from '../../hooks/useItemsInView';
import useMapLayer from '../../hooks/useMapLayer';
import { getDistanceMeters } from '../../utils/geometry';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import LayerHeading from '../map/LayerHeading';
import LayerList from '../map/LayerList';
import SelectionPanel from '../map/SelectionPanel';
import CameraRow from './CameraRow';
import CameraStill from './CameraStill';

export default function CameraSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedId, origin, moveTo } = useMapLayer();
  const { query, cameras } = useCameras();
  const { nearestItems, itemCount } = useItemsInView(cameras);
  const selectedCamera = cameras.find(camera => camera.id === selectedId);

  if (selectedCamera) {
    const openCamera = () => navigation.navigate('CameraView', { cameraId: selectedId });
    return (
      <SelectionPanel
        title={selectedCamera.name}
        headerAction={<IconAction icon="arrow-expand" label={t('common.details')} onPress={openCamera} />}
      >
        <CameraStill key={selectedId} camera={selectedCamera} />
      </SelectionPanel>
    );
  }

  function showNearestCamera() {
    const distances = cameras.map(camera => getDistanceMeters(origin, camera));
    moveTo(cameras[distances.indexOf(Math.min(...distances))]);
  }

  const hasCameras = cameras.length > 0;
  return (
    <LayerList
      query={query}
      items={nearestItems}
      Row={CameraRow}
      header={
        <LayerHeading
          title={t('traffic.camera.listTitle')}
          subtitle={itemCount > 0 && t('traffic.camera.countInView', { count: itemCount })}
        />
      }
      emptyState={
        <ListRow
          icon="cctv-off"
          title={t('traffic.camera.empty')}
          subtitle={hasCameras && t('traffic.camera.showNearest')}
          onPress={hasCameras ? showNearestCamera : undefined}
        />
      }
    />
  );
}
