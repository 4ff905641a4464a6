import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { LineIcon } from '../../components/LineIcon';
import { ServingsStepper } from '../../components/recipes/ServingsStepper';
import { StatusBadge } from '../../components/StatusBadge';
import { Typography } from '../../components/Typography';
import type { MealPlanEntry, Recipe, RecipeTag } from '../../services/api';
import { ALLERGEN_OPTIONS, DIET_OPTIONS } from '../../utils/dietaryOptions';
import { formatPlanDate } from '../../utils/mealPlan';
import { CUISINE_LABELS, formatMinutes } from '../../utils/recipeLabels';
import { ConflictBanner } from './ConflictBanner';

/** The tags that neither the title, the time nor the diet badges already state. */
const TAG_LABELS: Partial<Record<RecipeTag, string>> = {
  spicy: 'Spicy',
  light: 'Light',
  hearty: 'Hearty',
  kid_friendly: 'Kid-friendly',
  one_pot: 'One pot',
  breakfast: 'Breakfast',
  dessert: 'Dessert',
};

interface RecipeHeadingProps {
  recipe: Recipe;
  /** The planned meal that `servings` belongs to. */
  entry?: MealPlanEntry;
  servings: number;
  onChangeServings(servings: number): void;
}

export function RecipeHeading({
  recipe,
  entry,
  servings,
  onChangeServings,
}: RecipeHeadingProps) {
  const overlineParts = [
    CUISINE_LABELS[recipe.cuisine],
    ...recipe.tags.flatMap(tag => TAG_LABELS[tag] ?? []),
  ];
  return (
    <View className="gap-2.5">
      <View className="gap-0.5">
        <Typography variant="overline" color="accent">
          {overlineParts.join(' · ')}
        </Typography>
        <Typography role="heading" variant="title">
          {recipe.title}
        </Typography>
      </View>
      <ConflictBanner conflicts={recipe.conflicts} />
      <Typography color="textSecondary">{recipe.description}</Typography>
      <DietaryBadges recipe={recipe} />
      {entry && (
        <StatusBadge
          tone="accent"
          icon={CalendarCheck}
          label={`Planned for ${entry.slot} on ${formatPlanDate(entry.date)}`}
          className="self-start"
        />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row items-center gap-1.5">
          <LineIcon icon={Clock} color="textSecondary" size={18} />
          <Typography variant="label">
            {formatMinutes(recipe.readyMinutes)}
          </Typography>
        </View>
        <ServingsStepper servings={servings} onChange={onChangeServings} />
      </View>
    </View>
  );
}

function DietaryBadges({ recipe }: { recipe: Recipe }) {
  const conflictingValues = recipe.conflicts.map(({ value }) => value);
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {recipe.diets.map(diet => (
        <StatusBadge
          key={diet}
          tone="success"
          label={DIET_OPTIONS[diet].label}
        />
      ))}
      {recipe.allergens.map(allergen => (
        <View
          key={allergen}
          accessible
          role="note"
          aria-label={`Contains ${ALLERGEN_OPTIONS[allergen].label}`}
        >
          <StatusBadge
            tone={conflictingValues.includes(allergen) ? 'danger' : 'neutral'}
            label={ALLERGEN_OPTIONS[allergen].label}
          />
        </View>
      ))}
    </View>
  );
}
