import fc from 'fast-check';
import {
  assertProperty,
  calendarDateArbitrary,
} from '../dev/testing/properties';
import {
  addDays,
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  formatShortDate,
  getLocalDate,
  getWeekStart,
} from './calendarDate';

it('counts the days that were added, across clock changes', () => {
  assertProperty(
    fc.property(
      calendarDateArbitrary,
      fc.integer({ min: -400, max: 400 }),
      (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      },
    ),
  );
});

it('starts a week on the latest Monday', () => {
  assertProperty(
    fc.property(calendarDateArbitrary, date => {
      const weekStart = getWeekStart(date);
      expect(formatDate(weekStart, 'dddd')).toBe('Monday');
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(
        countDaysBetween(weekStart, date),
      );
    }),
  );
});

it('takes the date from local time', () => {
  expect(getLocalDate(new Date(2027, 1, 1, 0, 5))).toBe('2027-02-01');
});

it.each([
  ['2027-01-07', '5 days ago'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-15', 'In 3 days'],
  ['2027-07-11', 'In 6 months'],
])('describes %s on 12 January as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
});

it('adds the year to a short date in another year', () => {
  expect(formatShortDate('2028-02-02', '2027-01-12')).toBe('2 Feb 2028');
});
