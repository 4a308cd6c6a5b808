import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useSessionStatus } from './contexts';

/** Returns the current time, and renders again only when one of `boundaryTimes` passes. */
export function useNow(boundaryTimes: string[]): number {
  const [now, setNow] = useState(Date.now);
  // Timers are suspended in the background, so a return to the foreground sets a new one.
  const isForeground = useSessionStatus('isForeground');
  const nextTime = Math.min(...boundaryTimes.map(Date.parse).filter((time) => time >= now));

  useEffect(() => {
    if (nextTime === Infinity) return;
    // The cap keeps the delay within the 32-bit range of setTimeout.
    const delayMs = Math.min(Math.max(nextTime + 1 - Date.now(), 0), millisecondsInHour);
    const timer = setTimeout(() => setNow(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [nextTime, now, isForeground]);

  return now;
}

/** Returns the time left until `deadline`, updated every second. */
export function useRemainingMs(deadline: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, deadline - now);
}
