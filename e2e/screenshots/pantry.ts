import { fillField, openTab, pressButton } from '../support/controls';
import { createHousehold, signIn } from '../support/household';
import { openDemoPantry, swipeLeft } from '../support/pantry';
import { getPantryRows } from '../support/receipts';
import { expect, test } from '../support/screenshotTest';

test('pantry with no items', async ({ page, capture }) => {
  let releaseRequest = () => {};
  const isReleased = new Promise<void>(resolve => (releaseRequest = resolve));
  await page.route('**/api/sync*', route =>
    isReleased.then(() => route.abort()),
  );
  await signIn(page, await createHousehold());
  await openTab(page, 'Pantry');
  await capture('pantry-loading');

  releaseRequest();
  await expect(page.getByText('We couldn’t load your pantry')).toBeVisible();
  await capture('pantry-error');

  await page.unroute('**/api/sync*');
  await expect(page.getByText('Nothing on the shelves yet')).toBeVisible();
  await capture('pantry-empty');
});

test('pantry list', async ({ page, context, capture }) => {
  await openDemoPantry(page, {
    allergens: ['egg'],
    customFlags: ['mushrooms'],
  });
  const rows = getPantryRows(page);
  await expect(rows.first()).toBeVisible();
  await capture('pantry');

  await swipeLeft(rows.nth(1));
  await capture('pantry-swipe');
  await context.setOffline(true);
  await pressButton(page, 'Used');
  await capture('pantry-offline-undo');
  await context.setOffline(false);

  await page.getByRole('radio', { name: /^Expiring/ }).click();
  await capture('pantry-expiring');

  await pressButton(page, 'Search the pantry');
  await page.getByRole('searchbox').fill('quince');
  await capture('pantry-no-matches');
});

test('item actions', async ({ page, capture }) => {
  await openDemoPantry(page);
  const row = getPantryRows(page).filter({ hasText: 'Baby spinach' });
  await row.click();
  await capture('item-actions');
  await pressButton(page, 'Used some');
  await pressButton(page, 'Half');
  await capture('item-used-some');
  await pressButton(page, 'Take it off');

  await row.click();
  await pressButton(page, 'Edit details');
  await pressButton(page, '+1 day');
  await pressButton(page, 'Save changes');
  await row.click();
  await pressButton(page, 'Freeze');
  await capture('item-date-choice');
});

test('item editor', async ({ page, capture }) => {
  await openDemoPantry(page);
  await getPantryRows(page).filter({ hasText: 'Feta' }).click();
  await pressButton(page, 'Edit details');
  await capture('item-editor');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add item');
  await fillField(page, 'Name', 'Chick');
  await capture('item-editor-suggestions');
  await fillField(page, 'Name', '');
  await fillField(page, 'Quantity', 'a few');
  await pressButton(page, 'Add to pantry');
  await capture('item-editor-errors');

  await page.route('**/api/records/**', route =>
    route.fulfill({ status: 422, json: { code: 'limit_exceeded' } }),
  );
  await fillField(
    page,
    'Name',
    'Slow-roasted tomato and mascarpone pasta sauce',
  );
  await fillField(page, 'Quantity', '2');
  await capture('item-editor-long-name');
  await pressButton(page, 'Add to pantry');
  await expect(page.getByText(/wasn’t saved/).first()).toBeVisible();
  await capture('pantry-rejected-edit');
});
