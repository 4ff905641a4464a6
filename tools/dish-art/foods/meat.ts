import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyClip,
  applyTransform,
  createRadialGradient,
  fillEllipse,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createBlockPath,
  createList,
  sampleDisc,
} from '../graphics/geometry';
import { type Material, MATERIALS } from '../graphics/materials';
import {
  type Depiction,
  type Food,
  type PieceOptions,
  createBrowning,
  drawGrillMarks,
} from './food';

export function applySearing(
  outline: string,
  color: string,
  details: Drawing = [],
  overrides: Partial<Material> = {},
): Drawing {
  const fill = createRadialGradient([
    [0, lightenColor(color, 0.24)],
    [1, color],
  ]);
  return applyMaterial([fillPath(outline, fill), details], {
    ...MATERIALS.seared,
    stains: createBrowning(color),
    ...overrides,
  });
}

function drawSearedChunk({ random, color }: PieceOptions): Drawing {
  return applySearing(createBlockPath(random, 27, 22, 0.26, 0.36), color);
}

function drawSearedStrip({ random, color }: PieceOptions): Drawing {
  const outline = createBlockPath(random, 38, 17, 0.3, 0.16);
  const grain = createList(6, index =>
    strokePath(
      `M${index * 12 - 34} -20l8 40`,
      lightenColor(color, 0.4),
      1.4,
      0.45,
    ),
  );
  return applySearing(
    outline,
    color,
    [
      applyClip(grain, outline),
      strokePath(outline, darkenColor(color, 0.28), 3.5, 0.8),
    ],
    { bevel: 1.8, roughness: 9, frequency: 0.04, bump: 3, elevation: 3.5 },
  );
}

function drawMince({ random, color }: PieceOptions): Drawing {
  const crumbs = createList(3, () => {
    const [x, y] = sampleDisc(random, 13);
    return applyTransform(
      fillPath(
        createBlobPath(random, 11, 8, 0.3, 7),
        lightenColor(color, random.getFloat(0, 0.2)),
      ),
      { x, y, angle: x * 40 },
    );
  });
  return applyMaterial(crumbs, {
    ...MATERIALS.seared,
    bevel: 2.4,
    frequency: 0.13,
    bump: 2.2,
    elevation: 2.5,
    gloss: 0.5,
    stains: [[darkenColor(color, 0.45), 0.1, 0.52, 4]],
  });
}

function drawMeatball({ random, color }: PieceOptions): Drawing {
  return applySearing(createBlobPath(random, 34, 33, 0.05), color, [], {
    bevel: 9,
    roughness: 4,
    frequency: 0.11,
    bump: 2.2,
    gloss: 0.5,
  });
}

export function drawPatty({ random, color }: PieceOptions): Drawing {
  return applySearing(createBlobPath(random, 62, 58, 0.05, 12), color, [], {
    bevel: 6,
    frequency: 0.11,
    bump: 2.2,
    gloss: 0.4,
  });
}

function drawKofta({ random, color }: PieceOptions): Drawing {
  const outline = createBlockPath(random, 120, 25, 0.08, 0.3);
  const flecks = createList(26, () =>
    fillEllipse(
      random.getOffset(104),
      random.getOffset(17),
      3,
      1.5,
      random.getFloat(0, 180),
      '#4a7a24',
    ),
  );
  const stick = applyMaterial(
    strokePath('M-138 0H178', '#e6c48a', 6.5),
    MATERIALS.fine,
  );
  return [
    stick,
    applySearing(outline, color, [flecks, drawGrillMarks(outline, 36)], {
      bevel: 8,
      roughness: 9,
      frequency: 0.09,
      bump: 2.4,
    }),
  ];
}

function drawSteakSlice({ random, color }: PieceOptions): Drawing {
  const crustColor = '#54240e';
  const outline = createBlockPath(random, 74, 19, 0.1, 0.35);
  const fill = createRadialGradient(
    [
      [0, color],
      [0.6, lightenColor(color, 0.1)],
      [1, mixColors(color, crustColor, 0.5)],
    ],
    0.5,
    0.5,
    0.6,
  );
  return applyMaterial(
    [fillPath(outline, fill), strokePath(outline, crustColor, 6)],
    {
      ...MATERIALS.moist,
      roughness: 4,
      frequency: 0.14,
      bump: 0.8,
      gloss: 0.35,
      elevation: 3.5,
    },
  );
}

function drawChop({ color }: PieceOptions): Drawing {
  const outline =
    'M-84 6C-92-50-20-66 34-52C76-42 98-10 84 18C64 52 20 34-8 52C-44 68-80 48-84 6Z';
  const fat = strokePath(
    'M-82 0C-86-50-20-62 34-49C72-40 92-12 83 14',
    '#f3cc88',
    12,
  );
  return applySearing(outline, color, [drawGrillMarks(outline, 34), fat], {
    bevel: 5,
    bump: 2,
    roughness: 3,
    elevation: 6,
  });
}

function drawSteak({ random, color }: PieceOptions): Drawing {
  const outline = createBlobPath(random, 104, 62, 0.1, 8);
  return applySearing(outline, color, drawGrillMarks(outline, 34, 0.85), {
    bevel: 6,
    bump: 2.4,
    elevation: 7,
  });
}

export function drawCrumbed(outline: string, color: string): Drawing {
  return applyMaterial(fillPath(outline, color), {
    ...MATERIALS.crumbed,
    stains: [
      [mixColors(color, '#a04c0c', 0.6), 0.035, 0.48, 3],
      [lightenColor(color, 0.5), 0.25, 0.56, 5],
    ],
  });
}

export const MEAT: Depiction[] = ['meat'];

export const PORK: Depiction[] = ['meat', 'pork'];

export const MEATS = {
  chicken: {
    drawPiece: drawSearedChunk,
    color: '#eeab52',
    scale: 1.3,
    depicts: MEAT,
  },
  redMeat: {
    drawPiece: drawSearedChunk,
    color: '#8e4420',
    scale: 1.3,
    depicts: MEAT,
  },
  pork: {
    drawPiece: drawSearedChunk,
    color: '#d4823c',
    scale: 1.25,
    depicts: PORK,
  },
  chickenStrip: {
    drawPiece: drawSearedStrip,
    color: '#f0b866',
    scale: 1.1,
    depicts: MEAT,
  },
  beefStrip: {
    drawPiece: drawSearedStrip,
    color: '#8c4a2a',
    scale: 1.15,
    depicts: MEAT,
  },
  porkStrip: {
    drawPiece: drawSearedStrip,
    color: '#d07c3a',
    scale: 1.1,
    depicts: PORK,
  },
  mince: { drawPiece: drawMince, color: '#8c4420', depicts: MEAT },
  meatball: {
    drawPiece: drawMeatball,
    color: '#a05628',
    scale: 1.15,
    depicts: MEAT,
  },
  meatPatty: {
    drawPiece: drawPatty,
    color: '#8a4420',
    layout: 'cluster',
    depicts: MEAT,
  },
  kofta: {
    drawPiece: drawKofta,
    color: '#9c5226',
    layout: 'row',
    depicts: MEAT,
  },
  steakSlice: {
    drawPiece: drawSteakSlice,
    color: '#cc5c50',
    layout: 'fan',
    depicts: MEAT,
  },
  chop: { drawPiece: drawChop, color: '#d8924a', layout: 'row', depicts: MEAT },
  steak: {
    drawPiece: drawSteak,
    color: '#8a4220',
    layout: 'row',
    depicts: MEAT,
  },
  meatRoll: {
    drawPiece: ({ random, color }) =>
      applySearing(
        createBlockPath(random, 88, 32, 0.05, 0.24),
        color,
        strokePath('M-44-31v62M0-32v64M44-31v62', '#ecd4a4', 2.5),
        { bevel: 8, roughness: 3 },
      ),
    color: '#9a5028',
    layout: 'row',
    depicts: MEAT,
  },
} satisfies Record<string, Food>;
