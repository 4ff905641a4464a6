import { addDecimals } from '../../utils/decimal';
import { compareByExpiry } from '../../utils/expiry';
import { convertQuantity } from '../../utils/quantity';
import { scaleAmount } from '../../utils/recipeIngredient';
import type { CalendarDate, PantryItem, RecipeIngredient } from '../api';
import type { Proposal } from './deductionLines';

interface CookContext {
  ingredients: RecipeIngredient[];
  /** The servings to cook divided by the recipe's. */
  scale: number;
  items: PantryItem[];
  today: CalendarDate;
}

/**
 * Fills the gaps of a proposal that is missing, or older than the pantry, as it
 * is offline. An ingredient with no item left in `proposals` takes the items of
 * the same canonical name; only the server matches varieties and estimates weights.
 */
export function completeProposals(
  proposals: Proposal[],
  { ingredients, scale, items, today }: CookContext,
): Proposal[] {
  const itemIds = new Set(items.map(({ id }) => id));
  const current = proposals.filter(row => itemIds.has(row.pantryItemId));
  const proposedIds = new Set(current.map(row => row.pantryItemId));
  const coveredIndexes = new Set(current.flatMap(row => row.ingredientIndexes));
  const additions = ingredients.flatMap((ingredient, index) => {
    if (coveredIndexes.has(index) || ingredient.availability === 'staple') {
      return [];
    }
    const matches = items.filter(
      ({ id, canonicalName, expiryDate }) =>
        canonicalName === ingredient.canonicalName &&
        expiryDate >= today &&
        !proposedIds.has(id),
    );
    return allocateIngredient(
      { ...ingredient, amount: scaleAmount(ingredient, scale) },
      matches.sort(compareByExpiry),
    ).map(row => ({ ...row, ingredientIndexes: [index] }));
  });
  return [...current, ...additions];
}

/** Takes the amount from `items` in order. If none has the ingredient's unit family, the first is set by hand. */
function allocateIngredient(
  { amount, unit }: RecipeIngredient,
  items: PantryItem[],
): Omit<Proposal, 'ingredientIndexes'>[] {
  const rows: Omit<Proposal, 'ingredientIndexes'>[] = [];
  let remainingAmount = amount;
  for (const item of items) {
    const availableAmount = convertQuantity(item.quantity, item.unit, unit);
    const quantity = Math.min(availableAmount ?? 0, remainingAmount);
    if (quantity > 0) {
      rows.push({ pantryItemId: item.id, quantity, unit, precision: 'exact' });
      remainingAmount = addDecimals(remainingAmount, -quantity);
    }
  }
  const [firstItem] = items;
  return rows.length === 0 && firstItem
    ? [{ pantryItemId: firstItem.id, quantity: 0, unit, precision: 'manual' }]
    : rows;
}
