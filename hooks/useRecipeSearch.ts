import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../contexts/SessionContext';
import type { Household, RecipePage } from '../services/api';
import { useIsOnline } from '../services/device';
import { listRecipeConflicts } from '../utils/recipeConflicts';
import type { RecipeFilters } from '../utils/recipeFilters';
import { useHousehold } from './useHousehold';
import { SEARCH_QUERY_KEY, useStoredRecipeSearch } from './useRecipes';

export interface RecipeSearch {
  /** The pages that have loaded, merged. Undefined until the first has. */
  results: RecipePage | undefined;
  /** Offline, the results come from the recipes on the device. */
  isOnline: boolean;
  error: unknown;
  /** The state of the first page that is not in `results`. */
  pageStatus: 'idle' | 'loading' | 'error';
  /** Requests the page that failed. */
  retry(): void;
  loadNextPage(): void;
}

/** A pantry change between two requests reorders the results, so a recipe can be on two pages. */
function mergePages(pages: RecipePage[], household: Household): RecipePage {
  const recipesById = new Map(
    pages.flatMap(page => page.recipes).map(recipe => [recipe.id, recipe]),
  );
  return {
    // A cached page can be older than the dietary profile.
    recipes: [...recipesById.values()].map(recipe => ({
      ...recipe,
      conflicts: listRecipeConflicts(recipe, household),
    })),
    totalCount: pages[0]?.totalCount ?? 0,
  };
}

function useSearchQuery(filters: RecipeFilters) {
  const api = useApi();
  const household = useHousehold();
  return useInfiniteQuery({
    queryKey: [...SEARCH_QUERY_KEY, filters],
    queryFn: ({ pageParam, signal }) =>
      api.get('/recipes', { query: { ...filters, page: pageParam }, signal }),
    initialPageParam: 1,
    getNextPageParam: ({ recipes, totalCount }, pages) => {
      const loadedCount = pages.flatMap(page => page.recipes).length;
      const hasNextPage = recipes.length > 0 && loadedCount < totalCount;
      return hasNextPage ? pages.length + 1 : null;
    },
    placeholderData: previousData => previousData,
    select: useCallback(
      ({ pages }: InfiniteData<RecipePage>) => mergePages(pages, household),
      [household],
    ),
  });
}

export function useRecipeSearch(filters: RecipeFilters): RecipeSearch {
  const isOnline = useIsOnline();
  const query = useSearchQuery(filters);
  const searchStoredRecipes = useStoredRecipeSearch();

  function getOfflineResults(): RecipePage {
    const recipes = searchStoredRecipes(filters);
    return { recipes, totalCount: recipes.length };
  }

  function getPageStatus() {
    if (!isOnline) {
      return 'idle';
    }
    if (query.isLoading || query.isFetchingNextPage) {
      return 'loading';
    }
    return query.isLoadingError || query.isFetchNextPageError
      ? 'error'
      : 'idle';
  }

  return {
    results: isOnline ? query.data : getOfflineResults(),
    isOnline,
    error: query.error,
    pageStatus: getPageStatus(),
    retry: () =>
      query.isFetchNextPageError ? query.fetchNextPage() : query.refetch(),
    loadNextPage() {
      if (isOnline && query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
}
