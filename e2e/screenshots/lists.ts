import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { DemoRecords } from '../../dev/demo/records';
import { addDays, getLocalDate, getWeekStart } from '../../utils/calendarDate';
import { fillField, openTab, pressButton } from '../support/controls';
import {
  addMember,
  createHousehold,
  signIn,
  type TestMember,
} from '../support/household';
import {
  addShoppingItem,
  getPlanDay,
  liftMeal,
  moveMouseTo,
  openShoppingList,
  putMeal,
  putShoppingItem,
} from '../support/lists';
import { expect, test } from '../support/screenshotTest';

const MONDAY = getWeekStart(getLocalDate(new Date()));

const MEALS = [
  { dayIndex: 1, slot: 'dinner', recipeId: 'shakshuka' },
  { dayIndex: 2, slot: 'dinner', recipeId: 'chicken-tikka-masala' },
  { dayIndex: 3, slot: 'dinner', recipeId: 'spanish-tortilla' },
  { dayIndex: 5, slot: 'dinner', recipeId: 'kung-pao-chicken' },
  { dayIndex: 6, slot: 'breakfast', recipeId: 'menemen' },
  {
    dayIndex: 6,
    slot: 'dinner',
    recipeId: 'chicken-tagine-with-lemon-and-olives',
  },
] as const;

async function createStockedHousehold(): Promise<TestMember> {
  const owner = await createHousehold({ allergens: ['peanut'] });
  await addMember(owner);
  await new DemoRecords(owner.api, owner.household.id).addPantry();
  return owner;
}

async function putCookedMeal(owner: TestMember) {
  const { id, recipeId, servings, updatedAt } = await putMeal(owner, {
    recipeId: 'egg-fried-rice',
    date: MONDAY,
    slot: 'dinner',
  });
  const path = { id: randomUUID() };
  await owner.api.put('/records/cook_session/{id}', {
    path,
    body: {
      recipeId,
      servings,
      mealPlanEntryId: id,
      state: 'deducting',
      startedAt: updatedAt,
      updatedAt,
    },
  });
  await owner.api.post('/cook-sessions/{id}/confirm', {
    path,
    body: { deductions: [] },
  });
}

async function dismissSheet(page: Page) {
  await page
    .getByRole('button', { name: 'Dismiss' })
    .click({ position: { x: 10, y: 10 } });
}

async function scrollToEnd(page: Page) {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, 5000);
}

test('plan', async ({ page, capture }) => {
  const owner = await createStockedHousehold();
  await putCookedMeal(owner);
  for (const { dayIndex, ...meal } of MEALS) {
    await putMeal(owner, { ...meal, date: addDays(MONDAY, dayIndex) });
  }
  await page.clock.setSystemTime(`${addDays(MONDAY, 1)}T12:00:00Z`);
  await signIn(page, owner);
  await openTab(page, 'Lists');
  await expect(page.getByText('Allergen conflict').last()).toBeVisible();
  await expect(getPlanDay(page, 'Monday').locator('img')).toBeAttached();
  await capture('plan');

  await liftMeal(getPlanDay(page, 'Thursday'));
  await moveMouseTo(getPlanDay(page, 'Friday'), 0.1);
  await capture('plan-dragging');
  await page.mouse.up();

  await pressButton(page, 'Move or change Shakshuka');
  await page.getByRole('radio', { name: /^Monday/ }).click();
  await capture('plan-move');
  await dismissSheet(page);

  await scrollToEnd(page);
  await pressButton(page, 'Add missing for the week');
  await capture('plan-week-conflict');
  await pressButton(page, 'Add the other meals only');
  await capture('plan-missing-added');

  await pressButton(page, 'Next week');
  await expect(page.getByRole('status')).toBeHidden();
  await capture('plan-empty');

  await pressButton(page, 'Plan a meal');
  await expect(page.getByText('From your pantry')).toBeVisible();
  await capture('add-meal');
  await page.getByRole('searchbox').fill('satay');
  await expect(page.getByText('Contains peanut').first()).toBeVisible();
  await capture('add-meal-search');
  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No recipes found')).toBeVisible();
  await capture('add-meal-no-results');
  await pressButton(page, 'Back');

  await pressButton(page, 'Today');
  await pressButton(page, /^Shakshuka/);
  await pressButton(page, 'Plan for day');
  await capture('plan-for-day');
});

test('shopping list', async ({ page, capture, context }) => {
  const owner = await createStockedHousehold();
  for (const item of [
    { name: 'Bananas', quantity: 5, unit: 'pcs', checked: true },
    {
      name: 'Double cream',
      quantity: 150,
      unit: 'ml',
      source: 'recipe',
      note: 'Chicken tikka masala',
    },
    { name: 'Peanut butter' },
    { name: 'Extra-large recycled compostable food caddy liners with handles' },
  ] as const) {
    await putShoppingItem(owner, item);
  }
  await signIn(page, owner);
  await openShoppingList(page);
  await expect(
    page.getByRole('heading', { name: /^Smart plan/ }),
  ).toBeVisible();
  await capture('shopping');

  await pressButton(page, /^Add \d items? to list/);
  await capture('smart-plan-added');
  await pressButton(page, 'Plan these dinners');
  await capture('smart-plan-dinners');
  await dismissSheet(page);

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await scrollToEnd(page);
  await capture('shopping-offline');
  await pressButton(page, /^Peanut butter/);
  await fillField(page, 'Quantity', 'lots');
  await pressButton(page, 'Save');
  await capture('shopping-edit');
});

test('empty shopping list', async ({ page, capture }) => {
  await signIn(page, await createHousehold());
  await openShoppingList(page);
  await expect(page.getByText('Nothing to buy')).toBeVisible();
  await capture('shopping-empty');

  await addShoppingItem(page, '2 kg');
  await capture('shopping-entry-error');
  await addShoppingItem(page, '1,5 l milk');
  await fillField(page, 'Add an item', '2 kg pot');
  await capture('shopping-suggestions');
});

test('lists before the first sync', async ({ page, capture, context }) => {
  await page.route('**/api/sync*', () => {});
  await signIn(page, await createHousehold());
  await openTab(page, 'Lists');
  await capture('lists-loading');

  await context.setOffline(true);
  await expect(page.getByText('Couldn’t load your lists')).toBeVisible();
  await capture('lists-error');
});
