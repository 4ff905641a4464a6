import type {
  CalendarDate,
  Ingredient,
  PantryItem,
  Recipe,
  RecipeIngredient,
  ShoppingItem,
  SmartPlan,
  Unit,
} from '../services/api';
import { getLocalDate } from './calendarDate';
import type { Catalogue } from './Catalogue';
import { roundDecimal } from './decimal';
import { capitalize } from './foodName';
import {
  convertToBaseUnit,
  getBaseUnit,
  QUANTITY_DECIMAL_PLACES,
} from './quantity';
import { sumItemAmounts } from './shoppingRows';

/** A smaller difference is a rounding residue. */
const MIN_ADDITION = 0.01;

export interface Meal {
  recipe: Recipe;
  servings: number;
}

/** What one recipe, or the smart plan, needs of one food. All amounts are in `unit`. */
export interface FoodNeed {
  name: string;
  canonicalName: string;
  source: 'recipe' | 'smart_plan';
  /** The recipe's title. */
  note: string | null;
  unit: Unit;
  amount: number;
  /** What all meals that share the stock need together, `amount` included. */
  totalAmount: number;
  stockAmount: number;
  /** The canonical names of the ingredients that `totalAmount` covers, such as cheese and cheddar. */
  competingNames: string[];
  /** The titles of the recipes that `totalAmount` covers. */
  recipeTitles: string[];
}

/** Converts across unit families by the food's piece weight or density. Returns null when it has no such figure. */
function estimateAmount(
  amount: number,
  fromUnit: Unit,
  baseUnit: Unit,
  food: Ingredient | undefined,
): number | null {
  const baseAmount = convertToBaseUnit(amount, fromUnit);
  if (getBaseUnit(fromUnit) === baseUnit) {
    return baseAmount;
  }
  const gramsPerUnit: Partial<Record<Unit, number | null>> = {
    g: 1,
    pcs: food?.pieceGrams,
    ml: food?.gramsPerMillilitre,
  };
  const fromGrams = gramsPerUnit[getBaseUnit(fromUnit)];
  const toGrams = gramsPerUnit[baseUnit];
  return fromGrams && toGrams ? (baseAmount * fromGrams) / toGrams : null;
}

/** A staple, and stock whose amount cannot be compared, count as enough. */
function canHaveShortfall({ availability, availableAmount }: RecipeIngredient) {
  return (
    availability === 'missing' ||
    (availability === 'have' && availableAmount !== null)
  );
}

/** Returns the unit in which shops sell the food, when the recipe's amount converts to it. */
function getShopUnit(recipeUnit: Unit, food: Ingredient | undefined): Unit {
  const packUnit = getBaseUnit(food?.packUnit ?? recipeUnit);
  return estimateAmount(1, recipeUnit, packUnit, food) === null
    ? getBaseUnit(recipeUnit)
    : packUnit;
}

/** Whether whatever `other` takes from the pantry lowers the stock of `ingredient`. */
function competesForStock(
  other: RecipeIngredient,
  ingredient: RecipeIngredient,
): boolean {
  const { stockFoodNames } = other;
  return (
    other.canonicalName === ingredient.canonicalName ||
    (canHaveShortfall(other) &&
      stockFoodNames.length > 0 &&
      stockFoodNames.every(name => ingredient.stockFoodNames.includes(name)))
  );
}

function listScaledIngredients({ recipe, servings }: Meal): RecipeIngredient[] {
  const scale = servings / recipe.servings;
  return recipe.ingredients.map(ingredient => ({
    ...ingredient,
    amount: ingredient.amount * scale,
  }));
}

/** Lists what the `meals` that cook `recipe` need. All of `meals` draw on the same stock. */
export function listRecipeNeeds(
  recipe: Recipe,
  meals: Meal[],
  catalogue: Catalogue,
): FoodNeed[] {
  const allIngredients = meals.flatMap(listScaledIngredients);
  const ownIngredients = meals
    .filter(meal => meal.recipe.id === recipe.id)
    .flatMap(listScaledIngredients);

  return recipe.ingredients.filter(canHaveShortfall).map(ingredient => {
    const { canonicalName } = ingredient;
    const food = catalogue.get(canonicalName);
    const unit = getShopUnit(ingredient.unit, food);
    const convert = (amount: number, fromUnit: Unit) =>
      estimateAmount(amount, fromUnit, unit, food) ?? 0;
    const sumAmounts = (ingredients: RecipeIngredient[]) =>
      ingredients.reduce(
        (sum, used) => sum + convert(used.amount, used.unit),
        0,
      );
    const competitors = allIngredients.filter(other =>
      competesForStock(other, ingredient),
    );

    return {
      name: capitalize(food?.displayName ?? ingredient.name),
      canonicalName,
      source: 'recipe',
      note: recipe.title,
      unit,
      amount: sumAmounts(
        ownIngredients.filter(own => own.canonicalName === canonicalName),
      ),
      totalAmount: sumAmounts(competitors),
      stockAmount: convert(ingredient.availableAmount ?? 0, ingredient.unit),
      competingNames: competitors.map(other => other.canonicalName),
      recipeTitles: meals.map(meal => meal.recipe.title),
    };
  });
}

export function listSmartPlanNeeds(plan: SmartPlan): FoodNeed[] {
  return plan.ingredients.map(({ name, canonicalName, quantity, unit }) => ({
    name: capitalize(name),
    canonicalName,
    source: 'smart_plan',
    note: null,
    unit: getBaseUnit(unit),
    amount: convertToBaseUnit(quantity, unit),
    totalAmount: convertToBaseUnit(quantity, unit),
    stockAmount: 0,
    competingNames: [canonicalName],
    recipeTitles: plan.recipes.map(({ title }) => title),
  }));
}

/**
 * Returns the items that are not part of the stock: the unticked ones, and those
 * that were ticked today after the pantry's last change, which are in the basket.
 */
export function listOutstandingItems(
  items: ShoppingItem[],
  pantryItems: PantryItem[],
  today: CalendarDate,
): ShoppingItem[] {
  const lastPantryChange = pantryItems.reduce(
    (latest, { updatedAt }) => Math.max(latest, Date.parse(updatedAt)),
    0,
  );
  return items.filter(
    ({ checked, updatedAt }) =>
      !checked ||
      (Date.parse(updatedAt) > lastPantryChange &&
        getLocalDate(new Date(updatedAt)) === today),
  );
}

/** Whether `item` was created for `need`. */
export function isListedFor(item: ShoppingItem, need: FoodNeed): boolean {
  return (
    item.canonicalName === need.canonicalName &&
    item.source === need.source &&
    item.note === need.note
  );
}

/** Returns the amount, in `need.unit`, that the stock and the outstanding `items` leave uncovered. */
export function computeUnlistedAmount(
  need: FoodNeed,
  items: ShoppingItem[],
  catalogue: Catalogue,
): number {
  const food = catalogue.get(need.canonicalName);
  const getAmount = ({ quantity, unit }: ShoppingItem) =>
    (quantity && unit && estimateAmount(quantity, unit, need.unit, food)) || 0;
  const sumAmounts = (selection: ShoppingItem[]) =>
    sumItemAmounts(
      selection.filter(item => item.checked),
      getAmount,
    ) +
    sumItemAmounts(
      selection.filter(item => !item.checked),
      getAmount,
    );

  const foodItems = items.filter(item =>
    need.competingNames.includes(item.canonicalName),
  );
  const ownItems = foodItems.filter(item => isListedFor(item, need));
  const sharedItems = foodItems.filter(
    ({ source, note }) =>
      source !== 'recipe' || need.recipeTitles.includes(note ?? ''),
  );
  // An item for an unplanned recipe shows that this recipe already uses all the stock.
  const isStockReserved =
    ownItems.length === 0 && sharedItems.length < foodItems.length;
  const stockAmount = isStockReserved ? 0 : need.stockAmount;

  const unlistedAmount = Math.min(
    need.amount - sumAmounts(ownItems),
    need.totalAmount - stockAmount - sumAmounts(sharedItems),
  );
  return unlistedAmount < MIN_ADDITION
    ? 0
    : roundDecimal(unlistedAmount, QUANTITY_DECIMAL_PLACES);
}
