import { useTranslation } from 'react-i18next';
import useFormatters from './useFormatters';

export default function useGarageTexts(garage) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { name, operator, spaces, priceText } = garage;
  return {
    title: name ?? operator ?? t('parking.garage.unnamed'),
    spacesText:
      spaces === null
        ? null
        : t('parking.garage.spaceCount', { count: spaces, number: formatNumber(spaces) }),
    prices: priceText?.split(/\s*[;\n]\s*/).filter(Boolean) ?? [],
  };
}
