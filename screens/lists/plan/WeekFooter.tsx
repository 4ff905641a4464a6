import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { LabelButton } from '../../../components/LabelButton';
import { Typography } from '../../../components/Typography';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useUpcomingMeals } from '../../../hooks/useMealPlan';
import type { CalendarDate, Recipe } from '../../../services/api';
import { listRecipeNeeds } from '../../../utils/shoppingNeeds';
import { useAddMissing } from '../useAddMissing';
import { useUpcomingRecipes } from '../useUpcomingRecipes';
import { WeekConflictSheet } from './WeekConflictSheet';

export function WeekFooter({ dates }: { dates: CalendarDate[] }) {
  const catalogue = useCatalogue();
  const upcomingMeals = useUpcomingRecipes();
  const addMissing = useAddMissing();
  const [isAsking, setIsAsking] = useState(false);
  const isInWeek = ({ date }: { date: CalendarDate }) => dates.includes(date);
  const weekMealCount = useUpcomingMeals().filter(isInWeek).length;
  const loadedMeals = upcomingMeals.filter(isInWeek);
  const recipes = [...new Set(loadedMeals.map(({ recipe }) => recipe))];
  const conflictingRecipes = recipes.filter(
    ({ conflicts }) => conflicts.length > 0,
  );

  function addIngredients(omittedRecipes: Recipe[]) {
    setIsAsking(false);
    const meals = upcomingMeals.filter(
      ({ recipe }) => !omittedRecipes.includes(recipe),
    );
    addMissing(
      recipes.flatMap(recipe => listRecipeNeeds(recipe, meals, catalogue)),
    );
  }

  return (
    <View className="gap-3 pt-3">
      {weekMealCount > 0 && (
        <LabelButton
          variant="outlined"
          icon={ListPlus}
          label="Add missing for the week"
          isDisabled={loadedMeals.length < weekMealCount}
          onPress={() =>
            conflictingRecipes.length > 0
              ? setIsAsking(true)
              : addIngredients([])
          }
        />
      )}
      <Typography
        variant="caption"
        color="textSecondary"
        className="text-center"
      >
        Hold a meal to drag it to another day, or tap its handle for more.
      </Typography>
      {isAsking && (
        <WeekConflictSheet
          recipes={conflictingRecipes}
          hasOtherRecipes={conflictingRecipes.length < recipes.length}
          onAddOthers={() => addIngredients(conflictingRecipes)}
          onAddAll={() => addIngredients([])}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}
