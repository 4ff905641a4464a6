import fc from 'fast-check';
import { amountArbitrary, assertProperty } from '../dev/testing/properties';
import { addDecimals, formatDecimal, parseDecimal } from './decimal';

describe('parseDecimal', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['0,456', 0.456],
    [',5', 0.5],
    [' 2. ', 2],
    ['1 000', 1000],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '.', '-1', '1e3', '1.2.3', '1 5', 'two', '1,2.5'])(
    'refuses "%s"',
    text => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it('reads back a formatted amount with either separator', () => {
    assertProperty(
      fc.property(
        amountArbitrary,
        fc.constantFrom('.', ','),
        (amount, separator) => {
          const text = formatDecimal(amount).replace('.', separator);
          expect(parseDecimal(text)).toBe(amount);
        },
      ),
    );
  });
});

it('leaves no residue when amounts are added and then subtracted', () => {
  assertProperty(
    fc.property(fc.array(amountArbitrary), amounts => {
      const remainder = amounts.reduce(
        (sum, amount) => addDecimals(sum, -amount),
        addDecimals(...amounts),
      );
      expect(Math.abs(remainder)).toBe(0);
    }),
  );
});
