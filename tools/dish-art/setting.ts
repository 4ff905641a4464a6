import { computeColorDistance, computeLuma } from './graphics/color';
import { type Random, createRandom } from './graphics/random';
import type { Glaze } from './tableware/ceramics';
import { CLOTH_PATTERNS } from './tableware/cloth';
import { SURFACES } from './tableware/surfaces';

interface Surface {
  type: keyof typeof SURFACES;
  color: string;
}

/** The table around a dish. */
export interface Setting {
  surface: Surface;
  glaze: Glaze;
  cloth?: { pattern: keyof typeof CLOTH_PATTERNS; color: string };
  /** 1 puts the utensil or handle on the right, -1 on the left. */
  direction: number;
}

// Ordered so that consecutive entries differ in hue. The length is coprime to the 4 or 5 columns of a grid.
const SURFACE_CYCLE: Surface[] = [
  { type: 'plaster', color: '#7fa09a' },
  { type: 'wood', color: '#7d5233' },
  { type: 'plaster', color: '#e8b7a6' },
  { type: 'plaster', color: '#27505c' },
  { type: 'tiles', color: '#d69a5a' },
  { type: 'plaster', color: '#3f5546' },
  { type: 'wood', color: '#dcc6a2' },
  { type: 'tiles', color: '#4c76a8' },
  { type: 'plaster', color: '#b5543a' },
  { type: 'plaster', color: '#e9dfcd' },
  { type: 'tiles', color: '#5f8f7c' },
  { type: 'plaster', color: '#5a3a4c' },
  { type: 'plaster', color: '#d9b263' },
  { type: 'plaster', color: '#4d6a86' },
  { type: 'wood', color: '#c79a66' },
  { type: 'plaster', color: '#9fae8a' },
  { type: 'tiles', color: '#e2907a' },
  { type: 'plaster', color: '#33434a' },
  { type: 'tiles', color: '#e4dccb' },
  { type: 'wood', color: '#553826' },
  { type: 'plaster', color: '#a9c0cf' },
];

const PALE_GLAZES = [
  ['#f5efe2', '#27488c'],
  ['#f7f1e4', '#46704a'],
  ['#efe5d2', '#27505c'],
  ['#f5efe2', '#b8402a'],
  ['#d9e0d0', '#66806c'],
  ['#f5efe3', '#b48c58'],
  ['#cfdfe2', '#3c6c86'],
];
const DARK_GLAZES = [
  ['#237c88', '#f4e9d0'],
  ['#22344f', '#dfd6c0'],
  ['#2c5c68', '#e9dcc2'],
  ['#34302e', '#b9a06a'],
  ['#6f9aa4', '#2c4c56'],
  ['#3c5c94', '#efe5d2'],
  ['#3f6650', '#efe5d2'],
  ['#8fb0c4', '#27488c'],
];
const CLOTH_COLORS = [
  '#c4532c',
  '#d9a02e',
  '#2c5ca0',
  '#4f7a5a',
  '#b8402a',
  '#7a3a66',
  '#27406c',
  '#e9dfcb',
];

/** Picks a glaze that contrasts with both the food and the table. */
function pickGlaze(
  random: Random,
  foodColor: string,
  surfaceColor: string,
): Glaze {
  const foodLuma = computeLuma(foodColor);
  const candidates = [
    ...(foodLuma < 0.76 ? PALE_GLAZES : []),
    ...(foodLuma > 0.45 ? DARK_GLAZES : []),
  ].filter(([color]) => computeColorDistance(color, foodColor) > 85);
  const contrasting = candidates.filter(
    ([color]) => computeColorDistance(color, surfaceColor) > 70,
  );
  const [color, rimColor] = random.pickItem(
    contrasting.length > 0 ? contrasting : candidates,
  );
  return {
    color,
    rimColor,
    pattern: random.pickItem([
      'none',
      'band',
      'band',
      'dashes',
      'dots',
      'leaves',
    ]),
  };
}

/** Returns the setting of the dish at `index` in the file of `cuisine`; dishes of one cuisine get different surfaces. */
export function createSetting(
  random: Random,
  cuisine: string,
  index: number,
  foodColor: string,
): Setting {
  const firstIndex = Math.floor(
    createRandom(cuisine).getFloat(0, SURFACE_CYCLE.length),
  );
  const surface = SURFACE_CYCLE[(firstIndex + index) % SURFACE_CYCLE.length];
  const clothColor = random.pickItem(
    CLOTH_COLORS.filter(
      color => computeColorDistance(color, surface.color) > 90,
    ),
  );
  const pattern = random.pickItem(
    computeLuma(clothColor) > 0.8
      ? (['plain'] as const)
      : (['plain', 'stripe', 'stripe', 'gingham'] as const),
  );
  return {
    surface,
    glaze: pickGlaze(random, foodColor, surface.color),
    cloth:
      surface.type === 'tiles' ? undefined : { pattern, color: clothColor },
    direction: random.pickItem([1, -1]),
  };
}
