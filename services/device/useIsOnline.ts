import { useSyncExternalStore } from 'react';
import { useDevice } from './DeviceContext';

export function useIsOnline(): boolean {
  const { connectivity } = useDevice();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
