import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/SessionContext';

export function useCustomFlagMatches(flag: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['customFlagMatches', flag],
    queryFn: ({ signal }) =>
      api.get('/custom-flag-matches', { query: { flag }, signal }),
    // The catalogue changes only with a server release.
    staleTime: Infinity,
  });
}
