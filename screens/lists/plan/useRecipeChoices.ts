import { useMealPlanEntries } from '../../../hooks/useMealPlan';
import { useSuggestions } from '../../../hooks/useRecipes';
import { useRecipeSearch } from '../../../hooks/useRecipeSearch';
import type { RecipeSummary } from '../../../services/api';
import { useIsOnline } from '../../../services/device';
import { listWeekDates, type MealTime } from '../../../utils/mealPlan';
import type { ListSection } from '../SectionedList';

/** Returns the search results, after the pantry's dinner suggestions while `query` is empty. */
export function useRecipeChoices(query: string, { date, slot }: MealTime) {
  const isOnline = useIsOnline();
  const isBreakfast = slot === 'breakfast';
  // Only the server's search matches the breakfast tag.
  const defaultQuery = isBreakfast && isOnline ? slot : undefined;
  const search = useRecipeSearch({ query: query || defaultQuery });
  const {
    cookTonight = [],
    forExpiringFood = [],
    closestMatches = [],
  } = useSuggestions().data ?? {};
  const weekDates = listWeekDates(date);
  const plannedRecipeIds = useMealPlanEntries()
    .filter(entry => weekDates.includes(entry.date))
    .map(({ recipeId }) => recipeId);

  const suggestions =
    query || isBreakfast
      ? []
      : [...cookTonight, ...forExpiringFood, ...closestMatches].filter(
          ({ id }) => !plannedRecipeIds.includes(id),
        );
  const sections: ListSection<RecipeSummary>[] = [
    { title: 'From your pantry', rows: suggestions },
    {
      title: isOnline ? 'Recipes' : 'Saved on this phone',
      rows: (search.results?.recipes ?? []).filter(
        result => !suggestions.some(({ id }) => id === result.id),
      ),
    },
  ];

  return { sections: sections.filter(({ rows }) => rows.length > 0), search };
}
