import { expect, type Page } from '@playwright/test';
import { pressButton } from './controls';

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
