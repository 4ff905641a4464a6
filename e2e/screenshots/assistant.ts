import type { Route } from '@playwright/test';
import { askAssistant, sendMessage } from '../support/assistant';
import { fillField, openTab, pressButton } from '../support/controls';
import { createHousehold, signIn } from '../support/household';
import { SATAY_FOODS, stockFoods } from '../support/kitchen';
import { expect, test } from '../support/screenshotTest';

test('assistant conversation', async ({ page, context, capture }) => {
  const owner = await createHousehold({
    allergens: ['peanut', 'shellfish', 'sesame'],
    customFlags: ['celery'],
  });
  await stockFoods(owner, [
    ...SATAY_FOODS,
    ['Spinach', 200, 'g', 0],
    ['Eggs', 6, 'pcs', 12],
    ['Onions', 4, 'pcs', 20],
    ['Tomatoes', 5, 'pcs', 2],
  ]);
  await signIn(page, owner);
  await openTab(page, 'Assistant');
  await expect(page.getByText('What shall we cook?')).toBeVisible();
  await capture('assistant-welcome');

  await askAssistant(page, 'Something spicy in 15 minutes');
  await capture('assistant');
  await askAssistant(page, 'How do I make chicken satay?');
  await capture('assistant-conflict');
  await askAssistant(page, 'Will it rain tomorrow?');
  await capture('assistant-off-topic');

  await page.route('**/api/assistant', route => route.abort());
  await sendMessage(page, 'Use up the tomatoes');
  await expect(
    page.getByRole('button', { name: 'Try again' }),
  ).toBeInViewport();
  await capture('assistant-send-error-history');
  await pressButton(page, 'Edit message');

  await pressButton(page, 'Clear chat');
  await capture('assistant-clear');
  await pressButton(page, 'Keep them');

  await fillField(
    page,
    'Message',
    'Something with lots of garlic. '.repeat(17),
  );
  await capture('assistant-too-long');
  await fillField(page, 'Message', 'A quick pasta');
  await context.setOffline(true);
  await capture('assistant-offline-history');
});

test('assistant waiting and failing', async ({ page, context, capture }) => {
  const owner = await createHousehold();
  await signIn(page, owner);
  await page.route('**/api/assistant/messages', route => route.abort());
  await openTab(page, 'Assistant');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('assistant-load-error');

  await context.setOffline(true);
  await capture('assistant-offline');
  await page.unroute('**/api/assistant/messages');
  await context.setOffline(false);

  const heldRoutes: Route[] = [];
  await page.route('**/api/assistant', route => heldRoutes.push(route));
  await sendMessage(page, 'Use up the courgettes');
  await expect(page.getByLabel('Finding recipes')).toBeVisible();
  await capture('assistant-typing');

  await Promise.all(heldRoutes.map(route => route.abort()));
  await expect(
    page.getByRole('button', { name: 'Edit message' }),
  ).toBeInViewport();
  await capture('assistant-send-error');
});

test('assistant card after a profile change', async ({ page, capture }) => {
  const owner = await createHousehold();
  await owner.api.post('/assistant', { body: { text: 'chicken satay' } });
  await owner.api.put('/household', {
    body: { ...owner.household, allergens: ['peanut'] },
  });
  await signIn(page, owner);
  await openTab(page, 'Assistant');
  await expect(page.getByText('Allergen conflict').first()).toBeVisible();
  await capture('assistant-old-card');
});
