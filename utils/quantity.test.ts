import fc from 'fast-check';
import { amountArbitrary, assertProperty } from '../dev/testing/properties';
import { convertQuantity, describeQuantity, formatQuantity } from './quantity';

it('converts to a larger unit and back without loss', () => {
  assertProperty(
    fc.property(amountArbitrary, grams => {
      const kilograms = Number(convertQuantity(grams, 'g', 'kg'));
      expect(convertQuantity(kilograms, 'kg', 'g')).toBe(grams);
    }),
  );
});

it('does not convert between unit families', () => {
  expect(convertQuantity(30, 'ml', 'pcs')).toBeNull();
});

it.each([
  [0.456, 'kg', '456 g'],
  [1500, 'ml', '1.5 l'],
  [2.272, 'l', '2.27 l'],
  [1, 'pcs', '1 pc'],
  [0.5, 'pcs', '0.5 pcs'],
  [1200, 'pcs', '1200 pcs'],
] as const)('formats %d %s as "%s"', (amount, unit, expected) => {
  expect(formatQuantity(amount, unit)).toBe(expected);
});

it.each([
  ['Stew leftovers', 'pcs', '2 portions'],
  ['Stew leftovers', 'kg', '2 kg'],
  ['Lemons', 'pcs', '2 pcs'],
] as const)('describes %s in %s as "%s"', (name, unit, expected) => {
  const food = { name, quantity: 2, unit, isQuantityEstimated: false };
  expect(describeQuantity(food)).toBe(expected);
});
