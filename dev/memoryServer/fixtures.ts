import { v4 as createUuid } from 'uuid';
import type {
  CookSession,
  Household,
  MealPlanEntry,
  PantryItem,
  Receipt,
  ReceiptLine,
  ShoppingItem,
} from '../../services/api';
import { normalizeName } from '../../utils/foodName';

/** A Tuesday. The test helpers set the clock to noon, local time, on this date. */
export const TODAY = '2027-01-12';
export const TEST_PASSWORD = 'correct horse';
export const RESET_CODE = 'RESET234';

export const OWNER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'maya@example.com',
  displayName: 'Maya',
};

export const MEMBER = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'tom@example.com',
  displayName: 'Tom',
};

const HOUSEHOLD_ID = '00000000-0000-4000-8000-000000000003';
const CREATED_AT = '2027-01-09T10:00:00.000Z';

export function buildHousehold(fields?: Partial<Household>): Household {
  return {
    id: HOUSEHOLD_ID,
    name: 'The Okafors',
    currency: 'GBP',
    timeZone: 'Europe/London',
    inviteCode: 'K7QM2XWP',
    allergens: [],
    customFlags: [],
    diets: [],
    staples: [],
    reminderHour: 17,
    version: 1,
    members: [
      { id: OWNER.id, displayName: OWNER.displayName, role: 'owner' },
      { id: MEMBER.id, displayName: MEMBER.displayName, role: 'member' },
    ],
    ...fields,
  };
}

function buildRecordFields() {
  return {
    id: createUuid(),
    householdId: HOUSEHOLD_ID,
    updatedAt: CREATED_AT,
    revision: 0,
  };
}

export function buildPantryItem(fields: Partial<PantryItem> = {}): PantryItem {
  const { name = 'Eggs', quantity = 6, price = null } = fields;
  return {
    ...buildRecordFields(),
    sourceLineId: null,
    name,
    canonicalName: normalizeName(name),
    quantity,
    purchasedQuantity: quantity,
    isQuantityEstimated: false,
    unit: 'pcs',
    location: 'fridge',
    expiryDate: '2027-02-02',
    isExpiryEstimated: true,
    openedOn: null,
    price,
    unitPrice: price === null ? null : price / quantity,
    storeName: null,
    purchasedOn: '2027-01-09',
    state: 'active',
    deletedAt: null,
    ...fields,
  };
}

export function buildShoppingItem(
  fields: Partial<ShoppingItem> = {},
): ShoppingItem {
  const { name = 'Milk' } = fields;
  return {
    ...buildRecordFields(),
    name,
    canonicalName: normalizeName(name),
    quantity: null,
    unit: null,
    note: null,
    checked: false,
    source: 'manual',
    deletedAt: null,
    ...fields,
  };
}

export function buildMealPlanEntry(
  fields?: Partial<MealPlanEntry>,
): MealPlanEntry {
  return {
    ...buildRecordFields(),
    recipeId: 'egg-fried-rice',
    date: TODAY,
    slot: 'dinner',
    servings: 2,
    deletedAt: null,
    ...fields,
  };
}

export function buildCookSession(fields?: Partial<CookSession>): CookSession {
  return {
    ...buildRecordFields(),
    userId: OWNER.id,
    recipeId: 'egg-fried-rice',
    mealPlanEntryId: null,
    servings: 2,
    state: 'cooking',
    startedAt: CREATED_AT,
    finishedAt: null,
    ...fields,
  };
}

export function buildReceiptLine(
  fields: Partial<ReceiptLine> = {},
): ReceiptLine {
  const { name = 'Eggs' } = fields;
  return {
    id: createUuid(),
    receiptId: createUuid(),
    rawText: name.toUpperCase(),
    name,
    canonicalName: normalizeName(name),
    category: 'Eggs',
    quantity: 6,
    isQuantityEstimated: false,
    unit: 'pcs',
    price: 1.95,
    location: 'fridge',
    expiryDate: '2027-02-02',
    isExpiryEstimated: true,
    isFood: true,
    needsReview: false,
    alternatives: [],
    ...fields,
  };
}

export function buildReceipt(fields: Partial<Receipt> = {}): Receipt {
  const {
    id = createUuid(),
    lines = [
      buildReceiptLine(),
      buildReceiptLine({
        name: 'Milk',
        category: 'Dairy',
        quantity: 2.27,
        unit: 'l',
        price: 1.65,
        expiryDate: '2027-01-19',
      }),
    ],
  } = fields;
  return {
    id,
    imageUrl: `/receipts/${id}/images/0`,
    imageCount: 1,
    status: 'review',
    storeName: 'Greenway Market',
    total: 3.6,
    purchasedAt: TODAY,
    foodLineCount: lines.filter(line => line.isFood).length,
    createdAt: CREATED_AT,
    confirmedAt: null,
    confirmedByName: null,
    failure: null,
    adjustment: null,
    isPurchaseDatePrinted: true,
    duplicateStatus: 'none',
    duplicateOf: null,
    lines,
    ...fields,
  };
}
