import { useTranslation } from 'react-i18next';
import { isPriceStale } from '../utils/fuelPrice';
import { joinDetails } from '../utils/text';
import useFormatters from './useFormatters';
import useNow from './useNow';

/** Returns `{ isStale, ageText }` for a price or null. The text of a stale price says that it is. */
export default function usePriceAge(price) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useNow();
  if (!price) {
    return { isStale: false, ageText: null };
  }
  const isStale = isPriceStale(price, nowMs);
  return { isStale, ageText: joinDetails(isStale && t('fuel.stale'), formatAge(price.reportedAt, nowMs)) };
}
