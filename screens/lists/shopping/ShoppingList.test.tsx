import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildShoppingItem,
  MemoryServer,
  type RenderOptions,
  renderScreen,
} from '../../../dev/testing';
import { fillFields, pressControl } from '../../../dev/testing/controls';
import type { ShoppingItem } from '../../../services/api';
import { ListsScreen } from '../ListsScreen';

const POLL_INTERVAL_MS = 3_000;
const HANG_DURATION_MS = 30_000;

function createServer(...fieldsList: Partial<ShoppingItem>[]) {
  const server = new MemoryServer();
  server.database.putRecords(
    'shoppingItems',
    fieldsList.map(buildShoppingItem),
  );
  return server;
}

function renderList(options: RenderOptions = {}) {
  return renderScreen('Lists', ListsScreen, {
    params: { section: 'shopping' },
    ...options,
  });
}

async function addItem(text: string) {
  await fillFields({ 'Add an item': text });
  await pressControl('Add to list');
}

function listRowNames() {
  return screen
    .queryAllByRole('checkbox')
    .map(box => box.props.accessibilityLabel);
}

function listStoredItems(server: MemoryServer) {
  return server.database
    .listRecords('shoppingItems')
    .filter(({ deletedAt }) => !deletedAt);
}

describe('adding', () => {
  test('stores the typed name and amount', async () => {
    const { server } = await renderList();

    await addItem('1,5 l milk');

    expect(
      screen.getByRole('button', { name: 'Milk, 1.5 l' }),
    ).toBeOnTheScreen();
    expect(listStoredItems(server)).toMatchObject([
      { name: 'Milk', quantity: 1.5, unit: 'l', source: 'manual' },
    ]);
  });

  test('foods that are separated by commas get a row each', async () => {
    await renderList();

    await addItem('eggs, 2 l milk');

    expect(listRowNames().sort()).toEqual(['Eggs', 'Milk']);
  });

  test('a suggestion keeps the typed amount', async () => {
    await renderList();

    await fillFields({ 'Add an item': '2 kg sweet' });
    await pressControl(/^Sweet potato/);

    expect(
      screen.getByRole('button', { name: /^Sweet potato\w*, 2 kg/ }),
    ).toBeOnTheScreen();
  });

  test('an amount with no name is refused, and the text stays', async () => {
    await renderList();

    await addItem('2 kg');

    expect(screen.getByText(/Say what to buy/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('2 kg');
  });

  // Regression case 14: a plural does not create a second food.
  test('a plural of a listed food adds no row', async () => {
    await renderList();

    await addItem('banana');
    await addItem('Bananas ');

    expect(listRowNames()).toEqual(['Banana']);
  });

  test('a ticked food returns as unticked, with only the new amount', async () => {
    await renderList({
      server: createServer({ quantity: 2, unit: 'l', checked: true }),
    });

    await addItem('1 l milk');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Milk, 1 l' })).toBeOnTheScreen();
  });
});

describe('a row with records from two devices', () => {
  const createMergedServer = () =>
    createServer({ quantity: 1, unit: 'l' }, { quantity: 500, unit: 'ml' });

  test('ticks all of them', async () => {
    const { server } = await renderList({ server: createMergedServer() });

    await pressControl('Milk', 'checkbox');

    expect(listStoredItems(server)).toMatchObject([
      { checked: true },
      { checked: true },
    ]);
  });

  test('takes an edited amount as its total', async () => {
    const { server } = await renderList({ server: createMergedServer() });

    await pressControl('Milk, 1.5 l');
    await fillFields({ Quantity: '0,75' });
    await pressControl('l', 'radio');
    await pressControl('Save');

    expect(listStoredItems(server)).toMatchObject([
      { quantity: 0.75, unit: 'l' },
    ]);
  });

  test('returns whole when its deletion is undone', async () => {
    const { server } = await renderList({ server: createMergedServer() });
    await pressControl('Milk, 1.5 l');
    await pressControl('Delete from list');
    expect(listRowNames()).toEqual([]);

    await pressControl('Undo');

    expect(listStoredItems(server)).toHaveLength(2);
  });
});

test('an item with no amount can be renamed', async () => {
  await renderList({ server: createServer({ name: 'Milk' }) });

  await pressControl('Milk');
  await fillFields({ Name: 'Oat drink' });
  await pressControl('Save');

  expect(listRowNames()).toEqual(['Oat drink']);
});

test('Clear ticked removes only the ticked rows', async () => {
  await renderList({
    server: createServer({ name: 'Milk', checked: true }, { name: 'Bread' }),
  });

  await pressControl('Clear ticked');

  expect(listRowNames()).toEqual(['Bread']);
});

test('sharing sends what is left to buy, by aisle', async () => {
  const { device } = await renderList({
    server: createServer(
      { name: 'Candles' },
      { name: 'Milk', quantity: 2, unit: 'l' },
      { name: 'Bananas' },
      { name: 'Bread', checked: true },
    ),
  });
  const shareText = jest.spyOn(device.sharing, 'shareText');

  await pressControl('Share list');

  expect(shareText).toHaveBeenCalledWith(
    'Shopping list\n\nFruit & veg\n• Bananas\n\nDairy & eggs\n• Milk (2 l)\n\nOther\n• Candles',
  );
});

test('a food that the household avoids is marked', async () => {
  const server = createServer({ name: 'Peanut butter' });
  server.database.household.allergens = ['peanut'];

  await renderList({ server });

  expect(screen.getByText('Contains peanut')).toBeOnTheScreen();
});

test('the next poll shows an item from another member', async () => {
  const { server } = await renderList();
  server.database.putRecords('shoppingItems', [buildShoppingItem()]);

  await advanceTime(POLL_INTERVAL_MS);
  await advanceTime();

  expect(listRowNames()).toEqual(['Milk']);
});

test('a failed first load can be retried', async () => {
  const server = createServer({ name: 'Milk' });
  const stopFailing = server.fail('get', '/sync', 'timeout');
  await renderList({ server });

  stopFailing();
  await pressControl('Try again');

  expect(listRowNames()).toEqual(['Milk']);
});

// Regression case 17: edits made offline survive a restart and a pull that still has the old records.
test('an offline deletion and tick stay after a restart and a reconnect', async () => {
  const server = createServer({ name: 'Milk' }, { name: 'Bread' });
  const { device } = await renderList({ server });
  act(() => device.connectivity.setIsOnline(false));
  fireEvent(
    screen.getByRole('button', { name: 'Milk' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'Delete' },
    },
  );
  await pressControl('Bread', 'checkbox');
  screen.unmount();
  const stopFailing = server.fail(
    'put',
    '/records/shopping_item/{id}',
    'timeout',
  );
  await renderList({ server, device });

  act(() => device.connectivity.setIsOnline(true));
  await advanceTime(POLL_INTERVAL_MS);
  expect(listRowNames()).toEqual(['Bread']);
  expect(screen.getByRole('checkbox', { name: 'Bread' })).toBeChecked();

  stopFailing();
  await advanceTime(10 * POLL_INTERVAL_MS);
  expect(listStoredItems(server)).toMatchObject([
    { name: 'Bread', checked: true },
  ]);
});

// Regression case 18: a connection that hangs neither empties the list nor blocks an edit.
test('the cached list takes an item at once while the pull hangs', async () => {
  const server = createServer(
    ...Array.from({ length: 12 }, (_value, index) => ({
      name: `Item ${index}`,
    })),
  );
  const { device } = await renderList({ server });
  screen.unmount();
  const earlierPullCount = server.listRequests('get', '/sync').length;
  const stopHanging = server.on('get', '/sync', async (_request, next) => {
    await new Promise<void>(resolve => setTimeout(resolve, HANG_DURATION_MS));
    stopHanging();
    return next();
  });
  await renderList({ server, device });

  await addItem('eggs');
  expect(screen.getByText('13 items')).toBeOnTheScreen();

  await advanceTime(HANG_DURATION_MS - POLL_INTERVAL_MS);
  expect(server.listRequests('get', '/sync')).toHaveLength(
    earlierPullCount + 1,
  );

  await advanceTime(2 * POLL_INTERVAL_MS);
  expect(
    server.listRequests('put', '/records/shopping_item/{id}'),
  ).toHaveLength(1);
});
