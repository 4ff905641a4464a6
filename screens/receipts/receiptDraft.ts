import { v4 as createUuid } from 'uuid';
import type {
  CalendarDate,
  Ingredient,
  Receipt,
  ReceiptLine,
} from '../../services/api';
import { addDays, countDaysBetween } from '../../utils/calendarDate';
import { addDecimals } from '../../utils/decimal';
import type { FoodDetails } from '../../utils/pantryItem';

/** What Confirm sends. */
export type ReceiptDraft = Pick<Receipt, 'lines' | 'purchasedAt'>;

/** Moves the estimated expiry dates by as many days as the purchase date. */
export function changePurchaseDate(
  draft: ReceiptDraft,
  purchasedAt: CalendarDate,
): ReceiptDraft {
  const dayCount = countDaysBetween(draft.purchasedAt, purchasedAt);
  const lines = draft.lines.map(line =>
    line.isExpiryEstimated
      ? { ...line, expiryDate: addDays(line.expiryDate, dayCount) }
      : line,
  );
  return { purchasedAt, lines };
}

/** Replaces the line that has the same id, or else inserts it at `index`. */
export function putLine(
  draft: ReceiptDraft,
  line: ReceiptLine,
  index = draft.lines.length,
): ReceiptDraft {
  const lines = draft.lines.some(({ id }) => id === line.id)
    ? draft.lines.map(other => (other.id === line.id ? line : other))
    : [...draft.lines.slice(0, index), line, ...draft.lines.slice(index)];
  return { ...draft, lines };
}

export function removeLine(draft: ReceiptDraft, lineId: string): ReceiptDraft {
  return { ...draft, lines: draft.lines.filter(({ id }) => id !== lineId) };
}

/** Returns `original`, or a new line, with the user's details. The line then counts as checked food. */
export function buildEditedLine(
  receiptId: string,
  original: ReceiptLine | undefined,
  details: FoodDetails,
  food: Pick<Ingredient, 'canonicalName' | 'category'>,
): ReceiptLine {
  const isSameAmount =
    details.quantity === original?.quantity && details.unit === original.unit;
  const { canonicalName, category } =
    details.name === original?.name ? original : food;
  return {
    id: createUuid(),
    receiptId,
    rawText: '',
    alternatives: [],
    ...original,
    ...details,
    canonicalName,
    category,
    isQuantityEstimated: isSameAmount && original.isQuantityEstimated,
    isFood: true,
    needsReview: false,
  };
}

/** Returns the printed total less the lines and the adjustment, or null when no total was read. */
export function computeTotalDifference(
  { total, adjustment }: Pick<Receipt, 'total' | 'adjustment'>,
  lines: ReceiptLine[],
): number | null {
  const amounts = [adjustment, ...lines.map(line => line.price)];
  return total === null
    ? null
    : addDecimals(total, ...amounts.map(amount => -(amount ?? 0)));
}
