import {
  buildPantryItem,
  buildProposedDeduction,
  buildRecipe,
  TODAY,
} from '../../dev/memoryServer';
import type { PantryItem } from '../api';
import { completeProposals } from './completeProposals';
import type { Proposal } from './deductionLines';

const { ingredients } = buildRecipe();
const EGG_INDEX = 1;

function completeFor(items: PantryItem[], proposals: Proposal[] = []) {
  return completeProposals(proposals, {
    ingredients,
    scale: 1,
    items,
    today: TODAY,
  });
}

it('takes the earliest expiry first, across several items', () => {
  const newer = buildPantryItem({ quantity: 6, expiryDate: '2027-02-01' });
  const older = buildPantryItem({ quantity: 1, expiryDate: '2027-01-20' });
  expect(completeFor([newer, older])).toMatchObject([
    { pantryItemId: older.id, quantity: 1 },
    { pantryItemId: newer.id, quantity: 3 },
  ]);
});

it('keeps the proposal of the server for an ingredient', () => {
  const duckEggs = buildPantryItem({ name: 'Duck eggs' });
  const proposal = buildProposedDeduction(duckEggs, {
    quantity: 4,
    ingredientIndexes: [EGG_INDEX],
  });
  expect(completeFor([duckEggs, buildPantryItem()], [proposal])).toEqual([
    proposal,
  ]);
});

it('replaces a proposed item that has left the pantry', () => {
  const eggs = buildPantryItem();
  const proposal = buildProposedDeduction(buildPantryItem(), {
    quantity: 4,
    ingredientIndexes: [EGG_INDEX],
  });
  expect(completeFor([eggs], [proposal])).toMatchObject([
    { pantryItemId: eggs.id, quantity: 4 },
  ]);
});

// Regression case 9: an amount is never applied to another unit family.
it('proposes no change for stock in another unit family', () => {
  const rice = buildPantryItem({ name: 'Rice', quantity: 2, unit: 'pcs' });
  expect(completeFor([rice])).toMatchObject([
    { quantity: 0, precision: 'manual' },
  ]);
});

it('skips a staple', () => {
  const salt = buildPantryItem({ name: 'Salt', quantity: 500, unit: 'ml' });
  expect(completeFor([salt])).toEqual([]);
});

it('skips an expired item', () => {
  expect(completeFor([buildPantryItem({ expiryDate: '2027-01-11' })])).toEqual(
    [],
  );
});
