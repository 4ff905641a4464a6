import { fireEvent, screen } from '@testing-library/react-native';
import { LayoutAnimation } from 'react-native';
import {
  advanceTime,
  buildPantryItem,
  createSignedInDevice,
  MemoryServer,
  renderScreen,
} from '../../dev/testing';
import { fillFields, pressControl } from '../../dev/testing/controls';
import type { PantryItem } from '../../services/api';
import { PantryScreen } from './PantryScreen';

const milk = buildPantryItem({
  name: 'Milk',
  quantity: 1,
  unit: 'l',
  expiryDate: '2027-01-13',
});
const eggs = buildPantryItem({ name: 'Eggs', quantity: 6 });
const rice = buildPantryItem({
  name: 'Rice',
  location: 'cupboard',
  expiryDate: '2027-01-20',
});
const spinach = buildPantryItem({ name: 'Spinach', expiryDate: '2027-01-11' });

function createServer(items: PantryItem[]) {
  const server = new MemoryServer();
  server.database.putRecords('pantryItems', items);
  return server;
}

async function renderPantry(items = [eggs, rice, milk, spinach]) {
  const server = createServer(items);
  return {
    ...(await renderScreen('Pantry', PantryScreen, { server })),
    getStoredItem: ({ id }: PantryItem) =>
      server.database.getRecord('pantryItems', id),
  };
}

function listNames() {
  return screen
    .queryAllByText(/^(Eggs|Milk|Rice|Spinach)$/)
    .map(name => name.props.children);
}

describe('list', () => {
  it('groups by location and orders by expiry', async () => {
    await renderPantry();

    expect(listNames()).toEqual(['Spinach', 'Milk', 'Eggs', 'Rice']);
  });

  it('collapses the space of a removed row in 200 ms', async () => {
    await renderPantry();
    const configureNext = jest.spyOn(LayoutAnimation, 'configureNext');

    await pressControl('Clear expired items');

    expect(configureNext).toHaveBeenCalledWith(
      expect.objectContaining({ duration: 200 }),
    );
  });

  it('keeps the sheet closed when another phone removes its item and restores it', async () => {
    const { server } = await renderPantry();
    await pressControl(/^Eggs,/);

    server.database.putRecords('pantryItems', [{ ...eggs, state: 'used' }]);
    await advanceTime(3000);
    server.database.putRecords('pantryItems', [eggs]);
    await advanceTime(3000);

    expect(listNames()).toContain('Eggs');
    expect(screen.queryByText('Used it all')).toBeNull();
  });

  it('filters by location', async () => {
    await renderPantry();

    await pressControl('Cupboard', 'radio');

    expect(listNames()).toEqual(['Rice']);
  });

  it('opens on the expiring items when asked to', async () => {
    const server = createServer([eggs, milk, spinach]);

    await renderScreen('Pantry', PantryScreen, {
      server,
      params: { filter: 'expiring' },
    });

    expect(listNames()).toEqual(['Milk']);
  });

  it('searches regardless of case and plural', async () => {
    await renderPantry();
    await pressControl('Search the pantry');

    await fillFields({ 'Search your food': ' MILKS' });

    expect(listNames()).toEqual(['Milk']);
  });

  it('marks food that conflicts with an allergy or a flag', async () => {
    const server = createServer([eggs, buildPantryItem({ name: 'Kiwi jam' })]);
    server.database.updateHousehold({
      allergens: ['egg'],
      customFlags: ['kiwi'],
    });

    await renderScreen('Pantry', PantryScreen, { server });

    expect(screen.getByText('Contains egg')).toBeOnTheScreen();
    expect(screen.getByText('Contains kiwi')).toBeOnTheScreen();
  });

  it('changes Soon to Today after midnight', async () => {
    await renderPantry([milk]);
    expect(screen.getByText('Soon')).toBeOnTheScreen();

    jest.setSystemTime(new Date('2027-01-12T23:59:50'));
    await advanceTime(30_000);

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('offers a scan when it is empty', async () => {
    const { onNavigate } = await renderPantry([]);

    await pressControl('Scan a receipt');

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Scan' }),
    );
  });

  it('does not claim to be empty before the first pull succeeds', async () => {
    const server = createServer([eggs]);
    const device = await createSignedInDevice(server);
    device.connectivity.setIsOnline(false);

    await renderScreen('Pantry', PantryScreen, { server, device });

    expect(screen.getByText('We couldn’t load your pantry')).toBeOnTheScreen();
  });
});

describe('removals', () => {
  it.each([
    ['Used', 'used'],
    ['Discard', 'discarded'],
    ['Delete', 'deleted'],
  ])('%s removes the item, and Undo restores it', async (actionName, state) => {
    const { getStoredItem } = await renderPantry([eggs]);

    fireEvent(screen.getByLabelText(/^Eggs,/), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime();
    expect(getStoredItem(eggs).state).toBe(state);
    await pressControl('Undo');

    expect(getStoredItem(eggs)).toMatchObject({ state: 'active', quantity: 6 });
    expect(listNames()).toEqual(['Eggs']);
  });

  it('clears only the expired items, as discarded', async () => {
    const { getStoredItem } = await renderPantry([spinach, milk]);

    await pressControl('Clear expired items');

    expect([spinach, milk].map(item => getStoredItem(item).state)).toEqual([
      'discarded',
      'active',
    ]);
  });

  it('takes millilitres from an item in litres', async () => {
    const { getStoredItem } = await renderPantry([milk]);
    await pressControl(/^Milk,/);
    await pressControl('Used some');

    await fillFields({ 'How much did you use?': '100' });
    await pressControl('Take it off');

    expect(getStoredItem(milk).quantity).toBe(0.9);
  });

  it('refuses to take more than there is', async () => {
    await renderPantry([eggs]);
    await pressControl(/^Eggs,/);
    await pressControl('Used some');

    await fillFields({ 'How much did you use?': '7' });
    await pressControl('Take it off');

    expect(screen.getByText('You have only 6 pcs.')).toBeOnTheScreen();
  });
});

describe('Opened, Freeze and Thaw', () => {
  // Regression case 16: marking a product opened extended its due date.
  it('keeps tomorrow’s date on opened milk', async () => {
    const { getStoredItem } = await renderPantry([milk]);
    await pressControl(/^Milk,/);

    await pressControl('Opened');

    expect(getStoredItem(milk)).toMatchObject({
      openedOn: '2027-01-12',
      expiryDate: '2027-01-13',
    });
  });

  // Regression case 24: undoing "opened" kept the changed date.
  it('restores the date when Opened is undone', async () => {
    const cheddar = buildPantryItem({
      name: 'Cheddar',
      expiryDate: '2027-02-10',
    });
    const { getStoredItem } = await renderPantry([cheddar]);
    await pressControl(/^Cheddar,/);
    await pressControl('Opened');
    expect(getStoredItem(cheddar).expiryDate).toBe('2027-01-26');

    await pressControl('Undo');

    expect(getStoredItem(cheddar)).toMatchObject({
      openedOn: null,
      expiryDate: '2027-02-10',
    });
  });

  it('re-estimates the date of frozen food', async () => {
    const { getStoredItem } = await renderPantry([milk]);
    await pressControl(/^Milk,/);

    await pressControl('Freeze');

    expect(getStoredItem(milk)).toMatchObject({
      location: 'freezer',
      expiryDate: '2027-04-12',
    });
  });

  it('asks before an estimate replaces a typed date', async () => {
    const mince = buildPantryItem({
      name: 'Beef mince',
      location: 'freezer',
      expiryDate: '2027-06-17',
      isExpiryEstimated: false,
    });
    const { getStoredItem } = await renderPantry([mince]);
    await pressControl(/^Beef mince,/);
    await pressControl('Thaw');
    expect(screen.getByLabelText('Change to 13 Jan')).toBeOnTheScreen();

    await pressControl('Keep 17 Jun');

    expect(getStoredItem(mince)).toMatchObject({
      location: 'fridge',
      expiryDate: '2027-06-17',
      isExpiryEstimated: false,
    });
  });
});
