import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceTime,
  buildCookSession,
  buildMealPlanEntry,
  buildPantryItem,
  MemoryServer,
  renderApp,
  renderScreen,
  type RenderOptions,
  TODAY,
} from '../../dev/testing';
import { pressControl } from '../../dev/testing/controls';
import type { PantryItem } from '../../services/api';
import { addDays } from '../../utils/calendarDate';
import { HomeScreen } from './HomeScreen';

const RICE = { name: 'Rice', quantity: 500, unit: 'g' } as const;
const SPINACH = {
  name: 'Spinach',
  quantity: 200,
  unit: 'g',
  expiryDate: addDays(TODAY, 1),
} as const;
const SCANNED_RICE = { ...RICE, sourceLineId: 'receipt-line' };

function createServer(...items: Partial<PantryItem>[]) {
  const server = new MemoryServer();
  server.database.putRecords('pantryItems', items.map(buildPantryItem));
  return server;
}

function renderHome(options?: RenderOptions) {
  return renderScreen('Home', HomeScreen, options);
}

it('greets the user for the time of day', async () => {
  await renderHome();
  expect(screen.getByText('Good afternoon')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
});

describe('with an empty pantry', () => {
  it('opens Scan from the first-receipt button', async () => {
    const { onNavigate } = await renderHome();
    await pressControl('Scan your first receipt');
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Scan' }),
    );
  });

  it('samples only recipes without a conflict', async () => {
    const server = createServer();
    server.database.updateHousehold({ allergens: ['peanut'] });
    await renderHome({ server });
    expect(screen.getByText('Egg fried rice')).toBeOnTheScreen();
    expect(screen.queryByText('Chicken satay')).toBeNull();
  });

  it('keeps the savings once the last item is used', async () => {
    const server = createServer(RICE);
    await renderHome({ server });
    const [item] = server.database.listRecords('pantryItems');
    server.database.putRecords('pantryItems', [{ ...item!, state: 'used' }]);
    await advanceTime(3000);
    await advanceTime();
    expect(screen.getByText('Your pantry is empty')).toBeOnTheScreen();
    expect(screen.getByText(/Food rescued/i)).toBeOnTheScreen();
  });
});

describe('expiring items', () => {
  it('lists those due within 3 days, today first', async () => {
    const server = createServer(
      { name: 'Cheddar', expiryDate: addDays(TODAY, 3) },
      { name: 'Milk', expiryDate: TODAY },
      { name: 'Bread', expiryDate: addDays(TODAY, 4) },
      { name: 'Banana', expiryDate: addDays(TODAY, -1) },
    );
    await renderHome({ server });
    const labels = screen
      .getAllByHintText('Lists the recipes that use it')
      .map(tile => tile.props.accessibilityLabel);
    expect(labels).toEqual(['Milk, due today', 'Cheddar, due in 3 days']);
  });

  it.each([
    ['row', ['Milk']],
    ['tile', ['Milk', 'Bread', 'Banana']],
  ])('marks an allergen on a %s', async (_layout, names) => {
    const server = createServer(
      ...names.map(name => ({ name, expiryDate: TODAY })),
    );
    server.database.updateHousehold({ allergens: ['milk'] });
    await renderHome({ server });
    expect(
      screen.getByLabelText('Milk, due today, Contains milk'),
    ).toHaveTextContent(/Contains milk/);
  });

  it('opens the pantry for leftovers, which no recipe uses', async () => {
    const server = createServer({ name: 'Stew leftovers', expiryDate: TODAY });
    const { onNavigate } = await renderHome({ server });
    await pressControl('Stew leftovers, due today');
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Pantry' }),
    );
  });

  it('lists the recipes that use a pressed item', async () => {
    await renderApp({ server: createServer(SPINACH) });
    await pressControl('Spinach, due tomorrow');
    expect(screen.getByText('Uses spinach')).toBeOnTheScreen();
    expect(screen.getByText('1 recipe')).toBeOnTheScreen();
  });
});

it('names only the expired items, and opens the pantry for them', async () => {
  const server = createServer(
    { name: 'Ham', expiryDate: addDays(TODAY, -1) },
    { name: 'Milk', expiryDate: TODAY },
  );
  const { onNavigate } = await renderHome({ server });
  await pressControl('1 expired item to check, Ham');
  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Pantry' }),
  );
});

describe('suggestions', () => {
  it.each([
    ['Uses spinach, due tomorrow', [SPINACH, RICE]],
    ['Uses rice and spinach', [SPINACH, { ...RICE, expiryDate: TODAY }]],
    ['Nothing to buy', [{ name: 'Eggs' }, RICE]],
  ])('gives the reason "%s"', async (reason, items) => {
    await renderHome({ server: createServer(...items) });
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('shows the closest matches when no dinner can be cooked', async () => {
    const freshSpinach = { ...SPINACH, expiryDate: addDays(TODAY, 5) };
    await renderHome({ server: createServer(freshSpinach) });
    expect(screen.getByText('Closest matches')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Spinach rice, Missing 1/)).toBeOnTheScreen();
  });

  it('offers a dinner for expiring food that Cook tonight does not use', async () => {
    await renderHome({ server: createServer(SPINACH) });
    expect(screen.getByText('Before it spoils')).toBeOnTheScreen();
    expect(screen.getByText('Uses spinach, due tomorrow')).toBeOnTheScreen();
  });

  it('hides a cached suggestion that a new allergy excludes', async () => {
    const server = createServer({ name: 'Eggs' }, RICE);
    await renderHome({ server });
    server.fail('get', '/suggestions', 'network');
    server.database.updateHousehold({ allergens: ['egg'] });
    await advanceTime(3000);
    await advanceTime();
    expect(screen.getByText('Spinach rice')).toBeOnTheScreen();
    expect(screen.queryByText('Egg fried rice')).toBeNull();
  });

  it('loads them again after a failure', async () => {
    const server = createServer(SPINACH, RICE);
    const stopFailing = server.fail('get', '/suggestions', 'invalid_request');
    await renderHome({ server });
    stopFailing();
    await pressControl('Try again');
    expect(screen.getByText('Spinach rice')).toBeOnTheScreen();
  });

  it('refetches them on pull to refresh', async () => {
    const { server } = await renderHome({
      server: createServer(SPINACH, RICE),
    });
    server.database.recipes = [];
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();
    expect(screen.queryByText('Spinach rice')).toBeNull();
  });

  it('opens a suggested recipe after an offline restart', async () => {
    const { server, device } = await renderApp({
      server: createServer(SPINACH, RICE),
    });
    screen.unmount();
    act(() => device.connectivity.setIsOnline(false));
    await renderApp({ server, device });
    await pressControl(/^Spinach rice/);
    expect(screen.getByText(/Fold in the spinach/)).toBeOnTheScreen();
  });
});

describe('planned meals', () => {
  const entry = buildMealPlanEntry({ recipeId: 'chicken-satay', servings: 3 });

  function createServerWithPlan() {
    const server = createServer(RICE);
    server.database.putRecords('mealPlanEntries', [entry]);
    return server;
  }

  it('opens the meal that is planned for today', async () => {
    const { onNavigate } = await renderHome({ server: createServerWithPlan() });
    await pressControl(/Dinner for 3/);
    expect(onNavigate.mock.lastCall[0].params).toEqual({
      recipeId: 'chicken-satay',
      mealPlanEntryId: entry.id,
    });
  });

  it('omits a meal that is already cooked', async () => {
    const server = createServerWithPlan();
    server.database.putRecords('cookSessions', [
      buildCookSession({ mealPlanEntryId: entry.id, state: 'done' }),
    ]);
    await renderHome({ server });
    expect(screen.queryByText('Planned for today')).toBeNull();
  });
});

describe('the staples offer', () => {
  it('is absent before the first scan', async () => {
    await renderHome({ server: createServer(RICE) });
    expect(screen.queryByText('Choose staples')).toBeNull();
  });

  it('is absent once the household has staples', async () => {
    const server = createServer(SCANNED_RICE);
    server.database.updateHousehold({ staples: ['garlic'] });
    await renderHome({ server });
    expect(screen.queryByText('Choose staples')).toBeNull();
  });

  it('opens Staples after the first scan', async () => {
    const server = createServer(SCANNED_RICE);
    const { onNavigate } = await renderHome({ server });
    await pressControl('Choose staples');
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Staples' }),
    );
  });

  it('stays dismissed after a restart', async () => {
    const server = createServer(SCANNED_RICE);
    const { device } = await renderHome({ server });
    await pressControl('No thanks');
    screen.unmount();
    await renderHome({ server, device });
    expect(screen.getByText('Cook tonight')).toBeOnTheScreen();
    expect(screen.queryByText('Choose staples')).toBeNull();
  });
});

it('shows an error, not the empty state, when the first pull fails', async () => {
  const server = createServer(RICE);
  server.fail('get', '/sync', 'unavailable');
  await renderHome({ server });
  expect(screen.getByText('Couldn’t load your kitchen')).toBeOnTheScreen();
  expect(screen.queryByText('Scan your first receipt')).toBeNull();
});
