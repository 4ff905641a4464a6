import { string } from 'yup';
import { parseDecimal, roundDecimal } from './decimal';
import { MAX_PRICE } from './money';
import { MAX_QUANTITY, QUANTITY_DECIMAL_PLACES } from './quantity';

/** Returns a typed quantity at the server's precision, or 0 when it is not a number. */
export function parseQuantity(text: string): number {
  return roundDecimal(parseDecimal(text) ?? 0, QUANTITY_DECIMAL_PLACES);
}

export const FOOD_NAME_RULE = string().trim().required('Enter a name.');

export const QUANTITY_RULE = string()
  .trim()
  .required('Enter a quantity.')
  .test('quantity', (text, { createError }) => {
    if (!text) {
      return true;
    }
    if (parseDecimal(text) === null) {
      return createError({ message: 'Enter a number, like 2 or 1.5.' });
    }
    if (parseQuantity(text) === 0) {
      return createError({ message: 'Enter more than 0.' });
    }
    return (
      parseQuantity(text) <= MAX_QUANTITY ||
      createError({ message: 'That’s too large. Enter up to a million.' })
    );
  });

export const PRICE_RULE = string()
  .trim()
  .test(
    'price',
    'Enter a price, like 2.49, or leave it empty.',
    text => !text || (parseDecimal(text) ?? Infinity) <= MAX_PRICE,
  );
