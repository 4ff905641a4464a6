import BookX from 'lucide-react-native/icons/book-x';
import { View } from 'react-native';
import { BackBar } from '../../components/BackBar';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useRecipe } from '../../hooks/useRecipes';
import type { StackScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api';
import { RecipeContent } from './RecipeContent';

export function RecipeDetailScreen({
  navigation,
  route: { params },
}: StackScreenProps<'RecipeDetail'>) {
  const { data: recipe, error, refetch } = useRecipe(params.recipeId);

  if (recipe) {
    return (
      <RecipeContent
        key={recipe.id}
        recipe={recipe}

        mealPlanEntryId={params.mealPlanEntryId}
      />
    );
  }

  function renderStatus() {
    if (hasErrorCode(error, 'not_found')) {
      return (
        <StatusPlaceholder
          icon={BookX}
          title="This recipe is gone"
          message="It’s no longer in the library."
          primaryAction={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    return error ? (
      <LoadErrorPlaceholder
        title="Couldn’t load this recipe"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <RecipeSkeleton />
    );
  }

  return (
    <ScreenContainer header={<BackBar onBack={navigation.goBack} />}>
      {renderStatus()}
    </ScreenContainer>
  );
}

function RecipeSkeleton() {
  return (
    <SkeletonGroup label="Loading recipe" className="gap-3">
      <SkeletonBlock radius="large" className="mb-2 h-48" />
      <SkeletonBlock className="h-3.5 w-20" />
      <SkeletonBlock className="h-8 w-2/3" />
      <SkeletonBlock className="h-10" />
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-6 w-16" />
        <SkeletonBlock className="h-6 w-20" />
      </View>
      <SkeletonBlock radius="large" className="mt-2 h-72" />
    </SkeletonGroup>
  );
}
