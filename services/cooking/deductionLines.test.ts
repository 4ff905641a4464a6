import fc from 'fast-check';
import {
  buildPantryItem,
  buildProposedDeduction,
  TODAY,
} from '../../dev/memoryServer';
import { amountArbitrary, assertProperty } from '../../dev/testing/properties';
import { addDays } from '../../utils/calendarDate';
import { UNITS } from '../../utils/quantity';
import type { PantryItem } from '../api';
import {
  buildDeductionLines,
  computeRescuedValue,
  decreaseAmount,
  increaseAmount,
  listDeductions,
} from './deductionLines';

const milk = buildPantryItem({
  name: 'Milk',
  quantity: 1,
  unit: 'l',
  price: 2,
});
const proposal = buildProposedDeduction(milk, {
  quantity: 0.25,
  ingredientIndexes: [0],
});

function buildLines(changes: Partial<PantryItem>, typedText?: string) {
  const typedAmounts = typedText === undefined ? {} : { [milk.id]: typedText };
  return buildDeductionLines(
    [proposal],
    [{ ...milk, ...changes }],
    typedAmounts,
  );
}

it('shows the base unit, and deducts in the unit of the item', () => {
  const lines = buildLines({});
  expect(lines).toMatchObject([{ text: '250', unit: 'ml' }]);
  expect(listDeductions(lines)).toEqual([
    { pantryItemId: milk.id, quantity: 0.25, unit: 'l' },
  ]);
});

it('clamps a stored proposal to the current stock', () => {
  expect(buildLines({ quantity: 0.1 })).toMatchObject([{ amount: 100 }]);
});

it('proposes no change for an item whose unit family has changed', () => {
  expect(buildLines({ unit: 'pcs' })).toMatchObject([
    { amount: 0, precision: 'manual' },
  ]);
});

it('deducts nothing for an empty field', () => {
  expect(listDeductions(buildLines({}, ''))).toEqual([]);
});

it('never deducts more than the stock', () => {
  assertProperty(
    fc.property(
      amountArbitrary,
      fc.constantFrom(...UNITS),
      amountArbitrary,
      (quantity, unit, typedAmount) =>
        listDeductions(buildLines({ quantity, unit }, `${typedAmount}`)).every(
          deduction => deduction.quantity <= quantity,
        ),
    ),
  );
});

it.each([
  [-1, 0],
  [0, 0.5],
  [3, 0.5],
  [4, 0],
])('values an item that is due in %i days at %d', (dayCount, expected) => {
  const lines = buildLines({ expiryDate: addDays(TODAY, dayCount) });
  expect(computeRescuedValue(lines, TODAY)).toBe(expected);
});

it.each([
  ['0', 0, 5],
  ['50', 45, 60],
  ['333', 300, 350],
  ['990', 950, 1000],
])('steps from %s ml to %i or %i', (text, decreased, increased) => {
  const [line] = buildLines({}, text);
  expect([decreaseAmount(line!), increaseAmount(line!)]).toEqual([
    decreased,
    increased,
  ]);
});
