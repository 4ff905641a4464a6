import { fillField, pressButton } from '../support/controls';
import { createAccount, submitSignIn } from '../support/household';
import { expect, test } from '../support/screenshotTest';

test('sign in, sign up and password reset', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Larderly' })).toBeVisible();
  await capture('sign-in');

  await submitSignIn(page, 'priya.shah@example.co.uk', 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');

  await pressButton(page, 'Create an account');
  await capture('sign-up');
  await pressButton(page, 'Create account');
  await capture('sign-up-error');
  await pressButton(page, 'Back');

  await pressButton(page, 'Forgot your password?');
  await capture('reset-password');
  await pressButton(page, 'Send code');
  await fillField(page, 'Reset code', 'ABCD 2345');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save and sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('new-password-error');
});

test('onboarding', async ({ page, capture }) => {
  const { user } = await createAccount('Priya Shah');
  await page.goto('/');
  await submitSignIn(page, user.email);
  await expect(page.getByText('Welcome, Priya')).toBeVisible();
  await capture('onboarding-welcome');

  await pressButton(page, 'Join with a code');
  await fillField(page, 'Invite code', 'ABCD 2345');
  await pressButton(page, 'Join household');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('onboarding-join-error');
  await pressButton(page, 'Back');

  await pressButton(page, 'Set up my household');
  await fillField(page, 'Household name', 'Maple Road');
  await capture('onboarding-name');
  await pressButton(page, /^Currency/);
  await capture('onboarding-currency');
  await page.getByRole('radio', { name: /GBP/ }).click();

  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Shellfish' }).click();
  await page.getByRole('checkbox', { name: 'Peanut' }).click();
  await pressButton(page, 'Avoid celery');
  await expect(page.getByText(/^Matches/)).toBeVisible();
  await capture('onboarding-allergies');

  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await capture('onboarding-diets');
});
