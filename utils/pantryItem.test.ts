import { buildPantryItem } from '../dev/memoryServer';
import { computeItemChanges } from './pantryItem';

const halfUsedButter = buildPantryItem({
  quantity: 250,
  purchasedQuantity: 500,
  unit: 'g',
  price: 6,
  unitPrice: 0.012,
});

it('leaves out a quantity that did not change', () => {
  const changes = computeItemChanges(halfUsedButter, {
    name: 'Butter',
    quantity: 250,
    unit: 'g',
  });

  expect(changes).toEqual({ name: 'Butter' });
});

it('spreads a new price over all that was bought', () => {
  expect(computeItemChanges(halfUsedButter, { price: 5 }).unitPrice).toBe(0.01);
});

it('keeps the price paid when the unit changes', () => {
  const changes = computeItemChanges(halfUsedButter, {
    quantity: 0.25,
    unit: 'kg',
  });

  expect(changes).toMatchObject({ purchasedQuantity: 0.5, unitPrice: 12 });
});
