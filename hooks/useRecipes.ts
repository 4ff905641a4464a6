import {
  queryOptions,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useApi } from '../contexts/SessionContext';
import type {
  ApiClient,
  Recipe,
  RecipePage,
  RecipeSummary,
  Suggestions,
} from '../services/api';
import { createDerivedQueryKey } from '../services/session/queryClient';
import { listRecipeConflicts } from '../utils/recipeConflicts';
import { matchesFilters, type RecipeFilters } from '../utils/recipeFilters';
import { useFoodConflicts } from './useFoodConflicts';
import { useHousehold } from './useHousehold';

const RECIPE_QUERY_KEY = createDerivedQueryKey('recipe');
export const SEARCH_QUERY_KEY = createDerivedQueryKey('recipeSearch');
const PREFETCH_STALE_TIME_MS = 60 * 60 * 1000;

function buildRecipeQuery(api: ApiClient, recipeId: string) {
  return queryOptions({
    queryKey: [...RECIPE_QUERY_KEY, recipeId],
    queryFn: ({ signal }) =>
      api.get('/recipes/{recipeId}', { path: { recipeId }, signal }),
    meta: { isPersisted: true },
  });
}

/** Returns a selector that updates the conflicts of a recipe that was cached under an earlier dietary profile. */
function useCurrentConflicts(): (recipe: Recipe) => Recipe {
  const household = useHousehold();
  const getFoodConflicts = useFoodConflicts();
  return useCallback(
    recipe => {
      const knownConflicts = [
        ...recipe.conflicts,
        ...recipe.ingredients.flatMap(getFoodConflicts),
      ];
      const conflicts = listRecipeConflicts(
        { ...recipe, conflicts: knownConflicts },
        household,
      );
      return { ...recipe, conflicts };
    },
    [getFoodConflicts, household],
  );
}

/** Stays pending while `recipeId` is undefined. */
export function useRecipe(recipeId: string | undefined) {
  return useQuery({
    ...buildRecipeQuery(useApi(), recipeId ?? ''),
    enabled: recipeId !== undefined,
    select: useCurrentConflicts(),
  });
}

function listLoadedRecipes(results: UseQueryResult<Recipe>[]): Recipe[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** Returns those of the recipes that have loaded. */
export function useRecipesById(recipeIds: string[]): Map<string, Recipe> {
  const api = useApi();
  const select = useCurrentConflicts();
  const recipes = useQueries({
    queries: [...new Set(recipeIds)].map(recipeId => ({
      ...buildRecipeQuery(api, recipeId),
      select,
    })),
    combine: listLoadedRecipes,
  });
  return useMemo(
    () => new Map(recipes.map(recipe => [recipe.id, recipe])),
    [recipes],
  );
}

/** Returns a function that searches the recipes that this device has fetched, and orders them by title. */
export function useStoredRecipeSearch(): (filters: RecipeFilters) => Recipe[] {
  const queryClient = useQueryClient();
  const updateConflicts = useCurrentConflicts();
  return filters =>
    queryClient
      .getQueriesData<Recipe>({ queryKey: RECIPE_QUERY_KEY })
      .flatMap(([, recipe]) => recipe ?? [])
      .filter(recipe => matchesFilters(recipe, filters))
      .map(updateConflicts)
      .sort((left, right) => left.title.localeCompare(right.title));
}

/** Stores the recipes on the device, so that they open offline. Memoize `recipeIds`. */
export function usePrefetchRecipes(recipeIds: string[]): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const recipeId of recipeIds) {
      queryClient.prefetchQuery({
        ...buildRecipeQuery(api, recipeId),
        staleTime: PREFETCH_STALE_TIME_MS,
      });
    }
  }, [api, queryClient, recipeIds]);
}

/** Returns a filter that also drops recipes that were cached before the dietary profile excluded them. */
function useConflictFilter(): (recipes: RecipeSummary[]) => RecipeSummary[] {
  const household = useHousehold();
  return useCallback(
    recipes =>
      recipes.filter(
        recipe => listRecipeConflicts(recipe, household).length === 0,
      ),
    [household],
  );
}

export function useSuggestions() {
  const api = useApi();
  const omitConflicting = useConflictFilter();
  return useQuery({
    queryKey: createDerivedQueryKey('suggestions'),
    queryFn: ({ signal }) => api.get('/suggestions', { signal }),
    meta: { isPersisted: true },
    select: useCallback(
      (suggestions: Suggestions): Suggestions => ({
        cookTonight: omitConflicting(suggestions.cookTonight),
        forExpiringFood: omitConflicting(suggestions.forExpiringFood),
        closestMatches: omitConflicting(suggestions.closestMatches),
      }),
      [omitConflicting],
    ),
  });
}

/** Returns mains that suit the household, for when the pantry suggests none. */
export function useSampleRecipes() {
  const api = useApi();
  const omitConflicting = useConflictFilter();
  return useQuery({
    queryKey: createDerivedQueryKey('sampleRecipes'),
    queryFn: ({ signal }) => api.get('/recipes', { signal }),
    meta: { isPersisted: true },
    select: useCallback(
      ({ recipes }: RecipePage) =>
        omitConflicting(recipes).filter(({ course }) => course === 'main'),
      [omitConflicting],
    ),
  });
}

/** The mutation stays pending until the recipe is refetched. Calls for one recipe run in order. */
export function useSetFavourite(recipeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: `favourite/${recipeId}` },
    mutationFn: (isFavourite: boolean) =>
      api.put('/recipes/{recipeId}/favourite', {
        path: { recipeId },
        body: { isFavourite },
      }),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: SEARCH_QUERY_KEY });
      const { queryKey } = buildRecipeQuery(api, recipeId);
      return queryClient.invalidateQueries({ queryKey });
    },
  });
}
