import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useApi } from '../contexts/SessionContext';
import type { Conflict } from '../services/api';
import { listFoodConflicts, type NamedFood } from '../utils/conflicts';
import { useCatalogue } from './useCatalogue';
import { useHousehold } from './useHousehold';

const FOOD_CONFLICTS_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export type GetFoodConflicts = (food: NamedFood) => Conflict[];

/** Returns a lookup of what a food conflicts with in the household's current dietary profile. */
export function useFoodConflicts(): GetFoodConflicts {
  const api = useApi();
  const catalogue = useCatalogue();
  const { allergens, customFlags, diets } = useHousehold();
  const { data } = useQuery({
    queryKey: ['foodConflicts', { allergens, customFlags, diets }],
    queryFn: ({ signal }) => api.get('/household/food-conflicts', { signal }),
    staleTime: FOOD_CONFLICTS_STALE_TIME_MS,
    placeholderData: keepPreviousData,
    meta: { isPersisted: true },
  });
  const conflictsByName = useMemo(
    () =>
      new Map(data?.foods.map(food => [food.canonicalName, food.conflicts])),
    [data],
  );

  return useCallback(
    food =>
      listFoodConflicts(food, { catalogue, conflictsByName, customFlags }),
    [catalogue, conflictsByName, customFlags],
  );
}
