import { useEffect, useState } from 'react';

/** The time in ms since the epoch, renewed every `intervalMs`. */
export function useCurrentTime(intervalMs = 30_000): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
}
