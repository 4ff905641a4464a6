import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useApi } from '../contexts/SessionContext';
import type { Conflict } from '../services/api';
import { useHousehold } from './useHousehold';

const FOOD_CONFLICTS_STALE_TIME_MS = 24 * 60 * 60 * 1000;
const NO_CONFLICTS: Conflict[] = [];

export type GetFoodConflicts = (food: {
  name: string;
  canonicalName: string;
}) => Conflict[];

/** Returns a lookup of what a food conflicts with in the household's current dietary profile. */
export function useFoodConflicts(): GetFoodConflicts {
  const api = useApi();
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
    ({ name, canonicalName }) => {
      const conflicts = conflictsByName.get(canonicalName) ?? NO_CONFLICTS;
      // The server lists only catalogue foods, and a flag also matches any name that contains it.
      const flagConflicts = customFlags
        .filter(flag => name.toLowerCase().includes(flag.toLowerCase()))
        .filter(flag => !conflicts.some(({ value }) => value === flag))
        .map((value): Conflict => ({ kind: 'custom_flag', value }));
      return flagConflicts.length > 0
        ? [...conflicts, ...flagConflicts]
        : conflicts;
    },
    [conflictsByName, customFlags],
  );
}
