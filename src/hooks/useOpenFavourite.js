import { useNavigation } from '@react-navigation/native';

const TARGET_SCREENS = {
  station: { screenName: 'FuelStation', paramName: 'stationId' },
  garage: { screenName: 'GarageDetail', paramName: 'garageId' },
  charger: { screenName: 'ChargerDetail', paramName: 'chargerId' },
  partner: { screenName: 'PartnerDetail', paramName: 'branchId' },
  route: { screenName: 'SavedRoute', paramName: 'routeId' },
};

/** Returns `openFavourite({ targetType, targetId })`. */
export default function useOpenFavourite() {
  const navigation = useNavigation();
  return ({ targetType, targetId }) => {
    const { screenName, paramName } = TARGET_SCREENS[targetType];
    navigation.navigate(screenName, { [paramName]: targetId });
  };
}
