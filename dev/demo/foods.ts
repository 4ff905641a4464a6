import type { Location, Unit } from '../../services/api';

export type Purchase = [
  name: string,
  quantity: number,
  unit: Unit,
  price: number,
];

export const DEMO_PANTRY: Record<Location, [...Purchase, daysLeft: number][]> =
  {
    fridge: [
      ['Greek yoghurt', 150, 'g', 0.85, -1],
      ['Baby spinach', 200, 'g', 1.5, 0],
      ['Chicken thighs', 600, 'g', 4.2, 1],
      ['Feta', 200, 'g', 2.1, 2],
      ['Cherry tomatoes', 330, 'g', 1.2, 3],
      ['Mushrooms', 250, 'g', 1.1, 4],
      ['Spring onions', 100, 'g', 0.65, 5],
      ['Semi-skimmed milk', 2.27, 'l', 1.65, 6],
      ['Red peppers', 3, 'pcs', 1.8, 7],
      ['Carrots', 1, 'kg', 0.7, 14],
      ['Lemons', 3, 'pcs', 0.9, 16],
      ['Free-range eggs', 6, 'pcs', 1.95, 21],
      ['Cheddar', 350, 'g', 3.25, 28],
      ['Butter', 250, 'g', 2, 45],
    ],
    freezer: [
      ['Beef mince', 500, 'g', 3.5, 70],
      ['Blueberries', 400, 'g', 2.75, 87],
      ['Garden peas', 900, 'g', 1.55, 141],
      ['Sweetcorn', 750, 'g', 1.4, 160],
    ],
    cupboard: [
      ['Potatoes', 2, 'kg', 1.35, 18],
      ['Onions', 6, 'pcs', 1.1, 25],
      ['Garlic', 120, 'g', 0.9, 40],
      ['Basmati rice', 1, 'kg', 2.1, 180],
      ['Spaghetti', 500, 'g', 0.85, 180],
      ['Plain flour', 1.5, 'kg', 0.8, 180],
      ['Soy sauce', 150, 'ml', 1.2, 300],
      ['Ground cumin', 40, 'g', 1.1, 330],
      ['Paprika', 45, 'g', 1.1, 330],
      ['Tinned tomatoes', 800, 'g', 1, 340],
      ['Chickpeas', 480, 'g', 1.1, 340],
    ],
  };

/** Used just in time in earlier weeks. */
export const RESCUED_FOODS: Purchase[] = [
  ['Salmon fillets', 240, 'g', 4.95],
  ['Broccoli', 350, 'g', 0.82],
  ['Chicken breast', 450, 'g', 3.9],
  ['Strawberries', 400, 'g', 2.5],
  ['Double cream', 300, 'ml', 1.45],
  ['Sausages', 6, 'pcs', 3.1],
  ['Mozzarella', 125, 'g', 1.25],
];

export const DISCARDED_FOODS: Purchase[] = [
  ['Lettuce', 1, 'pcs', 0.9],
  ['Bread', 400, 'g', 1.45],
  ['Coriander', 30, 'g', 0.6],
  ['Bananas', 3, 'pcs', 0.55],
  ['Ham', 120, 'g', 2.3],
];
