import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import {
  type ApiClient,
  createApiClient,
  type Household,
  type HouseholdCreation,
  type User,
} from '../../services/api';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestAccount {
  user: User;
  token: string;
  /** The app's own API client, signed in as `user`. */
  api: ApiClient;
}

export interface TestMember extends TestAccount {
  household: Household;
}

export function createUniqueEmail(name: string): string {
  return `${name.toLowerCase().replace(/\W+/g, '.')}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function createAccount(
  displayName: string,
  baseUrl = new URL('/api', process.env.E2E_PREVIEW_URL).href,
): Promise<TestAccount> {
  const { token, user } = await createApiClient({ baseUrl }).post(
    '/auth/signup',
    {
      body: {
        email: createUniqueEmail(displayName.slice(0, 5)),
        password: TEST_PASSWORD,
        displayName,
      },
    },
  );
  return { user, token, api: createApiClient({ baseUrl, token }) };
}

/** Creates an account that owns a new household in London, and returns the owner. */
export async function createHousehold(
  settings: Partial<HouseholdCreation> = {},
  ownerName = 'Priya Shah',
  baseUrl?: string,
): Promise<TestMember> {
  const account = await createAccount(ownerName, baseUrl);
  const household = await account.api.post('/households', {
    body: {
      name: 'Maple Road',
      currency: 'GBP',
      timeZone: 'Europe/London',
      allergens: [],
      customFlags: [],
      diets: [],
      ...settings,
    },
  });
  return { ...account, household };
}

export async function addMember(
  owner: TestMember,
  displayName = 'Tom Ellis',
): Promise<TestMember> {
  const account = await createAccount(displayName);
  const household = await account.api.post('/households/join', {
    body: { inviteCode: owner.household.inviteCode ?? '' },
  });
  return { ...account, household };
}

export async function submitSignIn(
  page: Page,
  email: string,
  password = TEST_PASSWORD,
) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app, signs in through the form and waits for Home. */
export async function signIn(page: Page, { user }: TestMember) {
  await page.goto('/');
  await submitSignIn(page, user.email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function signInToNewHousehold(
  page: Page,
  settings?: Partial<HouseholdCreation>,
): Promise<TestMember> {
  const owner = await createHousehold(settings);
  await signIn(page, owner);
  return owner;
}
