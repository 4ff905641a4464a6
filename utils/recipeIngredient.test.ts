import fc from 'fast-check';
import { buildRecipeIngredient } from '../dev/memoryServer/recipeFixtures';
import { assertProperty } from '../dev/testing/properties';
import { formatIngredientAmount, getShortfall } from './recipeIngredient';

describe('formatIngredientAmount', () => {
  it.each([
    [2, 'clove', 1, '2 cloves'],
    [2, 'clove', 0.5, '1 clove'],
    [1, 'tsp', 0.5, '½ tsp'],
    [1, 'tbsp', 2.5, '2½ tbsp'],
    [1, 'tin', 1 / 3, '⅓ tin'],
    [1, 'pinch', 2, '2 pinches'],
    [1, 'leaf', 3, '3 leaves'],
    [1, 'slice', 0.98, '1 slice'],
    [0.25, 'tsp', 0.25, '⅛ tsp'],
  ])('shows %p %s at scale %p as %s', (amount, label, scale, expected) => {
    const ingredient = buildRecipeIngredient({ measure: { amount, label } });
    expect(formatIngredientAmount(ingredient, scale)).toBe(expected);
  });

  it.each([
    [150, 'g', 1, '150 g'],
    [100, 'g', 1 / 3, '33 g'],
    [600, 'ml', 2.5, '1.5 l'],
    [3, 'pcs', 0.5, '1½'],
  ] as const)(
    'shows %p %s at scale %p as %s',
    (amount, unit, scale, expected) => {
      const ingredient = buildRecipeIngredient({ amount, unit });
      expect(formatIngredientAmount(ingredient, scale)).toBe(expected);
    },
  );

  it('never rounds an amount to zero', () => {
    assertProperty(
      fc.property(
        fc.double({ min: 0.01, max: 2000, noNaN: true }),
        fc.constantFrom('pcs' as const, 'g' as const, 'ml' as const),
        fc.double({ min: 1 / 24, max: 24, noNaN: true }),
        (amount, unit, scale) => {
          const ingredient = buildRecipeIngredient({ amount, unit });
          expect(formatIngredientAmount(ingredient, scale)).toMatch(
            /[1-9⅛¼⅓½⅔¾]/,
          );
        },
      ),
    );
  });
});

describe('getShortfall', () => {
  it.each([
    ['missing', null, 300],
    ['have', 100, 200],
    ['have', 500, 0],
    ['have', null, 0],
    ['staple', null, 0],
  ] as const)(
    'of 150 g, doubled, with availability %s and stock %p is %p',
    (availability, availableAmount, expected) => {
      const ingredient = buildRecipeIngredient({
        amount: 150,
        availability,
        availableAmount,
      });
      expect(getShortfall(ingredient, 2)).toBe(expected);
    },
  );
});
