import { divideDecimals, multiplyDecimals, roundDecimal } from './decimal';

/** The server's upper limit for a price. */
export const MAX_PRICE = 1_000_000_000;

/** Locales in which a currency is the local one and has its plain symbol. */
const LOCALE_BY_CURRENCY: Record<string, string> = {
  AUD: 'en-AU',
  CAD: 'en-CA',
  NZD: 'en-NZ',
  SGD: 'en-SG',
  ZAR: 'en-ZA',
};

const formatters = new Map<string, Intl.NumberFormat>();

/** Only `format` and `resolvedOptions` are used: Hermes on iOS has no `formatToParts`. */
function getFormatter(currency: string): Intl.NumberFormat {
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat(LOCALE_BY_CURRENCY[currency] ?? 'en-US', {
      style: 'currency',
      currency,
    });
  formatters.set(currency, formatter);
  return formatter;
}

/** Returns 2 for GBP, 0 for JPY and 3 for KWD. */
function getMinorUnitDigits(currency: string): number {
  return getFormatter(currency).resolvedOptions().maximumFractionDigits ?? 2;
}

export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/[\d.,\s]/g, '');
}

export function roundMoney(amount: number, currency: string): number {
  return roundDecimal(amount, getMinorUnitDigits(currency));
}

export function formatMoney(amount: number, currency: string): string {
  return getFormatter(currency).format(roundMoney(amount, currency));
}

/** Rounds to 10 minor units: "~£12.40", "~¥1,230". */
export function formatApproximateMoney(
  amount: number,
  currency: string,
): string {
  const step = divideDecimals(10, 10 ** getMinorUnitDigits(currency));
  const stepCount = roundDecimal(divideDecimals(amount, step), 0);
  return `~${formatMoney(multiplyDecimals(stepCount, step), currency)}`;
}

/** Formats a price for a text field: "2.10", with no symbol. */
export function formatPriceInput(amount: number, currency: string): string {
  return roundMoney(amount, currency).toFixed(getMinorUnitDigits(currency));
}
