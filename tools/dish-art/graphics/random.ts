import { createHash } from 'node:crypto';

export interface Random {
  getFloat(minimum: number, maximum: number): number;
  /** Returns a value between `-limit` and `limit`. */
  getOffset(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a deterministic generator: equal `seed` strings give equal sequences. */
export function createRandom(seed: string): Random {
  // Park-Miller: the product stays below 2 ** 53, so the arithmetic is exact.
  const modulus = 2 ** 31 - 1;
  let state =
    (createHash('sha256').update(seed).digest().readUInt32BE() %
      (modulus - 1)) +
    1;
  function getUnit(): number {
    state = (state * 48271) % modulus;
    return state / modulus;
  }
  return {
    getFloat: (minimum, maximum) => minimum + getUnit() * (maximum - minimum),
    getOffset: limit => (getUnit() * 2 - 1) * limit,
    pickItem: items => items[Math.floor(getUnit() * items.length)],
  };
}
