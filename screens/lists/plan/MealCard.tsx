import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { LineIcon } from '../../../components/LineIcon';
import { CoverageBadge } from '../../../components/recipes/CoverageBadge';
import { DishImage } from '../../../components/recipes/DishImage';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../theme/ThemeScope';
import { describeConflicts } from '../../../utils/conflicts';
import { describeMeal, getMealTitle, type PlannedMeal } from './plannedMeal';

const MOVE_ACTIONS = [{ name: 'move', label: 'Move to' }];

interface MealCardProps {
  meal: PlannedMeal;
  isDragged: boolean;
  onEdit(): void;
}

export function MealCard({ meal, isDragged, onEdit }: MealCardProps) {
  const navigation = useNavigation();
  const { colors, shadows } = useTheme();
  const { entry, recipe, isCooked } = meal;
  const title = getMealTitle(meal);
  const details = describeMeal(meal);
  const conflictText = describeConflicts(recipe?.conflicts ?? []);

  function openRecipe() {
    navigation.navigate('RecipeDetail', {
      recipeId: entry.recipeId,

      mealPlanEntryId: entry.id,
    });
  }

  return (
    <SurfaceCard
      className="flex-row items-center overflow-hidden"
      style={
        isDragged && {
          boxShadow: `0 0 0 1px ${colors.border}, ${shadows.high}`,
        }
      }
    >
      <Pressable
        role="button"
        aria-label={[title, details, conflictText].filter(Boolean).join(', ')}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={onEdit}
        // Keeps the end of a drag from counting as a press.
        disabled={isDragged}
        onPress={openRecipe}
        className="min-h-[65px] flex-1 flex-row active:opacity-70"
      >
        <View className="w-[28%] max-w-[72px]">
          <DishImage imageUrl={recipe?.imageUrl} className="flex-1" />
        </View>
        <View className="-mr-2.5 flex-1 justify-center py-2 pl-3">
          <Typography variant="bodyStrong" numberOfLines={2}>
            {title}
          </Typography>
          <View className="flex-row items-center gap-1">
            {isCooked && (
              <LineIcon icon={CircleCheck} color="success" size={14} />
            )}
            <Typography
              variant="caption"
              color={isCooked ? 'success' : 'textSecondary'}
              className="shrink"
            >
              {details}
            </Typography>
          </View>
          {recipe && conflictText && (
            <View className="mt-1 flex-row">
              <CoverageBadge recipe={recipe} />
            </View>
          )}
        </View>
      </Pressable>
      <IconButton
        variant="plain"
        icon={GripVertical}
        label={`Move or change ${title}`}
        isDisabled={isDragged}
        onPress={onEdit}
      />
    </SurfaceCard>
  );
}
