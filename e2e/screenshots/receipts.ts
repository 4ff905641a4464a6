import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Receipt } from '../../services/api';
import {
  denyPermission,
  fillField,
  openTab,
  pressButton,
} from '../support/controls';
import { signInToNewHousehold } from '../support/household';
import {
  getConfirmButton,
  pickLibraryPhoto,
  takeReceiptPhoto,
} from '../support/receipts';
import { expect, test } from '../support/screenshotTest';

const UPLOAD_URL = '**/api/receipts';
const RECEIPT_URL = '**/api/receipts/*';

/** Changes the server's response, for states that the sample receipt does not produce. */
function patchReceipt(
  page: Page,
  getChanges: (receipt: Receipt) => Partial<Receipt>,
) {
  return page.route(RECEIPT_URL, async route => {
    const receipt: Receipt = await (await route.fetch()).json();
    await route.fulfill({ json: { ...receipt, ...getChanges(receipt) } });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('scan', async ({ page, context, capture }) => {
  await signInToNewHousehold(page);
  await openTab(page, 'Scan');
  await expect(page.getByLabel('Sample receipt')).toBeVisible();
  await capture('scan');

  await page.getByRole('checkbox', { name: 'Long receipt' }).click();
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Add another section');
  await pressButton(page, 'Remove section 2');
  await capture('scan-sections');

  await context.setOffline(true);
  await pressButton(page, 'Done');
  await expect(page.getByText('Photo saved').first()).toBeVisible();
  await capture('scan-offline');

  await openTab(page, 'Pantry');
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await capture('receipt-ready-banner');
});

test('scan with the camera denied', async ({ page, capture }) => {
  await denyPermission(page, 'camera');
  await signInToNewHousehold(page);
  await openTab(page, 'Scan');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('scan-denied');
});

test('scan with a camera that fails', async ({ page, capture }) => {
  await signInToNewHousehold(page);
  await openTab(page, 'Scan');
  await page.getByLabel('Sample receipt').selectOption('camera-failure');
  await expect(page.getByText('The camera didn’t start')).toBeVisible();
  await capture('scan-camera-failed');
});

test('refused upload', async ({ page, capture }) => {
  await signInToNewHousehold(page);
  await page.route(UPLOAD_URL, route =>
    route.fulfill({ status: 400, json: { code: 'unsupported_image' } }),
  );
  await takeReceiptPhoto(page);
  await expect(page.getByText(/Use a JPEG or a PNG/)).toBeVisible();
  await capture('receipt-upload-refused');
});

test('blocked upload', async ({ page, capture }) => {
  await signInToNewHousehold(page);
  await page.route(UPLOAD_URL, route => route.abort());
  await takeReceiptPhoto(page);
  await expect(
    page.getByRole('heading', { name: 'Photo saved' }),
  ).toBeVisible();
  await capture('receipt-upload-blocked');

  await pressButton(page, 'Delete this scan');
  await capture('receipt-upload-delete');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');
  await capture('scan-upload-blocked');
});

test('receipt that fails to load', async ({ page, capture }) => {
  await signInToNewHousehold(page);
  await takeReceiptPhoto(page);
  await expect(getConfirmButton(page)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Receipt history');
  await page.route(RECEIPT_URL, route => route.abort());
  await pressButton(page, /To review$/);
  await expect(page.getByText('We couldn’t open this receipt')).toBeVisible();
  await capture('receipt-load-error');
});

test('receipt review', async ({ page, capture }) => {
  await signInToNewHousehold(page, { allergens: ['milk'] });
  let isHeld = true;
  await patchReceipt(page, ({ lines, status }) => ({
    status: isHeld ? 'parsing' : status,
    lines: lines.map((line, index) => ({
      ...line,
      ...(index === 3 && {
        needsReview: true,
        alternatives: ['chicken thigh', 'turkey breast'],
      }),
      ...(index === 5 && { isFood: false, name: 'Washing-up liquid' }),
    })),
  }));
  await takeReceiptPhoto(page);
  await expect(page.getByText('Reading your receipt')).toBeVisible();
  await capture('receipt-loading');

  isHeld = false;
  await expect(getConfirmButton(page)).toBeVisible();
  await capture('receipt-review');
  await pressButton(page, /^Edit /);
  await capture('receipt-line-editor');
  await fillField(page, 'Price paid', '0.10');
  await pressButton(page, 'Save line');
  await page.route('**/confirm', route => route.abort());
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('receipt-confirm-error');
  await pressButton(page, 'View the photo');
  await capture('receipt-photo');
});

test('duplicates and history', async ({ page, capture }) => {
  await signInToNewHousehold(page);
  await openTab(page, 'Scan');
  await pressButton(page, 'Receipt history');
  await expect(page.getByText('No receipts yet')).toBeVisible();
  await capture('receipt-history-empty');
  await pressButton(page, 'Scan a receipt');
  await takeReceiptPhoto(page);
  await getConfirmButton(page).click();

  await takeReceiptPhoto(page);
  await expect(page.getByText('Receipt already added')).toBeVisible();
  await capture('receipt-duplicate');
  await pressButton(page, 'Back');

  await pressButton(page, 'Receipt history');
  await expect(page.getByText('To review')).toBeVisible();
  await capture('receipt-history');
  await pressButton(page, /Added$/);
  await expect(
    page.getByText('Added to your pantry', { exact: true }),
  ).toBeVisible();
  await capture('receipt-confirmed');
  await pressButton(page, 'Undo this receipt');
  await capture('receipt-undo');
  await pressButton(page, 'Keep its items');
  await pressButton(page, 'Back');

  await patchReceipt(page, () => ({ duplicateStatus: 'possible' }));
  await pressButton(page, /To review$/);
  await expect(getConfirmButton(page)).toBeDisabled();
  await capture('receipt-possible-duplicate');
});

test('failed receipt', async ({ page, capture }) => {
  await signInToNewHousehold(page);
  const blurredPhoto = sharp('dev/sampleReceipts/six-items.jpg').blur(14);
  await pickLibraryPhoto(page, await blurredPhoto.toBuffer());
  await expect(page.getByText('We couldn’t read that receipt')).toBeVisible();
  await capture('receipt-error');

  await pressButton(page, 'Add lines by hand');
  await capture('receipt-manual-entry');
  await pressButton(page, 'Add the first line');
  await fillField(page, 'Name', 'Milk');
  await capture('receipt-manual-line');
});
