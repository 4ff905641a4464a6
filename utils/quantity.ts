import pluralize from 'pluralize';
import type { Unit } from '../services/api';
import { divideDecimals, formatDecimal, multiplyDecimals } from './decimal';
import { isLeftoversName } from './leftovers';

export const UNITS: Unit[] = ['pcs', 'g', 'kg', 'ml', 'l'];

/** The server's precision and upper limit for a quantity. */
export const QUANTITY_DECIMAL_PLACES = 4;
export const MAX_QUANTITY = 1_000_000;

const UNIT_SIZES: Record<Unit, { baseUnit: Unit; factor: number }> = {
  pcs: { baseUnit: 'pcs', factor: 1 },
  g: { baseUnit: 'g', factor: 1 },
  kg: { baseUnit: 'g', factor: 1000 },
  ml: { baseUnit: 'ml', factor: 1 },
  l: { baseUnit: 'ml', factor: 1000 },
};

const LARGER_UNITS: Partial<Record<Unit, Unit>> = { g: 'kg', ml: 'l' };

/** Returns pcs, g or ml: the smallest unit of the family. */
export function getBaseUnit(unit: Unit): Unit {
  return UNIT_SIZES[unit].baseUnit;
}

export function convertToBaseUnit(amount: number, unit: Unit): number {
  return multiplyDecimals(amount, UNIT_SIZES[unit].factor);
}

/** Converts exactly. Returns null when the units are of different families. */
export function convertQuantity(
  amount: number,
  fromUnit: Unit,
  toUnit: Unit,
): number | null {
  if (getBaseUnit(fromUnit) !== getBaseUnit(toUnit)) {
    return null;
  }
  const baseAmount = convertToBaseUnit(amount, fromUnit);
  return divideDecimals(baseAmount, UNIT_SIZES[toUnit].factor);
}

/** Formats in the unit that reads best: "456 g" for 0.456 kg, "1.5 l" for 1500 ml, "1 pc". */
export function formatQuantity(amount: number, unit: Unit): string {
  const baseUnit = getBaseUnit(unit);
  const baseAmount = convertToBaseUnit(amount, unit);
  const largerUnit = LARGER_UNITS[baseUnit];
  if (largerUnit && baseAmount >= 1000) {
    return `${formatDecimal(divideDecimals(baseAmount, 1000), 2)} ${largerUnit}`;
  }
  const text = formatDecimal(baseAmount, baseAmount < 10 ? 2 : 1);
  return `${text} ${baseUnit === 'pcs' && text === '1' ? 'pc' : baseUnit}`;
}

/** Adds "about" to a quantity that comes from the catalogue's usual pack. Leftovers count in portions. */
export function describeQuantity(food: {
  name: string;
  quantity: number;
  unit: Unit;
  isQuantityEstimated: boolean;
}): string {
  const text =
    food.unit === 'pcs' && isLeftoversName(food.name)
      ? pluralize('portion', food.quantity, true)
      : formatQuantity(food.quantity, food.unit);
  return food.isQuantityEstimated ? `about ${text}` : text;
}
