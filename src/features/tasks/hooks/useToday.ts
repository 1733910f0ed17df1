import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getDateInZone } from '../../../shared/format/dates';

/** Midnight falls on a quarter hour of UTC in every time zone. */
const QUARTER_HOUR_MS = 15 * 60_000;
const POLL_INTERVAL_MS = 10_000;

function getQuarterHourMs(): number {
  return Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the start of the current quarter hour, and renders again when it changes. */
export function useQuarterHourMs(): number {
  return useSyncExternalStore(subscribeToClock, getQuarterHourMs);
}

/** Returns the current calendar date in `timeZone`, and renders again when it changes. */
export function useToday(timeZone: string): string {
  const timeMs = useQuarterHourMs();
  return useMemo(() => getDateInZone(new Date(timeMs), timeZone), [timeMs, timeZone]);
}
