import type { Recipe, RecipeIngredient, RecipeStep } from '../../services/api';
import { normalizeName } from '../../utils/foodName';

export function buildRecipeIngredient(
  fields: Partial<RecipeIngredient> = {},
): RecipeIngredient {
  const { name = 'Rice' } = fields;
  return {
    name,
    canonicalName: normalizeName(name),
    amount: 150,
    unit: 'g',
    measure: null,
    note: '',
    availability: 'missing',
    availableAmount: null,
    stockFoodNames: [],
    ...fields,
  };
}

function buildSteps(
  ...steps: [text: string, ingredientIndexes: number[], timerSeconds?: number][]
): RecipeStep[] {
  return steps.map(([text, ingredientIndexes, timerSeconds = null], index) => ({
    n: index + 1,
    text,
    timerSeconds,
    ingredientIndexes,
  }));
}

/** By default egg fried rice. The routes compute the fields that depend on the household. */
export function buildRecipe(fields: Partial<Recipe> = {}): Recipe {
  const {
    id = 'egg-fried-rice',
    ingredients = [
      buildRecipeIngredient(),
      buildRecipeIngredient({
        name: 'Eggs',
        amount: 4,
        unit: 'pcs',
        note: 'beaten',
      }),
      buildRecipeIngredient({
        name: 'Salt',
        amount: 2.5,
        unit: 'ml',
        measure: { amount: 0.5, label: 'tsp' },
        availability: 'staple',
      }),
    ],
  } = fields;
  return {
    id,
    title: 'Egg fried rice',
    description: 'Golden rice tossed with soft egg.',
    imageUrl: `/recipes/${id}/image`,
    cuisine: 'chinese',
    course: 'main',
    readyMinutes: 25,
    servings: 2,
    tags: ['mild', 'vegetarian', 'halal'],
    diets: ['vegetarian', 'halal'],
    allergens: ['egg'],
    ingredientCount: ingredients.length,
    coverage: 1,
    missingCount: 0,
    conflicts: [],
    expiringFoods: [],
    isFavourite: false,
    ingredients,
    steps: buildSteps(
      ['Boil the rice for 10 minutes, then drain it.', [0], 600],
      ['Scramble the eggs in a hot pan.', [1]],
      ['Stir in the rice and season with the salt.', [0, 2]],
    ),
    ...fields,
  };
}

export const RECIPES: Recipe[] = [
  buildRecipe(),
  buildRecipe({
    id: 'chicken-satay',
    title: 'Chicken satay',
    description: 'Charred skewers with a peanut sauce.',
    cuisine: 'thai',
    readyMinutes: 35,
    servings: 4,
    tags: ['spicy', 'halal'],
    diets: ['halal'],
    allergens: ['peanut'],
    ingredients: [
      buildRecipeIngredient({ name: 'Chicken thighs', amount: 600 }),
      buildRecipeIngredient({ name: 'Peanut butter', amount: 80 }),
    ],
    steps: buildSteps(
      ['Grill the chicken for 12 minutes, until cooked through.', [0], 720],
      ['Loosen the peanut butter with hot water and serve.', [1]],
    ),
  }),
  buildRecipe({
    id: 'spinach-rice',
    title: 'Spinach rice',
    description: 'Soft rice folded with wilted spinach.',
    cuisine: 'greek',
    readyMinutes: 15,
    tags: ['quick', 'vegan', 'vegetarian', 'halal'],
    diets: ['vegan', 'vegetarian', 'halal'],
    allergens: [],
    ingredients: [
      buildRecipeIngredient({ name: 'Spinach', amount: 200 }),
      buildRecipeIngredient(),
    ],
    steps: buildSteps(
      ['Boil the rice for 10 minutes, then drain it.', [1], 600],
      ['Fold in the spinach until it wilts.', [0]],
    ),
  }),
];
