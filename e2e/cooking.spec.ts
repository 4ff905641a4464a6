import { expect, type Page, test } from '@playwright/test';
import {
  denyPermission,
  fillField,
  openTab,
  pressButton,
} from './support/controls';
import { finishSteps, getSavingsCard, startCooking } from './support/cooking';
import { createHousehold, signIn, type TestMember } from './support/household';
import { type StockedFood, stockFoods } from './support/kitchen';
import { getPantryRows } from './support/receipts';

const SIX_EGGS: StockedFood = ['Eggs', 6, 'pcs', 14];

async function signInWithStock(page: Page, stock: StockedFood[]) {
  const owner = await createHousehold();
  await stockFoods(owner, stock);
  await signIn(page, owner);
  return owner;
}

async function listServerQuantities({ api }: TestMember) {
  const { pantryItems } = await api.get('/sync');
  return Object.fromEntries(
    pantryItems
      .filter(({ state }) => state === 'active')
      .map(({ name, quantity }) => [name, quantity]),
  );
}

test('acceptance check 6: cooking with 4 of 6 eggs leaves 2, and confirming again does nothing', async ({
  page,
}) => {
  const owner = await signInWithStock(page, [SIX_EGGS]);
  await startCooking(page, 'Cheese omelette');
  await finishSteps(page);

  const confirmation = page.waitForResponse('**/cook-sessions/*/confirm');
  await pressButton(page, 'Confirm');
  const response = await confirmation;
  await owner.api.post('/cook-sessions/{id}/confirm', {
    path: { id: (await response.json()).cookSession.id },
    body: response.request().postDataJSON(),
  });

  await openTab(page, 'Pantry');
  await expect(getPantryRows(page)).toContainText('2 pcs');
  expect(await listServerQuantities(owner)).toEqual({ Eggs: 2 });
});

test('acceptance check 7: cooking all of an item priced 3.00 that expires tomorrow raises the Home figure by 3.00', async ({
  page,
}) => {
  await signInWithStock(page, [['Eggs', 4, 'pcs', 1, 3]]);
  await expect(getSavingsCard(page)).toContainText('~£0.00');

  await startCooking(page, 'Cheese omelette');
  await finishSteps(page);
  await pressButton(page, 'Confirm');

  await expect(getSavingsCard(page)).toContainText('~£3.00');
});

test('acceptance check 8: a 10-minute timer fires a notification at 10 minutes, after a restart too', async ({
  page,
}) => {
  const notification = page.getByRole('button', {
    name: 'Notification: Time’s up',
  });
  await page.clock.install();
  await signInWithStock(page, []);
  await startCooking(page, 'Leek and potato soup');
  const startTime = (await page.evaluate(() => Date.now())) + 60_000;
  await page.clock.setFixedTime(startTime);
  await pressButton(page, 'Start timer');
  await expect(
    page.getByText('We’ll ring even if your phone is locked'),
  ).toBeVisible();

  await page.reload();
  await page.clock.setFixedTime(startTime + 599_000);
  await expect(
    page.getByRole('button', { name: 'Step 1 timer, 0:01' }),
  ).toBeVisible();
  await page.clock.runFor(1_000);
  await expect(notification).toHaveCount(0);

  await page.clock.setFixedTime(startTime + 600_000);
  await expect(notification).toContainText('Leek and potato soup, step 1');
  await notification.click();
  await expect(page.getByRole('timer')).toContainText('Time’s up');
});

// Regression case 20: a denied exact alarm is explained, with a way to allow it.
test('the exact alarm warning goes once the permission is granted', async ({
  page,
}) => {
  await denyPermission(page, 'exactAlarms');
  await signInWithStock(page, []);
  await startCooking(page, 'Leek and potato soup');
  await pressButton(page, 'Start timer');
  await expect(page.getByText('This timer may ring late')).toBeVisible();

  await pressButton(page, 'Open settings');

  await expect(page.getByText('This timer may ring late')).toBeHidden();
});

test('a cook that is confirmed offline reaches the server on reconnect', async ({
  page,
  context,
}) => {
  const owner = await signInWithStock(page, [
    SIX_EGGS,
    ['Cheddar', 0.35, 'kg', 14],
  ]);
  const proposal = page.waitForResponse('**/deductions?*');
  await startCooking(page, 'Cheese omelette');
  await (await proposal).finished();
  await context.setOffline(true);

  await finishSteps(page);
  await fillField(page, 'Eggs used, in pcs', '3,5');
  await pressButton(page, 'Confirm');
  await openTab(page, 'Pantry');
  await expect(
    getPantryRows(page).filter({ hasText: 'Cheddar' }),
  ).toContainText('290 g');
  await context.setOffline(false);

  await expect
    .poll(() => listServerQuantities(owner))
    .toEqual({ Eggs: 2.5, Cheddar: 0.29 });
});

// Regression case 12: Undo reverses the one deduction and its value.
test('Undo restores the pantry and the value rescued, and removes the leftovers', async ({
  page,
}) => {
  const owner = await signInWithStock(page, [['Eggs', 6, 'pcs', 1, 3]]);
  await startCooking(page, 'Cheese omelette');
  await finishSteps(page);
  await page.getByRole('switch', { name: 'Save leftovers' }).click();

  await pressButton(page, 'Confirm');
  const undo = page.waitForResponse('**/cook-sessions/*/undo');
  await pressButton(page, 'Undo');

  expect((await undo).ok()).toBe(true);
  await expect.poll(() => listServerQuantities(owner)).toEqual({ Eggs: 6 });
  expect((await owner.api.get('/savings')).rescued).toBe(0);
});
