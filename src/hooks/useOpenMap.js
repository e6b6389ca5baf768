import { useNavigation } from '@react-navigation/native';

/** Returns `openMap(layerId, center)`, which shows that layer in the Map tab, moved to `center` if given. */
export default function useOpenMap() {
  const navigation = useNavigation();
  return (layerId, center) =>
    navigation.navigate('MapTab', { screen: 'Map', params: { layerId, center }, pop: true });
}
