import { randomUUID } from 'node:crypto';
import moment from 'moment-timezone';
import type { Unit } from '../../services/api';
import { addDays } from '../../utils/calendarDate';
import { computeUnitPrice } from '../../utils/pantryItem';
import type { TestMember } from './household';

export type StockedFood = [
  name: string,
  quantity: number,
  unit: Unit,
  daysUntilExpiry: number,
  price?: number,
];

/** Everything that `chicken-satay` needs, with too little chicken for its four servings. */
export const SATAY_FOODS: StockedFood[] = [
  ['Chicken breast', 500, 'g', 1],
  ['Peanut butter', 340, 'g', 90],
  ['Coconut milk', 400, 'ml', 90],
  ['Curry powder', 50, 'g', 90],
  ['Soy sauce', 150, 'ml', 90],
  ['Garlic', 60, 'g', 20],
  ['Sugar', 500, 'g', 90],
  ['Limes', 2, 'pcs', 10],
  ['Cucumber', 1, 'pcs', 6],
];

export function getHouseholdDate({ household }: TestMember): string {
  return moment.tz(household.timeZone).format('YYYY-MM-DD');
}

export async function stockFoods(member: TestMember, foods: StockedFood[]) {
  for (const [name, quantity, unit, daysUntilExpiry, price = null] of foods) {
    await member.api.put('/records/pantry_item/{id}', {
      path: { id: randomUUID() },
      body: {
        name,
        quantity,
        unit,
        unitPrice: computeUnitPrice(price, quantity),
        location: 'fridge',
        expiryDate: addDays(getHouseholdDate(member), daysUntilExpiry),
        updatedAt: new Date().toISOString(),
      },
    });
  }
}
