export const TIME_ZONE = 'Europe/Vienna';

// opening_hours and dayjs evaluate calendar rules in the time zone of the process.
process.env.TZ = TIME_ZONE;

export const systemClock = { now: () => new Date() };
