import { useEffect, useState } from 'react';

export const MAP_LOAD_TIMEOUT_MS = 10_000;

/** The map reports no tile error, so `hasTimedOut` is true from the timeout until it calls `handleLoad`. */
export default function useMapLoadTimeout() {
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return { hasTimedOut: hasElapsed && !isLoaded, handleLoad: () => setIsLoaded(true) };
}
