import {
  addDecimals,
  formatDecimal,
  multiplyDecimals,
  parseDecimal,
  roundDecimal,
} from '../../utils/decimal';
import { getExpiryStatus } from '../../utils/expiry';
import {
  convertQuantity,
  convertToBaseUnit,
  getBaseUnit,
  QUANTITY_DECIMAL_PLACES,
} from '../../utils/quantity';
import type {
  CalendarDate,
  Deduction,
  DeductionPrecision,
  PantryItem,
  ProposedDeduction,
  Unit,
} from '../api';

export type Proposal = Pick<
  ProposedDeduction,
  'pantryItemId' | 'quantity' | 'unit' | 'precision' | 'ingredientIndexes'
>;

/** One pantry item in Deduct Review. Amounts are in `unit`, the item's base unit. */
export interface DeductionLine {
  item: PantryItem;
  unit: Unit;
  precision: DeductionPrecision;
  /** Empty for an item that the user added. */
  ingredientIndexes: number[];
  /** The field's text. */
  text: string;
  /** Between 0 and `availableAmount`; null when `text` is not a number. */
  amount: number | null;
  proposedAmount: number;
  availableAmount: number;
}

/**
 * Applies the typed amounts to the proposals, against the items as they are now.
 * A proposal for an item that is gone is dropped, and a typed amount with no
 * proposal is a line that the user added.
 */
export function buildDeductionLines(
  proposals: Proposal[],
  items: PantryItem[],
  typedAmounts: Record<string, string>,
): DeductionLine[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const proposalsById = new Map(proposals.map(row => [row.pantryItemId, row]));
  const itemIds = new Set([
    ...proposalsById.keys(),
    ...Object.keys(typedAmounts),
  ]);
  return [...itemIds].flatMap(id => {
    const item = itemsById.get(id);
    return item ? buildLine(item, proposalsById.get(id), typedAmounts[id]) : [];
  });
}

function buildLine(
  item: PantryItem,
  proposal: Proposal | undefined,
  typedText: string | undefined,
): DeductionLine {
  const unit = getBaseUnit(item.unit);
  const availableAmount = convertToBaseUnit(item.quantity, item.unit);
  // The conversion is null when the item's unit family changed after the proposal was stored.
  const converted =
    proposal && convertQuantity(proposal.quantity, proposal.unit, unit);
  const proposedAmount = Math.min(converted ?? 0, availableAmount);
  const amount =
    typedText === undefined ? proposedAmount : parseDecimal(typedText || '0');
  return {
    item,
    unit,
    precision: proposal && converted !== null ? proposal.precision : 'manual',
    ingredientIndexes: proposal?.ingredientIndexes ?? [],
    text:
      typedText ?? formatDecimal(proposedAmount, proposedAmount < 10 ? 2 : 1),
    amount: amount === null ? null : Math.min(amount, availableAmount),
    proposedAmount,
    availableAmount,
  };
}

/** Returns the line's amount in the item's own unit, at the server's precision. */
function getItemQuantity({ item, unit, amount }: DeductionLine): number {
  const quantity = convertQuantity(amount ?? 0, unit, item.unit) ?? 0;
  return roundDecimal(quantity, QUANTITY_DECIMAL_PLACES);
}

export function listDeductions(lines: DeductionLine[]): Deduction[] {
  return lines
    .map(line => ({
      pantryItemId: line.item.id,
      quantity: getItemQuantity(line),
      unit: line.item.unit,
    }))
    .filter(({ quantity }) => quantity > 0);
}

/** Previews the server's figure: the price of what is taken from items that are due today or soon. */
export function computeRescuedValue(
  lines: DeductionLine[],
  today: CalendarDate,
): number {
  const rescuedLines = lines.filter(({ item }) =>
    ['today', 'soon'].includes(getExpiryStatus(item.expiryDate, today)),
  );
  return addDecimals(
    ...rescuedLines.map(line =>
      multiplyDecimals(getItemQuantity(line), line.item.unitPrice ?? 0),
    ),
  );
}

/** Returns the next multiple of a step that suits the amount, up to the stock. */
export function increaseAmount(line: DeductionLine): number {
  const amount = line.amount ?? 0;
  const stepSize = getStepSize(line.unit, limit => amount < limit);
  const increased = (Math.floor(amount / stepSize) + 1) * stepSize;
  return Math.min(increased, line.availableAmount);
}

export function decreaseAmount(line: DeductionLine): number {
  const amount = line.amount ?? 0;
  const stepSize = getStepSize(line.unit, limit => amount <= limit);
  return Math.max(Math.ceil(amount / stepSize) - 1, 0) * stepSize;
}

function getStepSize(unit: Unit, isWithin: (limit: number) => boolean): number {
  if (unit === 'pcs') {
    return isWithin(1) ? 0.5 : 1;
  }
  if (isWithin(50)) {
    return 5;
  }
  return isWithin(200) ? 10 : 50;
}
