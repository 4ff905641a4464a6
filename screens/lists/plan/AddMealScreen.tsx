import CirclePlus from 'lucide-react-native/icons/circle-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { FoodRowsSkeleton } from '../../../components/FoodRowsSkeleton';
import { LoadErrorPlaceholder } from '../../../components/LoadErrorPlaceholder';
import { ConflictSheet } from '../../../components/recipes/ConflictSheet';
import { getCoverageStatus } from '../../../components/recipes/CoverageBadge';
import { PageStatus } from '../../../components/recipes/PageStatus';
import { ScreenContainer } from '../../../components/ScreenContainer';
import { SearchField } from '../../../components/SearchField';
import { StatusPlaceholder } from '../../../components/StatusPlaceholder';
import { TitleBar } from '../../../components/TitleBar';
import { usePlanMeal } from '../../../hooks/useMealPlan';
import type { StackScreenProps } from '../../../navigation/types';
import type { RecipeSummary } from '../../../services/api';
import { formatDate } from '../../../utils/calendarDate';
import type { MealTime } from '../../../utils/mealPlan';
import {
  MAX_QUERY_LENGTH,
  SEARCH_DEBOUNCE_MS,
} from '../../../utils/recipeFilters';
import { formatMinutes } from '../../../utils/recipeLabels';
import { RecipeRow } from '../RecipeRow';
import { SectionedList } from '../SectionedList';
import { MealTimeFields } from './MealTimeFields';
import { useRecipeChoices } from './useRecipeChoices';

export function AddMealScreen({
  navigation,
  route,
}: StackScreenProps<'AddMeal'>) {
  const planMeal = usePlanMeal();
  const [time, setTime] = useState<MealTime>({
    date: route.params.date,
    slot: 'dinner',
  });
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const [conflictingRecipe, setConflictingRecipe] = useState<RecipeSummary>();
  const { sections, search } = useRecipeChoices(query, time);

  function planRecipe(recipe: RecipeSummary) {
    setConflictingRecipe(undefined);
    // A second tap can arrive while the screen is closing.
    if (navigation.isFocused()) {
      planMeal(recipe, { ...time, servings: recipe.servings });
      navigation.popTo('Tabs', {
        screen: 'Lists',
        params: { date: time.date },
      });
    }
  }

  function renderRecipe(recipe: RecipeSummary) {
    const hasConflict = recipe.conflicts.length > 0;
    const timeText = formatMinutes(recipe.readyMinutes);
    return (
      <RecipeRow
        recipe={recipe}
        details={
          hasConflict
            ? timeText
            : `${timeText} · ${getCoverageStatus(recipe).label}`
        }
        icon={CirclePlus}
        onPress={() =>
          hasConflict ? setConflictingRecipe(recipe) : planRecipe(recipe)
        }
      />
    );
  }

  function renderEmptyState() {
    if (search.results) {
      return (
        <StatusPlaceholder
          icon={SearchX}
          title="No recipes found"
          message={
            search.isOnline
              ? 'Try another dish, food or cuisine.'
              : 'Reconnect to search the whole library.'
          }
        />
      );
    }
    return search.error ? (
      <LoadErrorPlaceholder
        title="Couldn’t load recipes"
        error={search.error}
        onRetry={search.retry}
      />
    ) : (
      <FoodRowsSkeleton label="Loading recipes" />
    );
  }

  const header = (
    <>
      <TitleBar
        title={`${formatDate(time.date, 'dddd')}’s ${time.slot}`}
        onBack={navigation.goBack}
      />
      <SearchField
        label="Search recipes"
        maxLength={MAX_QUERY_LENGTH}
        className="mx-5 mb-1"
        value={text}
        onChangeText={setText}
      />
    </>
  );

  return (
    <ScreenContainer header={header} isScrollable={false}>
      <SectionedList
        // A new search starts at the top.
        key={query}
        sections={sections}
        renderRow={renderRecipe}
        ListHeaderComponent={
          query ? null : <MealTimeFields value={time} onChange={setTime} />
        }
        ListEmptyComponent={<View className="pt-4">{renderEmptyState()}</View>}
        ListFooterComponent={
          sections.length > 0 ? (
            <View className="pt-3">
              <PageStatus search={search} />
            </View>
          ) : null
        }
        onEndReached={search.loadNextPage}
      />
      {conflictingRecipe && (
        <ConflictSheet
          recipe={conflictingRecipe}
          action="plan"
          onConfirm={() => planRecipe(conflictingRecipe)}
          onCancel={() => setConflictingRecipe(undefined)}
        />
      )}
    </ScreenContainer>
  );
}
