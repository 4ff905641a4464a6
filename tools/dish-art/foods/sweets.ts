import { darkenColor, lightenColor } from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createBlockPath,
  createList,
  createSplinePath,
  sampleDisc,
  toCartesian,
} from '../graphics/geometry';
import { MATERIALS } from '../graphics/materials';
import type { Food, PieceOptions } from './food';

function drawCookie({ random, color }: PieceOptions): Drawing {
  const dough = applyMaterial(
    fillPath(
      createBlobPath(random, 60, 58, 0.04, 12),
      createRadialGradient([
        [0.6, color],
        [1, darkenColor(color, 0.16)],
      ]),
    ),
    {
      bevel: 5,
      roughness: 4,
      frequency: 0.06,
      bump: 3.6,
      gloss: 0.05,
      elevation: 4,
    },
  );
  const chunks = createList(8, index => {
    const [x, y] = toCartesian(16 * Math.sqrt(index + 0.3), index * 137.5);
    return applyTransform(
      fillPath(createBlockPath(random, 7.5, 6, 0.35), '#44200e'),
      { x, y, angle: index * 50 },
    );
  });
  return [
    dough,
    applyMaterial(chunks, { bevel: 1.6, elevation: 0.8, gloss: 0.6 }),
  ];
}

function drawBrownie({ random, color }: PieceOptions): Drawing {
  const outline = createBlockPath(random, 50, 48, 0.05, 0.08);
  const side = applyMaterial(
    applyTransform(fillPath(outline, darkenColor(color, 0.35)), {
      x: 5,
      y: 11,
    }),
    { ...MATERIALS.crumbly, tint: 'warm' },
  );
  const cracks = createList(5, () =>
    strokePath(
      createSplinePath(createList(3, () => sampleDisc(random, 46))),
      darkenColor(color, 0.5),
      1.3,
      0.7,
    ),
  );
  return [
    side,
    applyMaterial([fillPath(outline, color), cracks], {
      bevel: 2,
      roughness: 4,
      frequency: 0.05,
      bump: 2,
      gloss: 0.3,
      elevation: 0,
      stains: [[lightenColor(color, 0.2), 0.05, 0.5, 6]],
    }),
  ];
}

function drawTruffle({ random, color }: PieceOptions): Drawing {
  const pleats = createList(22, index =>
    applyTransform(fillEllipse(45, 0, 9, 6.5, 0, '#f6ead0'), {
      angle: (index * 360) / 22,
    }),
  );
  const strands = createList(110, () =>
    fillEllipse(
      ...sampleDisc(random, 38),
      5,
      1.7,
      random.getFloat(0, 180),
      lightenColor(color, random.getFloat(0, 0.22)),
    ),
  );
  return [
    applyMaterial([fillCircle(0, 0, 46, '#e0cca4'), pleats], {
      bevel: 1.5,
      tint: 'pale',
    }),
    applyMaterial([fillCircle(0, 0, 40, darkenColor(color, 0.3)), strands], {
      bevel: 9,
      frequency: 0.25,
      bump: 1.2,
    }),
  ];
}

export const SWEETS = {
  cookie: {
    drawPiece: drawCookie,
    color: '#e2b068',
    layout: 'cluster',
    depicts: ['wheat'],
  },
  brownie: {
    drawPiece: drawBrownie,
    color: '#60341c',
    layout: 'cluster',
    scale: 0.72,
  },
  truffle: { drawPiece: drawTruffle, color: '#4c2410', layout: 'cluster' },
} satisfies Record<string, Food>;
