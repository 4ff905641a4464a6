import { expect, type Page, test } from '@playwright/test';
import { DemoRecords } from '../dev/demo/records';
import { openTab, pressButton } from './support/controls';
import {
  addMember,
  createHousehold,
  signIn,
  type TestMember,
} from './support/household';
import {
  addShoppingItem,
  getPlanDay,
  liftMeal,
  moveMouseTo,
  openShoppingList,
  putMeal,
} from './support/lists';

const SHARED_LIST_TIMEOUT_MS = 5_000;

/** The Tuesday after the clocks change in London. */
const DEVICE_TIME = new Date('2027-03-30T09:00:00Z');
const MONDAY = '2027-03-29';

async function openPlan(page: Page, member: TestMember) {
  await page.clock.setSystemTime(DEVICE_TIME);
  await signIn(page, member);
  await openTab(page, 'Lists');
}

function putMondayDinner(member: TestMember) {
  return putMeal(member, {
    recipeId: 'shakshuka',
    date: MONDAY,
    slot: 'dinner',
  });
}

async function listPlannedDates({ api }: TestMember): Promise<string[]> {
  const { mealPlanEntries } = await api.get('/sync', {});
  return mealPlanEntries.map(({ date }) => date).sort();
}

test('acceptance check 10: an item that one member adds reaches the other device within 5 seconds', async ({
  page,
  browser,
}) => {
  const owner = await createHousehold();
  const otherPage = await browser.newPage();
  await signIn(otherPage, await addMember(owner));
  await openShoppingList(otherPage);
  await expect(otherPage.getByText('Nothing to buy')).toBeVisible();
  await signIn(page, owner);
  await openShoppingList(page);

  await addShoppingItem(page, 'milk');

  await expect(otherPage.getByRole('checkbox', { name: 'Milk' })).toBeVisible({
    timeout: SHARED_LIST_TIMEOUT_MS,
  });
  await otherPage.close();
});

test('acceptance check 11: a meal planned for Thursday stays on Thursday in another time zone', async ({
  page,
  context,
  browser,
}) => {
  const owner = await createHousehold();
  await putMondayDinner(owner);
  await openPlan(page, owner);
  await pressButton(page, 'Add a meal on Thursday 1 April');
  await page.getByRole('searchbox').fill('egg fried rice');
  await pressButton(page, /^Egg fried rice/);
  await expect(getPlanDay(page, 'Thursday')).toContainText('Egg fried rice');
  await expect
    .poll(() => listPlannedDates(owner))
    .toEqual([MONDAY, '2027-04-01']);
  const storageState = await context.storageState();

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
    const movedPage = await browser.newPage({ storageState, timezoneId });
    await movedPage.clock.setSystemTime(DEVICE_TIME);
    await movedPage.goto('/');
    await openTab(movedPage, 'Lists');

    await expect(getPlanDay(movedPage, 'Thursday 1 April')).toContainText(
      'Egg fried rice',
    );
    // Regression case 1: the Monday after the clock change starts its week in every time zone.
    await expect(getPlanDay(movedPage, 'Monday 29 March')).toContainText(
      'Shakshuka',
    );
    await movedPage.close();
  }
});

test('a long press and a drag move a meal to another day', async ({ page }) => {
  const owner = await createHousehold();
  await putMondayDinner(owner);
  await openPlan(page, owner);

  await liftMeal(getPlanDay(page, 'Monday'));
  await moveMouseTo(getPlanDay(page, 'Friday'));
  await expect(page.getByText('Move to Friday')).toBeVisible();
  await page.mouse.up();

  await expect(getPlanDay(page, 'Friday')).toContainText('Shakshuka');
  await expect.poll(() => listPlannedDates(owner)).toEqual(['2027-04-02']);
});

test('a drag to the edge of a small screen scrolls to the end of the week', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const owner = await createHousehold();
  await putMondayDinner(owner);
  await openPlan(page, owner);

  await liftMeal(getPlanDay(page, 'Monday'));
  await page.mouse.move(160, 480, { steps: 8 });
  await expect(page.getByText('Move to Sunday')).toBeVisible();
  await page.mouse.up();

  await expect.poll(() => listPlannedDates(owner)).toEqual(['2027-04-04']);
});

test('the smart plan lists its purchases and plans its dinners on the open dates', async ({
  page,
}) => {
  const owner = await createHousehold();
  await new DemoRecords(owner.api, owner.household.id).addPantry();
  const { ingredients, recipes, openDates } =
    await owner.api.get('/smart-plan');
  await signIn(page, owner);
  await openShoppingList(page);

  await pressButton(page, /^Add \d items? to list/);
  await expect(page.getByRole('checkbox')).toHaveCount(ingredients.length);
  await pressButton(page, 'Plan these dinners');
  await pressButton(page, `Plan ${recipes.length} dinners`);

  await expect
    .poll(() => listPlannedDates(owner))
    .toEqual(openDates.slice(0, recipes.length));
  await pressButton(page, 'Add missing for the week');
  await expect(page.getByText('Nothing to add')).toBeVisible();
});
