import { expect, test } from '@playwright/test';
import { fillField, openTab, pressButton } from './support/controls';
import {
  createHousehold,
  signIn,
  signInToNewHousehold,
} from './support/household';
import { stockFoods } from './support/kitchen';
import { openDemoPantry, swipeLeft } from './support/pantry';
import { getPantryRows } from './support/receipts';

test('a swipe marks an item used and rescues its price', async ({ page }) => {
  const { api } = await openDemoPantry(page);
  const row = getPantryRows(page).filter({ hasText: 'Chicken thighs' });

  await swipeLeft(row);
  await pressButton(page, 'Used');

  await expect(row).toBeHidden();
  await expect.poll(async () => (await api.get('/savings')).rescued).toBe(4.2);
});

test('an item that is added offline reaches the server on reconnect', async ({
  page,
  context,
}) => {
  const { api } = await signInToNewHousehold(page);
  await openTab(page, 'Pantry');
  await context.setOffline(true);

  await pressButton(page, 'Add item');
  await fillField(page, 'Name', 'Potatoes');
  await fillField(page, 'Quantity', '1,5');
  await page.getByRole('radio', { name: 'kg', exact: true }).click();
  await fillField(page, 'Price paid', '2,49');
  await pressButton(page, 'Add to pantry');
  await expect(getPantryRows(page)).toContainText('1.5 kg');
  await context.setOffline(false);

  await expect
    .poll(async () => (await api.get('/sync')).pantryItems)
    .toMatchObject([
      { canonicalName: 'potato', quantity: 1.5, unit: 'kg', price: 2.49 },
    ]);
});

test('clearing expired items throws no error in the list', async ({ page }) => {
  const owner = await createHousehold();
  await stockFoods(owner, [
    ['Milk', 1, 'l', -3],
    ['Spinach', 200, 'g', -2],
    ['Chicken thighs', 500, 'g', -1],
    ['Eggs', 6, 'pcs', 10],
  ]);
  await signIn(page, owner);
  await openTab(page, 'Pantry');

  await pressButton(page, 'Clear expired items');

  await expect(getPantryRows(page)).toHaveCount(1);
  expect(await page.pageErrors()).toEqual([]);
});
