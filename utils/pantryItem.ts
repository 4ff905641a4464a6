import type { PantryItem } from '../services/api';
import { addDecimals, divideDecimals } from './decimal';
import { convertQuantity } from './quantity';

/** What the user enters about a food. `price` is the price paid for all that was bought. */
export type FoodDetails = Pick<
  PantryItem,
  | 'name'
  | 'quantity'
  | 'unit'
  | 'location'
  | 'expiryDate'
  | 'isExpiryEstimated'
  | 'price'
>;

export function computeUnitPrice(
  price: number | null,
  purchasedQuantity: number,
): number | null {
  return price === null || purchasedQuantity === 0
    ? null
    : divideDecimals(price, purchasedQuantity);
}

/**
 * Returns the fields that an edit sets. `quantity` is among them only when the
 * user changed the amount or the unit, so that other phones' consumption stands.
 */
export function computeItemChanges(
  item: PantryItem,
  edits: Partial<FoodDetails>,
): Partial<PantryItem> {
  const { quantity = item.quantity, unit = item.unit, ...changes } = edits;
  const { price = item.price } = edits;
  if (quantity === item.quantity && unit === item.unit) {
    return price === item.price
      ? changes
      : {
          ...changes,
          unitPrice: computeUnitPrice(price, item.purchasedQuantity),
        };
  }
  const consumed = addDecimals(item.purchasedQuantity, -item.quantity);
  const purchasedQuantity = addDecimals(
    quantity,
    convertQuantity(consumed, item.unit, unit) ?? 0,
  );
  return {
    ...changes,
    quantity,
    unit,
    purchasedQuantity,
    isQuantityEstimated: false,
    unitPrice: computeUnitPrice(price, purchasedQuantity),
  };
}

/** Returns the details that differ from `original`. An amount and its unit stay together. */
export function pickEditedDetails(
  original: FoodDetails,
  details: FoodDetails,
): Partial<FoodDetails> {
  const { quantity, unit } = details;
  const isAmountEdited =
    quantity !== original.quantity || unit !== original.unit;
  const editedEntries = Object.entries(details).filter(
    ([name, value]) => value !== original[name as keyof FoodDetails],
  );
  return {
    ...Object.fromEntries(editedEntries),
    ...(isAmountEdited && { quantity, unit }),
  };
}
