import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildPantryItem,
  buildRecipe,
  MemoryServer,
  RECIPES,
  renderScreen,
  type RenderOptions,
} from '../../dev/testing';
import { pressControl, setIsOnline } from '../../dev/testing/controls';
import { RecipeDetailScreen } from './RecipeDetailScreen';
import { RecipeSearchScreen } from './RecipeSearchScreen';

function renderSearch(options?: RenderOptions) {
  return renderScreen('RecipeSearch', RecipeSearchScreen, options);
}

async function typeQuery(...texts: string[]) {
  for (const text of texts) {
    fireEvent.changeText(screen.getByLabelText('Search recipes'), text);
  }
  await advanceTime(600);
}

function listVisibleTitles() {
  return RECIPES.map(({ title }) => title).filter(title =>
    screen.queryByText(title),
  );
}

async function scrollToEnd() {
  fireEvent.scroll(screen.getAllByText(/^Dish/)[0]!, {
    nativeEvent: {
      contentOffset: { x: 0, y: 5000 },
      contentSize: { width: 400, height: 5900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime();
}

it('sends one request for text that is typed quickly', async () => {
  const { server } = await renderSearch();
  await typeQuery('s', 'sat', ' satay ');
  const queries = server
    .listRequests('get', '/recipes')
    .flatMap(({ query }) => query.query ?? []);
  expect(queries).toEqual(['satay']);
  expect(listVisibleTitles()).toEqual(['Chicken satay']);
});

it('opens a pressed recipe', async () => {
  const { onNavigate } = await renderSearch();
  await pressControl(/^Chicken satay/);
  expect(onNavigate.mock.lastCall[0]).toMatchObject({
    name: 'RecipeDetail',
    params: { recipeId: 'chicken-satay' },
  });
});

it.each([
  ['Chicken satay', 'Allergen conflict'],
  ['Egg fried rice', 'Not vegan'],
  ['Spinach rice', 'Missing 2'],
])(
  'marks %s with "%s" for a vegan, peanut-free household',
  async (title, badge) => {
    const server = new MemoryServer();
    server.database.updateHousehold({
      allergens: ['peanut'],
      diets: ['vegan'],
    });
    await renderSearch({ server });
    const tile = screen.getByRole('button', { name: new RegExp(`^${title}`) });
    expect(tile).toHaveTextContent(new RegExp(`${badge}$`));
  },
);

describe('filters', () => {
  it.each([
    ['Time', 'Up to 15 min', 'Spinach rice'],
    ['Cuisine', 'Thai', 'Chicken satay'],
    ['Diet', /^Vegan/, 'Spinach rice'],
  ])('narrows by %s', async (filterName, optionName, expectedTitle) => {
    await renderSearch();
    await pressControl(filterName);
    await pressControl(optionName, 'radio');
    expect(listVisibleTitles()).toEqual([expectedTitle]);
  });

  it('narrows to what the pantry has', async () => {
    const server = new MemoryServer();
    server.database.putRecords('pantryItems', [
      buildPantryItem({ name: 'Eggs' }),
      buildPantryItem({ name: 'Rice' }),
    ]);
    await renderSearch({ server });
    await pressControl('Only what I have', 'switch');
    expect(listVisibleTitles()).toEqual(['Egg fried rice']);
  });

  it('explains favourites when there are none', async () => {
    await renderSearch();
    await pressControl('Favourites', 'checkbox');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('removes a filter when its chip is pressed', async () => {
    await renderScreen('RecipeSearch', RecipeSearchScreen, {
      params: { ingredient: 'spinach' },
    });
    await pressControl('Remove filter: Uses spinach');
    expect(listVisibleTitles()).toHaveLength(RECIPES.length);
  });

  it('offers to reset a search with no result', async () => {
    await renderSearch();
    await typeQuery('haggis');
    await pressControl('Show all recipes');
    await advanceTime(600);
    expect(listVisibleTitles()).toHaveLength(RECIPES.length);
  });
});

it('requests the next page at the end of the list, and none after the last', async () => {
  const server = new MemoryServer();
  server.database.recipes = Array.from({ length: 25 }, (_value, index) =>
    buildRecipe({ id: `dish-${index}`, title: `Dish ${index}` }),
  );
  await renderSearch({ server });
  await scrollToEnd();
  await scrollToEnd();
  const pages = server
    .listRequests('get', '/recipes')
    .map(({ query }) => query.page);
  expect(pages).toEqual([1, 2]);
});

it('marks a new allergy on results that cannot be refetched', async () => {
  const { server, device } = await renderSearch();
  server.fail('get', '/recipes', 'invalid_request');
  server.database.updateHousehold({ allergens: ['peanut'] });
  await setIsOnline(device, false);
  await setIsOnline(device, true);
  expect(
    screen.getByLabelText(/^Chicken satay, Allergen conflict/),
  ).toBeOnTheScreen();
});

it('searches again after a failure', async () => {
  const server = new MemoryServer();
  const stopFailing = server.fail('get', '/recipes', 'invalid_request');
  await renderSearch({ server });
  stopFailing();
  await pressControl('Try again');
  expect(listVisibleTitles()).toHaveLength(RECIPES.length);
});

it('lists the opened recipes long after an offline restart', async () => {
  const { server, device } = await renderScreen(
    'RecipeDetail',
    RecipeDetailScreen,
    { params: { recipeId: 'chicken-satay' } },
  );
  screen.unmount();
  act(() => device.connectivity.setIsOnline(false));
  await renderSearch({ server, device });
  await advanceTime(10 * 60 * 1000);
  await typeQuery('chicken');
  expect(listVisibleTitles()).toEqual(['Chicken satay']);
});
