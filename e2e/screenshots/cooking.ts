import type { Page } from '@playwright/test';
import { denyPermission, fillField, pressButton } from '../support/controls';
import { finishSteps, openRecipe, startCooking } from '../support/cooking';
import { createHousehold, signIn } from '../support/household';
import { type StockedFood, stockFoods } from '../support/kitchen';
import { expect, test } from '../support/screenshotTest';

const SHAKSHUKA_STOCK: StockedFood[] = [
  ['Eggs', 6, 'pcs', 2, 2.4],
  ['Chopped tomatoes', 400, 'g', 14, 0.6],
  ['Organic red peppers', 3, 'pcs', 1, 1.8],
  ['Onions', 1, 'kg', 14, 1.1],
  ['Paprika', 1, 'pcs', 14],
  ['Feta', 200, 'g', 2, 2.2],
];

async function signInWithStock(page: Page, stock = SHAKSHUKA_STOCK) {
  const owner = await createHousehold();
  await stockFoods(owner, stock);
  await signIn(page, owner);
  return owner;
}

test('cooking mode', async ({ page, capture }) => {
  await page.clock.install();
  await signInWithStock(page);
  await startCooking(page, 'Shakshuka');
  await capture('cooking-step');

  await pressButton(page, 'Start timer');
  await page.clock.fastForward('02:18');
  await capture('cooking-timer');
  await pressButton(page, 'Pause timer');
  await capture('cooking-timer-paused');
  await pressButton(page, 'Resume timer');

  await pressButton(page, 'Next step');
  await pressButton(page, 'Start timer');
  await page.clock.fastForward('01:01');
  await pressButton(page, 'Notification: Time’s up');
  await capture('cooking-timer-elapsed');

  await pressButton(page, 'Next step');
  await pressButton(page, 'Next step');
  await capture('cooking-last-step');
  await pressButton(page, 'Done');
  await capture('cooking-finish-confirmation');
  await pressButton(page, 'Keep cooking');

  await pressButton(page, 'All ingredients');
  await capture('cooking-ingredients');
  await pressButton(page, 'Back to cooking');

  await pressButton(page, 'Close');
  await capture('cooking-leave');
  await pressButton(page, /^Finish later/);
  await capture('cooking-resume');
  await pressButton(page, 'Stop cooking Shakshuka');
  await capture('cooking-stop-confirmation');
});

test('timer permissions', async ({ page, capture, context }) => {
  await denyPermission(page, 'notifications');
  await signInWithStock(page, []);
  await startCooking(page, 'Leek and potato soup');
  await pressButton(page, 'Start timer');
  await capture('cooking-timer-denied');

  await pressButton(page, 'Next step');
  await pressButton(page, 'Next step');
  await context.setOffline(true);
  await capture('cooking-offline');

  await finishSteps(page);
  await pressButton(page, 'Finish anyway');
  await capture('deduct-review-empty');
});

test('deduct review', async ({ page, capture }) => {
  await signInWithStock(page);
  await startCooking(page, 'Shakshuka');
  await finishSteps(page);
  await expect(page.getByText('Take from pantry')).toBeVisible();
  await capture('deduct-review');

  await pressButton(page, 'I used something else too');
  await capture('deduct-review-add');
  await page.getByRole('radio', { name: /^Feta/ }).click();
  await fillField(page, 'Feta used, in g', '1/2');
  await page.getByRole('switch', { name: 'Save leftovers' }).click();
  await page.getByText('1 portion').scrollIntoViewIfNeeded();
  await capture('deduct-review-invalid');

  await fillField(page, 'Feta used, in g', '100');
  await pressButton(page, 'Confirm');
  await capture('deduct-review-confirmed');
});

test('deduct review with no proposal', async ({ page, capture, context }) => {
  const owner = await signInWithStock(page);
  await openRecipe(page, 'Shakshuka');
  await page.route('**/deductions?*', () => {});
  await pressButton(page, 'Start cooking');
  await finishSteps(page);
  await capture('deduct-review-loading');

  await context.setOffline(true);
  await expect(page.getByText('Matched by name only')).toBeVisible();
  await capture('deduct-review-offline');

  await context.setOffline(false);
  const { cookSessions } = await owner.api.get('/sync');
  for (const { id } of cookSessions) {
    await owner.api.post('/cook-sessions/{id}/confirm', {
      path: { id },
      body: {},
    });
  }
  await expect(
    page.getByRole('heading', { name: 'This cook has ended' }),
  ).toBeVisible();
  await capture('cooking-ended');
});
