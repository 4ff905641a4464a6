import { expect, test } from '@playwright/test';
import { fillField, openTab, pressButton } from './support/controls';
import { signInToNewHousehold } from './support/household';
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
