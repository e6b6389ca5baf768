import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 5000;

/** The time in epoch milliseconds. */
export default function useClock() {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return nowMs;
}
