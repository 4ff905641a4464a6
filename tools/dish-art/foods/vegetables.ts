import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyClip,
  applyTransform,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRectangle,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createBlockPath,
  createList,
  createSectorPath,
  sampleDisc,
  toCartesian,
} from '../graphics/geometry';
import { type Material, MATERIALS } from '../graphics/materials';
import { drawSphere, drawWedge } from './cuts';
import type { Food, PieceOptions } from './food';

function drawTomato(options: PieceOptions): Drawing {
  const sepals = createList(5, index =>
    applyTransform(fillPath('M0-2Q7-3 13 1Q6 2 0 2Z', '#3f7a24'), {
      angle: index * 72 + options.random.getOffset(12),
    }),
  );
  return [
    drawSphere(options),
    applyMaterial([sepals, fillCircle(0, 0, 2.4, '#86ac44')], MATERIALS.fine),
  ];
}

function drawTomatoSlice(
  { random, color }: PieceOptions,
  chamberCount: number,
): Drawing {
  const halfAngle = 144 / chamberCount;
  const chambers = createList(chamberCount, index => {
    const seeds = [-0.6, -0.2, 0.2, 0.6].map(ratio =>
      fillEllipse(
        ...toCartesian(15 + random.getOffset(2), ratio * halfAngle),
        2.3,
        1.1,
        ratio * halfAngle,
        '#fbcb5c',
      ),
    );
    return applyTransform(
      [
        fillPath(
          createSectorPath(6, 20, -halfAngle, halfAngle),
          mixColors(color, '#a83a04', 0.55),
        ),
        seeds,
      ],
      { angle: (index * 360) / chamberCount },
    );
  });
  const fill = createRadialGradient([
    [0, lightenColor(color, 0.42)],
    [0.8, lightenColor(color, 0.12)],
    [0.93, color],
  ]);
  return applyMaterial(
    [fillPath(createBlobPath(random, 27, 26, 0.03), fill), chambers],
    { ...MATERIALS.moist, bevel: 1.6, bump: 0.7, elevation: 3.5 },
  );
}

function drawTomatoWedge(options: PieceOptions): Drawing {
  const seeds = createList(7, index =>
    fillEllipse(
      index * 7 - 21,
      (index - 3) ** 2 * 0.5 - 2,
      1.4,
      2.8,
      (index - 3) * 12,
      '#fbcb5c',
    ),
  );
  return [
    drawWedge(options, '#c81c0a'),
    fillPath('M-30 7C-20-16 20-16 30 7Q0 4-30 7Z', '#b8340a', 0.85),
    seeds,
  ];
}

function drawMushroom({ color }: PieceOptions): Drawing {
  const slice = [
    fillPath(
      'M-27 4C-30-28 30-28 27 4Q20 11 9 6L10 26Q0 30-10 26L-9 6Q-20 11-27 4Z',
      color,
    ),
    strokePath('M-26 3C-28-26 28-26 26 3', '#6a381a', 6),
    strokePath('M-19 3q5-8 10 0M19 3q-5-8-10 0', '#7c4c28', 4, 0.85),
  ];
  return applyMaterial(slice, {
    ...MATERIALS.moist,
    roughness: 3,
    stains: [['#a8682c', 0.06, 0.5, 3]],
  });
}

function drawAsparagus({ random, color }: PieceOptions): Drawing {
  const tip = createList(10, index => {
    const side = index % 2 ? 1 : -1;
    return fillEllipse(
      94 + index * 3.6,
      side * (5 - index * 0.45),
      9,
      4,
      side * 16,
      index % 3 ? '#4b8226' : '#5b6630',
    );
  });
  const scales = createList(5, index =>
    fillPath(
      `M${index * 36 - 84} ${index % 2 ? -5 : 0}l12 3l-12 4Z`,
      '#46651f',
      0.8,
    ),
  );
  const stalk = strokePath(
    `M-122 0Q0 ${random.getOffset(9)} 100 0`,
    lightenColor(color, random.getFloat(0, 0.12)),
    15,
  );
  return applyMaterial([stalk, scales, tip], {
    ...MATERIALS.green,
    bevel: 3,
    gloss: 0.6,
    stains: [['#3c4a14', 0.05, 0.58, 5]],
  });
}

function drawFloret(
  { random, color }: PieceOptions,
  stemColor: string,
  material: Partial<Material>,
): Drawing {
  const budColors = [color, lightenColor(color, 0.14), darkenColor(color, 0.1)];
  const heads = [
    [8, -21],
    [8, 21],
    [24, -11],
    [24, 12],
    [9, 0],
  ].map(([x, y]) => {
    const buds = createList(22, () =>
      fillCircle(
        ...sampleDisc(random, 14),
        random.getFloat(1.8, 3.2),
        random.pickItem(budColors),
      ),
    );
    return applyTransform(
      applyMaterial([fillCircle(0, 0, 14, budColors[2]), buds], {
        bevel: 3.5,
        bump: 1.2,
        frequency: 0.25,
        gloss: 0.12,
        elevation: 2.5,
        ...material,
      }),
      { x, y },
    );
  });
  return [
    applyMaterial(
      strokePath('M-32 0L4 0M-16 0L8-17M-16 0L8 17', stemColor, 12),
      { tint: material.tint },
    ),
    heads,
  ];
}

function drawRoastPotato({ random, color }: PieceOptions): Drawing {
  const fill = createRadialGradient([
    [0, lightenColor(color, 0.4)],
    [0.7, color],
    [1, mixColors(color, '#a85c14', 0.6)],
  ]);
  return applyMaterial(fillPath(createBlobPath(random, 32, 25, 0.1), fill), {
    bevel: 4,
    bump: 2,
    roughness: 2,
    gloss: 0.45,
    elevation: 4.5,
    stains: [['#b8661c', 0.05, 0.52, 4]],
  });
}

function drawNewPotato({ random, color }: PieceOptions): Drawing {
  return applyMaterial(fillPath(createBlobPath(random, 32, 25, 0.06), color), {
    bevel: 7,
    bump: 0.8,
    gloss: 0.4,
    elevation: 4.5,
    stains: [['#b88a44', 0.18, 0.62, 4]],
  });
}

function drawBaton({ random, color }: PieceOptions): Drawing {
  return applyMaterial(
    fillPath(createBlockPath(random, 50, 10, 0.16, 0.12), color),
    {
      bevel: 2.4,
      roughness: 2.5,
      bump: 1.2,
      gloss: 0.25,
      elevation: 3.5,
      stains: [[mixColors(color, '#b8640c', 0.6), 0.035, 0.47, 3.4]],
    },
  );
}

function drawAubergineChunk({ random, color }: PieceOptions): Drawing {
  const outline = createBlockPath(random, 28, 20, 0.2, 0.3);
  const skin = applyClip(
    fillEllipse(0, -17, 42, 20, random.getOffset(14), '#4a1c40'),
    outline,
  );
  return applyMaterial([fillPath(outline, color), skin], {
    ...MATERIALS.moist,
    bevel: 3.4,
    elevation: 4,
    stains: [['#7a3a14', 0.05, 0.54, 3]],
  });
}

function drawPepperRing({ random, color }: PieceOptions): Drawing {
  const outline = createBlobPath(random, 34, 30, 0.15, 8);
  return applyMaterial(
    [
      strokePath(outline, darkenColor(color, 0.1), 9),
      applyTransform(strokePath(outline, lightenColor(color, 0.4), 3.5), {
        scale: 0.93,
      }),
    ],
    { bevel: 1.6 },
  );
}

function drawCornCob({ random, color }: PieceOptions): Drawing {
  const kernels = createList(102, index => {
    const [column, row] = [index % 17, Math.floor(index / 17)];
    const kernelColor =
      random.getFloat(0, 1) < 0.12
        ? '#8a4410'
        : lightenColor(color, random.getFloat(0, 0.3));
    return fillRectangle(
      column * 12 - 102 + (row % 2) * 3,
      row * 10.5 - 31,
      11,
      9.5,
      4,
      kernelColor,
    );
  });
  return applyMaterial(
    [fillRectangle(-106, -31, 214, 62, 16, darkenColor(color, 0.22)), kernels],
    { bevel: 9, bump: 0, elevation: 5 },
  );
}

export const VEGETABLES = {
  tomato: { drawPiece: drawTomato, color: '#e0301a', scale: 1.25 },
  cherryTomato: {
    drawPiece: options => drawTomatoSlice(options, 3),
    color: '#e5361c',
  },
  tomatoSlice: {
    drawPiece: options => drawTomatoSlice(options, 5),
    color: '#e5361c',
    scale: 1.6,
  },
  tomatoWedge: { drawPiece: drawTomatoWedge, color: '#e63a1c' },
  mushroom: { drawPiece: drawMushroom, color: '#e2c08e', scale: 1.1 },
  asparagus: { drawPiece: drawAsparagus, color: '#66a22e', layout: 'row' },
  broccoli: {
    drawPiece: options => drawFloret(options, '#9cc65a', { tint: 'green' }),
    color: '#438a26',
    scale: 1.05,
  },
  cauliflower: {
    drawPiece: options =>
      drawFloret(options, lightenColor(options.color, 0.3), {
        tint: 'pale',
        elevation: 1.2,
        bump: 0.7,
        stains: [
          ['#e0982c', 0.04, 0.47, 3.5],
          ['#a85414', 0.05, 0.6, 4],
        ],
      }),
    color: '#fff2c4',
    scale: 1.2,
  },
  roastPotato: { drawPiece: drawRoastPotato, color: '#f0bd56', scale: 1.15 },
  newPotato: { drawPiece: drawNewPotato, color: '#f2d488', scale: 1.1 },
  chips: { drawPiece: drawBaton, color: '#f7cf68', scale: 1.1 },
  baton: { drawPiece: drawBaton, color: '#f47d1c', scale: 0.85 },
  aubergine: { drawPiece: drawAubergineChunk, color: '#dca858', scale: 1.15 },
  pepperRing: { drawPiece: drawPepperRing, color: '#58a02c' },
  cornCob: { drawPiece: drawCornCob, color: '#f8c428', layout: 'row' },
  buttonMushroom: { drawPiece: drawNewPotato, color: '#b47c44', scale: 0.95 },
} satisfies Record<string, Food>;
