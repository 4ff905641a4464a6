import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { MealPlanEntryInput, ShoppingItemInput } from '../../services/api';
import { fillField, openTab, pressButton } from './controls';
import type { TestMember } from './household';

type Fields<Input> = Omit<Input, 'updatedAt'>;

function buildRequest<Body>(body: Body) {
  return {
    path: { id: randomUUID() },
    body: { ...body, updatedAt: new Date().toISOString() },
  };
}

export function putMeal({ api }: TestMember, meal: Fields<MealPlanEntryInput>) {
  return api.put('/records/meal_plan_entry/{id}', buildRequest(meal));
}

export function putShoppingItem(
  { api }: TestMember,
  item: Partial<ShoppingItemInput> & { name: string },
) {
  return api.put(
    '/records/shopping_item/{id}',
    buildRequest({ checked: false, source: 'manual' as const, ...item }),
  );
}

export async function openShoppingList(page: Page) {
  await openTab(page, 'Lists');
  await page.getByRole('radio', { name: 'Shopping' }).click();
}

export async function addShoppingItem(page: Page, text: string) {
  await fillField(page, 'Add an item', text);
  await pressButton(page, 'Add to list');
}

/** `name` starts the day's accessible name, such as "Thursday". */
export function getPlanDay(page: Page, name: string): Locator {
  return page.getByRole('group', { name });
}

/** Presses a day's first meal until the drag starts, and leaves the mouse button down. */
export async function liftMeal(day: Locator) {
  const card = day.getByRole('button').first();
  await card.hover();
  await day.page().mouse.down();
  await expect(card).toBeDisabled();
}

export async function moveMouseTo(target: Locator, heightFraction = 0.5) {
  const box = await target.boundingBox();
  if (!box) {
    throw new Error('The target of the mouse move is not visible');
  }
  await target
    .page()
    .mouse.move(box.x + box.width / 2, box.y + box.height * heightFraction, {
      steps: 8,
    });
}
