import {
  addCustomFlags,
  describeFlagMatches,
  validateCustomFlags,
} from './customFlags';

describe('addCustomFlags', () => {
  it('splits a typed list and normalises case and spaces', () => {
    expect(addCustomFlags([], ' Kiwi,  pine   NUTS; ')).toEqual([
      'kiwi',
      'pine nuts',
    ]);
  });

  it('does not add a flag twice', () => {
    expect(addCustomFlags(['Kiwi'], 'KIWI')).toEqual(['kiwi']);
  });
});

describe('validateCustomFlags', () => {
  const createFlags = (count: number) =>
    Array.from({ length: count }, (_, index) => `food ${index}`);

  it('accepts flags at both limits', () => {
    expect(
      validateCustomFlags([...createFlags(19), 'a'.repeat(40)]),
    ).toBeUndefined();
  });

  it('names the length limit', () => {
    expect(validateCustomFlags(['a'.repeat(41)])).toContain('40 characters');
  });

  it('names the count limit', () => {
    expect(validateCustomFlags(createFlags(21))).toContain('20 foods');
  });
});

describe('describeFlagMatches', () => {
  it('lists the three closest foods and counts the rest', () => {
    const canonicalNames = [
      'beef stew',
      'celeriac',
      'celery salt',
      'stock',
      'vegetable soup',
    ];

    expect(
      describeFlagMatches('celery', { canonicalNames, recipeCount: 1 }),
    ).toBe('Matches celery salt, stock, celeriac and 2 more. In 1 recipe.');
  });

  it('says when a flag matches nothing', () => {
    expect(
      describeFlagMatches('xyz', { canonicalNames: [], recipeCount: 0 }),
    ).toBe('Matches no food we know. Check the spelling.');
  });
});
