import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  advanceTime,
  buildCookSession,
  buildMealPlanEntry,
  buildPantryItem,
  MemoryServer,
  renderApp,
  renderScreen,
} from '../../../dev/testing';
import { fillFields, pressControl } from '../../../dev/testing/controls';
import type { MealPlanEntry } from '../../../services/api';
import { ListsScreen } from '../ListsScreen';

const DAY_HEIGHT = 73;
const ENTRY_ID = '00000000-0000-4000-8000-000000000010';

/** By default the household has egg fried rice for dinner on Tuesday, which is today. */
function createServer(fields?: Partial<MealPlanEntry>) {
  const server = new MemoryServer();
  server.database.putRecords('mealPlanEntries', [
    buildMealPlanEntry({ id: ENTRY_ID, ...fields }),
  ]);
  return server;
}

function renderPlan(server = createServer()) {
  return renderScreen('Lists', ListsScreen, { server });
}

/** The day's row precedes its date label, which has the same name. */
function getDay(dateText: string) {
  return within(screen.getAllByLabelText(dateText)[0]!);
}

function getStoredMeal(server: MemoryServer) {
  return server.database.getRecord('mealPlanEntries', ENTRY_ID);
}

async function dragMeal(translationY: number, finalState: State = State.END) {
  for (const dateLabel of screen.getAllByRole('img', { name: /January$/ })) {
    fireEvent(dateLabel, 'layout', {
      nativeEvent: { layout: { height: DAY_HEIGHT } },
    });
  }
  act(() =>
    fireGestureHandler(getByGestureTestId(`drag-${ENTRY_ID}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationY },
      { state: finalState, translationY },
    ]),
  );
  await advanceTime();
}

// Regression case 1: the Monday after the clock change starts its own week.
test('a meal on 29 March shows on Monday of the week to 4 April', async () => {
  jest.setSystemTime(new Date('2027-03-28T12:00:00'));
  await renderPlan(createServer({ date: '2027-03-29' }));

  await pressControl('Next week');

  expect(screen.getByText('29 Mar – 4 Apr')).toBeOnTheScreen();
  expect(
    getDay('Monday 29 March').getByText('Egg fried rice'),
  ).toBeOnTheScreen();
});

test('a meal opens its recipe for that meal', async () => {
  const { onNavigate } = await renderPlan();

  await pressControl(/^Egg fried rice/);

  expect(onNavigate.mock.calls[0][0]).toMatchObject({
    name: 'RecipeDetail',
    params: {
      recipeId: 'egg-fried-rice',
      mealPlanEntryId: ENTRY_ID,
    },
  });
});

describe('the status of a meal', () => {
  test('is "Cooked" after its cook session is confirmed', async () => {
    const server = createServer();
    server.database.putRecords('cookSessions', [
      buildCookSession({ mealPlanEntryId: ENTRY_ID, state: 'done' }),
    ]);

    await renderPlan(server);

    expect(screen.getByText(/· Cooked$/)).toBeOnTheScreen();
  });

  test('counts the foods that are too little for its servings', async () => {
    const server = createServer({ servings: 4 });
    server.database.putRecords('pantryItems', [
      buildPantryItem({ name: 'Eggs', quantity: 6 }),
      buildPantryItem({ name: 'Rice', quantity: 1, unit: 'kg' }),
    ]);

    await renderPlan(server);

    expect(screen.getByText(/· Low on 1$/)).toBeOnTheScreen();
  });

  test('marks a conflict with the current profile', async () => {
    const server = createServer();
    server.database.household.allergens = ['egg'];

    await renderPlan(server);

    expect(screen.getByText('Allergen conflict')).toBeOnTheScreen();
  });
});

describe('moving a meal', () => {
  test.each([
    [2 * DAY_HEIGHT, '2027-01-14'],
    [DAY_HEIGHT / 3, '2027-01-12'],
    [-5 * DAY_HEIGHT, '2027-01-11'],
    [9 * DAY_HEIGHT, '2027-01-17'],
  ])('a drag by %d points ends on %s', async (distance, expectedDate) => {
    const { server } = await renderPlan();

    await dragMeal(distance);

    expect(getStoredMeal(server).date).toBe(expectedDate);
  });

  test('a cancelled drag moves nothing', async () => {
    const { server } = await renderPlan();

    await dragMeal(2 * DAY_HEIGHT, State.CANCELLED);

    expect(getStoredMeal(server).date).toBe('2027-01-12');
  });

  test('"Move to" reaches another week, slot and number of servings', async () => {
    const { server } = await renderPlan();

    await pressControl('Move or change Egg fried rice');
    await pressControl('Next week');
    await pressControl('Friday 22 January', 'radio');
    await pressControl('Lunch', 'radio');
    await pressControl('Increase servings');
    await pressControl('Move to Friday');

    expect(getStoredMeal(server)).toMatchObject({
      date: '2027-01-22',
      slot: 'lunch',
      servings: 3,
    });
  });
});

test('Undo restores a removed meal', async () => {
  const { server } = await renderPlan();
  await pressControl('Move or change Egg fried rice');
  await pressControl('Remove from plan');
  expect(getStoredMeal(server).deletedAt).not.toBeNull();

  await pressControl('Undo');

  expect(getStoredMeal(server).deletedAt).toBeNull();
});

describe('adding a meal to an empty day', () => {
  async function openThursday(server = new MemoryServer()) {
    await renderApp({ server });
    await pressControl('Lists', 'tab');
    await pressControl('Add a meal on Thursday 14 January');
  }

  test('plans the recipe that a search finds', async () => {
    await openThursday();

    await fillFields({ 'Search recipes': 'spinach' });
    await advanceTime(500);
    await pressControl(/^Spinach rice/);

    expect(
      getDay('Thursday 14 January').getByText('Spinach rice'),
    ).toBeOnTheScreen();
  });

  test('offers a retry under the suggestions when the library fails to load', async () => {
    const server = new MemoryServer();
    server.database.putRecords('pantryItems', [
      buildPantryItem({ name: 'Rice' }),
    ]);
    const stopFailing = server.fail('get', '/recipes', 'invalid_request');
    await openThursday(server);
    expect(screen.getByText('From your pantry')).toBeOnTheScreen();

    stopFailing();
    await pressControl('Try again');

    expect(screen.getByText('Chicken satay')).toBeOnTheScreen();
  });

  test('asks first on a conflict', async () => {
    const server = new MemoryServer();
    server.database.household.allergens = ['peanut'];
    await openThursday(server);

    await pressControl(/^Chicken satay/);
    expect(server.database.listRecords('mealPlanEntries')).toEqual([]);
    await pressControl('Plan anyway');

    expect(server.database.listRecords('mealPlanEntries')).toHaveLength(1);
  });
});

test('a meal that another member planned opens offline after a restart', async () => {
  const server = createServer({ recipeId: 'spinach-rice', date: '2027-01-15' });
  const { device } = await renderApp({ server });
  screen.unmount();
  device.connectivity.setIsOnline(false);
  await renderApp({ server, device });

  await pressControl('Lists', 'tab');
  await pressControl(/^Spinach rice, Dinner/);

  expect(screen.getByRole('button', { name: 'Start cooking' })).toBeEnabled();
});
