import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { CalendarDate } from '../services/api';
import { useDevice } from '../services/device';
import { getLocalDate } from '../utils/calendarDate';

/** A short interval, unlike one timer for midnight, also follows a change of clock or time zone. */
const DATE_CHECK_INTERVAL_MS = 30_000;

function subscribeToDateChecks(listener: () => void): () => void {
  const interval = setInterval(listener, DATE_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** Returns the device's calendar date, and re-renders when it changes. Call it in a screen, not in each row. */
export function useToday(): CalendarDate {
  const { clock } = useDevice();
  return useSyncExternalStore(subscribeToDateChecks, () =>
    getLocalDate(clock.getCurrentTime()),
  );
}
