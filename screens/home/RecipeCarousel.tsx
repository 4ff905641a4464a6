import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { RecipeTile } from '../../components/recipes/RecipeTile';
import { usePrefetchRecipes } from '../../hooks/useRecipes';
import type { RecipeSummary } from '../../services/api';
import { Carousel } from './Carousel';

const WIDTH_CLASS_NAMES = {
  carousel: 'w-[264px]',
  grid: 'w-[164px]',
  preview: 'w-[152px]',
};

interface RecipeCarouselProps {
  recipes: RecipeSummary[];
  variant: keyof typeof WIDTH_CLASS_NAMES;
  getReason?(recipe: RecipeSummary): string;
}

/** Also stores its recipes on the device, so that each tile opens offline. */
export function RecipeCarousel({
  recipes,
  variant,
  getReason,
}: RecipeCarouselProps) {
  const navigation = useNavigation();
  usePrefetchRecipes(useMemo(() => recipes.map(({ id }) => id), [recipes]));
  const isFullWidth = variant === 'carousel' && recipes.length === 1;
  const tiles = recipes.map(recipe => (
    <RecipeTile
      key={recipe.id}
      variant={variant}
      recipe={recipe}
      reason={getReason?.(recipe)}
      className={isFullWidth ? 'w-full' : WIDTH_CLASS_NAMES[variant]}
      onPress={() =>
        navigation.navigate('RecipeDetail', { recipeId: recipe.id })
      }
    />
  ));
  return isFullWidth ? tiles : <Carousel>{tiles}</Carousel>;
}
