import { expect, test } from '@playwright/test';
import { askAssistant } from './support/assistant';
import { openTab } from './support/controls';
import { signInToNewHousehold } from './support/household';

const CARD_NAME = /, \d+ minutes, /;

test('acceptance check 9: "something spicy in 15 minutes" gives quick cards with no conflict', async ({
  page,
}) => {
  const { api } = await signInToNewHousehold(page, {
    allergens: ['peanut', 'shellfish'],
  });
  await openTab(page, 'Assistant');
  const { recipeIds } = await askAssistant(
    page,
    'something spicy in 15 minutes',
  );

  expect(recipeIds.length).toBeGreaterThan(0);
  for (const recipeId of recipeIds) {
    const recipe = await api.get('/recipes/{recipeId}', { path: { recipeId } });
    expect(recipe.readyMinutes).toBeLessThanOrEqual(15);
    expect(recipe.tags).toContain('spicy');
    expect(recipe.conflicts).toEqual([]);
    await expect(
      page.getByRole('button', { name: `${recipe.title},` }),
    ).toBeVisible();
  }
});

test('a follow-up refines the request that was made before a restart', async ({
  page,
}) => {
  await signInToNewHousehold(page);
  await openTab(page, 'Assistant');
  await askAssistant(page, 'Thai with chicken');
  await page.reload();
  await openTab(page, 'Assistant');
  await expect(page.getByText('Thai with chicken')).toBeVisible();

  const { params } = await askAssistant(page, 'without the chicken');

  expect(params).toMatchObject({
    cuisine: 'thai',
    includeIngredients: [],
    excludeIngredients: ['chicken'],
  });
});

test('a card opens its recipe', async ({ page }) => {
  await signInToNewHousehold(page);
  await openTab(page, 'Assistant');
  await askAssistant(page, 'how do I make moussaka');
  await page.getByRole('button', { name: CARD_NAME }).first().click();
  await expect(page.getByRole('heading', { name: 'Moussaka' })).toBeVisible();
});
