import { useEffect, useState } from 'react';
import { formatRelativeTime } from './dates';

const REFRESH_INTERVAL_MS = 60_000;

/** Formats `timestamp` as "25 min ago", and keeps it current while the component is mounted. */
export function useRelativeTime(timestamp: string): string {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return formatRelativeTime(timestamp, now);
}
