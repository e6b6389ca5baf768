import { useTranslation } from 'react-i18next';
import { HOUR_MS } from '../../config/constants';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import { resolveIsOpen } from '../../utils/openingState';
import ThemedText from './ThemedText';

// Within this time, a time of day cannot be mistaken for the one a day later.
const UNAMBIGUOUS_TIME_MS = 20 * HOUR_MS;

/**
 * An OpeningState as text, which may be nested in other text: "Open until 22:00" or "Closed · Opens 06:00".
 * `isShort` gives "Open" or "Opens 06:00".
 */
export default function OpeningStateText({ state, isShort, variant = 'secondary' }) {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatters();
  const nowMs = useNow();
  const isOpen = resolveIsOpen(state, nowMs);
  if (isOpen === null) {
    return (
      <ThemedText variant={variant} color="onSurfaceVariant">
        {t('fuel.hours.unknown')}
      </ThemedText>
    );
  }

  function formatChangeTime(instant) {
    const isSoon = Date.parse(instant) - nowMs < UNAMBIGUOUS_TIME_MS;
    return isSoon ? formatTime(instant) : `${formatWeekday(instant)} ${formatTime(instant)}`;
  }

  const time = state.nextChangeAt && formatChangeTime(state.nextChangeAt);
  const opensText = time && t('fuel.hours.opensAt', { time });
  const closedText = (isShort && opensText) || t('fuel.hours.closed');
  const untilText = time ? t('fuel.hours.until', { time }) : t('fuel.hours.aroundTheClock');
  const detailText = isOpen ? ` ${untilText}` : opensText && ` · ${opensText}`;
  return (
    <ThemedText variant={variant} color={variant === 'secondary' ? 'onSurfaceVariant' : 'onSurface'}>
      <ThemedText variant={variant} color={isOpen ? 'success' : 'error'}>
        {isOpen ? t('fuel.hours.open') : closedText}
      </ThemedText>
      {!isShort && detailText}
    </ThemedText>
  );
}
