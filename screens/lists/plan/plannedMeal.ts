import type { MealPlanEntry, Recipe } from '../../../services/api';
import { capitalize } from '../../../utils/foodName';
import { MEAL_SLOT_LABELS } from '../../../utils/mealPlan';
import { getShortfall } from '../../../utils/recipeIngredient';
import { formatMinutes } from '../../../utils/recipeLabels';
import { preventLineBreaks } from '../../../utils/text';

export interface PlannedMeal {
  entry: MealPlanEntry;
  /** Undefined until the device has downloaded it. */
  recipe: Recipe | undefined;
  isCooked: boolean;
}

/** A recipe's id is its title in kebab case, which serves until the recipe is downloaded. */
export function getMealTitle({ entry, recipe }: PlannedMeal): string {
  return recipe?.title ?? capitalize(entry.recipeId.replace(/-/g, ' '));
}

function getMealStatus({ entry, recipe, isCooked }: PlannedMeal) {
  if (isCooked) {
    return 'Cooked';
  }
  if (!recipe) {
    return null;
  }
  const scale = entry.servings / recipe.servings;
  const lowCount = recipe.ingredients.filter(
    ingredient => getShortfall(ingredient, scale) > 0,
  ).length;
  if (recipe.missingCount > 0) {
    return `Missing ${recipe.missingCount}`;
  }
  return lowCount > 0
    ? `Low on ${lowCount}`
    : formatMinutes(recipe.readyMinutes);
}

/** "Dinner · Missing 2", or "Dinner for 6 · Missing 2" when the servings are not the recipe's. */
export function describeMeal(meal: PlannedMeal): string {
  const { slot, servings } = meal.entry;
  const slotText =
    servings === meal.recipe?.servings
      ? MEAL_SLOT_LABELS[slot]
      : `${MEAL_SLOT_LABELS[slot]} for ${servings}`;
  const status = getMealStatus(meal);
  return status ? `${slotText} · ${preventLineBreaks(status)}` : slotText;
}
