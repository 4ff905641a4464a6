import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildMealPlanEntry,
  buildPantryItem,
  MemoryServer,
  renderScreen,
  type RenderOptions,
} from '../../dev/testing';
import { pressControl } from '../../dev/testing/controls';
import type { RootStackParamList } from '../../navigation/types';
import type { Household } from '../../services/api';
import { RecipeDetailScreen } from './RecipeDetailScreen';

const FRIED_RICE = { recipeId: 'egg-fried-rice' };
const SATAY = { recipeId: 'chicken-satay' };

function renderDetail(
  params: RootStackParamList['RecipeDetail'],
  options?: RenderOptions,
) {
  return renderScreen('RecipeDetail', RecipeDetailScreen, {
    params,
    ...options,
  });
}

function createServer(profile: Partial<Household> = {}) {
  const server = new MemoryServer();
  server.database.updateHousehold(profile);
  server.database.putRecords('pantryItems', [
    buildPantryItem({ name: 'Eggs', quantity: 5 }),
  ]);
  return server;
}

describe('ingredients', () => {
  it('marks each as present, missing or a staple', async () => {
    await renderDetail(FRIED_RICE, { server: createServer() });
    const badges = screen.getAllByText(/^(Have|Missing|Staple)$/);
    expect(badges.map(badge => badge.props.children)).toEqual([
      'Missing',
      'Have',
      'Staple',
    ]);
  });

  it.each([
    [['freezer'], 1],
    [['freezer', 'fridge'], 0],
  ] as const)(
    'for stock in %j, shows %i freezer notes',
    async (locations, noteCount) => {
      const server = new MemoryServer();
      server.database.putRecords(
        'pantryItems',
        locations.map(location =>
          buildPantryItem({ name: 'Eggs', quantity: 5, location }),
        ),
      );
      await renderDetail(FRIED_RICE, { server });
      expect(screen.queryAllByText('In the freezer')).toHaveLength(noteCount);
    },
  );

  it('scales the amounts with the servings', async () => {
    await renderDetail(FRIED_RICE);
    await pressControl('Increase servings');
    expect(screen.getByText('225 g')).toBeOnTheScreen();
    expect(screen.getByText('¾ tsp')).toBeOnTheScreen();
  });

  it('shows the shortfall for the planned servings', async () => {
    const server = createServer();
    const entry = buildMealPlanEntry({ servings: 4 });
    server.database.putRecords('mealPlanEntries', [entry]);
    await renderDetail(
      { ...FRIED_RICE, mealPlanEntryId: entry.id },
      { server },
    );
    expect(screen.getByText('3 short')).toBeOnTheScreen();
  });

  it('notes that the meat of a halal recipe must be certified', async () => {
    await renderDetail(SATAY);
    expect(screen.getByText(/meat must be certified/)).toBeOnTheScreen();
  });
});

it('saves the servings of the planned meal that it was opened from', async () => {
  const server = createServer();
  const entry = buildMealPlanEntry({ servings: 5 });
  server.database.putRecords('mealPlanEntries', [entry]);
  await renderDetail({ ...FRIED_RICE, mealPlanEntryId: entry.id }, { server });
  await pressControl('Decrease servings');
  const { servings } = server.database.getRecord('mealPlanEntries', entry.id);
  expect(servings).toBe(4);
});

describe('conflicts', () => {
  it('names the allergen and says to check the label', async () => {
    const server = createServer({ allergens: ['peanut'] });
    await renderDetail(SATAY, { server });
    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Contains peanut.*Check the label/,
    );
  });

  it.each([
    [{ allergens: ['peanut' as const] }, /^Contains peanut/],
    [{ customFlags: ['chicken'] }, /^Contains chicken/],
    [{ diets: ['vegan' as const] }, /^Not vegan/],
  ])('marks a cached recipe when %j is added', async (profile, expected) => {
    const { server, device } = await renderDetail(SATAY);
    screen.unmount();
    server.fail('get', '/recipes/{recipeId}', 'network');
    server.database.updateHousehold(profile);
    await renderDetail(SATAY, { server, device });
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it.each(['Start cooking', 'Add missing to list', 'Plan for day'])(
    'asks before "%s"',
    async action => {
      const server = createServer({ allergens: ['peanut'] });
      await renderDetail(SATAY, { server });
      await pressControl(action);
      expect(screen.getByText('This recipe contains peanut')).toBeOnTheScreen();
    },
  );

  it.each([
    ['Cook anyway', 1],
    ['Not now', 0],
  ])('after "%s", has %d cook sessions', async (answer, expectedCount) => {
    const server = createServer({ allergens: ['peanut'] });
    await renderDetail(SATAY, { server });
    await pressControl('Start cooking');
    await pressControl(answer);
    const sessions = server.database.listRecords('cookSessions');
    expect(sessions).toHaveLength(expectedCount);
  });
});

describe('the favourite button', () => {
  it('stays checked after a restart', async () => {
    const { server, device } = await renderDetail(SATAY);
    await pressControl('Favourite', 'checkbox');
    screen.unmount();
    await renderDetail(SATAY, { server, device });
    expect(screen.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
  });

  it('reverts and explains when the request fails', async () => {
    const { server } = await renderDetail(SATAY);
    server.fail('put', '/recipes/{recipeId}/favourite', 'network');
    await pressControl('Favourite', 'checkbox');
    expect(screen.getByRole('checkbox')).not.toBeChecked();
    expect(screen.getByText(/Couldn’t update your fav/)).toBeOnTheScreen();
  });
});

it('stays readable a day later, offline', async () => {
  const { server, device } = await renderDetail(SATAY);
  screen.unmount();
  jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  act(() => device.connectivity.setIsOnline(false));
  await renderDetail(SATAY, { server, device });
  expect(screen.getByText(/Grill the chicken/)).toBeOnTheScreen();
});

it('loads the recipe again after a failure', async () => {
  const server = createServer();
  const stopFailing = server.fail('get', '/recipes/{recipeId}', 'timeout');
  await renderDetail(SATAY, { server });
  await advanceTime(3000);
  stopFailing();
  await pressControl('Try again');
  expect(screen.getByText(/Grill the chicken/)).toBeOnTheScreen();
});

it('explains a recipe that left the library', async () => {
  await renderDetail({ recipeId: 'haggis' });
  expect(screen.getByText('This recipe is gone')).toBeOnTheScreen();
});
