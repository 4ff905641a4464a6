import { useUpcomingMeals } from '../../hooks/useMealPlan';
import { useRecipesById } from '../../hooks/useRecipes';
import type { MealPlanEntry } from '../../services/api';
import type { Meal } from '../../utils/shoppingNeeds';

/** Returns the upcoming meals whose recipe is on the device, each with that recipe. */
export function useUpcomingRecipes(): (MealPlanEntry & Meal)[] {
  const entries = useUpcomingMeals();
  const recipesById = useRecipesById(entries.map(({ recipeId }) => recipeId));
  return entries.flatMap(entry => {
    const recipe = recipesById.get(entry.recipeId);
    return recipe ? [{ ...entry, recipe }] : [];
  });
}
