import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyClip,
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createBlockPath,
  createEllipseArea,
  createList,
  createRectangleArea,
  sampleDisc,
} from '../graphics/geometry';
import { MATERIALS } from '../graphics/materials';
import {
  type Depiction,
  type Food,
  type PieceOptions,
  createBrowning,
  drawFillings,
} from './food';
import { drawCrumbed, drawPatty } from './meat';

const LOAF_SLICE_PATH =
  'M-88 26C-98-26-46-54 0-54S98-26 88 26Q84 46 56 46H-56Q-84 46-88 26Z';
const TIN_SLICE_PATH =
  'M-68 74Q-76 74-76 64L-72-28C-98-56-64-82 0-80C64-82 98-56 72-28L76 64Q76 74 68 74Z';

function drawCrumb({ random, color }: PieceOptions, outline: string): Drawing {
  const holes = createList(80, () => {
    const size = 1 + random.getFloat(0, 1) ** 4 * 5;
    return fillEllipse(
      ...sampleDisc(random, 84),
      size * 1.3,
      size * 0.8,
      random.getOffset(70),
      '#b07c38',
      0.5,
    );
  });
  return applyMaterial(
    [
      fillPath(outline, color),
      applyClip(holes, outline),
      strokePath(outline, '#a05a20', 8),
    ],
    {
      bevel: 2.5,
      roughness: 4,
      frequency: 0.16,
      bump: 1.2,
      gloss: 0,
      elevation: 6,
      stains: [['#d99a46', 0.018, 0.44, 2.8]],
    },
  );
}

function drawOpenSandwich(options: PieceOptions): Drawing {
  return [
    drawCrumb(options, LOAF_SLICE_PATH),
    drawFillings(options.fillings, createEllipseArea(80, 43)),
  ];
}

function drawSquareToast(options: PieceOptions): Drawing {
  return [
    drawCrumb(options, TIN_SLICE_PATH),
    drawFillings(options.fillings, createRectangleArea(64, 62)),
  ];
}

function drawFlatbread({ random, color, fillings }: PieceOptions): Drawing {
  return [
    applyMaterial(fillPath(createBlobPath(random, 100, 98, 0.025, 12), color), {
      ...MATERIALS.baked,
      bevel: 3,
      elevation: 4,
    }),
    drawFillings(fillings, createEllipseArea(80)),
  ];
}

function drawTriangle({ random, color }: PieceOptions): Drawing {
  return applyMaterial(
    fillPath(`M-34 24L${random.getOffset(8)} -36L34 24Q0 34-34 24Z`, color),
    { ...MATERIALS.baked, bevel: 1.8, bump: 2.4, roughness: 2, elevation: 3.5 },
  );
}

function drawCrouton({ random, color }: PieceOptions): Drawing {
  return applyMaterial(
    fillPath(createBlockPath(random, 18, 17, 0.2, 0.1), color),
    {
      ...MATERIALS.crumbly,
      tint: 'warm',
      bump: 2,
      stains: [['#b96a20', 0.07, 0.45, 3.5]],
    },
  );
}

export function drawGlazedDough(
  outline: string,
  color: string,
  details: Drawing = [],
  bevel = 12,
): Drawing {
  const fill = createRadialGradient(
    [
      [0, mixColors(color, '#b85c14', 0.4)],
      [0.7, color],
      [1, lightenColor(color, 0.4)],
    ],
    0.48,
    0.46,
    0.56,
  );
  return applyMaterial([fillPath(outline, fill), details], {
    bevel,
    bump: 1.4,
    frequency: 0.04,
    roughness: 2,
    gloss: 0.4,
    elevation: 5,
    stains: [[mixColors(color, '#9c480c', 0.5), 0.03, 0.54, 2.5]],
  });
}

function drawBun({ random, color }: PieceOptions): Drawing {
  return drawGlazedDough(createBlobPath(random, 60, 58, 0.04), color);
}

/** Draws a crimped half-moon: an empanada, a patty or a pierogi. */
function drawTurnover({ color }: PieceOptions): Drawing {
  const crimps = createList(15, index =>
    applyTransform(strokePath('M66 0H80', darkenColor(color, 0.3), 2, 0.6), {
      y: 34,
      angle: 187 + index * 11.9,
    }),
  );
  const rim = applyMaterial(
    [
      fillPath(
        'M-84 34A84 84 0 0 1 84 34Q0 44-84 34Z',
        lightenColor(color, 0.15),
      ),
      crimps,
    ],
    { gloss: 0.2, roughness: 3, elevation: 4 },
  );
  return [
    rim,
    drawGlazedDough('M-68 34A68 66 0 0 1 68 34Q0 48-68 34Z', color, [], 8),
  ];
}

function drawSamosa({ color }: PieceOptions): Drawing {
  return drawGlazedDough(
    'M-62 44Q-72 42-66 32L-6-58Q0-66 6-58L66 32Q72 42 62 44Q0 54-62 44Z',
    color,
    strokePath('M-2-56Q6 0 44 44', darkenColor(color, 0.3), 2, 0.6),
    7,
  );
}

function drawDumpling({ color }: PieceOptions): Drawing {
  const fill = createLinearGradient([
    [0, '#fdf3da'],
    [0.55, '#f7e2b4'],
    [0.8, color],
    [1, darkenColor(color, 0.25)],
  ]);
  const pleats = createList(7, index =>
    strokePath(
      `M${index * 15 - 45} ${-28 + (index - 3) ** 2 * 1.9}q9 8 ${(3 - index) * 2} 22`,
      '#c49a5a',
      2.2,
      0.7,
    ),
  );
  return applyMaterial(
    [fillPath('M-68 18C-56-46 56-46 68 18C40 42-40 42-68 18Z', fill), pleats],
    { ...MATERIALS.dairy, bevel: 6, roughness: 4, bump: 3, elevation: 6 },
  );
}

function drawFritter({ random, color }: PieceOptions): Drawing {
  const flecks = createList(26, () =>
    fillEllipse(
      ...sampleDisc(random, 48),
      random.getFloat(3, 8),
      2.2,
      random.getFloat(0, 180),
      '#5c9428',
    ),
  );
  return applyMaterial(
    [fillPath(createBlobPath(random, 60, 56, 0.1, 14), color), flecks],
    {
      ...MATERIALS.seared,
      roughness: 12,
      bevel: 4,
      gloss: 0.3,
      stains: createBrowning(color, 0.032),
    },
  );
}

const WHEAT: Depiction[] = ['wheat'];

export const BREADS = {
  bread: {
    drawPiece: options => drawCrumb(options, LOAF_SLICE_PATH),
    color: '#f7e3b4',
    layout: 'fan',
    depicts: WHEAT,
  },
  openSandwich: {
    drawPiece: drawOpenSandwich,
    color: '#f3d698',
    layout: 'row',
    depicts: WHEAT,
  },
  toast: {
    drawPiece: drawSquareToast,
    color: '#f0c87c',
    layout: 'upright',
    depicts: WHEAT,
  },
  flatbread: {
    drawPiece: drawFlatbread,
    color: '#f8e2b0',
    layout: 'cluster',
    depicts: WHEAT,
  },
  cornTortilla: {
    drawPiece: drawFlatbread,
    color: '#f6d684',
    layout: 'cluster',
  },
  pittaWedge: {
    drawPiece: drawTriangle,
    color: '#f5d898',
    scale: 1.25,
    depicts: WHEAT,
  },
  tortillaChip: { drawPiece: drawTriangle, color: '#f7c856', scale: 1.3 },
  crouton: {
    drawPiece: drawCrouton,
    color: '#f3cf82',
    scale: 1.15,
    depicts: WHEAT,
  },
  bun: {
    drawPiece: drawBun,
    color: '#e6a44a',
    layout: 'cluster',
    depicts: WHEAT,
  },
  doughBall: { drawPiece: drawBun, color: '#eebc62', layout: 'cluster' },
  turnover: {
    drawPiece: drawTurnover,
    color: '#ecb04e',
    layout: 'cluster',
    depicts: WHEAT,
  },
  samosa: {
    drawPiece: drawSamosa,
    color: '#eab252',
    layout: 'cluster',
    depicts: WHEAT,
  },
  dumpling: {
    drawPiece: drawDumpling,
    color: '#e2a244',
    layout: 'cluster',
    depicts: WHEAT,
  },
  fritter: { drawPiece: drawFritter, color: '#eebc54', layout: 'cluster' },
  patty: { drawPiece: drawPatty, color: '#e8b050', layout: 'cluster' },
  crumbedPatty: {
    drawPiece: ({ random, color }) =>
      drawCrumbed(createBlobPath(random, 58, 55, 0.04), color),
    color: '#e6a640',
    layout: 'cluster',
  },
} satisfies Record<string, Food>;
