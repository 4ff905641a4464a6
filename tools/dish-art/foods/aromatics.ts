import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createArcPath,
  createBlobPath,
  createList,
  toCartesian,
} from '../graphics/geometry';
import { type Material, MATERIALS } from '../graphics/materials';
import type { Food, PieceOptions } from './food';

function drawGarlicBulb({ color }: PieceOptions): Drawing {
  const material: Partial<Material> = {
    bevel: 4.5,
    tint: 'pale',
    gloss: 0.2,
    elevation: 2,
    stains: [['#c094a4', [0.015, 0.2], 0.54, 3]],
  };
  const cloves = [-52, 52, -30, 30].map(bulge =>
    fillPath(
      `M-32 0C-42 ${bulge} 14 ${bulge} 30 ${bulge / 9}L52 0H-32Z`,
      color,
    ),
  );
  const front = fillPath(
    'M-36 0C-36-22 10-18 30-3L54-2V2L30 3C10 18-36 22-36 0Z',
    color,
  );
  return [...cloves, front].map(clove => applyMaterial(clove, material));
}

function drawWholeOnion({ color }: PieceOptions): Drawing {
  const bulb = fillPath(
    'M-40 0C-40-48 26-48 40-10L56-3V3L40 10C26 48-40 48-40 0Z',
    color,
  );
  const veins = [-40, -20, 0, 20, 40].map(bend =>
    strokePath(
      `M-39 0C-26 ${bend} 26 ${bend} 50 0`,
      darkenColor(color, 0.35),
      1,
      0.5,
    ),
  );
  return applyMaterial([bulb, veins], { bevel: 11, gloss: 0.6, elevation: 6 });
}

function drawOnionArc({ random, color }: PieceOptions): Drawing {
  const radius = random.getFloat(26, 38);
  const endDegrees = random.getFloat(130, 220);
  const arcs = [
    strokePath(createArcPath(radius, 0, endDegrees), color, 7),
    strokePath(
      createArcPath(radius - 2, 0, endDegrees),
      lightenColor(color, 0.75),
      3.2,
    ),
  ];
  return applyMaterial(applyTransform(arcs, { y: -radius * 0.5 }), {
    bevel: 1.2,
    elevation: 2.5,
  });
}

function drawChilliSlice({ random, color }: PieceOptions): Drawing {
  const seeds = createList(3, index =>
    fillEllipse(
      ...toCartesian(3.2, index * 120),
      2.4,
      1.6,
      index * 120,
      '#fbe3a0',
    ),
  );
  return applyMaterial(
    [
      fillCircle(0, 0, 8, lightenColor(color, 0.2), 0.55),
      strokePath(createBlobPath(random, 10, 8.5, 0.06), color, 3.8),
      seeds,
    ],
    { bevel: 1, gloss: 0.8, elevation: 2 },
  );
}

/** Draws a tapering vegetable with a green stem: a chilli or a carrot. */
function drawTaper({ random, color }: PieceOptions): Drawing {
  const bend = random.getFloat(2, 14);
  const body = fillPath(`M-40-9Q5-13 54 ${bend}Q5 11-40 9Q-47 0-40-9Z`, color);
  return applyMaterial(
    [strokePath('M-42 0q-12 0-17-8', '#4c8428', 4.5), body],
    { bevel: 3, gloss: 0.85, elevation: 3.5 },
  );
}

function drawSpringOnion({ random, color }: PieceOptions): Drawing {
  const outline = createBlobPath(random, 7.5, 5.5, 0.1, 6);
  const ringColor = mixColors(color, '#b6dc70', random.getFloat(0, 0.7));
  return applyMaterial(
    [fillPath(outline, '#e4f2bc', 0.6), strokePath(outline, ringColor, 3)],
    { ...MATERIALS.green, bevel: 0.9, elevation: 1.6 },
  );
}

function drawGarlicClove({ color }: PieceOptions): Drawing {
  return applyMaterial(
    fillPath('M-20 4C-16-16 10-16 24-8C16 0 10 16-10 14Q-20 12-20 4Z', color),
    { bevel: 3.5, tint: 'pale', stains: [['#d9a04c', 0.05, 0.5, 3]] },
  );
}

export const AROMATICS = {
  redOnion: { drawPiece: drawOnionArc, color: '#982a68' },
  onion: { drawPiece: drawOnionArc, color: '#e6c078' },
  chilli: { drawPiece: drawChilliSlice, color: '#dd2413', scale: 1.2 },
  greenChilli: { drawPiece: drawChilliSlice, color: '#3f8e24', scale: 1.2 },
  wholeChilli: { drawPiece: drawTaper, color: '#d01c0e' },
  wholeCarrot: { drawPiece: drawTaper, color: '#f07a1a', scale: 1.5 },
  springOnion: { drawPiece: drawSpringOnion, color: '#3d8524', scale: 1.2 },
  garlic: { drawPiece: drawGarlicClove, color: '#fbf0d2' },
  garlicBulb: { drawPiece: drawGarlicBulb, color: '#fbf4e4' },
  wholeOnion: { drawPiece: drawWholeOnion, color: '#d08c3c' },
} satisfies Record<string, Food>;
