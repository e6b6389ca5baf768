import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import ButtonRow from '../../components/common/ButtonRow';
import QueryView from '../../components/common/QueryView';
import FavouriteStar from '../../components/favourites/FavouriteStar';
import PriceMarker from '../../components/fuel/PriceMarker';
import StationDetails from '../../components/fuel/StationDetails';
import MapDetailLayout from '../../components/layout/MapDetailLayout';
import NavigateButton from '../../components/map/NavigateButton';
import useDistanceText from '../../hooks/useDistanceText';
import useNow from '../../hooks/useNow';
import useProfile from '../../hooks/useProfile';
import useStationDetail from '../../hooks/useStationDetail';
import { selectSettings } from '../../store/slices/settingsSlice';
import { getPricedFuelType, isPriceExpired, isPriceStale } from '../../utils/fuelPrice';
import { joinDetails } from '../../utils/text';

/** Params: `stationId`; optionally the `fuelType` to select, and the station's `rank` for that fuel. */
export default function FuelStationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { preferredFuel } = useSelector(selectSettings);
  const { stationId, fuelType: initialFuelType = getPricedFuelType(preferredFuel), rank } = route.params;
  const [chosenFuelType, setChosenFuelType] = useState(initialFuelType);
  const query = useStationDetail(stationId);
  const { data: profile } = useProfile();
  const nowMs = useNow();
  const station = query.data;
  const distanceText = useDistanceText(station);

  const prices = station?.prices.filter(price => !isPriceExpired(price, nowMs)) ?? [];
  const selectedPrice = prices.find(price => price.fuelType === chosenFuelType) ?? prices[0];
  const fuelType = selectedPrice?.fuelType ?? chosenFuelType;
  const markerItem = station && {
    ...station,
    price: selectedPrice,
    isStale: selectedPrice && isPriceStale(selectedPrice, nowMs),
    rank: fuelType === initialFuelType ? rank : undefined,
  };
  const footer = station && (
    <ButtonRow>
      {profile?.isReporter && (
        <ActionButton
          variant="tonal"
          label={t('fuel.station.reportPrice')}
          onPress={() => navigation.navigate('PriceReportForm', { stationId, fuelType: chosenFuelType })}
        />
      )}
      <NavigateButton destination={station} />
    </ButtonRow>
  );

  return (
    <MapDetailLayout
      position={station}
      marker={station && <PriceMarker item={markerItem} />}
      title={station?.name}
      subtitle={joinDetails(station?.address, distanceText)}
      headerAction={
        station && <FavouriteStar targetType="station" targetId={stationId} name={station.name} isFloating />
      }
      footer={footer}
    >
      <QueryView query={query} area="fuel">
        {() => (
          <StationDetails
            station={station}
            prices={prices}
            fuelType={fuelType}
            onSelectFuel={setChosenFuelType}
          />
        )}
      </QueryView>
    </MapDetailLayout>
  );
}
