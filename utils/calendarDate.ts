import moment from 'moment';
import type { CalendarDate } from '../services/api';

// A calendar date has no time zone. Arithmetic runs in UTC, where every day has 24 hours.
// Two dates compare correctly as strings.

const FORMAT = 'YYYY-MM-DD';

function parseDate(date: CalendarDate): moment.Moment {
  return moment.utc(date, FORMAT);
}

/** Returns the date that the device's calendar shows at `time`. */
export function getLocalDate(time: Date): CalendarDate {
  return moment(time).format(FORMAT);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseDate(date).add(dayCount, 'days').format(FORMAT);
}

export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return parseDate(date).add(monthCount, 'months').format(FORMAT);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return parseDate(end).diff(parseDate(start), 'days');
}

/** Returns the Monday of the week that holds `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return parseDate(date).startOf('isoWeek').format(FORMAT);
}

/** Formats with a moment pattern, such as "ddd D MMM". */
export function formatDate(date: CalendarDate, pattern: string): string {
  return parseDate(date).format(pattern);
}

/** "2 Feb", with the year when it is not that of `today`. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return formatDate(date, isSameYear(date, today) ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Tomorrow", "Yesterday", "In 3 days", "5 days ago", "In 4 months". */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const dayCount = countDaysBetween(today, date);
  const nearbyDay = ['Yesterday', 'Today', 'Tomorrow'][dayCount + 1];
  if (nearbyDay) {
    return nearbyDay;
  }
  const distance =
    Math.abs(dayCount) < 60
      ? `${Math.abs(dayCount)} days`
      : moment.duration(dayCount, 'days').humanize();
  return dayCount > 0 ? `In ${distance}` : `${distance} ago`;
}

/** "Thu 14 January", with the year when it is not that of `today`. */
export function formatLongDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return formatDate(
    date,
    isSameYear(date, today) ? 'ddd D MMMM' : 'D MMM YYYY',
  );
}

function isSameYear(left: CalendarDate, right: CalendarDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}
