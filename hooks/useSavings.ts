import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/SessionContext';
import { createDerivedQueryKey } from '../services/session/queryClient';

export function useSavings() {
  const api = useApi();
  return useQuery({
    queryKey: createDerivedQueryKey('savings'),
    queryFn: () => api.get('/savings'),
    meta: { isPersisted: true },
  });
}
