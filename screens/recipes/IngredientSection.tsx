import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { FoodIcon } from '../../components/FoodIcon';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusBadge } from '../../components/StatusBadge';
import { Typography } from '../../components/Typography';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useFoodConflicts } from '../../hooks/useFoodConflicts';
import { usePantryItems } from '../../hooks/usePantry';
import { useToday } from '../../hooks/useToday';
import type { Conflict, Recipe, RecipeIngredient } from '../../services/api';
import { describeConflicts, hasAllergyConflict } from '../../utils/conflicts';
import {
  formatIngredientAmount,
  getShortfall,
  isStockFrozen,
} from '../../utils/recipeIngredient';

interface IngredientSectionProps {
  recipe: Recipe;
  servings: number;
}

export function IngredientSection({
  recipe,
  servings,
}: IngredientSectionProps) {
  const catalogue = useCatalogue();
  const getFoodConflicts = useFoodConflicts();
  const pantryItems = usePantryItems();
  const today = useToday();
  const { ingredientCount, missingCount, diets } = recipe;
  const needsCertifiedMeat =
    diets.includes('halal') && !diets.includes('vegetarian');
  return (
    <View>
      <SectionTitle
        title="Ingredients"
        detail={`You have ${ingredientCount - missingCount} of ${ingredientCount}`}
      />
      <RowGroup>
        {recipe.ingredients.map(ingredient => (
          <IngredientRow
            key={ingredient.canonicalName}
            ingredient={ingredient}
            scale={servings / recipe.servings}
            isFrozen={isStockFrozen(ingredient, pantryItems, today)}
            emoji={catalogue.get(ingredient.canonicalName)?.icon}
            conflicts={getFoodConflicts(ingredient)}
          />
        ))}
      </RowGroup>
      <Typography variant="caption" color="textSecondary" className="px-1 pt-3">
        Allergens differ between brands, so always read the packet.
        {needsCertifiedMeat && ' For halal, any meat must be certified.'}
      </Typography>
    </View>
  );
}

interface AvailabilityProps {
  ingredient: RecipeIngredient;
  scale: number;
}

function IngredientRow({
  ingredient,
  scale,
  isFrozen,
  emoji,
  conflicts,
}: AvailabilityProps & {
  isFrozen: boolean;
  emoji?: string;
  conflicts: Conflict[];
}) {
  const conflictText = describeConflicts(conflicts);
  return (
    <View
      accessible
      className="min-h-11 flex-row items-center gap-3 px-3.5 py-2"
    >
      <FoodIcon emoji={emoji} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Typography variant="bodyStrong" className="shrink">
            {ingredient.name}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {formatIngredientAmount(ingredient, scale)}
          </Typography>
        </View>
        {ingredient.note !== '' && (
          <Typography variant="caption" color="textSecondary">
            {ingredient.note}
          </Typography>
        )}
        {isFrozen && (
          <Typography variant="label" color="info">
            In the freezer
          </Typography>
        )}
        {conflictText && (
          <Typography
            variant="label"
            color={hasAllergyConflict(conflicts) ? 'danger' : 'warning'}
          >
            {conflictText}
          </Typography>
        )}
      </View>
      <AvailabilityBadge ingredient={ingredient} scale={scale} />
    </View>
  );
}

function AvailabilityBadge({ ingredient, scale }: AvailabilityProps) {
  const { availability, unit } = ingredient;
  if (availability === 'missing') {
    return <StatusBadge label="Missing" />;
  }
  const shortfall = getShortfall(ingredient, scale);
  if (shortfall > 0) {
    const amount = { amount: shortfall, unit, measure: null };
    return (
      <StatusBadge
        tone="warning"
        label={`${formatIngredientAmount(amount)} short`}
      />
    );
  }
  return (
    <StatusBadge
      tone="success"
      icon={Check}
      label={availability === 'staple' ? 'Staple' : 'Have'}
    />
  );
}
