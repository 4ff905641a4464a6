import type {
  CalendarDate,
  Location,
  PantryItem,
  ShelfLife,
} from '../services/api';
import { addDays } from './calendarDate';

export const LOCATIONS: Location[] = ['fridge', 'freezer', 'cupboard'];

type StoredFood = Pick<
  PantryItem,
  'location' | 'expiryDate' | 'purchasedOn' | 'openedOn'
>;

function getEarlierDate(left: CalendarDate, right: CalendarDate) {
  return left < right ? left : right;
}

/** Estimates the expiry of food that is put in `location` on `startDate`. */
export function estimateExpiry(
  shelfLife: ShelfLife,
  location: Location,
  startDate: CalendarDate,
): CalendarDate {
  return addDays(startDate, shelfLife[`${location}Days`]);
}

/** Opening never extends the date, and does not shorten it in the freezer. */
export function estimateExpiryAfterOpening(
  food: Pick<StoredFood, 'location' | 'expiryDate'>,
  { openedDays }: ShelfLife,
  openedOn: CalendarDate,
): CalendarDate {
  if (openedDays === null || food.location === 'freezer') {
    return food.expiryDate;
  }
  return getEarlierDate(food.expiryDate, addDays(openedOn, openedDays));
}

/** Covers Freeze, Thaw and other moves. No move revives expired food. */
export function estimateExpiryAfterMove(
  food: StoredFood,
  shelfLife: ShelfLife,
  location: Location,
  today: CalendarDate,
): CalendarDate {
  if (location === food.location || food.expiryDate < today) {
    return food.expiryDate;
  }
  if (location === 'freezer') {
    const frozenExpiry = estimateExpiry(shelfLife, location, today);
    return frozenExpiry > food.expiryDate ? frozenExpiry : food.expiryDate;
  }
  if (food.location === 'freezer') {
    const dayCount = Math.min(
      shelfLife.thawedDays ?? Infinity,
      shelfLife[`${location}Days`],
    );
    return getEarlierDate(food.expiryDate, addDays(today, dayCount));
  }
  const estimate = estimateExpiry(shelfLife, location, food.purchasedOn);
  const expiryDate = estimate < today ? today : estimate;
  return food.openedOn
    ? estimateExpiryAfterOpening(
        { location, expiryDate },
        shelfLife,
        food.openedOn,
      )
    : expiryDate;
}
