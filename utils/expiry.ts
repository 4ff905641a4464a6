import type { CalendarDate, PantryItem } from '../services/api';
import { addDays, countDaysBetween } from './calendarDate';

export type ExpiryStatus = 'expired' | 'today' | 'soon' | 'fresh';

const SOON_DAY_COUNT = 3;

export function getExpiryStatus(
  expiryDate: CalendarDate,
  today: CalendarDate,
): ExpiryStatus {
  if (expiryDate <= today) {
    return expiryDate === today ? 'today' : 'expired';
  }
  return countDaysBetween(today, expiryDate) <= SOON_DAY_COUNT
    ? 'soon'
    : 'fresh';
}

type DatedItem = Pick<PantryItem, 'id' | 'name' | 'expiryDate'>;

/** Orders by expiry date, earliest first, then by name. */
export function compareByExpiry(left: DatedItem, right: DatedItem): number {
  const differingField = (['expiryDate', 'name', 'id'] as const).find(
    field => left[field] !== right[field],
  );
  if (!differingField) {
    return 0;
  }
  return left[differingField] < right[differingField] ? -1 : 1;
}

/** Returns the items that are due today or within 3 days, earliest first. */
export function listExpiringItems<Item extends DatedItem>(
  items: Item[],
  today: CalendarDate,
): Item[] {
  const lastDate = addDays(today, SOON_DAY_COUNT);
  return items
    .filter(({ expiryDate }) => expiryDate >= today && expiryDate <= lastDate)
    .sort(compareByExpiry);
}
