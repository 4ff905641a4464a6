import type { ShoppingItem, Unit } from '../services/api';
import type { Catalogue } from './Catalogue';
import { addDecimals, roundDecimal } from './decimal';
import { groupBy } from './groupBy';
import { convertToBaseUnit, formatQuantity, getBaseUnit } from './quantity';
import type { ShoppingAmount } from './shoppingEntry';

const FALLBACK_AISLE = 'Other';

const BASE_UNITS: Unit[] = ['pcs', 'g', 'ml'];

/** The records of one food, which the list shows as one row. */
export interface ShoppingRow {
  /** The lowest record id. */
  id: string;
  name: string;
  canonicalName: string;
  isChecked: boolean;
  /** One total for each unit family. */
  amounts: ShoppingAmount[];
  /** The titles of the recipes that the food is for. */
  notes: string[];
  items: ShoppingItem[];
}

interface AisleGroup {
  title: string;
  rows: ShoppingRow[];
}

/** Two devices can each compute the amount for one recipe or smart plan. Such records share a key. */
function getPurposeKey({ id, source, note }: ShoppingItem): string {
  return source === 'manual' ? id : `${source} ${note}`;
}

/** Adds up `getAmount`. Of the records with one purpose, only the largest counts. */
export function sumItemAmounts(
  items: ShoppingItem[],
  getAmount: (item: ShoppingItem) => number,
): number {
  const duplicateGroups = [...groupBy(items, getPurposeKey).values()];
  return addDecimals(
    ...duplicateGroups.map(group => Math.max(...group.map(getAmount))),
  );
}

function computeTotal(items: ShoppingItem[], baseUnit: Unit): number {
  const getAmount = ({ quantity, unit }: ShoppingItem) =>
    quantity && unit && getBaseUnit(unit) === baseUnit
      ? convertToBaseUnit(quantity, unit)
      : 0;
  const typedItems = items.filter(({ source }) => source === 'manual');
  const computedItems = items.filter(({ source }) => source !== 'manual');
  // A recipe can need a third of an onion, but a shop sells whole ones.
  const computedTotal = Math.ceil(
    roundDecimal(sumItemAmounts(computedItems, getAmount), 2),
  );
  return addDecimals(sumItemAmounts(typedItems, getAmount), computedTotal);
}

function buildRow(items: [ShoppingItem, ...ShoppingItem[]]): ShoppingRow {
  const [{ id, canonicalName, checked }] = items;
  const notes = items.flatMap(({ note }) => note ?? []);
  return {
    id,
    // The longest name keeps a typed detail, such as "organic".
    name: items
      .map(({ name }) => name)
      .reduce((longest, name) =>
        name.length > longest.length ? name : longest,
      ),
    canonicalName,
    isChecked: checked,
    amounts: BASE_UNITS.map(unit => ({
      quantity: computeTotal(items, unit),
      unit,
    })).filter(({ quantity }) => quantity > 0),
    notes: [...new Set(notes)].sort(),
    items,
  };
}

/** Merges the records of each food, whatever their order. What is ticked stays apart from what is still to buy. */
export function mergeShoppingItems(items: ShoppingItem[]): ShoppingRow[] {
  const groups = groupBy(
    [...items].sort((left, right) => left.id.localeCompare(right.id)),
    item => `${item.checked} ${item.canonicalName}`,
  );
  return [...groups.values()]
    .map(buildRow)
    .sort((left, right) => left.name.localeCompare(right.name));
}

export function groupByAisle(
  rows: ShoppingRow[],
  catalogue: Catalogue,
): AisleGroup[] {
  const groups = groupBy(
    rows,
    row => catalogue.get(row.canonicalName)?.aisle ?? FALLBACK_AISLE,
  );
  return [...groups]
    .sort(
      ([left], [right]) =>
        catalogue.getAisleIndex(left) - catalogue.getAisleIndex(right),
    )
    .map(([title, aisleRows]) => ({ title, rows: aisleRows }));
}

/** "5", "1.5 kg" or "2 + 300 g". Empty when there is no amount. */
export function formatAmounts(amounts: ShoppingAmount[]): string {
  return amounts
    .map(({ quantity, unit }) =>
      unit === 'pcs' ? String(quantity) : formatQuantity(quantity, unit),
    )
    .join(' + ');
}

/** Returns `rows` as plain text, for a message. */
export function formatShoppingList(
  rows: ShoppingRow[],
  catalogue: Catalogue,
): string {
  const formatRow = ({ name, amounts }: ShoppingRow) =>
    amounts.length > 0 ? `• ${name} (${formatAmounts(amounts)})` : `• ${name}`;
  const sections = groupByAisle(rows, catalogue).map(group =>
    [group.title, ...group.rows.map(formatRow)].join('\n'),
  );
  return ['Shopping list', ...sections].join('\n\n');
}
