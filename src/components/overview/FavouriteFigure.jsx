import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useCarRouteInfo from '../../hooks/useCarRouteInfo';
import useChargerTexts from '../../hooks/useChargerTexts';
import useFormatters from '../../hooks/useFormatters';
import useGarageTexts from '../../hooks/useGarageTexts';
import useNow from '../../hooks/useNow';
import usePriceAge from '../../hooks/usePriceAge';
import useRoutePlan from '../../hooks/useRoutePlan';
import { selectSettings } from '../../store/slices/settingsSlice';
import { findPrice, getPricedFuelType } from '../../utils/fuelPrice';
import ThemedText from '../common/ThemedText';
import PriceText from '../fuel/PriceText';
import TrafficDelayTag from '../routes/TrafficDelayTag';

const MAX_LARGE_TEXT_LENGTH = 12;

function FigureText({ text }) {
  return (
    <ThemedText
      variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'label' : 'screenTitle'}
      isBold
      numberOfLines={3}
    >
      {text}
    </ThemedText>
  );
}

function FigureNote({ text }) {
  return (
    <ThemedText variant="secondary" color="onSurfaceVariant">
      {text}
    </ThemedText>
  );
}

function StationFigure({ summary }) {
  const { t } = useTranslation();
  const { preferredFuel } = useSelector(selectSettings);
  const price = findPrice(summary, getPricedFuelType(preferredFuel), useNow());
  const { isStale, ageText } = usePriceAge(price);
  if (!price) {
    return <FigureNote text={t('overview.favourites.noPrice')} />;
  }
  return (
    <>
      <PriceText price={price} color={isStale ? 'onSurfaceVariant' : 'onSurface'} />
      {isStale && <FigureNote text={ageText} />}
    </>
  );
}

function GarageFigure({ summary }) {
  const { t } = useTranslation();
  const { prices, spacesText } = useGarageTexts(summary);
  const text = prices[0] ?? spacesText;
  return text ? <FigureText text={text} /> : <FigureNote text={t('parking.garage.pricesUnknown')} />;
}

function ChargerFigure({ summary }) {
  const { powerText, connectorText } = useChargerTexts(summary);
  return powerText ? <FigureText text={powerText} /> : <FigureNote text={connectorText} />;
}

function PartnerFigure({ summary }) {
  return <FigureText text={summary.discountText} />;
}

function TravelTime({ option }) {
  const { formatDuration } = useFormatters();
  const { data: carRouteInfo } = useCarRouteInfo(option);
  return (
    <>
      <FigureText text={formatDuration(option.durationSeconds)} />
      {carRouteInfo?.delaySeconds > 0 && <TrafficDelayTag delaySeconds={carRouteInfo.delaySeconds} />}
    </>
  );
}

/** The travel time of the option that arrives first when leaving now. */
function RouteFigure({ summary: { from, to, modes } }) {
  const { t } = useTranslation();
  const { data: plan, error } = useRoutePlan({ from, to, modes });
  if (plan?.items.length > 0) {
    return <TravelTime option={plan.items[0]} />;
  }
  return <FigureNote text={t(plan || error ? 'overview.favourites.noTravelTime' : 'common.loading')} />;
}

const FIGURE_COMPONENTS = {
  station: StationFigure,
  garage: GarageFigure,
  charger: ChargerFigure,
  partner: PartnerFigure,
  route: RouteFigure,
};

/** The current figure of a favourite from `useFavouriteSummaries`, or its type while that is unknown. */
export default function FavouriteFigure({ favourite: { targetType, summary } }) {
  const { t } = useTranslation();
  const Figure = FIGURE_COMPONENTS[targetType];
  return summary ? (
    <Figure summary={summary} />
  ) : (
    <FigureNote text={t(`account.favourites.types.${targetType}`)} />
  );
}
