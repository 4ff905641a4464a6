import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useDevice } from '../../services/device';

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function selectGreeting(hour: number): string {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return 'Good evening';
  }
  return hour < AFTERNOON_START_HOUR ? 'Good morning' : 'Good afternoon';
}

/** Returns the greeting for the device's time, which is read again when the app returns to the foreground. */
export function useGreeting(): string {
  const { clock } = useDevice();
  return useSyncExternalStore(focusManager.subscribe, () =>
    selectGreeting(clock.getCurrentTime().getHours()),
  );
}
