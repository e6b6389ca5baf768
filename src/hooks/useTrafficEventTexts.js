import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../config/constants';
import useFormatters from './useFormatters';

// Within these days of now, the time alone is unambiguous, also across midnight.
const TIME_ONLY_DAYS = 0.25;

/** The user's texts for a traffic event. Those for which the event has no data are null. */
export default function useTrafficEventTexts(event) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDayAndMonth, formatDuration, formatTime } = useFormatters();

  function formatShortTime(instant) {
    const offsetDays = Math.abs(Date.parse(instant) - Date.now()) / DAY_MS;
    if (offsetDays < TIME_ONLY_DAYS) {
      return formatTime(instant);
    }
    if (offsetDays < 2) {
      return formatDateTime(instant);
    }
    return offsetDays < 180 ? formatDayAndMonth(instant) : formatDate(instant);
  }

  function getPeriodText() {
    if (event.isPlanned) {
      return t('traffic.event.from', { time: formatShortTime(event.start) });
    }
    return event.end
      ? t('traffic.event.until', { time: formatShortTime(event.end) })
      : t('traffic.event.since', { time: formatShortTime(event.start) });
  }

  function getDirectionText() {
    if (event.directionName && event.direction !== 'both') {
      return t('traffic.event.towards', { name: event.directionName });
    }
    return event.direction && t(`traffic.directions.${event.direction}`);
  }

  const subtypeText = event.subtype && t(`traffic.subtypes.${event.subtype}`);
  // "Other" says nothing, so the subtype takes its place.
  const isNamedBySubtype = event.type === 'other' && Boolean(subtypeText);
  const name = isNamedBySubtype ? subtypeText : t(`traffic.types.${event.type}`);
  return {
    name,
    title: `${event.roadRef} ${name}`.trim(),
    subtype: isNamedBySubtype ? null : subtypeText,
    direction: getDirectionText(),
    delay: event.delaySeconds ? `+${formatDuration(event.delaySeconds)}` : null,
    period: getPeriodText(),
  };
}
