import {
  buildPantryItem,
  buildRecipe,
  buildRecipeIngredient,
  buildShoppingItem,
  TODAY,
} from '../dev/memoryServer';
import { INGREDIENT_LIST } from '../dev/memoryServer/ingredients';
import type { RecipeIngredient, ShoppingItem } from '../services/api';
import { Catalogue } from './Catalogue';
import {
  computeUnlistedAmount,
  listOutstandingItems,
  listRecipeNeeds,
} from './shoppingNeeds';

const catalogue = new Catalogue(INGREDIENT_LIST);

/** Returns what a recipe for two, with 150 g of rice by default, adds to the list. */
function listAdditions(
  ingredientFields: Partial<RecipeIngredient>,
  items: Partial<ShoppingItem>[] = [],
  servings = 2,
) {
  const recipe = buildRecipe({
    ingredients: [buildRecipeIngredient(ingredientFields)],
  });
  const listedItems = items.map(fields =>
    buildShoppingItem({ name: 'Rice', unit: 'g', ...fields }),
  );
  return listRecipeNeeds(recipe, [{ recipe, servings }], catalogue).map(
    need =>
      `${computeUnlistedAmount(need, listedItems, catalogue)} ${need.unit}`,
  );
}

test('scales by servings and subtracts the stock', () => {
  expect(
    listAdditions({ availability: 'have', availableAmount: 100 }, [], 4),
  ).toEqual(['200 g']);
});

test('skips a staple', () => {
  expect(listAdditions({ availability: 'staple' })).toEqual([]);
});

test('skips stock whose amount cannot be compared', () => {
  expect(listAdditions({ availability: 'have' })).toEqual([]);
});

test('subtracts a typed amount', () => {
  expect(listAdditions({}, [{ quantity: 0.1, unit: 'kg' }])).toEqual(['50 g']);
});

test('converts to the unit in which shops sell the food', () => {
  expect(listAdditions({ name: 'Bananas', amount: 240 })).toEqual(['2 pcs']);
});

test('does not use the stock or the amount that an unplanned recipe on the list needs', () => {
  expect(
    listAdditions({ availability: 'have', availableAmount: 100 }, [
      { quantity: 50, source: 'recipe', note: 'Spinach rice' },
    ]),
  ).toEqual(['150 g']);
});

describe('a ticked item', () => {
  const getTimestamp = (time: string) =>
    new Date(`${TODAY}T${time}`).toISOString();
  const item = buildShoppingItem({
    checked: true,
    updatedAt: getTimestamp('10:00'),
  });

  test('is outstanding while it is in the basket', () => {
    expect(listOutstandingItems([item], [buildPantryItem()], TODAY)).toEqual([
      item,
    ]);
  });

  test('is not counted twice once a receipt has put it in the pantry', () => {
    const purchase = buildPantryItem({ updatedAt: item.updatedAt });

    expect(listOutstandingItems([item], [purchase], TODAY)).toEqual([]);
  });

  test('is not outstanding on a later day', () => {
    expect(listOutstandingItems([item], [], '2027-01-13')).toEqual([]);
  });
});

describe('a recipe with 100 g of cheddar and another with 100 g of cheese', () => {
  function computeCheeseAddition(
    cheeseStock: Partial<RecipeIngredient>,
    items: ShoppingItem[] = [],
  ) {
    const buildMeal = (name: string, stock: Partial<RecipeIngredient>) => ({
      servings: 2,
      recipe: buildRecipe({
        id: name,
        title: `${name} toastie`,
        ingredients: [
          buildRecipeIngredient({
            name,
            amount: 100,
            availability: 'have',
            availableAmount: 150,
            stockFoodNames: ['cheddar'],
            ...stock,
          }),
        ],
      }),
    });
    const cheeseMeal = buildMeal('Cheese', cheeseStock);
    const [need] = listRecipeNeeds(
      cheeseMeal.recipe,
      [buildMeal('Cheddar', {}), cheeseMeal],
      catalogue,
    );
    return computeUnlistedAmount(need!, items, catalogue);
  }

  test('count 150 g of cheddar in the pantry once', () => {
    expect(computeCheeseAddition({})).toBe(50);
  });

  test('list their common shortfall once', () => {
    const cheddar = buildShoppingItem({
      name: 'Cheddar',
      quantity: 50,
      unit: 'g',
      source: 'recipe',
      note: 'Cheddar toastie',
    });

    expect(computeCheeseAddition({}, [cheddar])).toBe(0);
  });

  test('do not compete when different foods supply them', () => {
    expect(computeCheeseAddition({ stockFoodNames: ['edam'] })).toBe(0);
  });
});
