import {
  type Drawing,
  applyTransform,
  cancelRotation,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyBlur, applyMaterial } from '../graphics/effects';
import { createBlobPath, createEllipseArea } from '../graphics/geometry';
import { type Material, MATERIALS } from '../graphics/materials';
import type { Random } from '../graphics/random';
import { drawShreds } from './cuts';
import {
  type Depiction,
  type Food,
  type PieceOptions,
  drawFillings,
} from './food';

function drawYolk(random: Random, radius: number): Drawing {
  const fill = createRadialGradient(
    [
      [0, '#ffcf3d'],
      [0.6, '#fcaa12'],
      [1, '#e57d05'],
    ],
    0.42,
    0.4,
    0.62,
  );
  const highlights = [
    fillEllipse(
      -radius * 0.36,
      -radius * 0.44,
      radius * 0.3,
      radius * 0.13,
      -38,
      '#ffffff',
      0.85,
    ),
    fillEllipse(
      radius * 0.4,
      radius * 0.52,
      radius * 0.34,
      radius * 0.08,
      -38,
      '#ffd45e',
      0.7,
    ),
  ];
  return cancelRotation([
    applyBlur(fillCircle(2, 3, radius + 3, '#d98a1c', 0.6), 3),
    fillPath(createBlobPath(random, radius, radius, 0.03), fill),
    applyBlur(highlights, 1),
  ]);
}

/** `color` is the lacy edge: browned for a fried egg, the sauce for a baked one. */
function drawFriedEgg({ random, color }: PieceOptions): Drawing {
  const outline = createBlobPath(random, 60, 54, 0.15, 11);
  const fill = createRadialGradient([
    [0.6, '#fffdf6'],
    [0.88, '#fdf2de'],
    [1, '#f7d2a2'],
  ]);
  return [
    applyMaterial(strokePath(outline, color, 8), {
      bevel: 1,
      roughness: 12,
      frequency: 0.08,
      elevation: 1.5,
    }),
    applyMaterial(fillPath(outline, fill), {
      ...MATERIALS.dairy,
      bevel: 2.5,
      bump: 3,
      elevation: 0,
    }),
    applyTransform(drawYolk(random, 24), {
      x: random.getOffset(7),
      y: random.getOffset(7),
    }),
  ];
}

function drawPoachedEgg({ random, color }: PieceOptions): Drawing {
  const white = applyMaterial(
    fillPath(createBlobPath(random, 52, 44, 0.08), color),
    { ...MATERIALS.dairy, bevel: 8, elevation: 5 },
  );
  return [
    white,
    applyMaterial(
      strokePath('M4 4Q26 16 30 44', '#fbaa14', 15),
      MATERIALS.liquid,
    ),
    drawYolk(random, 19),
  ];
}

function drawBoiledEgg({ color }: PieceOptions): Drawing {
  const whiteFill = createRadialGradient([
    [0.72, '#fffcf2'],
    [0.92, '#f9eed4'],
    [1, color],
  ]);
  const yolkFill = createRadialGradient([
    [0, '#f08408'],
    [0.62, '#f9a414'],
    [0.85, '#fdc03c'],
    [1, '#fbd878'],
  ]);
  return [
    applyMaterial(
      fillPath(
        'M-48 0C-48-26-24-37-4-37C26-37 52-20 52 0S26 37-4 37C-24 37-48 26-48 0Z',
        whiteFill,
      ),
      { bevel: 2, tint: 'pale', elevation: 5 },
    ),
    applyMaterial(fillEllipse(-5, 0, 25, 23, 0, yolkFill), {
      bevel: 0.5,
      bump: 3,
      frequency: 0.03,
      gloss: 0.8,
      shininess: 90,
      elevation: 0,
    }),
  ];
}

function drawCurd({ random, color }: PieceOptions): Drawing {
  return applyMaterial(
    fillPath(createBlobPath(random, 27, 18, 0.3, 9), color),
    {
      bevel: 4,
      roughness: 9,
      frequency: 0.06,
      bump: 3.4,
      gloss: 0.4,
      tint: 'pale',
      stains: [['#fff4cc', 0.06, 0.52, 4]],
    },
  );
}

function drawFoldedOmelette({ color, fillings }: PieceOptions): Drawing {
  const material: Partial<Material> = {
    bevel: 8,
    roughness: 6,
    frequency: 0.03,
    bump: 4,
    gloss: 0.35,
    tint: 'pale',
    elevation: 4,
    stains: [
      ['#fdeca8', 0.04, 0.5, 3],
      ['#dc9428', 0.028, 0.52, 3.5],
    ],
  };
  return [
    applyMaterial(
      fillPath('M-150 44C-146-104 146-104 150 44Q0 76-150 44Z', color),
      { ...material, bevel: 3 },
    ),
    applyTransform(drawFillings(fillings, createEllipseArea(112, 36)), {
      y: -22,
    }),
    applyMaterial(
      fillPath('M-150 44C-126-58 126-58 150 44Q0 84-150 44Z', color),
      material,
    ),
  ];
}

const EGG: Depiction[] = ['egg'];

export const EGGS = {
  friedEgg: {
    drawPiece: drawFriedEgg,
    color: '#d08c30',
    scale: 1.35,
    depicts: EGG,
  },
  bakedEgg: {
    drawPiece: drawFriedEgg,
    color: '#e8682c',
    layout: 'cluster',
    scale: 0.82,
    depicts: EGG,
  },
  poachedEgg: {
    drawPiece: drawPoachedEgg,
    color: '#fffcf2',
    scale: 1.35,
    depicts: EGG,
  },
  boiledEgg: {
    drawPiece: drawBoiledEgg,
    color: '#e6cc9c',
    scale: 1.05,
    depicts: EGG,
  },
  scrambledEgg: {
    drawPiece: drawCurd,
    color: '#fbd24c',
    scale: 1.15,
    depicts: EGG,
  },
  eggRibbons: {
    drawPiece: options => drawShreds(options, 7),
    color: '#fde488',
    depicts: EGG,
  },
  omelette: {
    drawPiece: drawFoldedOmelette,
    color: '#fad458',
    layout: 'row',
    depicts: EGG,
  },
  foldedPancake: {
    drawPiece: drawFoldedOmelette,
    color: '#f8c434',
    layout: 'row',
  },
} satisfies Record<string, Food>;
