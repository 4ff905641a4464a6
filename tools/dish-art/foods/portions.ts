import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyClip,
  applyTransform,
  createLinearGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  fillRectangle,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createBlockPath,
  createEllipseArea,
  createList,
  createSplinePath,
  formatPoint,
  toCartesian,
} from '../graphics/geometry';
import { type Material, MATERIALS } from '../graphics/materials';
import {
  type Food,
  type PieceOptions,
  createBrowning,
  drawFillings,
} from './food';
import { VEGETABLES } from './vegetables';

// Shaped or sliced portions that are served whole.

/** Draws a square cut from a layered bake, seen obliquely: one band per filling under a browned top. */
function drawLayeredPortion({
  random,
  color,
  fillings,
}: PieceOptions): Drawing {
  const outline =
    'M-118-8Q-126-14-114-20L-6-74Q2-78 12-74L116-24Q126-18 116-10L10 50Q0 56-10 50Z';
  const bandHeight = 62 / fillings.length;
  const bands = fillings.map((filling, index) => {
    const band = createList(4, step =>
      applyTransform(fillPath(outline, filling.color), {
        y: (bandHeight * step) / 4,
      }),
    );
    const material = {
      bevel: 1.5,
      roughness: 7,
      frequency: 0.07,
      bump: 1.8,
      elevation: index === 0 ? 5 : 1,
      stains: [[darkenColor(filling.color, 0.3), 0.14, 0.54, 5]],
    } satisfies Partial<Material>;
    return applyTransform(applyMaterial(band, material), {
      x: random.getOffset(2),
      y: bandHeight * (fillings.length - index - 0.6),
    });
  });
  const top = applyMaterial(fillPath(outline, color), {
    bevel: 4,
    roughness: 9,
    frequency: 0.045,
    bump: 4,
    gloss: 0.4,
    elevation: 1.5,
    stains: createBrowning(color, 0.03),
  });
  return applyTransform([bands, top], { y: -20 });
}

function drawLoafSlice(
  { random, color }: PieceOptions,
  topColor: string,
): Drawing {
  const outline =
    'M-66 50Q-72 50-72 42L-76-22C-70-62 70-62 76-22L72 42Q72 50 66 50Z';
  const flecks = createList(60, () =>
    fillEllipse(
      random.getOffset(62),
      random.getOffset(40),
      random.getFloat(1, 3.4),
      1.2,
      random.getFloat(0, 180),
      darkenColor(color, 0.4),
      0.7,
    ),
  );
  const crust = [
    strokePath(outline, darkenColor(color, 0.4), 6),
    strokePath('M-76-20C-70-62 70-62 76-20', topColor, 12),
  ];
  return applyMaterial([fillPath(outline, color), flecks, crust], {
    ...MATERIALS.crumbly,
    tint: 'warm',
    gloss: 0.25,
    roughness: 3,
    bump: 1.2,
    elevation: 6,
    stains: [[lightenColor(color, 0.25), 0.05, 0.5, 3]],
  });
}

function drawRolledOmeletteSlice({ random, color }: PieceOptions): Drawing {
  const outline = createBlockPath(random, 62, 38, 0.03, 0.42);
  const spiral = createSplinePath(
    createList(27, index => toCartesian(4 + index * 2, index * 40)),
  );
  const layers = applyTransform(strokePath(spiral, '#d8922c', 2.6, 0.75), {
    aspectRatio: 0.6,
  });
  return applyMaterial(
    [fillPath(outline, color), layers, strokePath(outline, '#e4a434', 3)],
    {
      bevel: 3,
      roughness: 3,
      bump: 1.2,
      gloss: 0.3,
      tint: 'pale',
      elevation: 6,
    },
  );
}

function drawHasselbackPotato({ random, color }: PieceOptions): Drawing {
  const outline = createBlobPath(random, 66, 44, 0.04);
  const cuts = createList(11, index => [
    strokePath(`M${index * 11 - 58} -46q9 46 0 92`, '#8a4410', 3),
    strokePath(`M${index * 11 - 55} -46q9 46 0 92`, '#fdeab0', 2.4),
  ]);
  return applyMaterial([fillPath(outline, color), applyClip(cuts, outline)], {
    bevel: 9,
    roughness: 2,
    elevation: 5,
    stains: [['#b8661c', 0.03, 0.5, 3, 0.6]],
  });
}

function drawCauliflowerSteak({ random, color }: PieceOptions): Drawing {
  const branches = createList(7, index =>
    strokePath(
      `M0 62Q0 10 ${formatPoint(toCartesian(62, 180 + index * 30))}`,
      '#f6e0ac',
      15,
    ),
  );
  const florets = createList(7, index => {
    const [x, y] = toCartesian(58, 180 + index * 30);
    return applyTransform(
      VEGETABLES.cauliflower.drawPiece({ random, color, fillings: [] }),
      { x, y, angle: 180 + index * 30, scale: 0.9 },
    );
  });
  return [
    florets,
    applyMaterial(branches, {
      bevel: 2.5,
      elevation: 2,
      stains: createBrowning('#e8b45c'),
    }),
  ];
}

function drawAvocadoHalf({ color, fillings }: PieceOptions): Drawing {
  const outline =
    'M-88 0C-88-72-10-68 24-44C52-30 92-34 92 0S52 30 24 44C-10 68-88 72-88 0Z';
  const flesh = fillPath(
    outline,
    createRadialGradient([
      [0.55, '#e6e88e'],
      [1, color],
    ]),
  );
  return [
    applyMaterial([flesh, strokePath(outline, '#26401a', 6)], {
      ...MATERIALS.green,
      elevation: 7,
    }),
    applyTransform(drawFillings(fillings, createEllipseArea(52, 42)), {
      x: -20,
    }),
  ];
}

function drawCylinder({ color }: PieceOptions): Drawing {
  return applyMaterial(strokePath('M-30 0H30', color, 25), {
    bevel: 5,
    gloss: 0.8,
    elevation: 3.5,
    stains: [
      [darkenColor(mixColors(color, '#d63a16', 0.5), 0.05), 0.04, 0.48, 3.5],
    ],
  });
}

function drawWholeLeek({ color }: PieceOptions): Drawing {
  const fill = createLinearGradient(
    [
      [0, '#f8f4d4'],
      [0.5, '#dce49c'],
      [1, color],
    ],
    [0, 0, 1, 0],
  );
  const veins = [-11, -4, 4, 11].map(y =>
    strokePath(`M-114 ${y}H114`, darkenColor(color, 0.1), 1, 0.35),
  );
  return applyMaterial([fillRectangle(-120, -19, 240, 38, 10, fill), veins], {
    ...MATERIALS.green,
    bevel: 6,
    elevation: 4,
  });
}

function drawStarAnise({ color }: PieceOptions): Drawing {
  const pods = createList(8, index =>
    applyTransform(
      [
        fillEllipse(13, 0, 13, 5, 0, color),
        fillEllipse(13, 0, 5, 2, 0, '#d89c58'),
      ],
      { angle: index * 45 },
    ),
  );
  return applyMaterial(pods, { bevel: 1.4 });
}

export const PORTIONS = {
  layeredPortion: {
    drawPiece: drawLayeredPortion,
    color: '#f8dc8c',
    layout: 'upright',
  },
  loafSlice: {
    drawPiece: options => drawLoafSlice(options, '#8a4416'),
    color: '#e0b068',
    layout: 'fan',
    depicts: ['wheat'],
  },
  meatloaf: {
    drawPiece: options => drawLoafSlice(options, '#b82810'),
    color: '#a06a44',
    layout: 'fan',
    depicts: ['meat'],
  },
  rolledOmelette: {
    drawPiece: drawRolledOmeletteSlice,
    color: '#fcdc64',
    layout: 'upright',
    depicts: ['egg'],
  },
  hasselback: {
    drawPiece: drawHasselbackPotato,
    color: '#eebc58',
    layout: 'cluster',
  },
  cauliflowerSteak: {
    drawPiece: drawCauliflowerSteak,
    color: '#e0b064',
    layout: 'upright',
  },
  avocadoHalf: { drawPiece: drawAvocadoHalf, color: '#8cb83c', layout: 'row' },
  riceCake: { drawPiece: drawCylinder, color: '#f8a050' },
  springOnionStalk: {
    drawPiece: options =>
      applyTransform(drawWholeLeek(options), { aspectRatio: 0.3 }),
    color: '#3d8524',
  },
  wholeLeek: { drawPiece: drawWholeLeek, color: '#78a838', layout: 'row' },
  starAnise: { drawPiece: drawStarAnise, color: '#6c3418' },
} satisfies Record<string, Food>;
