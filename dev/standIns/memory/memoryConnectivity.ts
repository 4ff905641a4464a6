import type { Connectivity } from '../../../services/device';

export function createMemoryConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  const connectivity: Connectivity = {
    isOnline: () => isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...connectivity,
    setIsOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
