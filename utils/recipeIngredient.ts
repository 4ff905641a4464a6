import pluralize from 'pluralize';
import type {
  CalendarDate,
  PantryItem,
  RecipeIngredient,
} from '../services/api';
import { addDecimals, multiplyDecimals, roundDecimal } from './decimal';
import { formatQuantity, QUANTITY_DECIMAL_PLACES } from './quantity';

type Amount = Pick<RecipeIngredient, 'amount' | 'unit' | 'measure'>;

const ABBREVIATIONS = ['tsp', 'tbsp'];
const SMALLEST_FRACTION = 1 / 8;
const FRACTIONS = [
  { value: 0, symbol: '' },
  { value: 1 / 4, symbol: '¼' },
  { value: 1 / 3, symbol: '⅓' },
  { value: 1 / 2, symbol: '½' },
  { value: 2 / 3, symbol: '⅔' },
  { value: 3 / 4, symbol: '¾' },
  { value: 1, symbol: '' },
];

/** Returns the amount in the ingredient's unit. `scale` is the servings to cook divided by the recipe's. */
export function scaleAmount(
  { amount }: Pick<RecipeIngredient, 'amount'>,
  scale: number,
): number {
  return roundDecimal(multiplyDecimals(amount, scale), QUANTITY_DECIMAL_PLACES);
}

/** Returns the amount that the pantry lacks, in the ingredient's unit. Stock in another unit family counts as enough. */
export function getShortfall(
  ingredient: RecipeIngredient,
  scale: number,
): number {
  const { availability, availableAmount } = ingredient;
  const requiredAmount = scaleAmount(ingredient, scale);
  if (availability === 'missing') {
    return requiredAmount;
  }
  return availableAmount === null
    ? 0
    : Math.max(addDecimals(requiredAmount, -availableAmount), 0);
}

/** Whether all of the unexpired stock of an ingredient is in the freezer. */
export function isStockFrozen(
  { availability, stockFoodNames }: RecipeIngredient,
  pantryItems: PantryItem[],
  today: CalendarDate,
): boolean {
  const stock = pantryItems.filter(
    ({ canonicalName, expiryDate }) =>
      stockFoodNames.includes(canonicalName) && expiryDate >= today,
  );
  return (
    availability === 'have' &&
    stock.length > 0 &&
    stock.every(({ location }) => location === 'freezer')
  );
}

/** Rounds to the nearest kitchen fraction, and never to zero. */
function roundToFraction(count: number): { value: number; text: string } {
  if (count < 1.5 * SMALLEST_FRACTION) {
    return { value: SMALLEST_FRACTION, text: '⅛' };
  }
  const getError = ({ value }: { value: number }) =>
    Math.abs((count % 1) - value);
  const fraction = FRACTIONS.reduce((nearest, candidate) =>
    getError(candidate) < getError(nearest) ? candidate : nearest,
  );
  const value = Math.floor(count) + fraction.value;
  return { value, text: `${Math.floor(value) || ''}${fraction.symbol}` };
}

/** "2 cloves", "½ tsp", "150 g", or the bare count of pieces. */
export function formatIngredientAmount(
  { amount, unit, measure }: Amount,
  scale = 1,
): string {
  if (measure) {
    const { value, text } = roundToFraction(measure.amount * scale);
    const isPlural = value > 1 && !ABBREVIATIONS.includes(measure.label);
    return `${text} ${isPlural ? pluralize(measure.label) : measure.label}`;
  }
  const scaledAmount = amount * scale;
  if (unit === 'pcs') {
    return roundToFraction(scaledAmount).text;
  }
  const decimalPlaces = scaledAmount < 10 ? 1 : 0;
  return formatQuantity(
    Math.max(roundDecimal(scaledAmount, decimalPlaces), 0.1),
    unit,
  );
}
