import ListPlus from 'lucide-react-native/icons/list-plus';
import { LabelButton } from '../../components/LabelButton';
import { useConflictGuard } from '../../components/recipes/useConflictGuard';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { Recipe } from '../../services/api';
import { listRecipeNeeds } from '../../utils/shoppingNeeds';
import { useAddMissing } from './useAddMissing';
import { useUpcomingRecipes } from './useUpcomingRecipes';

interface AddMissingButtonProps {
  recipe: Recipe;
  servings: number;
  /** The planned meal that is shown. By default the recipe's next planned meal, if it has one. */
  mealPlanEntryId?: string;
  className?: string;
}

export function AddMissingButton({
  recipe,
  servings,
  mealPlanEntryId,
  className,
}: AddMissingButtonProps) {
  const { guardAction, conflictSheet } = useConflictGuard(recipe, 'shop');
  const catalogue = useCatalogue();
  const plannedMeals = useUpcomingRecipes();
  const addMissing = useAddMissing();

  function addIngredients() {
    const shownMealId =
      mealPlanEntryId ??
      plannedMeals.find(({ recipeId }) => recipeId === recipe.id)?.id;
    const otherMeals = plannedMeals.filter(({ id }) => id !== shownMealId);
    addMissing(
      listRecipeNeeds(recipe, [...otherMeals, { recipe, servings }], catalogue),
    );
  }

  return (
    <>
      <LabelButton
        variant="outlined"
        isCompact
        icon={ListPlus}
        label="Add missing to list"
        className={className}
        onPress={() => guardAction(addIngredients)}
      />
      {conflictSheet}
    </>
  );
}
