import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import QueryView from '../../components/common/QueryView';
import RequestError from '../../components/common/RequestError';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import IconMarker from '../../components/map/IconMarker';
import StillMap from '../../components/map/StillMap';
import CameraStill from '../../components/traffic/CameraStill';
import NearbyCameras from '../../components/traffic/NearbyCameras';
import { RADIUS } from '../../config/theme';
import useCameras from '../../hooks/useCameras';
import useOpenMap from '../../hooks/useOpenMap';

const NOT_FOUND_ERROR = { status: 404, code: 'not_found' };

/** Params: `cameraId`. */
export default function CameraViewScreen({ route }) {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const { query, cameras } = useCameras();
  const camera = cameras.find(({ id }) => id === route.params.cameraId);
  if (!camera) {
    return (
      <DetailLayout title={t('traffic.camera.listTitle')}>
        <QueryView query={query}>{() => <RequestError error={NOT_FOUND_ERROR} />}</QueryView>
      </DetailLayout>
    );
  }

  const showOnMap = () => openMap('cameras', { lat: camera.lat, lng: camera.lng });
  return (
    <DetailLayout
      key={camera.id}
      title={camera.name}
      footer={<ActionButton icon="map-outline" label={t('traffic.showOnMap')} onPress={showOnMap} />}
    >
      <CameraStill camera={camera} />
      <ThemedText variant="secondary" color="onSurfaceVariant">
        {t('traffic.camera.reloadHint')}
      </ThemedText>
      <StillMap position={camera} zoom={13} style={styles.map}>
        <IconMarker item={camera} icon="cctv" />
      </StillMap>
      <NearbyCameras position={camera} excludedId={camera.id} />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  map: { height: 130, borderRadius: RADIUS.card, overflow: 'hidden' },
});
