import { DemoRecords } from '../../dev/demo/records';
import { pressButton } from '../support/controls';
import { getSavingsCard } from '../support/cooking';
import { createHousehold, signIn } from '../support/household';
import { stockFoods } from '../support/kitchen';
import { expect, test } from '../support/screenshotTest';

test('savings', async ({ page, capture }) => {
  const owner = await createHousehold();
  const records = new DemoRecords(owner.api, owner.household.id);
  await records.addPantry();
  await records.addSavingsHistory();
  await signIn(page, owner);
  await getSavingsCard(page).click();
  await capture('savings');

  await page.getByRole('radio').first().click();
  await page.getByText(/^Food counts as rescued/).scrollIntoViewIfNeeded();
  await capture('savings-discarded');
});

test('savings with no history', async ({ page, capture }) => {
  const owner = await createHousehold({ currency: 'JPY' });
  await stockFoods(owner, [['Tofu', 300, 'g', 14]]);
  await signIn(page, owner);
  await expect(getSavingsCard(page)).toBeVisible();
  await capture('savings-card-no-prices');
  await getSavingsCard(page).click();
  await capture('savings-no-prices');

  await pressButton(page, 'Back');
  await stockFoods(owner, [['Eggs', 6, 'pcs', 14, 280]]);
  await expect(getSavingsCard(page)).toContainText('~¥0');
  await getSavingsCard(page).click();
  await capture('savings-empty');
});

test('savings that fail to load', async ({ page, capture }) => {
  const owner = await createHousehold();
  await stockFoods(owner, [['Tofu', 300, 'g', 14]]);
  await page.route('**/api/savings', route => route.abort());
  await signIn(page, owner);
  await expect(getSavingsCard(page)).toBeVisible();
  await capture('savings-card-error');
  await getSavingsCard(page).click();
  await expect(
    page.getByRole('button', { name: 'Try again', exact: true }),
  ).toBeVisible();
  await capture('savings-error');
});
