import Big from 'big.js';

/** Adds exactly, so that 0.1 + 0.2 is 0.3. */
export function addDecimals(...values: number[]): number {
  return values.reduce((sum, value) => sum.plus(value), Big(0)).toNumber();
}

export function multiplyDecimals(left: number, right: number): number {
  return Big(left).times(right).toNumber();
}

export function divideDecimals(dividend: number, divisor: number): number {
  return Big(dividend).div(divisor).toNumber();
}

/** Rounds half away from zero. */
export function roundDecimal(value: number, decimalPlaces: number): number {
  return Big(value).round(decimalPlaces).toNumber();
}

/** Formats with a decimal point, no grouping, no exponent and no trailing zeros. */
export function formatDecimal(value: number, maxDecimalPlaces = 4): string {
  return Big(value).round(maxDecimalPlaces).toFixed();
}

/**
 * Parses a non-negative number as people type it: "1.5", "1,5", ",5", "1 000",
 * "1,234.50" or "1.234,50". A lone comma is the decimal separator, because it is
 * the only one on many keypads. Returns null for anything else.
 */
export function parseDecimal(text: string): number | null {
  const digits = text
    .trim()
    .replace(/(\d)\s(?=\d{3}(\D|$))/g, '$1')
    .replace(/^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*(?!\1)(?=[.,]\d*$)/, group =>
      group.replace(/[.,]/g, ''),
    )
    .replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : null;
}
