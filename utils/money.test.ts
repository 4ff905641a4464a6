import {
  formatApproximateMoney,
  formatMoney,
  formatPriceInput,
  getCurrencySymbol,
} from './money';

it.each([
  [1.005, 'GBP', '£1.01'],
  [1234.5, 'USD', '$1,234.50'],
  [3, 'AUD', '$3.00'],
  [1234.5, 'JPY', '¥1,235'],
])('formats %d %s as "%s"', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

it.each([
  [12.44, 'GBP', '~£12.40'],
  [12.45, 'EUR', '~€12.50'],
  [1234, 'JPY', '~¥1,230'],
])('rounds %d %s to 10 minor units: "%s"', (amount, currency, expected) => {
  expect(formatApproximateMoney(amount, currency)).toBe(expected);
});

it.each([
  ['GBP', '£'],
  ['CHF', 'CHF'],
])('gives %s the symbol %s', (currency, expected) => {
  expect(getCurrencySymbol(currency)).toBe(expected);
});

it('fills a price field with the digits of the currency', () => {
  expect([formatPriceInput(2.1, 'GBP'), formatPriceInput(210, 'JPY')]).toEqual([
    '2.10',
    '210',
  ]);
});
