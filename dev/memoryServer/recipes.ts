import type { PantryItem, Recipe, RecipeIngredient } from '../../services/api';
import { isFinished } from '../../services/sync';
import { addDecimals } from '../../utils/decimal';
import { listExpiringItems } from '../../utils/expiry';
import { convertQuantity } from '../../utils/quantity';
import { listRecipeConflicts } from '../../utils/recipeConflicts';
import { matchesFilters, usesFood } from '../../utils/recipeFilters';
import { TODAY } from './fixtures';
import { type MemoryDatabase, requireFound } from './MemoryDatabase';
import type { Router } from './Router';

const PAGE_SIZE = 20;

function assessIngredient(
  ingredient: RecipeIngredient,
  items: PantryItem[],
): RecipeIngredient {
  const amounts = items
    .filter(item => item.canonicalName === ingredient.canonicalName)
    .map(item => convertQuantity(item.quantity, item.unit, ingredient.unit));
  if (ingredient.availability === 'staple' || amounts.length === 0) {
    return ingredient;
  }
  const availableAmount = amounts.every(amount => amount !== null)
    ? addDecimals(...amounts)
    : null;
  return {
    ...ingredient,
    availability: 'have',
    availableAmount,
    stockFoodNames: [ingredient.canonicalName],
  };
}

/** Compares a recipe with the pantry, by exact canonical name, and with the dietary profile. */
export function assessRecipe(recipe: Recipe, database: MemoryDatabase): Recipe {
  const items = database
    .listRecords('pantryItems')
    .filter(item => !isFinished(item) && usesFood(recipe, item.canonicalName));
  const ingredients = recipe.ingredients.map(ingredient =>
    assessIngredient(ingredient, items),
  );
  const missingCount = ingredients.filter(
    ({ availability }) => availability === 'missing',
  ).length;
  return {
    ...recipe,
    ingredients,
    missingCount,
    coverage: 1 - missingCount / ingredients.length,
    conflicts: listRecipeConflicts(recipe, database.household),
    expiringFoods: listExpiringItems(items, TODAY).map(
      ({ canonicalName, expiryDate }) => ({ canonicalName, expiryDate }),
    ),
  };
}

export function registerRecipeRoutes(router: Router, database: MemoryDatabase) {
  const listRecipes = () =>
    database.recipes.map(recipe => assessRecipe(recipe, database));

  router.on('get', '/recipes', ({ query }) => {
    const { page = 1 } = query;
    const recipes = listRecipes().filter(recipe =>
      matchesFilters(recipe, query),
    );
    return {
      recipes: recipes.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
      totalCount: recipes.length,
    };
  });

  router.on('get', '/recipes/{recipeId}', ({ path: { recipeId } }) =>
    requireFound(
      listRecipes().find(({ id }) => id === recipeId),
      recipeId,
    ),
  );

  router.on('put', '/recipes/{recipeId}/favourite', ({ path, body }) => {
    database.recipes = database.recipes.map(recipe =>
      recipe.id === path.recipeId ? { ...recipe, ...body } : recipe,
    );
  });

  router.on('get', '/suggestions', () => {
    const recipes = listRecipes().filter(
      ({ conflicts, ingredients }) =>
        conflicts.length === 0 &&
        ingredients.some(({ availability }) => availability === 'have'),
    );
    const incomplete = recipes.filter(({ missingCount }) => missingCount > 0);
    return {
      cookTonight: recipes.filter(({ missingCount }) => missingCount === 0),
      forExpiringFood: incomplete.filter(
        ({ expiringFoods }) => expiringFoods.length > 0,
      ),
      closestMatches: incomplete.filter(
        ({ expiringFoods }) => expiringFoods.length === 0,
      ),
    };
  });
}
