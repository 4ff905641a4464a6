import {
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useApi } from '../contexts/SessionContext';
import type { Conflict } from '../services/api';
import type { ResponseBody } from '../services/api/routes';
import { listFoodConflicts, type NamedFood } from '../utils/conflicts';
import { useCatalogue } from './useCatalogue';
import { useHousehold } from './useHousehold';

const QUERY_KEY_PREFIX = 'foodConflicts';
const FOOD_CONFLICTS_STALE_TIME_MS = 24 * 60 * 60 * 1000;

type ConflictList = ResponseBody<'get', '/household/food-conflicts'>;

export type GetFoodConflicts = (food: NamedFood) => Conflict[];

/** Returns the cached list that was fetched last, for whichever dietary profile. */
function findLatestList(queryClient: QueryClient) {
  const [latest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: [QUERY_KEY_PREFIX] })
    .sort(
      (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    );
  return latest?.state.data as ConflictList | undefined;
}

/** Until the current profile's list arrives, the previous profile's keeps the known allergens marked. */
function useConflictList(): ConflictList | undefined {
  const api = useApi();
  const queryClient = useQueryClient();
  const { allergens, customFlags, diets } = useHousehold();
  const { data } = useQuery({
    queryKey: [QUERY_KEY_PREFIX, { allergens, customFlags, diets }],
    queryFn: ({ signal }) => api.get('/household/food-conflicts', { signal }),
    staleTime: FOOD_CONFLICTS_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
  return data ?? findLatestList(queryClient);
}

/** Keeps what useFoodConflicts reads on the device, so that a screen first opened offline marks allergens. */
export function useFoodConflictPrefetch(): void {
  useCatalogue();
  useConflictList();
}

/** Returns a lookup of what a food conflicts with in the household's current dietary profile. */
export function useFoodConflicts(): GetFoodConflicts {
  const catalogue = useCatalogue();
  const { customFlags } = useHousehold();
  const list = useConflictList();
  const conflictsByName = useMemo(
    () =>
      new Map(list?.foods.map(food => [food.canonicalName, food.conflicts])),
    [list],
  );

  return useCallback(
    food =>
      listFoodConflicts(food, { catalogue, conflictsByName, customFlags }),
    [catalogue, conflictsByName, customFlags],
  );
}
