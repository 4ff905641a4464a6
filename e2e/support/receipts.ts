import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from './controls';

/** Photographs dev/sampleReceipts/six-items.jpg, which the preview's camera shows by default. */
export async function takeReceiptPhoto(page: Page) {
  await openTab(page, 'Scan');
  await expect(page.getByLabel('Sample receipt')).toBeVisible();
  await pressButton(page, 'Take photo');
}

export function getConfirmButton(page: Page) {
  return page.getByRole('button', { name: /^Confirm \d+ items?$/ });
}

export async function scanAndConfirmReceipt(page: Page) {
  await takeReceiptPhoto(page);
  await getConfirmButton(page).click();
  await expect(page.getByRole('heading', { name: 'Pantry' })).toBeVisible();
}

export async function pickLibraryPhoto(page: Page, buffer: Buffer) {
  await openTab(page, 'Scan');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Library');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Returns the pantry's rows, whose labels end with their expiry date. */
export function getPantryRows(page: Page) {
  return page.getByRole('button', { name: /, use by .*\d+ [A-Z][a-z]+/ });
}
