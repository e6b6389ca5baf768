import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import useFuelDetour from '../../hooks/useFuelDetour';
import NoticeBanner from '../common/NoticeBanner';
import OpeningHoursCard from '../common/OpeningHoursCard';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';
import DetourCard from './DetourCard';
import PriceHistoryCard from './PriceHistoryCard';
import StationPriceRow from './StationPriceRow';

/** The cards of a FuelStationDetail. `prices` are its unexpired prices; `fuelType` is the selected fuel. */
export default function StationDetails({ station, prices, fuelType, onSelectFuel }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { detour, fillQuantity } = useFuelDetour({ stationId: station.id, fuelType });
  const drive = detour?.drive;
  return (
    <>
      {drive?.isOpenOnArrival === false && (
        <NoticeBanner text={t('fuel.detour.closedOnArrival', { time: formatTime(drive.arriveAt) })} />
      )}
      {prices.length === 0 ? (
        <NoticeBanner tone="primary" text={t('fuel.station.noPrices')} />
      ) : (
        <>
          <RowGroup>
            {prices.map(price => (
              <StationPriceRow
                key={price.fuelType}
                price={price}
                isSelected={price.fuelType === fuelType}
                onSelect={() => onSelectFuel(price.fuelType)}
              />
            ))}
          </RowGroup>
          <PriceHistoryCard fuelType={fuelType} history={station.priceHistories[fuelType]} />
        </>
      )}
      <OpeningHoursCard hours={station.hours} />
      {drive && (detour.comparison || detour.isNearestOpen) && (
        <DetourCard
          detour={detour}
          price={prices.find(price => price.fuelType === fuelType)}
          fillQuantity={fillQuantity}
        />
      )}
      {prices.some(price => price.source === 'user') && (
        <ThemedText variant="secondary" color="onSurfaceVariant" isCentered>
          {t('fuel.station.userPriceNote')}
        </ThemedText>
      )}
    </>
  );
}
