import useFormatters from './useFormatters';

/** Returns `formatWeekTime(instant)`: the time alone for today, otherwise with its weekday. */
export default function useWeekTimeFormatter() {
  const { formatDate, formatTime, formatWeekday } = useFormatters();
  return instant =>
    formatDate(instant) === formatDate(Date.now())
      ? formatTime(instant)
      : `${formatWeekday(instant)}\u00A0${formatTime(instant)}`;
}
