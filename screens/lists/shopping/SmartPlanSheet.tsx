import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { LabelButton } from '../../../components/LabelButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { Typography } from '../../../components/Typography';
import { useCreateMeal } from '../../../hooks/useMealPlan';
import { useShoppingNeeds } from '../../../hooks/useShoppingList';
import type { SmartPlanOffer } from '../../../hooks/useSmartPlan';
import { useUndoToast } from '../../../hooks/useUndoToast';
import type { CalendarDate } from '../../../services/api';
import { combineUndos } from '../../../utils/combineUndos';
import { formatPlanDate } from '../../../utils/mealPlan';
import { listSmartPlanNeeds } from '../../../utils/shoppingNeeds';
import { joinNames } from '../../../utils/text';
import { RecipeRow } from '../RecipeRow';

interface SmartPlanSheetProps {
  offer: SmartPlanOffer;
  onPlanned(firstDate: CalendarDate): void;
  onClose(): void;
}

/** Lists the smart plan's dinners on the open dates, and plans them. */
export function SmartPlanSheet({
  offer: { plan, dinners, firstDate },
  onPlanned,
  onClose,
}: SmartPlanSheetProps) {
  const navigation = useNavigation();
  const createMeal = useCreateMeal();
  const { addNeeds } = useShoppingNeeds();
  const showUndoToast = useUndoToast();
  const needs = listSmartPlanNeeds(plan);
  const foodNames = joinNames(needs.map(({ name }) => name.toLowerCase()));

  function planDinners() {
    onClose();
    // The offer disappears once its dinners are planned, so its purchases are listed now.
    const { names, undo } = addNeeds(needs);
    const mealUndos = dinners.map(({ recipe, date }) =>
      createMeal(recipe.id, {
        date,
        slot: 'dinner',
        servings: recipe.servings,
      }),
    );
    showUndoToast(
      `${dinners.length} dinners planned`,
      combineUndos([undo, ...mealUndos]),
      names.length > 0
        ? `${pluralize('item', names.length, true)} added to your list`
        : undefined,
    );
    onPlanned(firstDate);
  }

  return (
    <ModalSheet
      title="Your smart plan"
      onClose={onClose}
      footer={
        <LabelButton
          icon={CalendarPlus}
          label={`Plan ${dinners.length} dinners`}
          onPress={planDinners}
        />
      }
    >
      <View className="gap-2">
        <Typography color="textSecondary">
          Your pantry covers all of these once you buy {foodNames}.
        </Typography>
        <View className="-mx-3.5">
          {dinners.map(({ recipe, date }) => (
            <RecipeRow
              key={recipe.id}
              recipe={recipe}
              icon={ChevronRight}
              details={formatPlanDate(date)}
              onPress={() => {
                onClose();
                navigation.navigate('RecipeDetail', { recipeId: recipe.id });
              }}
            />
          ))}
        </View>
      </View>
    </ModalSheet>
  );
}
