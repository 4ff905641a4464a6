import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { LabelButton } from '../../components/LabelButton';
import { useConflictGuard } from '../../components/recipes/useConflictGuard';
import { useCookActions, useUnfinishedCook } from '../../hooks/useCookSessions';
import { useRecordEditor } from '../../hooks/useRecords';
import type { RecipeSummary } from '../../services/api';

interface StartCookingButtonProps {
  recipe: Pick<RecipeSummary, 'id' | 'conflicts'>;
  servings: number;
  mealPlanEntryId?: string;
}

/** Continues the user's unfinished cook of the recipe, if there is one, so that it is not deducted twice. */
export function StartCookingButton({
  recipe,
  servings,
  mealPlanEntryId,
}: StartCookingButtonProps) {
  const navigation = useNavigation();
  const editor = useRecordEditor();
  const { startCook } = useCookActions();
  const { guardAction, conflictSheet } = useConflictGuard(recipe, 'cook');
  const unfinishedCook = useUnfinishedCook(recipe.id);

  function openCookingMode() {
    const settings = {
      recipeId: recipe.id,
      servings,
      mealPlanEntryId:
        mealPlanEntryId ?? unfinishedCook?.mealPlanEntryId ?? null,
    };
    if (unfinishedCook) {
      editor.update('cookSessions', unfinishedCook.id, settings);
    }
    const cookSessionId = unfinishedCook?.id ?? startCook(settings);
    navigation.navigate('CookingMode', { cookSessionId });
  }

  return (
    <>
      <LabelButton
        icon={Play}
        label={unfinishedCook ? 'Resume cooking' : 'Start cooking'}
        onPress={() => guardAction(openCookingMode)}
      />
      {conflictSheet}
    </>
  );
}
