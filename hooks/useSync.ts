import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useHouseholdServices } from '../contexts/SessionContext';
import { ApiError } from '../services/api';
import { useIsOnline } from '../services/device';
import type { SyncSnapshot } from '../services/sync';
import { useQueuedReceipts } from './useReceiptUploads';

const OFFLINE_ERROR = new ApiError('network', 'The device is offline');

/** Re-renders only when `select` returns another value, so it must not build an object. */
export function useSyncSnapshot<Selection>(
  select: (snapshot: SyncSnapshot) => Selection,
): Selection {
  const { snapshot } = useHouseholdServices().engine;
  return useSyncExternalStore(snapshot.subscribe, () => select(snapshot.get()));
}

/** Polls every 3 seconds while the calling screen is focused and the app is active. */
export function useSyncPolling(): void {
  const services = useHouseholdServices();
  useFocusEffect(useCallback(() => services.startPolling(), [services]));
}

/** Returns a function that sends the outbox and pulls. Its promise never rejects. */
export function useSynchronize(): () => Promise<void> {
  const { syncScheduler } = useHouseholdServices();
  return useCallback(() => syncScheduler.requestRun(), [syncScheduler]);
}

/** Returns a function that sends the outbox, and rejects with an ApiError when an edit stays unsent. */
export function useFlushOutbox(): () => Promise<void> {
  const { engine, syncScheduler } = useHouseholdServices();
  return async () => {
    await syncScheduler.requestRun();
    if (engine.snapshot.get().unsentCount > 0) {
      throw syncScheduler.error.get() ?? OFFLINE_ERROR;
    }
  };
}

/** The state of this device's first pull. Once `isLoaded` is true, `error` stays null. */
export function useInitialSync(): { isLoaded: boolean; error: unknown } {
  const { error } = useHouseholdServices().syncScheduler;
  const isOnline = useIsOnline();
  const isLoaded = useSyncSnapshot(snapshot => snapshot.isLoaded);
  const pullError = useSyncExternalStore(error.subscribe, () =>
    isLoaded ? null : error.get(),
  );
  return { isLoaded, error: isLoaded || isOnline ? pullError : OFFLINE_ERROR };
}

/** The number of edits and scans that the server does not have yet. */
export function useUnsentCount(): number {
  const editCount = useSyncSnapshot(snapshot => snapshot.unsentCount);
  const scans = useQueuedReceipts().filter(({ stage }) => stage === 'waiting');
  return editCount + scans.length;
}

/** Returns the edits that were lost or stalled since the last `dismiss`. */
export function useSyncFailures() {
  const { engine, syncScheduler } = useHouseholdServices();
  const { failures } = engine;
  return {
    failures: useSyncExternalStore(failures.subscribe, failures.get),
    dismiss: () => failures.set([]),
    async discardEntry(entryId: string) {
      await engine.discardEntry(entryId);
      await syncScheduler.requestRun();
    },
  };
}
