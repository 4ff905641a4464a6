import { useWindowDimensions, View } from 'react-native';
import { ActionFooter } from '../../components/ActionFooter';
import { ScreenContainer } from '../../components/ScreenContainer';
import type { Recipe } from '../../services/api';
import { StartCookingButton } from '../cooking/StartCookingButton';
import { PlanForDayButton } from '../lists/PlanForDayButton';
import { AddMissingButton } from '../lists/AddMissingButton';
import { IngredientSection } from './IngredientSection';
import { MethodSection } from './MethodSection';
import { RecipeHeading } from './RecipeHeading';
import { RecipeScrollView } from './RecipeScrollView';
import { useServings } from './useServings';

/** At font scale 1. A shorter window, or larger text, pins only the primary action. */
const MIN_FULL_FOOTER_HEIGHT = 640;

interface RecipeContentProps {
  recipe: Recipe;
  mealPlanEntryId?: string;
}

export function RecipeContent({ recipe, mealPlanEntryId }: RecipeContentProps) {
  const { height, fontScale } = useWindowDimensions();
  const { entry, servings, changeServings } = useServings(
    recipe,
    mealPlanEntryId,
  );

  const hasFullFooter = height / fontScale >= MIN_FULL_FOOTER_HEIGHT;
  const mealProps = { recipe, servings, mealPlanEntryId: entry?.id };
  const secondaryActions = (
    <View className="flex-row flex-wrap gap-2">
      <AddMissingButton {...mealProps} className="grow" />
      <PlanForDayButton recipe={recipe} servings={servings} className="grow" />
    </View>
  );

  return (
    <ScreenContainer
      isFullBleed
      isScrollable={false}
      footer={
        <ActionFooter>
          {hasFullFooter && secondaryActions}
          <StartCookingButton {...mealProps} />
        </ActionFooter>
      }
    >
      <RecipeScrollView recipe={recipe}>
        <RecipeHeading
          recipe={recipe}
          entry={entry}
          servings={servings}
          onChangeServings={changeServings}
        />
        <IngredientSection recipe={recipe} servings={servings} />
        {!hasFullFooter && secondaryActions}
        <MethodSection steps={recipe.steps} />
      </RecipeScrollView>
    </ScreenContainer>
  );
}
