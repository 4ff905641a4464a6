import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useApi, useHouseholdServices } from '../contexts/SessionContext';
import { useIsOnline } from '../services/device';
import { createDerivedQueryKey } from '../services/session/queryClient';
import { useSyncSnapshot } from './useSync';

export function useSavings() {
  const api = useApi();
  return useQuery({
    queryKey: createDerivedQueryKey('savings'),
    queryFn: () => api.get('/savings'),
    meta: { isPersisted: true },
  });
}

/** Whether the figures may lack a cook or a used item, because edits cannot reach the server. */
export function useAreSavingsOutdated(): boolean {
  const { error } = useHouseholdServices().syncScheduler;
  const hasSyncError = useSyncExternalStore(
    error.subscribe,
    () => error.get() !== null,
  );
  const isOnline = useIsOnline();
  const hasUnsentEdits = useSyncSnapshot(({ unsentCount }) => unsentCount > 0);
  return hasUnsentEdits && (!isOnline || hasSyncError);
}
