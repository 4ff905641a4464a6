import { useMealPlanEntries } from '../../../hooks/useMealPlan';
import {
  useRecipeSearch,
  useStoredRecipes,
  useSuggestions,
} from '../../../hooks/useRecipes';
import type { RecipeSummary } from '../../../services/api';
import { useIsOnline } from '../../../services/device';
import { listWeekDates, type MealTime } from '../../../utils/mealPlan';
import { matchesFilters } from '../../../utils/recipeFilters';
import type { ListSection } from '../SectionedList';

/** Returns the search results, after the pantry's dinner suggestions while `query` is empty. Offline, it searches the device. */
export function useRecipeChoices(query: string, { date, slot }: MealTime) {
  const isOnline = useIsOnline();
  const filters = { query: query || (slot === 'breakfast' ? slot : undefined) };
  const search = useRecipeSearch(filters);
  const storedRecipes = useStoredRecipes();
  const { cookTonight = [], closestMatches = [] } = useSuggestions().data ?? {};
  const weekDates = listWeekDates(date);
  const plannedRecipeIds = useMealPlanEntries()
    .filter(entry => weekDates.includes(entry.date))
    .map(({ recipeId }) => recipeId);

  const suggestions = filters.query
    ? []
    : [...cookTonight, ...closestMatches].filter(
        ({ id }) => !plannedRecipeIds.includes(id),
      );
  const results = isOnline
    ? search.data?.recipes
    : storedRecipes.filter(recipe => matchesFilters(recipe, { query }));
  const sections: ListSection<RecipeSummary>[] = [
    { title: 'From your pantry', rows: suggestions },
    {
      title: isOnline ? 'Recipes' : 'Saved on this phone',
      rows: (results ?? []).filter(
        result => !suggestions.some(({ id }) => id === result.id),
      ),
    },
  ];

  return {
    sections: sections.filter(({ rows }) => rows.length > 0),
    isLoaded: results !== undefined,
    error: search.error,
    retry: search.refetch,
    loadNextPage() {
      if (isOnline && search.hasNextPage && !search.isFetching) {
        search.fetchNextPage();
      }
    },
  };
}
