import { useState } from 'react';
import { useUnfinishedCook } from '../../hooks/useCookSessions';
import { useMealPlanEntries, useUpcomingMeals } from '../../hooks/useMealPlan';
import { useRecordEditor } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { RecipeSummary } from '../../services/api';

/**
 * Returns the servings that Recipe Detail shows, and the planned meal that they belong to: the one
 * with `mealPlanEntryId`, or else today's. With no meal they default to those of an unfinished cook.
 */
export function useServings(
  recipe: RecipeSummary,
  mealPlanEntryId: string | undefined,
) {
  const editor = useRecordEditor();
  const today = useToday();
  const unfinishedCook = useUnfinishedCook(recipe.id);
  const [chosenServings, setChosenServings] = useState<number>();
  const requestedEntry = useMealPlanEntries().find(
    ({ id }) => id === mealPlanEntryId,
  );
  const todayEntry = useUpcomingMeals().find(
    ({ recipeId, date }) => recipeId === recipe.id && date === today,
  );
  const entry = requestedEntry ?? todayEntry;

  function changeServings(servings: number) {
    if (entry) {
      editor.update('mealPlanEntries', entry.id, { servings });
    } else {
      setChosenServings(servings);
    }
  }

  return {
    entry,
    servings:
      entry?.servings ??
      chosenServings ??
      unfinishedCook?.servings ??
      recipe.servings,
    changeServings,
  };
}
