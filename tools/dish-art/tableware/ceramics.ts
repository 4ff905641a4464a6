import { darkenColor, mixColors } from '../graphics/color';
import {
  type Bounds,
  type Drawing,
  applyClip,
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokeCircle,
  strokePath,
} from '../graphics/drawing';
import { applyBlur, applyMaterial } from '../graphics/effects';
import {
  type Area,
  createArcPath,
  createAreaPath,
  createBlobPath,
  createBlockPath,
  createEllipseArea,
  createList,
  sampleDisc,
  scaleArea,
  toCartesian,
} from '../graphics/geometry';
import { MATERIALS } from '../graphics/materials';
import type { Random } from '../graphics/random';

const RIM_PATTERNS = {
  none: (): Drawing => [],
  band: (radius: number, color: string) => [
    strokeCircle(0, 0, radius * 0.945, color, 6, 0.9),
    strokeCircle(0, 0, radius * 0.912, color, 1.6, 0.9),
  ],
  dashes: (radius: number, color: string) =>
    createList(72, index =>
      applyTransform(
        strokePath(`M${radius * 0.895} 0H${radius * 0.955}`, color, 3.6, 0.85),
        { angle: index * 5 },
      ),
    ),
  dots: (radius: number, color: string) =>
    createList(60, index =>
      fillCircle(
        ...toCartesian(radius * 0.925, index * 6),
        index % 2 ? 2.5 : 5.5,
        color,
        0.9,
      ),
    ),
  leaves: (radius: number, color: string) =>
    createList(36, index =>
      applyTransform(
        [
          fillEllipse(radius * 0.94, 0, 11, 4, 58, color, 0.9),
          fillEllipse(radius * 0.895, 0, 11, 4, -58, color, 0.9),
          fillCircle(radius * 0.915, 20, 2.2, color),
        ],
        { angle: index * 10 },
      ),
    ),
};

export interface Glaze {
  color: string;
  rimColor: string;
  pattern: keyof typeof RIM_PATTERNS;
}

export interface Vessel {
  body: Drawing;
  /** Handles along the x axis, which the composition turns towards a free corner. */
  handles?: Drawing;
  foodArea: Area;
  /** Painted over the base layers, so that they appear below the rim. */
  wallShadow: Drawing;
}

export const DIAGONAL: Bounds = [0.15, 0.1, 0.85, 0.9];

/** Draws the shadow of a round vessel that stands `height` units above the table. */
export function drawCastShadow(radius: number, height: number): Drawing {
  return [height, height * 0.25].map(offset => {
    const outerRadius = radius + offset * 1.5;
    const fade = createRadialGradient([
      [1 - (offset * 3) / outerRadius, '#1e0c04', 0.42],
      [1 - (offset * 0.8) / outerRadius, '#1e0c04', 0.07],
      [1, '#1e0c04', 0],
    ]);
    return fillCircle(offset * 0.8, offset, outerRadius, fade);
  });
}

export function drawWallShadow(
  random: Random,
  foodArea: Area,
  depth: number,
): Drawing {
  const wall = strokePath(
    createAreaPath(random, scaleArea(foodArea, 1 + 24 / foodArea.halfHeight)),
    '#2a0c02',
    52,
    0.38,
  );
  const shadow = applyBlur(
    applyTransform(wall, { x: depth * 0.6, y: depth * 0.8 }),
    depth * 0.55,
  );
  return applyClip(shadow, createAreaPath(random, scaleArea(foodArea, 1.012)));
}

function drawCeramicBody(
  random: Random,
  { color, rimColor, pattern }: Glaze,
  radius: number,
  wallContrast: number,
): Drawing {
  const outline = createBlobPath(random, radius, radius, 0.005, 14);
  const wall = createLinearGradient(
    [
      [0, darkenColor(color, wallContrast)],
      [0.55, color],
      [1, mixColors(color, '#fffaf0', 0.16)],
    ],
    DIAGONAL,
  );
  const speckles = createList(radius, () =>
    fillCircle(
      ...sampleDisc(random, radius - 4),
      random.getFloat(0.4, 1.1),
      darkenColor(color, 0.55),
      random.getFloat(0.1, 0.5),
    ),
  );
  const highlights = [1, 0.55].map(ratio => [
    strokePath(
      createArcPath(radius - 3, 195, 262),
      '#ffffff',
      3.5 * ratio,
      0.4,
    ),
    strokePath(
      createArcPath(radius * 0.93, 22, 66),
      '#ffffff',
      radius * 0.028 * ratio,
      0.22,
    ),
  ]);
  return [
    fillPath(outline, mixColors(color, '#ffffff', 0.14)),
    fillCircle(0, 0, radius - Math.min(9, radius * 0.08), wall),
    speckles,
    RIM_PATTERNS[pattern](radius, rimColor),
    strokePath(outline, rimColor, 2.6, 0.8),
    highlights,
  ];
}

export function drawPlate(random: Random, glaze: Glaze): Vessel {
  const radius = 288;
  const { color } = glaze;
  const wellEdge = createLinearGradient(
    [
      [0, darkenColor(color, 0.2)],
      [0.55, color],
      [1, mixColors(color, '#ffffff', 0.4)],
    ],
    DIAGONAL,
  );
  const well = [
    fillCircle(0, 0, radius * 0.85, wellEdge),
    fillCircle(
      0,
      0,
      radius * 0.85,
      createRadialGradient([
        [0.94, color],
        [1, color, 0],
      ]),
    ),
  ];
  return {
    body: [
      drawCastShadow(radius, 14),
      drawCeramicBody(random, glaze, radius, 0.035),
      well,
    ],
    foodArea: createEllipseArea(radius * 0.84),
    wallShadow: [],
  };
}

export function drawBowl(random: Random, glaze: Glaze, radius = 280): Vessel {
  const foodArea = createEllipseArea(radius * 0.86);
  return {
    body: [
      drawCastShadow(radius, Math.max(8, radius * 0.085)),
      drawCeramicBody(random, glaze, radius, 0.24),
    ],
    foodArea,
    wallShadow: drawWallShadow(random, foodArea, Math.max(4, radius * 0.05)),
  };
}

export function drawLeafLinedPlate(random: Random, glaze: Glaze): Vessel {
  const plate = drawPlate(random, glaze);
  const outline = createBlockPath(random, 228, 196, 0.03, 0.2);
  const ribs = createList(80, index =>
    strokePath(
      `M${index * 6.4 - 262} -210l22 420`,
      index % 3 ? '#1f5a1c' : '#a4d060',
      1.2,
      random.getFloat(0.15, 0.5),
    ),
  );
  const blade = fillPath(
    outline,
    createLinearGradient(
      [
        [0, '#5c9e32'],
        [1, '#2c6c24'],
      ],
      DIAGONAL,
    ),
  );
  const leaf = applyMaterial(applyClip([blade, ribs], outline), {
    ...MATERIALS.leaf,
    bevel: 1,
    roughness: 0,
    frequency: 0.012,
    bump: 8,
    gloss: 0.25,
  });
  return {
    ...plate,
    body: [plate.body, applyTransform(leaf, { angle: -24 })],
    foodArea: scaleArea(plate.foodArea, 0.95),
  };
}
