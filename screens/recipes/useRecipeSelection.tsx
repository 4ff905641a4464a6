import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConflictSheet } from '../../components/recipes/ConflictSheet';
import { usePlanMeal } from '../../hooks/useMealPlan';
import type { RecipeSummary } from '../../services/api';
import type { MealTime } from '../../utils/mealPlan';

/** `selectRecipe` opens the recipe. With `planFor`, it plans the recipe and goes back. Render `conflictSheet`. */
export function useRecipeSelection(planFor: MealTime | undefined) {
  const navigation = useNavigation();
  const planMeal = usePlanMeal();
  const [pendingRecipe, setPendingRecipe] = useState<RecipeSummary | null>(
    null,
  );

  function planRecipe(recipe: RecipeSummary, time: MealTime) {
    // A second press can arrive while the screen is closing.
    if (navigation.isFocused()) {
      setPendingRecipe(null);
      planMeal(recipe, { ...time, servings: recipe.servings });
      navigation.goBack();
    }
  }

  function selectRecipe(recipe: RecipeSummary) {
    Keyboard.dismiss();
    if (!planFor) {
      navigation.navigate('RecipeDetail', { recipeId: recipe.id });
    } else if (recipe.conflicts.length > 0) {
      setPendingRecipe(recipe);
    } else {
      planRecipe(recipe, planFor);
    }
  }

  const conflictSheet = planFor && pendingRecipe && (
    <ConflictSheet
      recipe={pendingRecipe}
      action="plan"
      onConfirm={() => planRecipe(pendingRecipe, planFor)}
      onCancel={() => setPendingRecipe(null)}
    />
  );
  return { selectRecipe, conflictSheet };
}
