import { screen } from '@testing-library/react-native';
import { buildPantryItem, MemoryServer, renderScreen } from '../../dev/testing';
import {
  fillFields,
  pressControl,
  setIsOnline,
} from '../../dev/testing/controls';
import type { PantryItem } from '../../services/api';
import { ItemEditorScreen } from './ItemEditorScreen';

const eggs = buildPantryItem({ name: 'Eggs', quantity: 6, price: 1.95 });

async function renderEditor(item: PantryItem) {
  const server = new MemoryServer();
  server.database.putRecords('pantryItems', [item]);
  const { device } = await renderScreen('ItemEditor', ItemEditorScreen, {
    server,
  });
  screen.unmount();
  return renderScreen('ItemEditor', ItemEditorScreen, {
    server,
    device,
    params: { itemId: item.id },
  });
}

describe('a new item', () => {
  it('takes its location, amount and date from a suggestion', async () => {
    const { server } = await renderScreen('ItemEditor', ItemEditorScreen);

    await fillFields({ Name: 'ban' });
    await pressControl('Banana');
    await pressControl('Add to pantry');

    expect(server.database.listRecords('pantryItems')).toMatchObject([
      {
        name: 'Banana',
        location: 'cupboard',
        quantity: 5,
        unit: 'pcs',
        expiryDate: '2027-01-17',
      },
    ]);
  });

  it('keeps a typed quantity when the name changes', async () => {
    await renderScreen('ItemEditor', ItemEditorScreen);

    await fillFields({ Quantity: '3' });
    await fillFields({ Name: 'Banana' });

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  });

  it('still fills in from the name after a refused submit', async () => {
    await renderScreen('ItemEditor', ItemEditorScreen);
    await pressControl('Add to pantry');

    await fillFields({ Name: 'Banana' });

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  });

  // Regression case 8: a price typed with a decimal comma vanished and blocked saving.
  it('accepts a decimal comma', async () => {
    const { server } = await renderScreen('ItemEditor', ItemEditorScreen);
    await fillFields({ Name: 'Rice' });

    await fillFields({ Quantity: '1,5' });
    await pressControl('kg', 'radio');
    await fillFields({ 'Price paid': '2,49' });
    await pressControl('Add to pantry');

    expect(server.database.listRecords('pantryItems')).toMatchObject([
      { quantity: 1.5, unit: 'kg', unitPrice: 1.66 },
    ]);
  });

  it.each([
    ['Name', '  ', 'Enter a name.'],
    ['Quantity', '0', 'Enter more than 0.'],
    ['Quantity', 'a few', 'Enter a number, like 2 or 1.5.'],
    ['Quantity', '2000000', 'That’s too large. Enter up to a million.'],
    ['Price paid', '-1', 'Enter a price, like 2.49, or leave it empty.'],
  ])('refuses %s "%s"', async (label, text, message) => {
    const { server } = await renderScreen('ItemEditor', ItemEditorScreen);
    await fillFields({ Name: 'Rice' });

    await fillFields({ [label]: text });
    await pressControl('Add to pantry');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.database.listRecords('pantryItems')).toEqual([]);
  });

  // Regression case 15: freezer days were added on top of a typed date.
  it.each([
    ['a typed date', '2027-06-17', '2027-06-17'],
    ['the freezer estimate', null, '2027-06-14'],
  ])(
    'keeps %s through two saves',
    async (_description, typedDate, expected) => {
      jest.setSystemTime(new Date('2027-03-16T12:00:00'));
      const { server, device } = await renderScreen(
        'ItemEditor',
        ItemEditorScreen,
      );
      await fillFields({ Name: 'Ground beef' });
      await pressControl('Freezer', 'radio');
      if (typedDate) {
        await pressControl(/^Use by/);
        await fillFields({ 'Date picker': typedDate });
      }
      await pressControl('Add to pantry');
      screen.unmount();

      const itemId = server.database.listRecords('pantryItems')[0]?.id;
      await renderScreen('ItemEditor', ItemEditorScreen, {
        server,
        device,
        params: { itemId },
      });
      await pressControl('Freezer', 'radio');
      await pressControl('Save changes');

      expect(server.database.listRecords('pantryItems')).toMatchObject([
        { location: 'freezer', expiryDate: expected },
      ]);
    },
  );
});

describe('an existing item', () => {
  it.each([
    ['replaces an estimated quantity', { isQuantityEstimated: true }, '5'],
    ['keeps a printed quantity', { isQuantityEstimated: false }, '6'],
    [
      'keeps a partly used estimate',
      { isQuantityEstimated: true, quantity: 2 },
      '2',
    ],
  ])('%s when the name changes', async (_behaviour, fields, expected) => {
    await renderEditor({ ...eggs, ...fields });

    await fillFields({ Name: 'Banana' });

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(expected);
  });

  it('keeps what another phone used while the editor was open', async () => {
    const { server, device } = await renderEditor(eggs);
    await fillFields({ Name: 'Duck eggs' });
    server.database.putRecords('pantryItems', [{ ...eggs, quantity: 2 }]);
    await setIsOnline(device, true);

    await pressControl('Save changes');

    expect(server.database.getRecord('pantryItems', eggs.id)).toMatchObject({
      name: 'Duck eggs',
      quantity: 2,
    });
  });

  it('says so when another phone removes it', async () => {
    const { server, device } = await renderEditor(eggs);

    server.database.putRecords('pantryItems', [
      { ...eggs, quantity: 0, state: 'used' },
    ]);
    await setIsOnline(device, true);

    expect(screen.getByText('No longer in your pantry')).toBeOnTheScreen();
  });

  it('asks before closing loses an edit', async () => {
    await renderEditor(eggs);
    await fillFields({ Quantity: '4' });

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes it without asking about edits', async () => {
    const { server } = await renderEditor(eggs);
    await fillFields({ Quantity: '4' });

    await pressControl('Delete item');

    expect(server.database.getRecord('pantryItems', eggs.id).state).toBe(
      'deleted',
    );
    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });
});
