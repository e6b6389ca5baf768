import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { MINUTE_MS, TIME_ZONE } from '../config/constants';

const LOCALES = { de: 'de-AT', en: 'en-GB' };
const METERS_PER_MILE = 1609.344;
const METERS_PER_YARD = 0.9144;
const MINUTES_PER_DAY = 24 * 60;

/** Instants may be ISO strings, epoch milliseconds or Dates. They are always shown in Austrian time. */
export function createFormatters({ t, language, units }) {
  const locale = LOCALES[language];
  const numberFormats = [0, 1, 2, 3].map(
    digits => new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );

  function createDateFormatter(options) {
    const dateFormat = new Intl.DateTimeFormat(locale, { timeZone: TIME_ZONE, ...options });
    return instant => dateFormat.format(new Date(instant));
  }

  const formatNumber = (value, fractionDigits = 0) => numberFormats[fractionDigits].format(value);
  const formatTime = createDateFormatter({ hour: '2-digit', minute: '2-digit', hour12: false });
  const formatDate = createDateFormatter({ day: '2-digit', month: '2-digit', year: 'numeric' });
  const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'long' });
  const formatMonth = createDateFormatter({ month: 'long' });
  const formatWeekday = createDateFormatter({ weekday: 'short' });

  /** The time alone on the day of `nowMs`, otherwise with its date. */
  function formatDateTime(instant, nowMs = Date.now()) {
    const isToday = formatDate(instant) === formatDate(nowMs);
    return isToday ? formatTime(instant) : `${formatDayAndMonth(instant)}, ${formatTime(instant)}`;
  }

  function formatDistance(meters) {
    const isImperial = units === 'imperial';
    const shortLength = isImperial ? meters / METERS_PER_YARD : meters;
    if (shortLength < (isImperial ? 440 : 995)) {
      const roundedLength = shortLength < 100 ? shortLength : Math.round(shortLength / 10) * 10;
      return `${formatNumber(roundedLength)}\u00A0${isImperial ? 'yd' : 'm'}`;
    }
    const longLength = meters / (isImperial ? METERS_PER_MILE : 1000);
    return `${formatNumber(longLength, longLength < 9.95 ? 1 : 0)}\u00A0${isImperial ? 'mi' : 'km'}`;
  }

  function formatDuration(seconds) {
    const totalMinutes = Math.max(1, Math.round(seconds / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [hours > 0 && `${hours}\u00A0h`, minutes > 0 && `${minutes}\u00A0min`].filter(Boolean).join(' ');
  }

  function formatAge(instant, nowMs = Date.now()) {
    const minutes = Math.floor((nowMs - new Date(instant).getTime()) / MINUTE_MS);
    if (minutes < 1) {
      return t('common.age.now');
    }
    if (minutes < 60) {
      return t('common.age.minutes', { count: minutes });
    }
    if (minutes < MINUTES_PER_DAY) {
      return t('common.age.hours', { count: Math.floor(minutes / 60) });
    }
    return t('common.age.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
  }

  function formatCoordinates({ lat, lng }) {
    const latitudeLetter = t(lat < 0 ? 'common.compass.south' : 'common.compass.north');
    const longitudeLetter = t(lng < 0 ? 'common.compass.west' : 'common.compass.east');
    return `${Math.abs(lat).toFixed(5)} ${latitudeLetter}, ${Math.abs(lng).toFixed(5)} ${longitudeLetter}`;
  }

  /** Short numbers such as 112 stay as they are. */
  const formatPhoneNumber = number => parsePhoneNumberFromString(number)?.formatInternational() ?? number;

  return {
    formatAge,
    formatCoordinates,
    formatDate,
    formatDateTime,
    formatDayAndMonth,
    formatDistance,
    formatDuration,
    formatMonth,
    formatNumber,
    formatPhoneNumber,
    formatTime,
    formatWeekday,
  };
}
