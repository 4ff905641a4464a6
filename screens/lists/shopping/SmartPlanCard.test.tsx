import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  MemoryServer,
  RECIPES,
  renderApp,
  renderScreen,
} from '../../../dev/testing';
import { pressControl, setIsOnline } from '../../../dev/testing/controls';
import { createCookingServer, resumeCook } from '../../../dev/testing/cooking';
import { ListsScreen } from '../ListsScreen';

function serveSmartPlan(server: MemoryServer, openDates: string[]) {
  server.on('get', '/smart-plan', () => ({
    ingredients: [
      {
        canonicalName: 'rice',
        name: 'Rice',
        quantity: 300,
        unit: 'g' as const,
      },
    ],
    recipes: RECIPES.filter(({ id }) => id.endsWith('rice')),
    openDates,
  }));
}

async function renderCard(
  openDates = ['2027-01-13', '2027-01-15', '2027-01-16'],
) {
  const server = new MemoryServer();
  serveSmartPlan(server, openDates);
  return renderScreen('Lists', ListsScreen, {
    server,
    params: { section: 'shopping' },
  });
}

async function planDinners() {
  await pressControl(/^See the dinners|^Plan these dinners/);
  await pressControl('Plan 2 dinners');
}

test('states the purchases and the dinners', async () => {
  await renderCard();

  expect(
    screen.getByLabelText('Smart plan: Buy 1 item → 2 dinners this week'),
  ).toBeOnTheScreen();
});

test('says "next week" when the open dates are in it', async () => {
  await renderCard(['2027-01-18', '2027-01-19']);

  expect(screen.getByText('2 dinners next week')).toBeOnTheScreen();
});

test('is hidden when too few of a cached plan’s dates remain', async () => {
  await renderCard(['2027-01-11', '2027-01-12']);

  expect(screen.queryByText('Smart plan')).toBeNull();
});

test('is hidden when the date of a cached plan’s first dinner has passed', async () => {
  await renderCard(['2027-01-11', '2027-01-12', '2027-01-13']);

  expect(screen.queryByText('Smart plan')).toBeNull();
});

test('is hidden when a new allergy excludes a dinner of a cached plan', async () => {
  const { server } = await renderCard();
  server.fail('get', '/smart-plan', 'network');

  server.database.updateHousehold({ allergens: ['egg'] });
  await advanceTime(3000);

  expect(screen.queryByText('Smart plan')).toBeNull();
});

test('is hidden after a cook is confirmed offline', async () => {
  const server = createCookingServer({ state: 'deducting' });
  serveSmartPlan(server, ['2027-01-12', '2027-01-13']);
  const { device } = await renderApp({ server });
  await pressControl(/^Lists/, 'tab');
  await pressControl('Shopping', 'radio');
  expect(screen.getByText('Smart plan')).toBeOnTheScreen();
  await setIsOnline(device, false);

  await pressControl(/^Home/, 'tab');
  await resumeCook();
  await pressControl('Confirm');
  await pressControl(/^Lists/, 'tab');

  expect(screen.queryByText('Smart plan')).toBeNull();
});

test('lists its purchases once', async () => {
  const { server } = await renderCard();

  await pressControl('Add 1 item to list');
  expect(screen.queryByText('Add 1 item to list')).toBeNull();
  await planDinners();

  expect(server.database.listRecords('shoppingItems')).toMatchObject([
    { name: 'Rice', quantity: 300, source: 'smart_plan' },
  ]);
});

test('plans the dinners on the first open dates', async () => {
  const { server } = await renderCard();

  await planDinners();

  expect(server.database.listRecords('mealPlanEntries')).toMatchObject([
    { recipeId: 'egg-fried-rice', date: '2027-01-13', slot: 'dinner' },
    { recipeId: 'spinach-rice', date: '2027-01-15', slot: 'dinner' },
  ]);
});

test('is not offered again after its dinners are planned offline', async () => {
  const { device } = await renderCard();
  act(() => device.connectivity.setIsOnline(false));

  await planDinners();
  await pressControl('Shopping', 'radio');

  expect(screen.queryByText('Smart plan')).toBeNull();
});
