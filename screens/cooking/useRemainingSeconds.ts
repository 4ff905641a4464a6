import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { type CookTimer, getRemainingMs } from '../../services/cooking/timer';
import { useDevice } from '../../services/device';

/** Shorter than a second, so that the display never skips one. */
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** Re-renders once a second while the timer runs. */
export function useRemainingSeconds(timer: CookTimer): number {
  const { clock } = useDevice();
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.ceil(getRemainingMs(timer, clock.getCurrentTime().getTime()) / 1000),
  );
}
