/** Cases also arrive over the socket. Polling covers the time in which it is down. */
export const CASE_POLLING = { pollingInterval: 15_000 };
export const QUEUE_POLLING = { pollingInterval: 60_000 };
