import { useTranslation } from 'react-i18next';
import useFormatters from './useFormatters';

export default function useChargerTexts(charger) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { name, operator, maxKw, connectors } = charger;
  const connectorNames = connectors.map(connector => t(`charging.connectorNames.${connector}`, connector));
  return {
    title: name ?? operator ?? t('charging.station'),
    powerText: maxKw === null ? null : `${formatNumber(maxKw, Number.isInteger(maxKw) ? 0 : 1)}\u00A0kW`,
    connectorNames,
    connectorText: connectorNames.join(', ') || t('charging.connectorsUnknown'),
  };
}
