import {
  computeLuma,
  darkenColor,
  lightenColor,
  mixColors,
} from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  createLinearGradient,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createList,
  createSplinePath,
  formatPoint,
  toCartesian,
} from '../graphics/geometry';
import { MATERIALS } from '../graphics/materials';
import type { Food, PieceOptions } from './food';

function varyGreen({ random, color }: PieceOptions): string {
  return mixColors(
    color,
    random.pickItem(['#8cc63c', '#1d5c1c']),
    random.getFloat(0, 0.35),
  );
}

/** Draws an ovate leaf: basil, spinach or mint. */
function drawLeaf(options: PieceOptions): Drawing {
  const [width, bend] = [
    options.random.getFloat(21, 28),
    options.random.getOffset(7),
  ];
  const color = varyGreen(options);
  const upperEdge = `M-30 0C-26 ${-width} 12 ${-width} 34 ${bend}`;
  const veinColor = lightenColor(color, 0.42);
  const veins = createList(4, index => {
    const length = width * (0.56 - index * 0.09);
    return strokePath(
      `M${index * 11 - 9} ${-length}q-4 ${length * 0.6} -13 ${length}q9 ${length * 0.4} 13 ${length}`,
      veinColor,
      0.7,
      0.55,
    );
  });
  const blade = [
    fillPath(`${upperEdge}C12 ${width} -26 ${width} -30 0Z`, color),
    fillPath(`${upperEdge}Q0 -2 -30 0Z`, darkenColor(color, 0.3), 0.3),
  ];
  return applyMaterial(
    [
      blade,
      veins,
      strokePath(`M-36 1Q0 -2 30 ${bend * 0.8}`, veinColor, 1.3, 0.85),
    ],
    MATERIALS.leaf,
  );
}

function drawSprig(options: PieceOptions): Drawing {
  return [
    [0, 1],
    [170, 0.95],
    [85, 0.74],
    [262, 0.7],
    [40, 0.42],
    [215, 0.4],
  ].map(([angle, scale]) => {
    const [x, y] = toCartesian(30 * scale, angle);
    return applyTransform(drawLeaf(options), { x, y, scale, angle });
  });
}

/** Draws a three-lobed serrated leaf: coriander or flat-leaf parsley. */
function drawLobedLeaf(options: PieceOptions): Drawing {
  const { random } = options;
  const color = varyGreen(options);
  const lobes = [-80, 80, 0].map(degrees => {
    const edge = createList(9, index =>
      toCartesian(
        (index % 2 ? 16.5 : 19.5) -
          Math.abs(index - 4) * 0.9 +
          random.getOffset(1.2),
        (index - 4) * 7.5,
      ),
    );
    const lobe = [
      fillPath(createSplinePath([[0, 0], ...edge], true), color),
      strokePath('M0 0H14', lightenColor(color, 0.4), 0.7, 0.7),
    ];
    return applyTransform(lobe, {
      angle: degrees + random.getOffset(8),
      scale: degrees ? 0.9 : 1.1,
    });
  });
  return applyMaterial(
    [strokePath('M0 0q-8 0-14 4', lightenColor(color, 0.25), 1.5), lobes],
    { ...MATERIALS.leaf, bevel: 1, bump: 2, roughness: 0, elevation: 2.2 },
  );
}

/** Draws a stem with needles of `length` and `width`: dill, rosemary or thyme. */
function drawNeedleSprig(
  { random, color }: PieceOptions,
  length: number,
  width: number,
): Drawing {
  const needles = createList(20, index => {
    const tip = toCartesian(
      length * (1 - index / 45),
      (index % 2 ? 38 : -38) + random.getOffset(14),
    );
    return strokePath(
      `M${index * 3.6 - 36} 0l${formatPoint(tip)}`,
      lightenColor(color, random.getFloat(0, 0.2)),
      width,
    );
  });
  return applyMaterial([strokePath('M-46 1Q0-1 38 0', color, 2), needles], {
    ...MATERIALS.fine,
    tint: 'green',
  });
}

function drawRuffledLeaf(
  { random, color }: PieceOptions,
  roughness: number,
): Drawing {
  const fill = createLinearGradient(
    [
      [0, lightenColor(color, computeLuma(color) * 0.8)],
      [1, mixColors(color, '#2c7420', random.getFloat(0, 0.55))],
    ],
    [0, 0.5, 1, 0.5],
  );
  const veins = strokePath(
    'M-46 0H38M-26 0l26-22M-26 0l26 22M0 0l24-18M0 0l24 18',
    lightenColor(color, 0.7),
    2,
    0.8,
  );
  const midrib = fillPath('M-50-5L36 0L-50 5Z', lightenColor(color, 0.75));
  return applyMaterial(
    [fillPath(createBlobPath(random, 52, 36, 0.11, 24), fill), veins, midrib],
    {
      ...MATERIALS.leaf,
      roughness,
      bevel: 1.8,
      frequency: 0.04,
      bump: 2.4,
      elevation: 4.5,
    },
  );
}

function drawPakChoi(options: PieceOptions): Drawing {
  const blades = [
    [44, -16, -20],
    [48, 16, 20],
    [58, 0, 0],
  ].map(([x, y, angle]) =>
    applyTransform(drawLeaf(options), { x, y, angle, scale: 1.25 }),
  );
  const fill = createLinearGradient(
    [
      [0, '#f4f6d4'],
      [0.6, '#cfe49c'],
      [1, '#78b246'],
    ],
    [0, 0, 1, 0],
  );
  const stalks = [
    fillPath(
      'M-78 0C-78-34-30-26 44-18L10-7L52 0L10 7L44 18C-30 26-78 34-78 0Z',
      fill,
    ),
    strokePath('M-66-4Q-40-14 10-7M-66 4Q-40 14 10 7', '#9cbe64', 1.6),
  ];
  return [blades, applyMaterial(stalks, { ...MATERIALS.green, bevel: 3.5 })];
}

export const LEAVES = {
  basil: { drawPiece: drawLeaf, color: '#3f9128', scale: 0.9 },
  mint: { drawPiece: drawLeaf, color: '#4fa538', scale: 0.62 },
  bayLeaf: { drawPiece: drawLeaf, color: '#6c7c30', scale: 1.15 },
  spinach: { drawPiece: drawLeaf, color: '#2c7824', scale: 1.1 },
  sprig: { drawPiece: drawSprig, color: '#3f9128', scale: 0.8 },
  parsley: { drawPiece: drawLobedLeaf, color: '#378826', scale: 1.1 },
  coriander: { drawPiece: drawLobedLeaf, color: '#4c9e30', scale: 1.15 },
  dill: {
    drawPiece: options => drawNeedleSprig(options, 24, 1.4),
    color: '#3f8a2c',
    scale: 0.8,
  },
  rosemary: {
    drawPiece: options => drawNeedleSprig(options, 19, 3.4),
    color: '#3f6a34',
    scale: 1.2,
  },
  thyme: {
    drawPiece: options => drawNeedleSprig(options, 8, 4),
    color: '#557a30',
  },
  lettuce: {
    drawPiece: options => drawRuffledLeaf(options, 6),
    color: '#7cb82e',
    scale: 1.1,
  },
  cabbage: {
    drawPiece: options => drawRuffledLeaf(options, 3),
    color: '#ccd470',
    scale: 0.9,
  },
  kale: {
    drawPiece: options => drawRuffledLeaf(options, 22),
    color: '#2c6c1c',
    scale: 0.75,
  },
  pakChoi: { drawPiece: drawPakChoi, color: '#2c7824', scale: 0.9 },
} satisfies Record<string, Food>;
