import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { LabelButton } from '../../components/LabelButton';
import { useConflictGuard } from '../../components/recipes/useConflictGuard';
import {
  useCookActions,
  useUnfinishedCooks,
} from '../../hooks/useCookSessions';
import { useRecordEditor } from '../../hooks/useRecords';
import type { RecipeSummary } from '../../services/api';

interface StartCookingButtonProps {
  recipe: Pick<RecipeSummary, 'id' | 'conflicts'>;
  servings: number;
  mealPlanEntryId?: string;
  /** Called before Cooking Mode opens, so that a sheet can close. */
  onStart?(): void;
}

/** Continues the user's unfinished cook of the recipe, if there is one, so that it is not deducted twice. */
export function StartCookingButton({
  recipe,
  servings,
  mealPlanEntryId,
  onStart,
}: StartCookingButtonProps) {
  const navigation = useNavigation();
  const editor = useRecordEditor();
  const { startCook } = useCookActions();
  const { guardAction, conflictSheet } = useConflictGuard(recipe, 'cook');
  const unfinishedCook = useUnfinishedCooks().find(
    ({ recipeId }) => recipeId === recipe.id,
  );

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
    onStart?.();
    navigation.navigate('CookingMode', { cookSessionId });
  }

  const isResuming = unfinishedCook?.servings === servings;
  return (
    <>
      <LabelButton
        icon={Play}
        label={isResuming ? 'Resume cooking' : 'Start cooking'}
        onPress={() => guardAction(openCookingMode)}
      />
      {conflictSheet}
    </>
  );
}
