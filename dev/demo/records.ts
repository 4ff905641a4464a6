import moment from 'moment';
import { v5 as createNamedUuid } from 'uuid';
import type {
  ApiClient,
  CalendarDate,
  Location,
  ShoppingItemInput,
} from '../../services/api';
import { addDays, getLocalDate } from '../../utils/calendarDate';
import { computeUnitPrice } from '../../utils/pantryItem';
import { LOCATIONS } from '../../utils/shelfLife';
import {
  DEMO_PANTRY,
  DISCARDED_FOODS,
  type Purchase,
  RESCUED_FOODS,
} from './foods';

/** The current month first. */
const MONTHLY_COUNTS = [
  { rescued: 5, discarded: 1 },
  { rescued: 9, discarded: 2 },
  { rescued: 7, discarded: 3 },
  { rescued: 6, discarded: 4 },
  { rescued: 4, discarded: 5 },
  { rescued: 3, discarded: 7 },
];

const DINNERS = [
  { recipeId: 'egg-fried-rice', dayOffset: 1 },
  { recipeId: 'spaghetti-bolognese', dayOffset: 2 },
];

const SHOPPING_ITEMS: Pick<
  ShoppingItemInput,
  'name' | 'quantity' | 'unit' | 'checked'
>[] = [
  { name: 'Bananas', quantity: 5, unit: 'pcs', checked: false },
  { name: 'Wholemeal bread', checked: false },
  { name: 'Orange juice', quantity: 1, unit: 'l', checked: false },
  { name: 'Porridge oats', checked: false },
  { name: 'Coffee', checked: true },
];

/** Writes the demo records. Their ids derive from the household's, so a second run changes nothing. */
export class DemoRecords {
  private readonly now = new Date();
  private readonly today = getLocalDate(this.now);

  constructor(
    private readonly api: ApiClient,
    private readonly householdId: string,
  ) {}

  async addPantry(): Promise<void> {
    for (const location of LOCATIONS) {
      for (const [name, quantity, unit, price, daysLeft] of DEMO_PANTRY[
        location
      ]) {
        const expiryDate = addDays(this.today, daysLeft);
        await this.addItem(
          name,
          [name, quantity, unit, price],
          location,
          expiryDate,
        );
      }
    }
  }

  async addSavingsHistory(): Promise<void> {
    for (const [
      monthsAgo,
      { rescued, discarded },
    ] of MONTHLY_COUNTS.entries()) {
      await this.addFinishedItems('used', RESCUED_FOODS, rescued, monthsAgo);
      await this.addFinishedItems(
        'discard',
        DISCARDED_FOODS,
        discarded,
        monthsAgo,
      );
    }
  }

  async addPlanAndList(): Promise<void> {
    for (const { recipeId, dayOffset } of DINNERS) {
      const { path, version } = this.identify(`plan/${recipeId}`);
      const date = addDays(this.today, dayOffset);
      await this.api.put('/records/meal_plan_entry/{id}', {
        path,
        body: { ...version, recipeId, date, slot: 'dinner' },
      });
    }
    for (const item of SHOPPING_ITEMS) {
      const { path, version } = this.identify(`list/${item.name}`);
      await this.api.put('/records/shopping_item/{id}', {
        path,
        body: { ...version, ...item, source: 'manual' },
      });
    }
  }

  private async addFinishedItems(
    kind: 'used' | 'discard',
    foods: Purchase[],
    count: number,
    monthsAgo: number,
  ): Promise<void> {
    const time = moment(this.now).subtract(monthsAgo, 'months').toDate();
    for (const [index, purchase] of [...foods, ...foods]
      .slice(0, count)
      .entries()) {
      const key = `${kind}/${monthsAgo}/${index}`;
      const expiryDate = addDays(getLocalDate(time), 1);
      const item = await this.addItem(key, purchase, 'fridge', expiryDate);
      await this.api.put('/records/pantry_event/{id}', {
        path: this.identify(`event/${key}`).path,
        body: {
          pantryItemId: item.id,
          kind,
          quantityDelta: -item.purchasedQuantity,
          at: time.toISOString(),
        },
      });
    }
  }

  private addItem(
    key: string,
    [name, quantity, unit, price]: Purchase,
    location: Location,
    expiryDate: CalendarDate,
  ) {
    const { path, version } = this.identify(`pantry/${key}`);
    const unitPrice = computeUnitPrice(price, quantity);
    return this.api.put('/records/pantry_item/{id}', {
      path,
      body: {
        ...version,
        name,
        quantity,
        unit,
        unitPrice,
        location,
        expiryDate,
        isExpiryEstimated: true,
      },
    });
  }

  /** The server applies a mutation id once, so a later run keeps the user's edits. */
  private identify(key: string) {
    const id = createNamedUuid(key, this.householdId);
    return {
      path: { id },
      version: { mutationId: id, updatedAt: this.now.toISOString() },
    };
  }
}
