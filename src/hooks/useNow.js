import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsAppActive } from '../store/slices/deviceSlice';

/** The time in epoch milliseconds, renewed every `intervalMs` and on return to the foreground. */
export default function useNow(intervalMs = 30_000) {
  const [nowMs, setNowMs] = useState(Date.now);
  const isAppActive = useSelector(selectIsAppActive);

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    setNowMs(Date.now());
    const interval = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs, isAppActive]);

  return nowMs;
}
