import {
  computeLuma,
  darkenColor,
  lightenColor,
  mixColors,
} from '../graphics/color';
import {
  type Drawing,
  applyClip,
  applyTransform,
  cancelRotation,
  createLinearGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokeCircle,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createBlockPath,
  createList,
  toCartesian,
} from '../graphics/geometry';
import { type Stain, MATERIALS } from '../graphics/materials';
import type { Food, PieceOptions } from './food';

// Generic knife cuts and round shapes, recoloured for each vegetable, fruit or pulse.

export function drawSphere(
  { color }: PieceOptions,
  aspectRatio = 0.95,
): Drawing {
  const fill = createRadialGradient(
    [
      [0, mixColors(color, '#ffdca0', 0.3)],
      [0.55, color],
      [1, darkenColor(color, 0.36)],
    ],
    0.38,
    0.35,
    0.68,
  );
  const outline = `M-20 0a20 ${20 * aspectRatio} 0 1 0 40 0a20 ${20 * aspectRatio} 0 1 0-40 0Z`;
  const shadow = fillCircle(
    3,
    5,
    25,
    createRadialGradient([
      [0.55, '#3a1203', 0.55],
      [1, '#3a1203', 0],
    ]),
  );
  const highlight = fillEllipse(
    -6 * aspectRatio,
    -8 * aspectRatio,
    5.5,
    2.6,
    -38,
    '#ffffff',
    0.7,
  );
  return [
    cancelRotation(shadow),
    applyClip(cancelRotation([fillCircle(0, 0, 20, fill), highlight]), outline),
  ];
}

function drawBean({ random, color }: PieceOptions): Drawing {
  return applyMaterial(
    strokePath(
      'M-8 1.5Q0-3.5 8 1.5',
      lightenColor(color, random.getFloat(0, 0.12)),
      15,
    ),
    { bevel: 3, bump: 0, gloss: 0.6, elevation: 2 },
  );
}

export function drawDice({ random, color }: PieceOptions): Drawing {
  return applyMaterial(
    fillPath(
      createBlockPath(random, 10, 9, 0.3),
      lightenColor(color, random.getFloat(0, 0.16)),
    ),
    { ...MATERIALS.moist, bevel: 1.6, roughness: 0, elevation: 2 },
  );
}

export function drawChunk({ random, color }: PieceOptions): Drawing {
  const outline = createBlockPath(random, 25, 19, 0.34, 0.3);
  return applyMaterial(
    fillPath(outline, lightenColor(color, random.getFloat(0, 0.12))),
    {
      bevel: 3.6,
      bump: 1.8,
      roughness: 2,
      gloss: 0.7,
      shininess: 80,
      elevation: 4,
      stains: [[darkenColor(color, 0.2), 0.05, 0.54, 3]],
    },
  );
}

/** Draws three julienne strips. */
export function drawShreds(
  { random, color }: PieceOptions,
  width = 5.5,
): Drawing {
  return createList(3, () => {
    const path = `M${-32 + random.getOffset(8)} ${random.getOffset(15)}Q0 ${random.getOffset(16)} ${32 + random.getOffset(8)} ${random.getOffset(15)}`;
    return applyMaterial(
      strokePath(path, lightenColor(color, random.getFloat(0, 0.22)), width),
      {
        bevel: width * 0.22,
        elevation: 1.8,
        tint: computeLuma(color) > 0.75 ? 'pale' : 'warm',
      },
    );
  });
}

function drawCurvedStrip({ random, color }: PieceOptions): Drawing {
  const path = `M-36 6Q${random.getOffset(14)} ${-random.getFloat(4, 22)} 36 6`;
  const flesh = applyTransform(strokePath(path, lightenColor(color, 0.24), 5), {
    y: 3,
  });
  return applyMaterial([strokePath(path, color, 16), flesh], {
    bevel: 2.2,
    gloss: 0.8,
    elevation: 2.6,
  });
}

function drawPod({ random, color }: PieceOptions, width: number): Drawing {
  const bend = random.getOffset(12);
  const pod = [
    strokePath(
      `M-44 0Q0 ${bend} 44 0`,
      mixColors(color, '#9ccc48', random.getFloat(0, 0.4)),
      width,
    ),
    strokePath(`M-46 0Q0 ${bend} 52 0`, darkenColor(color, 0.2), 1.4, 0.7),
  ];
  return applyMaterial(pod, {
    ...MATERIALS.green,
    bevel: 2.6,
    gloss: 0.65,
    stains: [[darkenColor(color, 0.4), 0.05, 0.6, 4]],
  });
}

/** Draws a round slice with a skin of `skinColor` and a core. */
export function drawRound(
  { random, color }: PieceOptions,
  skinColor: string,
  coreColor: string,
  stains: Stain[] = [],
): Drawing {
  const outline = createBlobPath(random, 28, 26, 0.04);
  const fill = createRadialGradient([
    [0, coreColor],
    [0.42, coreColor],
    [0.6, color],
    [1, mixColors(color, skinColor, 0.2)],
  ]);
  const seeds = createList(9, index =>
    fillEllipse(
      ...toCartesian(11, index * 40),
      3.8,
      1.4,
      index * 40,
      lightenColor(coreColor, 0.6),
      0.85,
    ),
  );
  return applyMaterial(
    [fillPath(outline, fill), seeds, strokePath(outline, skinColor, 3.6)],
    {
      ...MATERIALS.moist,
      bevel: 1.5,
      bump: 0.7,
      roughness: 0,
      gloss: 0.5,
      elevation: 3.5,
      tint: 'pale',
      stains,
    },
  );
}

function drawLeekSlice({ color }: PieceOptions): Drawing {
  const rings = createList(4, index =>
    strokeCircle(
      index * 0.6,
      0,
      25 - index * 6,
      mixColors('#6ca434', '#d8d468', index / 3),
      2.6,
    ),
  );
  return applyMaterial([fillCircle(0, 0, 26, color), rings], {
    ...MATERIALS.green,
    bevel: 1.5,
  });
}

/** Draws a crescent with a skin of `skinColor` along its outer edge. */
export function drawWedge(
  { color }: PieceOptions,
  skinColor: string,
  stains: Stain[] = [],
): Drawing {
  const fill = createLinearGradient([
    [0, mixColors(color, skinColor, 0.4)],
    [0.45, color],
    [1, lightenColor(color, 0.2)],
  ]);
  return applyMaterial(
    [
      fillPath('M-48 12C-36-32 36-32 48 12C26 19-26 19-48 12Z', fill),
      strokePath('M-47 11C-36-32 36-32 47 11', skinColor, 3.6),
    ],
    { bevel: 2.2, gloss: 0.4, elevation: 3.5, stains },
  );
}

export const CUTS = {
  pea: { drawPiece: drawSphere, color: '#62ac2c', scale: 0.42 },
  sweetcorn: {
    drawPiece: options => drawSphere(options, 0.8),
    color: '#f9c424',
    scale: 0.44,
  },
  chickpea: { drawPiece: drawSphere, color: '#e9b45a', scale: 0.6 },
  caper: { drawPiece: drawSphere, color: '#66742a', scale: 0.36 },
  blackOlive: {
    drawPiece: options => drawSphere(options, 0.72),
    color: '#4a2133',
  },
  greenOlive: {
    drawPiece: options => drawSphere(options, 0.72),
    color: '#8a9a2c',
  },
  whiteBean: { drawPiece: drawBean, color: '#f6e4bc', scale: 1.1 },
  kidneyBean: { drawPiece: drawBean, color: '#7c1c18', scale: 1.1 },
  blackBean: { drawPiece: drawBean, color: '#2e1c20', scale: 0.85 },
  broadBean: { drawPiece: drawBean, color: '#8cc04c', scale: 1.15 },
  dice: { drawPiece: drawDice, color: '#f6ead0' },
  tomatoDice: { drawPiece: drawDice, color: '#e23c20', scale: 1.15 },
  carrotDice: { drawPiece: drawDice, color: '#f47d1c' },
  greenDice: { drawPiece: drawDice, color: '#8cbf48' },
  onionDice: { drawPiece: drawDice, color: '#f8ecd8', scale: 0.7 },
  chunk: { drawPiece: drawChunk, color: '#f3e2b4' },
  potatoChunk: { drawPiece: drawChunk, color: '#f8dc8c', scale: 1.15 },
  squashChunk: { drawPiece: drawChunk, color: '#f7922a', scale: 1.15 },
  tomatoChunk: { drawPiece: drawChunk, color: '#e0381c', scale: 0.95 },
  pepperChunk: { drawPiece: drawChunk, color: '#dc2a14', scale: 0.85 },
  beetroot: { drawPiece: drawChunk, color: '#8c1440', scale: 0.9 },
  shreds: { drawPiece: drawShreds, color: '#dfe8ac' },
  carrotShreds: { drawPiece: drawShreds, color: '#f47d1c' },
  redCabbage: { drawPiece: drawShreds, color: '#8a2a72' },
  beanSprouts: { drawPiece: drawShreds, color: '#fbf4d8' },
  ginger: {
    drawPiece: options => drawShreds(options, 3.6),
    color: '#f5d878',
    scale: 0.75,
  },
  strip: { drawPiece: drawCurvedStrip, color: '#e8b45c' },
  redPepper: { drawPiece: drawCurvedStrip, color: '#dc2812' },
  greenPepper: { drawPiece: drawCurvedStrip, color: '#44942a' },
  yellowPepper: { drawPiece: drawCurvedStrip, color: '#f9bc18' },
  celery: { drawPiece: drawCurvedStrip, color: '#9cc858', scale: 0.7 },
  greenBean: { drawPiece: options => drawPod(options, 12), color: '#468e28' },
  cucumber: {
    drawPiece: options => drawRound(options, '#2c6a22', '#cfe39a'),
    color: '#e6f0bc',
    scale: 1.1,
  },
  courgette: {
    drawPiece: options =>
      drawRound(options, '#2f6a1e', '#ecd888', [['#c8862c', 0.045, 0.5, 3.5]]),
    color: '#efe6a0',
    scale: 1.15,
  },
  aubergineSlice: {
    drawPiece: options =>
      drawRound(options, '#3e1838', '#c98c3c', [['#9a541c', 0.045, 0.48, 3.5]]),
    color: '#e8bc6c',
    scale: 1.6,
  },
  carrot: {
    drawPiece: options => drawRound(options, '#e86c14', '#f99a38'),
    color: '#f47d1c',
    scale: 0.75,
  },
  leek: {
    drawPiece: drawLeekSlice,
    color: '#eef2c4',
    scale: 0.72,
  },
  pickle: {
    drawPiece: options => drawRound(options, '#4c641c', '#b4b050'),
    color: '#c4c468',
    scale: 0.75,
  },
  potatoSlice: {
    drawPiece: options =>
      drawRound(options, '#d0903a', '#f8dc8c', [['#cf8424', 0.04, 0.5, 3.5]]),
    color: '#f8dc8c',
    scale: 1.4,
  },
  potatoWedge: {
    drawPiece: options =>
      drawWedge(options, '#a8601c', [['#c87820', 0.04, 0.47, 3.5]]),
    color: '#f7d272',
    scale: 1.25,
  },
  squashWedge: {
    drawPiece: options =>
      drawWedge(options, '#a4441a', [['#b85410', 0.04, 0.52, 3.5]]),
    color: '#f8962c',
    scale: 1.25,
  },
  avocado: {
    drawPiece: options => drawWedge(options, '#4f8a24'),
    color: '#cfdc70',
  },
} satisfies Record<string, Food>;
