import { screen } from '@testing-library/react-native';
import {
  buildCookSession,
  buildMealPlanEntry,
  buildPantryItem,
  buildRecipe,
  buildRecipeIngredient,
  MemoryServer,
  renderScreen,
} from '../../dev/testing';
import { pressControl } from '../../dev/testing/controls';
import { formatAmounts, mergeShoppingItems } from '../../utils/shoppingRows';
import { RecipeDetailScreen } from '../recipes/RecipeDetailScreen';
import { ListsScreen } from './ListsScreen';

function renderRecipe(server: MemoryServer, recipeId: string) {
  return renderScreen('RecipeDetail', RecipeDetailScreen, {
    server,
    params: { recipeId },
  });
}

async function addMissingFor(server: MemoryServer, recipeId: string) {
  await renderRecipe(server, recipeId);
  await pressControl('Add missing to list');
  screen.unmount();
}

async function addMissingForWeek(server: MemoryServer) {
  await renderScreen('Lists', ListsScreen, { server });
  await pressControl('Add missing for the week');
}

function describeList(server: MemoryServer): string[] {
  const items = server.database
    .listRecords('shoppingItems')
    .filter(({ deletedAt }) => !deletedAt);
  return mergeShoppingItems(items).map(
    row => `${row.canonicalName} ${formatAmounts(row.amounts)}`,
  );
}

function createPeanutFreeServer() {
  const server = new MemoryServer();
  server.database.household.allergens = ['peanut'];
  return server;
}

describe('four planned dinners with 100 g of cheese each, and 250 g in stock', () => {
  const RECIPE_IDS = ['gratin', 'omelette', 'pizza', 'toastie'];

  function createServer() {
    const server = new MemoryServer();
    const ingredients = [
      buildRecipeIngredient({ name: 'Cheese', amount: 100 }),
    ];
    server.database.recipes = RECIPE_IDS.map(id =>
      buildRecipe({ id, title: id, ingredients }),
    );
    server.database.putRecords('pantryItems', [
      buildPantryItem({ name: 'Cheese', quantity: 250, unit: 'g' }),
    ]);
    server.database.putRecords(
      'mealPlanEntries',
      RECIPE_IDS.map(recipeId => buildMealPlanEntry({ recipeId })),
    );
    return server;
  }

  // Regression case 13: recipes that share an ingredient add up, and repeating the action adds nothing.
  test('list 150 g when each is added, and then added again', async () => {
    const server = createServer();

    for (const recipeId of [...RECIPE_IDS, ...RECIPE_IDS]) {
      await addMissingFor(server, recipeId);
    }

    expect(describeList(server)).toEqual(['cheese 150 g']);
  });

  test('list 150 g when the week is added twice', async () => {
    const server = createServer();

    await addMissingForWeek(server);
    await pressControl('Add missing for the week');

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
    expect(describeList(server)).toEqual(['cheese 150 g']);
  });

  test('list 50 g when one is already cooked', async () => {
    const server = createServer();
    const [entry] = server.database.listRecords('mealPlanEntries');
    server.database.putRecords('cookSessions', [
      buildCookSession({ mealPlanEntryId: entry!.id, state: 'done' }),
    ]);

    await addMissingForWeek(server);

    expect(describeList(server)).toEqual(['cheese 50 g']);
  });
});

describe('150 g of rice in stock, with a rice dish this week and another next week', () => {
  function createServer() {
    const server = new MemoryServer();
    server.database.putRecords('pantryItems', [
      buildPantryItem({ name: 'Rice', quantity: 150, unit: 'g' }),
    ]);
    server.database.putRecords('mealPlanEntries', [
      buildMealPlanEntry({ recipeId: 'egg-fried-rice' }),
      buildMealPlanEntry({ recipeId: 'spinach-rice', date: '2027-01-19' }),
    ]);
    return server;
  }

  test('lists no rice for this week', async () => {
    const server = createServer();

    await addMissingForWeek(server);

    expect(describeList(server)).toEqual(['egg 4']);
  });

  test('lists the rice once when next week is added first', async () => {
    const { server } = await renderScreen('Lists', ListsScreen, {
      server: createServer(),
    });
    await pressControl('Next week');
    await pressControl('Add missing for the week');

    await pressControl('Previous week');
    await pressControl('Add missing for the week');

    expect(describeList(server)).toEqual([
      'egg 4',
      'rice 150 g',
      'spinach 200 g',
    ]);
  });
});

test('"Add missing for the week" explains a recipe that has not loaded', async () => {
  const server = new MemoryServer();
  server.database.putRecords('mealPlanEntries', [buildMealPlanEntry()]);
  server.fail('get', '/recipes/{recipeId}', 'network');

  await addMissingForWeek(server);

  expect(screen.getByText('Some recipes haven’t loaded')).toBeOnTheScreen();
});

describe('Add missing to list', () => {
  test('adds up two recipes that are not planned', async () => {
    const server = new MemoryServer();

    await addMissingFor(server, 'egg-fried-rice');
    await addMissingFor(server, 'spinach-rice');

    expect(describeList(server)).toEqual([
      'egg 4',
      'rice 300 g',
      'spinach 200 g',
    ]);
  });

  test('adds only the difference after the servings rise', async () => {
    const { server } = await renderRecipe(new MemoryServer(), 'egg-fried-rice');
    await pressControl('Add missing to list');

    await pressControl('Increase servings');
    await pressControl('Add missing to list');

    expect(describeList(server)).toEqual(['egg 6', 'rice 225 g']);
  });

  test('can be undone', async () => {
    const { server } = await renderRecipe(new MemoryServer(), 'egg-fried-rice');
    await pressControl('Add missing to list');

    await pressControl('Undo');

    expect(describeList(server)).toEqual([]);
  });

  test('asks first on a conflict', async () => {
    const { server } = await renderRecipe(
      createPeanutFreeServer(),
      'chicken-satay',
    );

    await pressControl('Add missing to list');
    expect(describeList(server)).toEqual([]);
    await pressControl('Add anyway');

    expect(describeList(server)).toContain('peanut butter 80 g');
  });

  test('can leave a conflicting meal out of the week', async () => {
    const server = createPeanutFreeServer();
    server.database.putRecords('mealPlanEntries', [
      buildMealPlanEntry({ recipeId: 'chicken-satay' }),
      buildMealPlanEntry({ recipeId: 'egg-fried-rice' }),
    ]);

    await addMissingForWeek(server);
    await pressControl('Add the other meals only');

    expect(describeList(server)).toEqual(['egg 4', 'rice 150 g']);
  });
});

describe('Plan for day', () => {
  test('proposes the first day with no dinner, at the shown servings', async () => {
    const server = new MemoryServer();
    server.database.putRecords('mealPlanEntries', [buildMealPlanEntry()]);
    await renderRecipe(server, 'spinach-rice');
    await pressControl('Increase servings');

    await pressControl('Plan for day');
    await pressControl('Plan for Wednesday');

    expect(server.database.listRecords('mealPlanEntries')[1]).toMatchObject({
      recipeId: 'spinach-rice',
      date: '2027-01-13',
      slot: 'dinner',
      servings: 3,
    });
  });

  test('asks first on a conflict', async () => {
    await renderRecipe(createPeanutFreeServer(), 'chicken-satay');

    await pressControl('Plan for day');

    expect(screen.getByText('Plan anyway')).toBeOnTheScreen();
    expect(screen.queryByText('Plan for Tuesday')).toBeNull();
  });
});
