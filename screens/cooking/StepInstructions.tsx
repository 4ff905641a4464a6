import { View } from 'react-native';
import { FoodIcon } from '../../components/FoodIcon';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { Recipe, RecipeStep } from '../../services/api';
import { preventLineBreaks } from '../../utils/text';
import { formatIngredientLabel } from './ingredientLabels';

/** Captures "10 minutes" or "35 to 40 minutes", so that a split puts durations at the odd indexes. */
const DURATION_PATTERN = /(\d[\d.]*(?: to \d[\d.]*)? (?:second|minute|hour)s?)/;

interface StepInstructionsProps {
  recipe: Recipe;
  step: RecipeStep;
  scale: number;
}

export function StepInstructions({
  recipe,
  step,
  scale,
}: StepInstructionsProps) {
  const catalogue = useCatalogue();
  const heading = `Step ${step.n} of ${recipe.steps.length}`;
  const ingredients = step.ingredientIndexes.flatMap(
    index => recipe.ingredients[index] ?? [],
  );
  useAnnouncement(`${heading}. ${step.text}`);
  return (
    <View className="gap-2">
      <Typography role="heading" variant="overline" color="accent">
        {heading}
      </Typography>
      <Typography variant="step">
        {step.text.split(DURATION_PATTERN).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Typography key={index} variant="step" color="accent">
              {part.replace(/ \w+$/, preventLineBreaks)}
            </Typography>
          ),
        )}
      </Typography>
      {ingredients.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {ingredients.map(ingredient => (
            <View
              key={ingredient.canonicalName}
              className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-large border border-border bg-surface px-3 py-1"
            >
              <FoodIcon
                emoji={catalogue.get(ingredient.canonicalName)?.icon}
                size={20}
              />
              <Typography variant="label" className="shrink">
                {formatIngredientLabel(ingredient, scale)}
                {ingredient.note !== '' && (
                  <Typography variant="caption" color="textSecondary">
                    , {ingredient.note}
                  </Typography>
                )}
              </Typography>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
