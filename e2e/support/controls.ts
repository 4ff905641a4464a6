import type { Page } from '@playwright/test';

type PermissionName = 'camera' | 'notifications' | 'exactAlarms';

/** A string must be the whole accessible name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Call it before the app opens. */
export async function denyPermission(page: Page, name: PermissionName) {
  await page.addInitScript(key => {
    localStorage.setItem(key, 'denied');
  }, `permission.${name}`);
}
