import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../contexts/SessionContext';
import type { ApiClient, CookSession } from '../services/api';
import { createDerivedQueryKey } from '../services/session/queryClient';

/** Uses the recipe's route, which also answers while the cook session is still in the outbox. */
function buildProposalQuery(
  api: ApiClient,
  recipeId: string,
  servings: number,
) {
  return queryOptions({
    queryKey: createDerivedQueryKey('deductions', recipeId, servings),
    queryFn: () =>
      api.get('/recipes/{recipeId}/deductions', {
        path: { recipeId },
        query: { servings },
      }),
    meta: { isPersisted: true },
  });
}

/** What the cook takes from the pantry: fetched on each mount, and the last response while offline. */
export function useDeductionProposal({ recipeId, servings }: CookSession) {
  const query = buildProposalQuery(useApi(), recipeId, servings);
  return useQuery({ ...query, staleTime: 0 });
}

/** Returns a stable function that stores a proposal for offline use. Its promise never rejects. */
export function usePrefetchDeductions() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCallback(
    (recipeId: string, servings: number) =>
      queryClient.prefetchQuery(buildProposalQuery(api, recipeId, servings)),
    [api, queryClient],
  );
}
