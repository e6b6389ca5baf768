import { getZoneKind } from './zones';

const DAY = /Mo|Tu|We|Th|Fr|Sa|Su/g;
const WEEKLY_RULE = /^((Mo|Tu|We|Th|Fr|Sa|Su)[-, ] ?)*(\d\d:\d\d-\d\d:\d\d(, ?)?)+$/;
const HOLIDAY_RULE = /^(Su,)?PH (off|closed)$/;
// Cities number their zones: "17", "14+15".
const ZONE_NUMBER = /^[\d+]+$/;

/** Weekly hours in OpenStreetMap syntax as text, or null for a schedule that only the week's table can show. */
export function formatZoneHours(t, hoursText) {
  if (hoursText === '24/7') {
    return t('parking.hours.always');
  }
  const rules = hoursText.split(';').map(rule => rule.trim());
  const weeklyRules = rules.filter(rule => !HOLIDAY_RULE.test(rule));
  if (!weeklyRules.every(rule => WEEKLY_RULE.test(rule))) {
    return null;
  }
  const weeklyText = weeklyRules
    .join(', ')
    .replace(DAY, day => t(`parking.hours.days.${day}`))
    .replace(/-/g, '–')
    .replace(/,(?! )/g, ', ');
  return weeklyRules.length < rules.length
    ? t('parking.hours.exceptHolidays', { hours: weeklyText })
    : weeklyText;
}

export function getZoneTitle(t, zone) {
  if (!zone.name) {
    return t(`parking.kinds.${getZoneKind(zone)}`);
  }
  return ZONE_NUMBER.test(zone.name) ? t('parking.zoneNumber', { number: zone.name }) : zone.name;
}

/** A deadline as one line, such as "Leave by 12:00". */
export function formatDeadline(t, reason, timeText) {
  return `${t(`parking.check.deadlines.${reason}`)} ${timeText}`;
}
