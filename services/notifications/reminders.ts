import moment from 'moment';
import pluralize from 'pluralize';
import { addDays } from '../../utils/calendarDate';
import { listExpiringItems } from '../../utils/expiry';
import { joinNames } from '../../utils/text';
import type { CalendarDate, PantryItem } from '../api';
import type { LocalNotification } from '../device';

/** iOS keeps at most 64 pending notifications, and the timers share that limit. */
const REMINDER_DAY_COUNT = 30;

const MAX_LISTED_NAME_COUNT = 4;

function formatNames(items: PantryItem[]): string {
  const names = new Set(items.map(({ name }) => name));
  return joinNames([...names], MAX_LISTED_NAME_COUNT);
}

function describeItems(items: PantryItem[], date: CalendarDate): string {
  const tomorrow = addDays(date, 1);
  const itemsByLabel = {
    Today: items.filter(({ expiryDate }) => expiryDate === date),
    Tomorrow: items.filter(({ expiryDate }) => expiryDate === tomorrow),
    Soon: items.filter(({ expiryDate }) => expiryDate > tomorrow),
  };
  return Object.entries(itemsByLabel)
    .filter(([, dueItems]) => dueItems.length > 0)
    .map(([label, dueItems]) => `${label}: ${formatNames(dueItems)}.`)
    .join(' ');
}

/** Returns a reminder at `hour`, device time, for each day from `today` on which food is expiring. */
export function buildReminders(
  items: PantryItem[],
  today: CalendarDate,
  hour: number,
): LocalNotification[] {
  const dates = Array.from({ length: REMINDER_DAY_COUNT }, (_, dayCount) =>
    addDays(today, dayCount),
  );
  return dates.flatMap(date => {
    const expiringItems = listExpiringItems(items, date);
    const itemCount = expiringItems.length;
    if (itemCount === 0) {
      return [];
    }
    const timestamp = moment(date).hour(hour).valueOf();
    return {
      id: `reminder:${timestamp}`,
      kind: 'reminder',
      title: `${pluralize('item', itemCount, true)} to use up`,
      body: describeItems(expiringItems, date),
      timestamp,
      data: { kind: 'reminder' },
    };
  });
}
