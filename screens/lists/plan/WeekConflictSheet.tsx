import { View } from 'react-native';
import { LabelButton } from '../../../components/LabelButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { Typography } from '../../../components/Typography';
import type { RecipeSummary } from '../../../services/api';
import { formatMinutes } from '../../../utils/recipeLabels';
import { RecipeRow } from '../RecipeRow';

interface WeekConflictSheetProps {
  /** The week's recipes that conflict with the dietary profile. */
  recipes: RecipeSummary[];
  hasOtherRecipes: boolean;
  onAddOthers(): void;
  onAddAll(): void;
  onClose(): void;
}

export function WeekConflictSheet({
  recipes,
  hasOtherRecipes,
  onAddOthers,
  onAddAll,
  onClose,
}: WeekConflictSheetProps) {
  const footer = (
    <>
      {hasOtherRecipes ? (
        <LabelButton label="Add the other meals only" onPress={onAddOthers} />
      ) : (
        <LabelButton label="Not now" onPress={onClose} />
      )}
      <LabelButton variant="danger" label="Add anyway" onPress={onAddAll} />
    </>
  );
  return (
    <ModalSheet title="Check before you shop" onClose={onClose} footer={footer}>
      <Typography color="textSecondary">
        {recipes.length === 1 ? 'This meal doesn’t' : 'These meals don’t'} suit
        your household’s allergies or diet.
      </Typography>
      <View className="-mx-3.5 -my-2">
        {recipes.map(recipe => (
          <RecipeRow
            key={recipe.id}
            recipe={recipe}
            details={formatMinutes(recipe.readyMinutes)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
