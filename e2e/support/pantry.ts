import type { Locator, Page } from '@playwright/test';
import { DemoRecords } from '../../dev/demo/records';
import type { HouseholdCreation } from '../../services/api';
import { openTab } from './controls';
import { createHousehold, signIn } from './household';

export async function openDemoPantry(
  page: Page,
  settings?: Partial<HouseholdCreation>,
) {
  const owner = await createHousehold(settings);
  await new DemoRecords(owner.api, owner.household.id).addPantry();
  await signIn(page, owner);
  await openTab(page, 'Pantry');
  return owner;
}

export async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) {
    throw new Error('The row to swipe is not visible');
  }
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width - 10, y);
  await mouse.down();
  await mouse.move(box.x + 10, y, { steps: 12 });
  await mouse.up();
}
