import moment from 'moment';
import pluralize from 'pluralize';
import type { CalendarDate, ReceiptSummary } from '../../services/api';
import {
  countDaysBetween,
  formatShortDate,
  getLocalDate,
} from '../../utils/calendarDate';
import { formatMoney } from '../../utils/money';

/** "Tom added this one today at 18:05." */
export function describeConfirmation(
  { confirmedAt, confirmedByName, createdAt }: ReceiptSummary,
  today: CalendarDate,
): string {
  const time = moment(confirmedAt ?? createdAt);
  const date = getLocalDate(time.toDate());
  const day =
    ['today', 'yesterday'][countDaysBetween(date, today)] ??
    `on ${formatShortDate(date, today)}`;
  return `${confirmedByName ?? 'Someone'} added this one ${day} at ${time.format('HH:mm')}.`;
}

/** "9 Jan · 6 items · £14.02" */
export function describePurchase(
  { purchasedAt, foodLineCount, total }: ReceiptSummary,
  today: CalendarDate,
  currency: string,
): string {
  return [
    formatShortDate(purchasedAt, today),
    foodLineCount > 0 && pluralize('item', foodLineCount, true),
    total !== null && formatMoney(total, currency),
  ]
    .filter(Boolean)
    .join(' · ');
}
