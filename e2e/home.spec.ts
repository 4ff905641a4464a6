import { expect, test } from '@playwright/test';
import { pressButton } from './support/controls';
import {
  createHousehold,
  signIn,
  signInToNewHousehold,
} from './support/household';
import { SATAY_FOODS, stockFoods } from './support/kitchen';

test('acceptance check 1: a new account sees the empty state', async ({
  page,
}) => {
  await signInToNewHousehold(page);
  await expect(page.getByText('Your pantry starts here')).toBeVisible();
  await pressButton(page, 'Scan your first receipt');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('acceptance check 4: Home lists an item that expires tomorrow as soon', async ({
  page,
}) => {
  const owner = await createHousehold();
  await stockFoods(owner, [['Spinach', 200, 'g', 1]]);
  await signIn(page, owner);
  const tile = page.getByRole('button', {
    name: 'Spinach, due tomorrow',
    exact: true,
  });
  await expect(tile.getByText('Soon')).toBeVisible();
});

test('acceptance check 5: a peanut allergy marks satay in search and removes it from Cook tonight', async ({
  page,
}) => {
  const owner = await createHousehold();
  await stockFoods(owner, SATAY_FOODS);
  await signIn(page, owner);
  const satayTiles = page.getByRole('button', { name: /satay/i });
  await expect(satayTiles.first()).toHaveAccessibleName(/Have all/);

  await owner.api.put('/household', {
    body: { ...owner.household, allergens: ['peanut'] },
  });
  await expect(satayTiles).toHaveCount(0);
  const { cookTonight, forExpiringFood, closestMatches } =
    await owner.api.get('/suggestions');
  const suggestions = [...cookTonight, ...forExpiringFood, ...closestMatches];
  expect(suggestions.length).toBeGreaterThan(0);
  expect(suggestions.flatMap(recipe => recipe.allergens)).not.toContain(
    'peanut',
  );

  await pressButton(page, 'Search recipes');
  await page.getByRole('searchbox').fill('satay');
  await expect(
    page.getByRole('heading', { name: /^\d recipes?$/ }),
  ).toBeVisible();
  await expect(satayTiles.first()).toBeVisible();
  await expect(
    satayTiles.filter({ hasNotText: 'Allergen conflict' }),
  ).toHaveCount(0);
});

test('a favourite is listed under the Favourites filter', async ({ page }) => {
  await signInToNewHousehold(page);
  await pressButton(page, 'Search recipes');
  await page.getByRole('searchbox').fill('egg fried rice');
  await pressButton(page, /^Egg fried rice,/);
  await page.getByRole('checkbox', { name: 'Favourite', exact: true }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expect(page.getByRole('heading', { name: '1 recipe' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Egg fried rice,/ }),
  ).toBeVisible();
});
