import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import moment from 'moment-timezone';
import type { Unit } from '../../services/api';
import { computeUnitPrice } from '../../utils/pantryItem';
import { pressButton } from './controls';
import type { TestMember } from './household';

export interface Stock {
  name: string;
  quantity: number;
  unit: Unit;
  price?: number;
  daysLeft?: number;
}

export async function stockPantry(
  { api, household }: TestMember,
  stock: Stock[],
) {
  for (const { name, quantity, unit, price = null, daysLeft = 14 } of stock) {
    await api.put('/records/pantry_item/{id}', {
      path: { id: randomUUID() },
      body: {
        name,
        quantity,
        unit,
        unitPrice: computeUnitPrice(price, quantity),
        location: 'fridge',
        expiryDate: moment
          .tz(household.timeZone)
          .add(daysLeft, 'days')
          .format('YYYY-MM-DD'),
        updatedAt: new Date().toISOString(),
      },
    });
  }
}

/** Goes from Home to Recipe Detail. */
export async function openRecipe(page: Page, title: string) {
  await pressButton(page, 'Search recipes');
  await page.getByRole('searchbox').fill(title);
  await pressButton(page, new RegExp(`^${title},`));
  await expect(
    page.getByRole('button', { name: 'Start cooking' }),
  ).toBeVisible();
}

/** Goes from Home to the first step of Cooking Mode. */
export async function startCooking(page: Page, title: string) {
  await openRecipe(page, title);
  await pressButton(page, 'Start cooking');
  await expect(page.getByRole('heading', { name: /^Step 1 of/ })).toBeVisible();
}

/** Goes through the remaining steps to Deduct Review. */
export async function finishSteps(page: Page) {
  const nextButton = page.getByRole('button', { name: 'Next step' });
  const doneButton = page.getByRole('button', { name: 'Done', exact: true });
  await expect(nextButton.or(doneButton)).toBeVisible();
  while (await nextButton.isVisible()) {
    await nextButton.click();
  }
  await doneButton.click();
}

export function getSavingsCard(page: Page) {
  return page.getByRole('button', { name: /^Food rescued this month/ });
}
