import type { Unit } from '../services/api';
import type { Catalogue } from './Catalogue';
import { multiplyDecimals, parseDecimal, roundDecimal } from './decimal';
import { capitalize } from './foodName';
import { QUANTITY_DECIMAL_PLACES } from './quantity';

export interface ShoppingAmount {
  quantity: number;
  unit: Unit;
}

export interface ShoppingEntry {
  name: string;
  amount: ShoppingAmount | null;
}

const UNIT_WORDS: { pattern: string; unit: Unit; factor: number }[] = [
  { pattern: 'x|×|pcs?|pieces?', unit: 'pcs', factor: 1 },
  { pattern: 'dozen', unit: 'pcs', factor: 12 },
  { pattern: 'g|grams?', unit: 'g', factor: 1 },
  { pattern: 'kgs?|kilos?|kilograms?', unit: 'kg', factor: 1 },
  { pattern: 'oz|ounces?', unit: 'g', factor: 28.35 },
  { pattern: 'lbs?|pounds?', unit: 'g', factor: 453.6 },
  { pattern: 'ml', unit: 'ml', factor: 1 },
  { pattern: 'cl', unit: 'ml', factor: 10 },
  { pattern: 'l|litres?|liters?', unit: 'l', factor: 1 },
  { pattern: 'pints?', unit: 'ml', factor: 568 },
];

const NUMBER = String.raw`(\d+/[1-9]\d*|\d*[.,]?\d+)`;
const UNIT = `(${UNIT_WORDS.map(({ pattern }) => pattern).join('|')})`;
const LEADING_AMOUNT = new RegExp(`^${NUMBER} ?${UNIT}?(?: of | |$)`, 'i');
const TRAILING_AMOUNT = new RegExp(`,? (?:[x×] ?)?${NUMBER} ?${UNIT}?$`, 'i');
/** A comma before a digit is a decimal comma. */
const ENTRY_SEPARATOR = /,(?!\d)/;

function parseNumber(text: string): number {
  const [numerator = '', denominator = '1'] = text.split('/');
  return (parseDecimal(numerator) ?? 0) / Number(denominator);
}

/** Returns null for zero, which belongs to a name such as "00 flour". */
function parseAmount(numberText = '', unitText = ''): ShoppingAmount | null {
  const { unit = 'pcs', factor = 1 } =
    UNIT_WORDS.find(({ pattern }) =>
      new RegExp(`^(${pattern})$`, 'i').test(unitText),
    ) ?? {};
  const quantity = roundDecimal(
    multiplyDecimals(parseNumber(numberText), factor),
    QUANTITY_DECIMAL_PLACES,
  );
  return quantity > 0 ? { quantity, unit } : null;
}

/** Splits "2 kg potatoes", "1,5 l milk" or "eggs x6". The name is empty when `text` holds only an amount. */
export function parseShoppingEntry(
  text: string,
  catalogue: Catalogue,
): ShoppingEntry {
  const words = text.trim().replace(/\s+/g, ' ');
  const match = LEADING_AMOUNT.exec(words) ?? TRAILING_AMOUNT.exec(words);
  // A catalogue name can start with a number, as "5 spice" does.
  const amount =
    match && !catalogue.find(words) ? parseAmount(match[1], match[2]) : null;
  const name = match && amount ? words.replace(match[0], '') : words;
  return { name: capitalize(name), amount };
}

/** Splits "eggs, 2 l milk" at its commas when every part is a catalogue food. "Tomatoes, chopped" stays one entry. */
export function parseShoppingEntries(
  text: string,
  catalogue: Catalogue,
): ShoppingEntry[] {
  const entries = text
    .split(ENTRY_SEPARATOR)
    .filter(part => part.trim() !== '')
    .map(part => parseShoppingEntry(part, catalogue));
  const isFoodList =
    entries.length > 1 &&
    entries.every(({ name }) => catalogue.findSimilar(name));
  return isFoodList ? entries : [parseShoppingEntry(text, catalogue)];
}
