import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { LabelButton } from '../../../components/LabelButton';
import { useShowToast } from '../../../components/ToastProvider';
import { Typography } from '../../../components/Typography';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useUpcomingMeals } from '../../../hooks/useMealPlan';
import type { CalendarDate, Recipe } from '../../../services/api';
import { getWeekStart } from '../../../utils/calendarDate';
import { listRecipeNeeds } from '../../../utils/shoppingNeeds';
import { useAddMissing } from '../useAddMissing';
import { useUpcomingRecipes } from '../useUpcomingRecipes';
import { WeekConflictSheet } from './WeekConflictSheet';

export function WeekFooter({ weekStart }: { weekStart: CalendarDate }) {
  const catalogue = useCatalogue();
  const upcomingMeals = useUpcomingRecipes();
  const addMissing = useAddMissing();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isInWeek = ({ date }: { date: CalendarDate }) =>
    getWeekStart(date) === weekStart;
  const weekMealCount = useUpcomingMeals().filter(isInWeek).length;
  const loadedMeals = upcomingMeals.filter(isInWeek);
  const recipes = [...new Set(loadedMeals.map(({ recipe }) => recipe))];
  const conflictingRecipes = recipes.filter(
    ({ conflicts }) => conflicts.length > 0,
  );

  /** The meals of earlier weeks use the stock first. Those of later weeks do not count. */
  function addIngredients(omittedRecipes: Recipe[]) {
    setIsSheetOpen(false);
    const meals = upcomingMeals.filter(
      ({ date, recipe }) =>
        getWeekStart(date) <= weekStart && !omittedRecipes.includes(recipe),
    );
    const otherRecipeTitles = upcomingMeals
      .filter(({ recipeId }) => !meals.some(meal => meal.recipeId === recipeId))
      .map(({ recipe }) => recipe.title);
    addMissing(
      recipes.flatMap(recipe => listRecipeNeeds(recipe, meals, catalogue)),
      otherRecipeTitles,
    );
  }

  function handleAddMissing() {
    if (loadedMeals.length < weekMealCount) {
      showToast({
        title: 'Some recipes haven’t loaded',
        message: 'Check your connection, then try again.',
      });
    } else if (conflictingRecipes.length > 0) {
      setIsSheetOpen(true);
    } else {
      addIngredients([]);
    }
  }

  return (
    <View className="gap-3 pt-3">
      {weekMealCount > 0 && (
        <LabelButton
          variant="outlined"
          icon={ListPlus}
          label="Add missing for the week"
          onPress={handleAddMissing}
        />
      )}
      <Typography
        variant="caption"
        color="textSecondary"
        className="text-center"
      >
        Hold a meal to drag it to another day, or tap its handle for more.
      </Typography>
      {isSheetOpen && (
        <WeekConflictSheet
          recipes={conflictingRecipes}
          hasOtherRecipes={conflictingRecipes.length < recipes.length}
          onAddOthers={() => addIngredients(conflictingRecipes)}
          onAddAll={() => addIngredients([])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
