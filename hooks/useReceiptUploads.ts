import { useSyncExternalStore } from 'react';
import { useHouseholdServices } from '../contexts/SessionContext';
import { useIsOnline } from '../services/device';
import type { QueuedReceipt, ReceiptUploadQueue } from '../services/sync';

export function useUploadQueue(): ReceiptUploadQueue {
  return useHouseholdServices().uploadQueue;
}

/** Returns the scans whose result the user has not seen yet. */
export function useQueuedReceipts(): QueuedReceipt[] {
  const { uploads } = useUploadQueue();
  return useSyncExternalStore(uploads.subscribe, uploads.get);
}

/** Whether queued scans are waiting because the device is offline or their last request failed. */
export function useIsUploadBlocked(): boolean {
  const { error } = useHouseholdServices().uploadScheduler;
  const isOnline = useIsOnline();
  const hasFailed = useSyncExternalStore(
    error.subscribe,
    () => error.get() !== null,
  );
  return hasFailed || !isOnline;
}
