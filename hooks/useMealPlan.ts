import { useCallback, useEffect, useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import type { MealPlanEntry, RecipeSummary } from '../services/api';
import { useIsOnline } from '../services/device';
import type { Undo } from '../services/sync';
import {
  compareMeals,
  formatPlanDate,
  type MealSchedule,
} from '../utils/mealPlan';
import { usePrefetchDeductions } from './useDeductionProposal';
import { usePrefetchRecipes } from './useRecipes';
import { useRecordEditor, useRecords } from './useRecords';
import { useToday } from './useToday';
import { useUndoToast } from './useUndoToast';

/** Returns every planned meal, by date and slot. */
export function useMealPlanEntries(): MealPlanEntry[] {
  const entries = useRecords('mealPlanEntries');
  return useMemo(() => [...entries].sort(compareMeals), [entries]);
}

/** Returns the ids of the planned meals that have a confirmed cook session. */
export function useCookedEntryIds(): Set<string> {
  const sessions = useRecords('cookSessions');
  return useMemo(
    () =>
      new Set(
        sessions
          .filter(({ state }) => state === 'done')
          .flatMap(({ mealPlanEntryId }) => mealPlanEntryId ?? []),
      ),
    [sessions],
  );
}

/** Returns the meals that still need their ingredients: from today on, and not cooked. */
export function useUpcomingMeals(): MealPlanEntry[] {
  const entries = useMealPlanEntries();
  const cookedEntryIds = useCookedEntryIds();
  const today = useToday();
  return useMemo(
    () =>
      entries.filter(
        ({ id, date }) => date >= today && !cookedEntryIds.has(id),
      ),
    [entries, cookedEntryIds, today],
  );
}

/** Keeps the upcoming meals readable and cookable offline, whoever planned them. */
export function usePlannedMealPrefetch(): void {
  const meals = useUpcomingMeals();
  const prefetchDeductions = usePrefetchDeductions();
  const isOnline = useIsOnline();
  // Offline the list is empty, so that a reconnect retries what failed.
  const recipeIds = useMemo(
    () => (isOnline ? meals.map(({ recipeId }) => recipeId) : []),
    [meals, isOnline],
  );
  usePrefetchRecipes(recipeIds);
  useEffect(() => {
    if (isOnline) {
      meals.forEach(meal => prefetchDeductions(meal.recipeId, meal.servings));
    }
  }, [meals, isOnline, prefetchDeductions]);
}

/** Returns a function that adds a meal to the plan, also offline. */
export function useCreateMeal() {
  const editor = useRecordEditor();
  return useCallback(
    (recipeId: string, schedule: MealSchedule): Undo => {
      const id = createUuid();
      editor.create('mealPlanEntries', { id, recipeId, ...schedule });
      return () => editor.delete('mealPlanEntries', id);
    },
    [editor],
  );
}

/** Like `useCreateMeal`, and the function reports the meal in a toast with Undo. */
export function usePlanMeal() {
  const createMeal = useCreateMeal();
  const showUndoToast = useUndoToast();
  return (recipe: RecipeSummary, schedule: MealSchedule) =>
    showUndoToast(
      `Planned for ${formatPlanDate(schedule.date)}`,
      createMeal(recipe.id, schedule),
      recipe.title,
    );
}
