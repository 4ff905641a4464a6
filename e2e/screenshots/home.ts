import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { DemoRecords } from '../../dev/demo/records';
import { openTab, pressButton } from '../support/controls';
import {
  createHousehold,
  signIn,
  signInToNewHousehold,
} from '../support/household';
import { getHouseholdDate, stockFoods } from '../support/kitchen';
import { scanAndConfirmReceipt } from '../support/receipts';
import { expect, test } from '../support/screenshotTest';

function getRecipeTile(page: Page) {
  return page.getByRole('button', { name: /\d+ minutes/ }).first();
}

test('home with a full pantry', async ({ page, capture, context }) => {
  const owner = await createHousehold({ allergens: ['peanut'] });
  const records = new DemoRecords(owner.api, owner.household.id);
  await records.addPantry();
  await records.addSavingsHistory();
  await signIn(page, owner);
  await expect(getRecipeTile(page)).toBeVisible();
  await capture('home');

  await owner.api.put('/records/meal_plan_entry/{id}', {
    path: { id: randomUUID() },
    body: {
      recipeId: 'chicken-satay',
      date: getHouseholdDate(owner),
      slot: 'dinner',
      updatedAt: new Date().toISOString(),
    },
  });
  const plannedMeal = page.getByRole('button', { name: /Dinner for 4/ });
  await plannedMeal.evaluate(tile => tile.scrollIntoView({ block: 'center' }));
  await context.setOffline(true);
  await capture('home-planned-offline');
  await plannedMeal.click();
  await capture('recipe-detail-planned-offline');
});

test('home before and after the first scan', async ({ page, capture }) => {
  await signInToNewHousehold(page);
  await expect(getRecipeTile(page)).toBeVisible();
  await capture('home-empty');

  await scanAndConfirmReceipt(page);
  await openTab(page, 'Home');
  await expect(page.getByText('Closest matches')).toBeVisible();
  await capture('home-first-scan');
  await page.getByText('Use it up').hover();
  await page.mouse.wheel(0, 3000);
  await capture('home-staples-offer');
});

test('home after the last item is used', async ({ page, capture }) => {
  const owner = await createHousehold();
  await stockFoods(owner, [['Spinach', 200, 'g', 1, 1.5]]);
  await signIn(page, owner);
  await expect(page.getByText('Use it up')).toBeVisible();
  const { pantryItems } = await owner.api.get('/sync');
  for (const { id, quantity } of pantryItems) {
    await owner.api.put('/records/pantry_event/{id}', {
      path: { id: randomUUID() },
      body: {
        pantryItemId: id,
        kind: 'used',
        quantityDelta: -quantity,
        at: new Date().toISOString(),
      },
    });
  }
  await expect(page.getByText('Your pantry is empty')).toBeVisible();
  await expect(page.getByText('~£1.50')).toBeVisible();
  await capture('home-emptied');
});

test('home with an allergen that is due soon', async ({ page, capture }) => {
  const owner = await createHousehold({ allergens: ['milk'] });
  await stockFoods(owner, [
    ['Feta', 200, 'g', 0],
    ['Spinach', 200, 'g', 1],
    ['Tofu', 300, 'g', 2],
  ]);
  await signIn(page, owner);
  await expect(page.getByText('Contains milk')).toBeVisible();
  await capture('home-expiring-allergen');
});

test('home while loading and failing', async ({ page, capture }) => {
  const owner = await createHousehold(
    {},
    'Maximiliana-Wilhelmina Cholmondeley',
  );
  await stockFoods(owner, [
    ['Organic free-range corn-fed chicken thighs', 600, 'g', 0],
  ]);
  await page.route('**/api/sync*', () => {});
  await signIn(page, owner);
  await capture('home-loading');

  await page.route('**/api/sync*', route => route.abort());
  await page.reload();
  await expect(page.getByText('Couldn’t load your kitchen')).toBeVisible();
  await capture('home-error');

  await page.route('**/api/suggestions', route => route.abort());
  await page.unroute('**/api/sync*');
  await expect(page.getByText('Couldn’t load dinner ideas')).toBeVisible();
  await capture('home-suggestions-error');

  await page.unroute('**/api/suggestions');
  await pressButton(page, 'Try again');
  await expect(getRecipeTile(page)).toBeVisible();
  await capture('home-no-matches');
});
