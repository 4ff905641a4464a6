import type { Allergen, Diet } from '../services/api';

export interface DietaryOption {
  label: string;
  emoji: string;
  description?: string;
}

export const ALLERGEN_OPTIONS: Record<Allergen, DietaryOption> = {
  milk: { label: 'Milk', emoji: '🥛' },
  egg: { label: 'Egg', emoji: '🥚' },
  fish: { label: 'Fish', emoji: '🐟' },
  shellfish: { label: 'Shellfish', emoji: '🦐' },
  tree_nut: { label: 'Tree nuts', emoji: '🌰' },
  peanut: { label: 'Peanut', emoji: '🥜' },
  wheat: { label: 'Wheat', emoji: '🌾' },
  soy: { label: 'Soy', emoji: '🫛' },
  sesame: { label: 'Sesame', emoji: '🥯' },
};

export const DIET_OPTIONS: Record<Diet, DietaryOption> = {
  vegetarian: {
    label: 'Vegetarian',
    emoji: '🥕',
    description: 'No meat or fish',
  },
  vegan: { label: 'Vegan', emoji: '🌱', description: 'No animal products' },
  halal: {
    label: 'Halal',
    emoji: '🌙',
    description: 'No pork, alcohol or gelatin; meat must be certified',
  },
  low_carb: {
    label: 'Low-carb',
    emoji: '🥑',
    description: 'Up to 20 g of net carbs a serving',
  },
};
