import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  createRadialGradient,
  fillEllipse,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyBlur, applyMaterial, applyShadow } from '../graphics/effects';
import {
  createBlobPath,
  createBlockPath,
  createList,
} from '../graphics/geometry';
import { type Material, MATERIALS } from '../graphics/materials';
import { type Food, type PieceOptions, drawGrillMarks } from './food';
import { MEAT, applySearing, drawCrumbed } from './meat';

function drawDrumstick({ color }: PieceOptions): Drawing {
  const bone = applyMaterial([
    strokePath('M40 0H80', '#f0d9a8', 13),
    fillEllipse(84, -5, 9, 8, 0, '#e6c286'),
    fillEllipse(84, 5, 9, 8, 0, '#e6c286'),
  ]);
  return [
    bone,
    applySearing(
      'M-82 0C-82-50-18-50 10-26Q30-12 56-10V10Q30 12 10 26C-18 50-82 50-82 0Z',
      color,
      [],
      { bevel: 9, frequency: 0.09, bump: 2.2 },
    ),
  ];
}

function drawThigh({ random, color }: PieceOptions): Drawing {
  const outline =
    'M-66 6C-72-34-30-54 8-44C34-38 50-26 66-14Q76 4 58 16C40 30 24 50-14 48C-44 46-62 32-66 6Z';
  const crust = createRadialGradient(
    [
      [0, mixColors(color, '#6e2404', 0.7)],
      [0.6, mixColors(color, '#b04a0c', 0.55)],
      [1, lightenColor(color, 0.2)],
    ],
    0.46,
    0.48,
    0.55,
  );
  const material: Partial<Material> = {
    bevel: 6,
    roughness: 11,
    frequency: 0.05,
    bump: 3.4,
    gloss: 0.85,
    elevation: 6,
    stains: [
      [lightenColor(color, 0.12), 0.07, 0.52, 3.4],
      ['#4a1600', 0.045, 0.57, 4.5],
    ],
  };
  return applyTransform(
    applySearing(outline, color, fillPath(outline, crust), material),
    { aspectRatio: random.pickItem([1, -1]) },
  );
}

/** Draws a torn, tapering bundle of fibres. */
function drawPulledMeat({ random, color }: PieceOptions): Drawing {
  const fibres = createList(7, index => {
    const y = (index - 3) * 3.6;
    const path = `M${-random.getFloat(16, 36)} ${y * 1.3}Q0 ${y * 0.6 + random.getOffset(4)} ${random.getFloat(16, 38)} ${y * random.getFloat(0.3, 1.5)}`;
    return strokePath(
      path,
      mixColors(
        color,
        random.pickItem(['#fff0d0', '#a8601c']),
        random.getFloat(0, 0.28),
      ),
      6.5,
    );
  });
  return applyMaterial(fibres, {
    bevel: 2.6,
    roughness: 5,
    frequency: [0.04, 0.2],
    bump: 1.4,
    gloss: 0.35,
  });
}

function drawWing({ color }: PieceOptions): Drawing {
  return applySearing(
    'M-52 20C-66-6-40-34-8-30C24-34 50-16 58 20Q44 24 32 4Q14-2 0 6C-12 30-40 40-52 20Z',
    color,
    [],
    { bevel: 7, bump: 2.2 },
  );
}

const BREAST_PATH =
  'M-104 0C-104-58-30-62 26-42C70-28 106-8 112 8C84 36 10 58-46 54C-86 50-104 30-104 0Z';

function drawBreast({ color }: PieceOptions): Drawing {
  return applySearing(BREAST_PATH, color, drawGrillMarks(BREAST_PATH, 38), {
    bevel: 9,
    bump: 2.2,
    roughness: 4,
  });
}

function drawWholeChicken(options: PieceOptions): Drawing {
  const { color } = options;
  const mirror = (drawing: Drawing) => [
    drawing,
    applyTransform(drawing, { aspectRatio: -1 }),
  ];
  const outline =
    'M-122 0C-122-70-60-84 0-72C54-60 96-26 100 0C96 26 54 60 0 72C-60 84-122 70-122 0Z';
  const skin = fillPath(
    outline,
    createRadialGradient([
      [0, lightenColor(color, 0.3)],
      [0.6, color],
      [1, darkenColor(color, 0.42)],
    ]),
  );
  const breastbone = applyBlur(
    strokePath('M-92 0H72', darkenColor(color, 0.5), 5, 0.7),
    3,
  );
  const body = applyMaterial([skin, breastbone], {
    ...MATERIALS.seared,
    bevel: 16,
    roughness: 3,
    frequency: 0.09,
    bump: 1.2,
    gloss: 0.8,
    elevation: 7,
    stains: [['#8a3408', 0.022, 0.52, 3, 0.7]],
  });
  const limbOptions = { ...options, color: darkenColor(color, 0.14) };
  const wing = applyTransform(drawWing(limbOptions), {
    x: -70,
    y: -84,
    angle: -14,
    scale: 0.9,
  });
  const leg = applyTransform(drawDrumstick(limbOptions), {
    x: 84,
    y: -62,
    angle: 24,
    scale: 0.98,
  });
  return applyShadow([mirror(wing), body, mirror(leg)], 6, 0.8);
}

function drawChickenSlice({ random, color }: PieceOptions): Drawing {
  const outline = createBlobPath(random, 70, 23, 0.05, 10);
  const skin = applyTransform(
    applySearing(outline, '#d8862c', drawGrillMarks(outline, 26), {
      bevel: 3,
      roughness: 3,
      elevation: 3,
    }),
    { y: -9 },
  );
  return [
    skin,
    applyMaterial(
      applyTransform(fillPath(outline, color), {
        y: 5,
        scale: 0.96,
        aspectRatio: 0.7,
      }),
      {
        bevel: 1.5,
        frequency: [0.2, 0.03],
        bump: 0.6,
        tint: 'pale',
        elevation: 2,
      },
    ),
  ];
}

function drawKatsuSlice({ random, color }: PieceOptions): Drawing {
  const cutFace = applyMaterial(
    fillPath(createBlockPath(random, 66, 15, 0.04, 0.3), '#fbeed4'),
    { tint: 'pale' },
  );
  return [
    applyTransform(cutFace, { y: -9 }),
    drawCrumbed(createBlockPath(random, 72, 16, 0.08, 0.25), color),
  ];
}

export const POULTRY = {
  pulledMeat: {
    drawPiece: drawPulledMeat,
    color: '#f0d4a0',
    scale: 1.1,
    depicts: MEAT,
  },
  drumstick: {
    drawPiece: drawDrumstick,
    color: '#e08c30',
    layout: 'cluster',
    depicts: MEAT,
  },
  thigh: {
    drawPiece: drawThigh,
    color: '#e69a3a',
    layout: 'cluster',
    depicts: MEAT,
  },
  wing: {
    drawPiece: drawWing,
    color: '#dc7426',
    layout: 'cluster',
    depicts: MEAT,
  },
  chickenBreast: {
    drawPiece: drawBreast,
    color: '#eab05a',
    layout: 'row',
    depicts: MEAT,
  },
  wholeChicken: {
    drawPiece: drawWholeChicken,
    color: '#e09434',
    layout: 'row',
    depicts: MEAT,
  },
  chickenSlice: {
    drawPiece: drawChickenSlice,
    color: '#f8e4c0',
    layout: 'fan',
    depicts: MEAT,
  },
  schnitzel: {
    drawPiece: ({ random, color }) =>
      drawCrumbed(createBlobPath(random, 128, 84, 0.13, 11), color),
    color: '#e8a63e',
    layout: 'row',
    depicts: MEAT,
  },
  crumbedBreast: {
    drawPiece: ({ color }) => drawCrumbed(BREAST_PATH, color),
    color: '#e6a640',
    layout: 'row',
    depicts: MEAT,
  },
  katsu: {
    drawPiece: drawKatsuSlice,
    color: '#e29c38',
    layout: 'row',
    depicts: MEAT,
  },
  friedChicken: {
    drawPiece: ({ random, color }) =>
      drawCrumbed(createBlobPath(random, 42, 33, 0.2, 8), color),
    color: '#e09a38',
    scale: 1.2,
    depicts: MEAT,
  },
} satisfies Record<string, Food>;
