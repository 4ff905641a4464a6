import type {
  Allergen,
  Ingredient,
  IngredientList,
  ShelfLife,
} from '../../services/api';
import { capitalize } from '../../utils/foodName';
import type { MemoryDatabase } from './MemoryDatabase';
import type { Router } from './Router';

const FALLBACK_SHELF_LIFE: ShelfLife = {
  fridgeDays: 5,
  freezerDays: 90,
  cupboardDays: 30,
  openedDays: null,
  thawedDays: null,
};

const PRODUCE = { category: 'Vegetables', aisle: 'Fruit & veg' };
const DAIRY = { category: 'Dairy', aisle: 'Dairy & eggs' };
const DRY_GOODS = {
  category: 'Dry goods',
  aisle: 'Pasta, rice & grains',
  location: 'cupboard',
  isPerishable: false,
} as const;

function buildIngredient(
  canonicalName: string,
  icon: string,
  shelfLife: Partial<ShelfLife>,
  fields: Partial<Ingredient>,
): Ingredient {
  return {
    canonicalName,
    displayName: capitalize(canonicalName),
    icon,
    synonyms: [],
    parent: null,
    category: 'Other',
    aisle: 'Other',
    location: 'fridge',
    shelfLife: { ...FALLBACK_SHELF_LIFE, ...shelfLife },
    packQuantity: 500,
    packUnit: 'g',
    isStaple: false,
    isPerishable: true,
    pieceGrams: null,
    gramsPerMillilitre: null,
    ...fields,
  };
}

export const INGREDIENT_LIST: IngredientList = {
  aisles: [
    'Fruit & veg',
    'Bakery',
    'Meat & fish',
    'Dairy & eggs',
    'Pasta, rice & grains',
    'Tins & jars',
    'Other',
  ],
  fallbackShelfLife: FALLBACK_SHELF_LIFE,
  ingredients: [
    buildIngredient(
      'egg',
      '🥚',
      { fridgeDays: 21 },
      {
        ...DAIRY,
        packQuantity: 6,
        packUnit: 'pcs',
        pieceGrams: 58,
      },
    ),
    buildIngredient(
      'milk',
      '🥛',
      { fridgeDays: 7, openedDays: 7 },
      { ...DAIRY, packQuantity: 1, packUnit: 'l', gramsPerMillilitre: 1.03 },
    ),
    buildIngredient('cheese', '🧀', { fridgeDays: 30, openedDays: 14 }, DAIRY),
    buildIngredient(
      'cheddar',
      '🧀',
      { fridgeDays: 30, openedDays: 14 },
      { ...DAIRY, parent: 'cheese' },
    ),
    buildIngredient(
      'beef mince',
      '🥩',
      { fridgeDays: 2, thawedDays: 1 },
      { category: 'Meat', aisle: 'Meat & fish', synonyms: ['ground beef'] },
    ),
    buildIngredient('spinach', '🥬', {}, { ...PRODUCE, packQuantity: 200 }),
    buildIngredient('tomato', '🍅', {}, { ...PRODUCE, pieceGrams: 100 }),
    buildIngredient(
      'sweet potato',
      '🍠',
      { cupboardDays: 14 },
      { ...PRODUCE, location: 'cupboard' },
    ),
    buildIngredient(
      'banana',
      '🍌',
      { cupboardDays: 5 },
      {
        ...PRODUCE,
        category: 'Fruit',
        location: 'cupboard',
        packQuantity: 5,
        packUnit: 'pcs',
        pieceGrams: 120,
      },
    ),
    buildIngredient(
      'bread',
      '🍞',
      { cupboardDays: 4 },
      { category: 'Bakery', aisle: 'Bakery', location: 'cupboard' },
    ),
    buildIngredient('rice', '🍚', { cupboardDays: 180 }, DRY_GOODS),
    buildIngredient(
      'peanut butter',
      '🥜',
      { cupboardDays: 180 },
      { ...DRY_GOODS, aisle: 'Tins & jars' },
    ),
  ],
};

const FOODS_BY_ALLERGEN: Partial<Record<Allergen, string>> = {
  egg: 'egg',
  milk: 'milk',
  peanut: 'peanut butter',
};

export function registerIngredientRoutes(
  router: Router,
  database: MemoryDatabase,
) {
  router.on('get', '/ingredients', () => INGREDIENT_LIST);

  router.on('get', '/custom-flag-matches', ({ query }) => {
    const canonicalNames = INGREDIENT_LIST.ingredients
      .map(ingredient => ingredient.canonicalName)
      .filter(name => name.includes(query.flag.toLowerCase()));
    return { canonicalNames, recipeCount: canonicalNames.length };
  });

  router.on('get', '/household/food-conflicts', () => ({
    foods: database.household.allergens.flatMap(allergen => {
      const canonicalName = FOODS_BY_ALLERGEN[allergen];
      const conflicts = [{ kind: 'allergen' as const, value: allergen }];
      return canonicalName ? [{ canonicalName, conflicts }] : [];
    }),
  }));
}
