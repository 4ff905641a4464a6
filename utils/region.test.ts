import {
  formatTimeZoneLabel,
  guessCurrency,
  listCurrencyOptions,
  listTimeZoneOptions,
} from './region';

describe('guessCurrency', () => {
  it.each([
    ['Europe/London', 'GBP'],
    ['Europe/Dublin', 'EUR'],
    ['America/Toronto', 'CAD'],
    ['Asia/Calcutta', 'INR'],
    ['UTC', 'USD'],
  ])('maps %s to %s', (timeZone, expected) => {
    expect(guessCurrency(timeZone)).toBe(expected);
  });
});

it('lists the current currency first, and once', () => {
  const codes = listCurrencyOptions('JPY').map(({ value }) => value);

  expect(codes.lastIndexOf('JPY')).toBe(0);
});

it('lists a time zone that the database knows only as an alias', () => {
  expect(listTimeZoneOptions(['Asia/Calcutta'])[0]?.label).toBe('Calcutta');
});

it('labels a time zone by its city', () => {
  expect(formatTimeZoneLabel('America/Argentina/Buenos_Aires')).toBe(
    'Buenos Aires',
  );
});
