import type { Page } from '@playwright/test';
import { fillField, pressButton } from '../support/controls';
import { addMember, createHousehold, signIn } from '../support/household';
import { expect, test } from '../support/screenshotTest';

async function openSettings(page: Page, role: 'owner' | 'member') {
  const owner = await createHousehold({
    name:
      role === 'owner'
        ? 'Maple Road'
        : 'The Featherstonehaugh-Cholmondeley family at Maple Road',
    allergens: ['peanut', 'shellfish'],
    customFlags: ['celery', 'kiwi'],
    staples: ['garlic', 'soy sauce', 'tahini'],
  });
  const member = await addMember(
    owner,
    role === 'owner'
      ? 'Tom Ellis'
      : 'Maximiliana Featherstonehaugh-Cholmondeley',
  );
  await signIn(page, role === 'owner' ? owner : member);
  await pressButton(page, 'Settings');
  await expect(page.getByText(member.user.displayName).first()).toBeVisible();
}

test('settings sheets', async ({ page, capture, context }) => {
  await openSettings(page, 'owner');
  await capture('settings');

  const sheets = [
    ['rename', 'Rename household'],
    ['member', 'Manage Tom Ellis'],
    ['invite', 'Invite'],
    ['reminder', /^Expiry reminder/],
    ['time-zone', /^Time zone/],
    ['sign-out', 'Sign out'],
    ['leave-owner', 'Leave household'],
  ] as const;
  for (const [name, buttonName] of sheets) {
    await pressButton(page, buttonName);
    await capture(`settings-${name}-sheet`);
    await page
      .getByRole('button', { name: 'Dismiss' })
      .click({ position: { x: 8, y: 8 } });
  }
  await capture('settings-account');

  await context.setOffline(true);
  await pressButton(page, 'Manage Tom Ellis');
  await pressButton(page, 'Remove from household');
  await pressButton(page, 'Remove');
  await capture('settings-remove-offline');
});

test('settings pages', async ({ page, capture }) => {
  await openSettings(page, 'owner');

  const pages = [
    ['allergens', /^Allergens/],
    ['diets', /^Diets/],
    ['staples', /^Always in my cupboard/],
    ['change-password', 'Change password'],
    ['delete-account-owner', 'Delete account'],
  ] as const;
  for (const [name, buttonName] of pages) {
    await pressButton(page, buttonName);
    await capture(`settings-${name}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /^Also avoid/);
  await fillField(page, 'Anything else to avoid?', 'gluten, corriandre');
  await pressButton(page, 'Add');
  await expect(page.getByText('No match')).toBeVisible();
  await capture('settings-custom-flags');
  await pressButton(page, 'Back');
  await capture('settings-discard-sheet');
});

test('settings of a member with long names', async ({ page, capture }) => {
  await openSettings(page, 'member');
  await capture('settings-member');

  await pressButton(page, /^Allergens/);
  await capture('settings-allergens-member');
  await pressButton(page, 'Back');

  await pressButton(page, 'Leave household');
  await capture('settings-leave-sheet');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await capture('settings-delete-account');
});
