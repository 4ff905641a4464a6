import fc from 'fast-check';
import { buildShoppingItem } from '../dev/memoryServer';
import { assertProperty } from '../dev/testing/properties';
import type { ShoppingItem } from '../services/api';
import { addDecimals } from './decimal';
import { convertToBaseUnit, UNITS } from './quantity';
import { formatAmounts, mergeShoppingItems } from './shoppingRows';

function formatMergedAmounts(...fieldsList: Partial<ShoppingItem>[]) {
  return mergeShoppingItems(fieldsList.map(buildShoppingItem)).map(row =>
    formatAmounts(row.amounts),
  );
}

test('adds up amounts within a unit family', () => {
  expect(
    formatMergedAmounts(
      { quantity: 1, unit: 'l' },
      { quantity: 500, unit: 'ml' },
      { quantity: 2, unit: 'pcs' },
    ),
  ).toEqual(['2 + 1.5 l']);
});

test('counts a recipe once when two devices listed it', () => {
  const fields = {
    quantity: 200,
    unit: 'ml',
    source: 'recipe',
    note: 'Pancakes',
  } as const;

  expect(formatMergedAmounts(fields, fields)).toEqual(['200 ml']);
});

test('rounds the sum of recipe pieces up to whole ones', () => {
  const fields = { quantity: 0.4, unit: 'pcs', source: 'recipe' } as const;

  expect(
    formatMergedAmounts(
      { ...fields, note: 'Soup' },
      { ...fields, note: 'Stew' },
    ),
  ).toEqual(['1']);
});

describe('any records', () => {
  const itemsArbitrary = fc.array(
    fc
      .record({
        id: fc.noBias(fc.uuid()),
        name: fc.constantFrom('Banana', 'Bananas', 'Milk', 'Rice'),
        quantity: fc.integer({ min: 1, max: 5000 }).map(tenths => tenths / 10),
        unit: fc.constantFrom(...UNITS),
        checked: fc.boolean(),
        source: fc.constantFrom('manual', 'recipe', 'smart_plan'),
        note: fc.constantFrom('Soup', 'Stew', null),
      })
      .map(buildShoppingItem),
  );

  test('merge to the same rows in any order', () => {
    assertProperty(
      fc.property(itemsArbitrary, items => {
        expect(mergeShoppingItems([...items].reverse())).toEqual(
          mergeShoppingItems(items),
        );
      }),
    );
  });

  test('leave one unticked row for each food', () => {
    assertProperty(
      fc.property(itemsArbitrary, items => {
        const rows = mergeShoppingItems(items).filter(row => !row.isChecked);
        const expectedNames = new Set(
          items.filter(item => !item.checked).map(item => item.canonicalName),
        );

        expect(rows.map(row => row.canonicalName).sort()).toEqual(
          [...expectedNames].sort(),
        );
      }),
    );
  });

  test('lose no typed amount', () => {
    assertProperty(
      fc.property(itemsArbitrary, items => {
        const typedItems = items.filter(item => item.source === 'manual');
        const rowAmounts = mergeShoppingItems(typedItems).flatMap(row =>
          row.amounts.map(amount => amount.quantity),
        );
        const itemAmounts = typedItems.map(item =>
          convertToBaseUnit(item.quantity!, item.unit!),
        );

        expect(addDecimals(...rowAmounts)).toBe(addDecimals(...itemAmounts));
      }),
    );
  });
});
