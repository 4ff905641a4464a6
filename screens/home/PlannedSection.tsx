import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RecipeTile } from '../../components/recipes/RecipeTile';
import { SectionTitle } from '../../components/SectionTitle';
import { useUpcomingMeals } from '../../hooks/useMealPlan';
import { useRecipesById } from '../../hooks/useRecipes';
import type { CalendarDate } from '../../services/api';
import { MEAL_SLOT_LABELS } from '../../utils/mealPlan';

/** Lists today's uncooked meals. Renders nothing when there are none. */
export function PlannedSection({ today }: { today: CalendarDate }) {
  const navigation = useNavigation();
  const todayEntries = useUpcomingMeals().filter(({ date }) => date === today);
  const recipesById = useRecipesById(todayEntries.map(entry => entry.recipeId));
  if (recipesById.size === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title="Planned for today" />
      <View className="gap-2">
        {todayEntries.map(({ id, recipeId, slot, servings }) => {
          const recipe = recipesById.get(recipeId);
          return (
            recipe && (
              <RecipeTile
                key={id}
                variant="horizontal"
                recipe={recipe}
                reason={`${MEAL_SLOT_LABELS[slot]} for ${servings}`}
                onPress={() =>
                  navigation.navigate('RecipeDetail', {
                    recipeId,
                    mealPlanEntryId: id,
                  })
                }
              />
            )
          );
        })}
      </View>
    </View>
  );
}
