import type { CalendarDate, MealPlanEntry, MealSlot } from '../services/api';
import { addDays, formatDate, getWeekStart } from './calendarDate';

export const DAYS_PER_WEEK = 7;

export const MEAL_SLOTS: MealSlot[] = ['breakfast', 'lunch', 'dinner'];

export const MEAL_SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
};

export type MealTime = Pick<MealPlanEntry, 'date' | 'slot'>;

export type MealSchedule = MealTime & Pick<MealPlanEntry, 'servings'>;

/** Returns Monday to Sunday of the week that holds `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_value, dayIndex) =>
    addDays(weekStart, dayIndex),
  );
}

/** "11 – 17 January", or "29 Mar – 4 Apr" across two months. */
export function formatWeek(date: CalendarDate): string {
  const start = getWeekStart(date);
  const end = addDays(start, DAYS_PER_WEEK - 1);
  return formatDate(start, 'M') === formatDate(end, 'M')
    ? `${formatDate(start, 'D')} – ${formatDate(end, 'D MMMM')}`
    : `${formatDate(start, 'D MMM')} – ${formatDate(end, 'D MMM')}`;
}

/** "Thursday 14 January". */
export function formatPlanDate(date: CalendarDate): string {
  return formatDate(date, 'dddd D MMMM');
}

/** Orders by date and slot. The id breaks ties, so that every device shows one order. */
export function compareMeals(
  left: MealPlanEntry,
  right: MealPlanEntry,
): number {
  return (
    left.date.localeCompare(right.date) ||
    MEAL_SLOTS.indexOf(left.slot) - MEAL_SLOTS.indexOf(right.slot) ||
    left.id.localeCompare(right.id)
  );
}

export function hasMealAt(
  entries: MealPlanEntry[],
  { date, slot }: MealTime,
): boolean {
  return entries.some(entry => entry.date === date && entry.slot === slot);
}

/** Returns the first date, from `earliest.date` on, with no meal in `earliest.slot`. */
export function findOpenDate(
  entries: MealPlanEntry[],
  earliest: MealTime,
): CalendarDate {
  let { date } = earliest;
  while (hasMealAt(entries, { ...earliest, date })) {
    date = addDays(date, 1);
  }
  return date;
}
