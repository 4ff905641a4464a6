import fc from 'fast-check';
import { addDays } from '../../utils/calendarDate';

/** Checks a property with a fixed seed, so that a failure repeats. */
export function assertProperty<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { seed: 2027, numRuns: 300 });
}

export const calendarDateArbitrary = fc
  .integer({ min: 0, max: 800 })
  .map(dayCount => addDays('2026-06-01', dayCount));

/** A non-negative number with up to 4 decimal places, as the server stores a quantity. */
export const amountArbitrary = fc
  .integer({ min: 0, max: 1_000_000_000 })
  .map(tenThousandths => tenThousandths / 10_000);
