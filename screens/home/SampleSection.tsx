import { useMemo } from 'react';
import { View } from 'react-native';
import { useSampleRecipes } from '../../hooks/useRecipes';
import type { RecipeSummary } from '../../services/api';
import { BrowseTitle } from './BrowseTitle';
import { CarouselSkeleton } from './HomeSkeleton';
import { RecipeCarousel } from './RecipeCarousel';

const MAX_SAMPLE_COUNT = 6;

function selectOnePerCuisine(recipes: RecipeSummary[]): RecipeSummary[] {
  return recipes.filter(
    recipe =>
      recipes.find(({ cuisine }) => cuisine === recipe.cuisine) === recipe,
  );
}

/** Renders nothing when the samples cannot load, because Home is complete without them. */
export function SampleSection() {
  const { data, isPending } = useSampleRecipes();
  const recipes = useMemo(
    () => selectOnePerCuisine(data ?? []).slice(0, MAX_SAMPLE_COUNT),
    [data],
  );
  if (!isPending && recipes.length === 0) {
    return null;
  }
  return (
    <View>
      <BrowseTitle title="A taste of what’s inside" />
      {isPending ? (
        <CarouselSkeleton />
      ) : (
        <RecipeCarousel variant="preview" recipes={recipes} />
      )}
    </View>
  );
}
