import { expect, test } from '@playwright/test';
import { fillField, pressButton } from './support/controls';
import {
  addMember,
  createAccount,
  createHousehold,
  createUniqueEmail,
  signIn,
  submitSignIn,
  TEST_PASSWORD,
} from './support/household';

test('a new user signs up, creates a household and stays signed in', async ({
  page,
}) => {
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Priya Shah');
  await fillField(page, 'Email', createUniqueEmail('Priya'));
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await pressButton(page, 'Set up my household');
  await fillField(page, 'Household name', 'Maple Road');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Peanut' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Create household');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.reload();
  await pressButton(page, 'Settings');

  await expect(
    page.getByRole('button', { name: 'Allergens, Peanut' }),
  ).toBeVisible();
});

test('a second user joins with the invite code in lower case', async ({
  page,
}) => {
  const { household } = await createHousehold();
  const { user } = await createAccount('Tom Ellis');
  await page.goto('/');
  await submitSignIn(page, user.email);

  await pressButton(page, 'Join with a code');
  await fillField(
    page,
    'Invite code',
    ` ${household.inviteCode}`.toLowerCase(),
  );
  await pressButton(page, 'Join household');
  await pressButton(page, 'Settings');

  await expect(page.getByRole('heading', { name: 'Maple Road' })).toBeVisible();
});

test('a removed member is told and returns to onboarding', async ({ page }) => {
  const owner = await createHousehold();
  const member = await addMember(owner);
  await signIn(page, member);
  await pressButton(page, 'Settings');

  await owner.api.delete('/household/members/{id}', {
    path: { id: member.user.id },
  });

  await expect(
    page.getByText('You’re no longer in that household'),
  ).toBeVisible();
});
