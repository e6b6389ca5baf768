import dayjs from 'dayjs';
import '../../config/clock.js';

// Dates are YYYY-MM-DD in Vienna, the time zone that clock.js gives the process.

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** GTFS times count from noon minus 12 hours, which is not midnight on a daylight-saving day. In epoch seconds. */
export function getServiceDayStart(date) {
  return dayjs(`${date}T12:00:00`).unix() - 12 * 3600;
}

/** Returns, for each of `services`, whether it runs on `date`. */
export function listServiceActivity(services, date) {
  const weekday = dayjs(date).day();
  return services.map(({ weekdays, startDate, endDate, addedDates, removedDates }) => {
    const isRegularDay = weekdays.includes(weekday) && date >= startDate && date <= endDate;
    return isRegularDay ? !removedDates.includes(date) : addedDates.includes(date);
  });
}

export function getServiceRange(services) {
  const boundaryDates = services.flatMap(service => [
    service.startDate,
    service.endDate,
    ...service.addedDates,
  ]);
  const sortedDates = [...new Set(boundaryDates)].filter(Boolean).sort();
  return { firstDate: sortedDates[0], lastDate: sortedDates.at(-1) };
}
