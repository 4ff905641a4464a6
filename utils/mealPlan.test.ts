import { buildMealPlanEntry } from '../dev/memoryServer';
import { findOpenDate, formatWeek, listWeekDates } from './mealPlan';

test('a Sunday ends its week', () => {
  const dates = listWeekDates('2027-01-17');

  expect([dates[0], dates[6]]).toEqual(['2027-01-11', '2027-01-17']);
});

test.each([
  ['2027-01-12', '11 – 17 January'],
  ['2026-12-31', '28 Dec – 3 Jan'],
])('the week of %s reads "%s"', (date, expected) => {
  expect(formatWeek(date)).toBe(expected);
});

test('the open date skips only meals in the same slot', () => {
  const entries = [
    buildMealPlanEntry({ date: '2027-01-12', slot: 'dinner' }),
    buildMealPlanEntry({ date: '2027-01-13', slot: 'lunch' }),
  ];

  expect(findOpenDate(entries, { date: '2027-01-12', slot: 'dinner' })).toBe(
    '2027-01-13',
  );
});
