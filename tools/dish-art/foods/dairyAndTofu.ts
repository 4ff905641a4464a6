import { mixColors } from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  createRadialGradient,
  fillCircle,
  fillPath,
} from '../graphics/drawing';
import { applyBlur, applyMaterial } from '../graphics/effects';
import { createBlobPath, createBlockPath } from '../graphics/geometry';
import { type Material, type Stain, MATERIALS } from '../graphics/materials';
import {
  type Depiction,
  type Food,
  type PieceOptions,
  drawGrillMarks,
} from './food';

function drawMeltedCheese({ random, color }: PieceOptions): Drawing {
  const fill = createRadialGradient([
    [0.55, color],
    [0.85, mixColors(color, '#fbd88c', 0.4)],
    [1, '#f6bd72'],
  ]);
  return applyMaterial(fillPath(createBlobPath(random, 42, 35, 0.2), fill), {
    ...MATERIALS.dairy,
    bevel: 2,
    roughness: 12,
    elevation: 0.6,
    stains: [
      ['#f2bc58', 0.04, 0.52, 4],
      ['#b8641c', 0.05, 0.63, 6],
    ],
  });
}

function drawCube(
  { random, color }: PieceOptions,
  stains: Stain[] = [],
): Drawing {
  return applyMaterial(
    fillPath(createBlockPath(random, 20, 19, 0.16, 0.14), color),
    { ...MATERIALS.crumbly, roughness: 2.5, bump: 1, stains },
  );
}

function drawGrilledSlab({ random, color }: PieceOptions): Drawing {
  const outline = createBlockPath(random, 62, 28, 0.08, 0.16);
  return applyMaterial(
    [fillPath(outline, color), drawGrillMarks(outline, 26, 0.6)],
    {
      bevel: 3,
      bump: 1.2,
      elevation: 4.5,
      tint: 'pale',
      stains: [['#d8902c', 0.035, 0.48, 3.4]],
    },
  );
}

function drawSmoothDisc({ random, color }: PieceOptions): Drawing {
  return applyMaterial(fillPath(createBlobPath(random, 40, 36, 0.06), color), {
    ...MATERIALS.dairy,
    roughness: 3,
    bump: 2,
    elevation: 4,
  });
}

function drawButter({ random, color }: PieceOptions): Drawing {
  return [
    applyBlur(fillPath(createBlobPath(random, 38, 34), '#ffcb48', 0.85), 3),
    applyMaterial(fillPath(createBlockPath(random, 24, 22, 0.08), color), {
      bevel: 2.5,
      gloss: 0.7,
      bump: 2,
      frequency: 0.04,
    }),
  ];
}

function drawScoop({ random, color }: PieceOptions): Drawing {
  const material: Partial<Material> = {
    roughness: 6,
    frequency: 0.09,
    bump: 1.6,
    gloss: 0.2,
    tint: 'pale',
  };
  return [
    applyMaterial(
      fillPath(createBlobPath(random, 56, 54, 0.1, 16), color),
      material,
    ),
    applyMaterial(fillCircle(0, 0, 46, color), {
      ...material,
      bevel: 12,
      roughness: 2,
    }),
  ];
}

const GOLDEN_CRUST: Stain[] = [
  ['#e09c38', 0.035, 0.42, 3.6],
  ['#b0601c', 0.05, 0.58, 4],
];

const MILK: Depiction[] = ['milk'];

export const DAIRY_AND_TOFU = {
  cheeseSlice: {
    drawPiece: ({ random, color }) =>
      applyMaterial(
        applyTransform(
          fillPath(createBlockPath(random, 40, 40, 0.04, 0.14), color),
          { angle: 45 },
        ),
        MATERIALS.dairy,
      ),
    color: '#fcbc2c',
    layout: 'upright',
    scale: 1.16,
    depicts: MILK,
  },
  meltedCheese: {
    drawPiece: drawMeltedCheese,
    color: '#fffbec',
    scale: 1.1,
    depicts: MILK,
  },
  feta: { drawPiece: drawCube, color: '#fffaec', depicts: MILK },
  paneer: {
    drawPiece: options => drawCube(options, GOLDEN_CRUST),
    color: '#fdf2d4',
    scale: 1.25,
    depicts: MILK,
  },
  mozzarella: { drawPiece: drawSmoothDisc, color: '#fffdf4', depicts: MILK },
  butter: { drawPiece: drawButter, color: '#ffe999', depicts: MILK },
  iceCream: {
    drawPiece: drawScoop,
    color: '#fdf2d0',
    scale: 1.2,
    depicts: MILK,
  },
  tofu: {
    drawPiece: options => drawCube(options, GOLDEN_CRUST),
    color: '#f8dc9c',
    scale: 1.25,
    depicts: ['soy'],
  },
  softTofu: {
    drawPiece: drawCube,
    color: '#fdf6e0',
    scale: 1.15,
    depicts: ['soy'],
  },
  tofuSlab: {
    drawPiece: drawGrilledSlab,
    color: '#f3cc80',
    layout: 'row',
    depicts: ['soy'],
  },
} satisfies Record<string, Food>;
