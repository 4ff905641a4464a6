import type { Page } from '@playwright/test';
import { pressButton } from '../support/controls';
import { openRecipe } from '../support/cooking';
import {
  createHousehold,
  signIn,
  signInToNewHousehold,
} from '../support/household';
import { SATAY_FOODS, stockFoods } from '../support/kitchen';
import { expect, test } from '../support/screenshotTest';

async function signInWithAllergy(page: Page) {
  const owner = await createHousehold({ allergens: ['peanut'] });
  await stockFoods(
    owner,
    SATAY_FOODS.filter(([name]) => name !== 'Peanut butter'),
  );
  await signIn(page, owner);
}

async function waitForResults(page: Page, name = /^\d+ recipes?$/) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function waitForImages(page: Page) {
  const images = page.locator('img[src*="/recipes/"]');
  await expect(images).not.toHaveCount(0);
  await images.evaluateAll(elements =>
    Promise.all(elements.map(image => (image as HTMLImageElement).decode())),
  );
}

async function searchFor(page: Page, text: string) {
  const response = page.waitForResponse(`**/api/recipes?*query=${text}*`);
  await page.getByRole('searchbox').fill(text);
  await response;
}

test('recipe search', async ({ page, capture, context }) => {
  await signInWithAllergy(page);
  await pressButton(page, 'Chicken breast, due tomorrow');
  await waitForResults(page);
  await capture('recipe-search-ingredient');

  await pressButton(page, /^Remove filter/);
  await pressButton(page, 'Cuisine');
  await capture('recipe-search-cuisine-sheet');
  await page.getByRole('radio', { name: 'Thai' }).click();
  await searchFor(page, 'chicken');
  await waitForImages(page);
  await capture('recipe-search');

  await searchFor(page, 'zzz');
  await capture('recipe-search-no-results');
  await pressButton(page, 'Show all recipes');
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await capture('recipe-search-no-favourites');

  await pressButton(page, 'Show all recipes');
  await context.setOffline(true);
  await capture('recipe-search-offline');
});

test('recipe search while loading and failing', async ({ page, capture }) => {
  await signInWithAllergy(page);
  await page.route('**/api/recipes?*', () => {});
  await pressButton(page, 'Search recipes');
  await capture('recipe-search-loading');

  await page.route('**/api/recipes?*', route => route.abort());
  await page.getByRole('searchbox').fill('soup');
  await expect(page.getByText('Couldn’t load recipes')).toBeVisible();
  await capture('recipe-search-error');
});

test('recipe search when the next page fails', async ({ page, capture }) => {
  await signInWithAllergy(page);
  await page.route('**/api/recipes?*page=2*', route => route.abort());
  await pressButton(page, 'Search recipes');
  await waitForResults(page);
  await page
    .getByRole('button', { name: /\d+ minutes$/ })
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(
      page.getByRole('button', { name: 'Try again' }),
    ).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  await capture('recipe-search-next-page-error');
});

test('recipe detail of a removed recipe', async ({ page, capture }) => {
  await signInWithAllergy(page);
  await page.route('**/api/recipes/chicken-satay', route =>
    route.continue({ url: `${route.request().url()}-removed` }),
  );
  await pressButton(page, 'Search recipes');
  await searchFor(page, 'satay');
  await pressButton(page, /^Chicken satay/);
  await expect(page.getByText('This recipe is gone')).toBeVisible();
  await capture('recipe-detail-gone');
});

test('recipe detail with a diet conflict', async ({ page, capture }) => {
  await signInToNewHousehold(page, { diets: ['vegan'] });
  await openRecipe(page, 'Shakshuka');
  await expect(
    page.getByText(/doesn’t fit your household’s diet/),
  ).toBeVisible();
  await capture('recipe-detail-diet-conflict');
});

test('recipe detail', async ({ page, capture }) => {
  const recipeUrl = '**/api/recipes/chicken-satay';
  await signInWithAllergy(page);
  await pressButton(page, 'Search recipes');
  await searchFor(page, 'satay');
  await page.route(recipeUrl, () => {});
  await pressButton(page, /^Chicken satay/);
  await capture('recipe-detail-loading');

  await pressButton(page, 'Back');
  await page.route(recipeUrl, route => route.abort());
  await pressButton(page, /^Chicken satay/);
  await expect(page.getByText('Couldn’t load this recipe')).toBeVisible();
  await capture('recipe-detail-error');

  await page.unroute(recipeUrl);
  await pressButton(page, 'Try again');
  await page.getByRole('checkbox', { name: 'Favourite', exact: true }).click();
  await capture('recipe-detail');

  await pressButton(page, 'Start cooking');
  await capture('recipe-conflict-sheet');
  await pressButton(page, 'Not now');

  for (const name of ['Ingredients', 'Method']) {
    await page.getByRole('heading', { name }).evaluate(heading => {
      heading.style.scrollMarginTop = '120px';
      heading.scrollIntoView();
    });
    await capture(`recipe-detail-${name.toLowerCase()}`);
  }
});
