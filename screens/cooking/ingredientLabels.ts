import type { RecipeIngredient } from '../../services/api';
import {
  formatIngredientAmount,
  scaleAmount,
} from '../../utils/recipeIngredient';

/** "330 g tomatoes", "2 cloves garlic", "4 eggs", "1 onion". */
export function formatIngredientLabel(
  ingredient: RecipeIngredient,
  scale: number,
): string {
  const { name, canonicalName, unit, measure } = ingredient;
  const isSingular =
    unit === 'pcs' && !measure && scaleAmount(ingredient, scale) <= 1;
  const noun = isSingular ? canonicalName : name.toLowerCase();
  return `${formatIngredientAmount(ingredient, scale)} ${noun}`;
}
