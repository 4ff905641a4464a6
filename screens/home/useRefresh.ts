import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useSynchronize } from '../../hooks/useSync';
import { createDerivedQueryKey } from '../../services/session/queryClient';

/** The state of pull to refresh, which synchronizes and then refetches the derived queries. */
export function useRefresh() {
  const queryClient = useQueryClient();
  const synchronize = useSynchronize();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await synchronize();
    await queryClient.invalidateQueries({ queryKey: createDerivedQueryKey() });
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
