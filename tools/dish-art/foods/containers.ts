import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyClip,
  applyTransform,
  createLinearGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  measureSize,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createBlockPath,
  createEllipseArea,
  createList,
  createRectangleArea,
  toCartesian,
} from '../graphics/geometry';
import { type Material, MATERIALS } from '../graphics/materials';
import { drawGlazedDough } from './breads';
import { drawDice } from './cuts';
import {
  type Filling,
  type Food,
  type PieceOptions,
  drawFillings,
  drawGrillMarks,
} from './food';
import { GRAINS } from './grains';

// Foods that hold a dish's `filling`.

const TORTILLA: Partial<Material> = {
  ...MATERIALS.baked,
  bevel: 3.5,
  roughness: 3,
  bump: 3,
  stains: [
    ['#e2a23c', 0.03, 0.48, 3],
    ['#94480f', 0.045, 0.62, 4.5],
  ],
};

function drawTaco({ color, fillings }: PieceOptions): Drawing {
  const frontFill = createLinearGradient([
    [0, lightenColor(color, 0.3)],
    [0.7, color],
    [1, mixColors(color, '#c88430', 0.5)],
  ]);
  return [
    applyMaterial(
      fillPath('M-132 56C-140-122 140-122 132 56Q0 70-132 56Z', color),
      TORTILLA,
    ),
    [
      [-76, 2, -42],
      [76, 2, 42],
      [0, -30, 0],
    ].map(([x, y, angle]) =>
      applyTransform(drawFillings(fillings, createEllipseArea(58, 37)), {
        x,
        y,
        angle,
      }),
    ),
    applyMaterial(
      fillPath('M-133 58C-116-22 116-22 133 58Q0 82-133 58Z', frontFill),
      TORTILLA,
    ),
  ];
}

/** Draws half a rolled wrap with its cut face on the left. */
function drawWrap({ color, fillings }: PieceOptions): Drawing {
  const fold = strokePath(
    'M-30 56Q30 10 104-40',
    darkenColor(color, 0.3),
    2.4,
    0.5,
  );
  const roll = applyMaterial(
    [fillPath('M-76-60L84-54Q124-50 124 0T84 54L-76 60Z', color), fold],
    { ...TORTILLA, bevel: 13, elevation: 7 },
  );
  const face = [
    applyMaterial(fillEllipse(0, 0, 50, 62, 0, lightenColor(color, 0.3)), {
      tint: 'pale',
    }),
    fillEllipse(0, 0, 43, 55, 0, darkenColor(fillings[0].color, 0.25)),
    drawFillings(fillings, createEllipseArea(46, 57)),
  ];
  return [roll, applyTransform(face, { x: -76 })];
}

/** Draws a closed roll: an enchilada, a crepe or a cabbage roll. */
function drawRoll({ random, color }: PieceOptions): Drawing {
  const seam = strokePath(
    'M-112 8Q0-6 112 10',
    darkenColor(color, 0.3),
    2,
    0.5,
  );
  return applyMaterial(
    [fillPath(createBlockPath(random, 120, 29, 0.04, 0.22), color), seam],
    { ...TORTILLA, bevel: 9, gloss: 0.3 },
  );
}

function drawSummerRoll({ random, color, fillings }: PieceOptions): Drawing {
  const outline = createBlockPath(random, 104, 34, 0.03, 0.32);
  const contents = [
    fillPath(outline, color),
    applyClip(drawFillings(fillings, createRectangleArea(96, 28)), outline),
    fillPath(outline, color, 0.36),
  ];
  return applyMaterial(contents, {
    bevel: 9,
    bump: 1.4,
    frequency: 0.04,
    gloss: 0.8,
    tint: 'pale',
    elevation: 5,
  });
}

/** Stacks `bottom`, one band per filling and `top`, each shifted upward, as seen from an oblique angle. */
function drawStack(
  bottom: Drawing,
  top: Drawing,
  fillings: Filling[],
  drawBand: (filling: Filling) => Drawing,
  step: number,
): Drawing {
  const levels = [bottom, ...fillings.map(drawBand), top];
  return levels.map((level, index) =>
    applyTransform(level, { y: ((levels.length - 1) / 2 - index) * step }),
  );
}

function drawBurger({ random, color, fillings }: PieceOptions): Drawing {
  const bottom = drawGlazedDough(
    createBlobPath(random, 104, 70, 0.02),
    lightenColor(color, 0.15),
  );
  const top = drawGlazedDough(
    'M-104 8C-108-104 108-104 104 8C98 66-98 66-104 8Z',
    color,
    [],
    18,
  );
  return drawStack(
    bottom,
    top,
    fillings,
    filling =>
      applyTransform(filling.cover(createEllipseArea(118)), {
        aspectRatio: 0.62,
      }),
    19,
  );
}

function drawArepa({ random, color, fillings }: PieceOptions): Drawing {
  const drawHalf = () =>
    applyMaterial(fillPath(createBlobPath(random, 100, 68, 0.02), color), {
      ...TORTILLA,
      bevel: 7,
    });
  return [
    applyTransform(drawHalf(), { y: 26 }),
    applyTransform(drawFillings(fillings, createEllipseArea(102, 62)), {
      y: 14,
    }),
    applyTransform(drawHalf(), { y: -34 }),
  ];
}

/** Draws a triangular half whose cut edge shows the filling. */
function drawSandwich({ random, color, fillings }: PieceOptions): Drawing {
  const outline = 'M-122 34L-12-70Q0-80 12-70L122 34Q0 42-122 34Z';
  const crust = strokePath('M-120 32L-12-70Q0-80 12-70L120 32', '#b06a24', 8);
  const slice = applyMaterial([fillPath(outline, color), crust], {
    bevel: 3,
    roughness: 3,
    frequency: 0.14,
    bump: 1.2,
    gloss: 0.05,
    elevation: 4,
    stains: [['#d08830', 0.022, 0.42, 3]],
  });
  const drawBand = (filling: Filling) => [
    applyMaterial(
      fillPath(createBlockPath(random, 112, 13, 0.05, 0.4), filling.color),
      MATERIALS.dairy,
    ),
    applyClip(
      filling.cover(createRectangleArea(112, 20)),
      'M-124-20H124V18H-124Z',
    ),
  ];
  return drawStack(
    slice,
    slice,
    fillings,
    filling => applyTransform(drawBand(filling), { y: 22 }),
    13,
  );
}

function drawBaguette({ random, color, fillings }: PieceOptions): Drawing {
  const slashes = createList(4, index =>
    fillEllipse(index * 62 - 93, 0, 27, 6, -24, '#f8e0a8'),
  );
  const drawHalf = (details: Drawing) =>
    drawGlazedDough(
      createBlockPath(random, 160, 31, 0.03, 0.42),
      color,
      details,
      10,
    );
  return [
    applyTransform(drawHalf([]), { y: 26 }),
    applyTransform(drawFillings(fillings, createRectangleArea(146, 32)), {
      y: 6,
    }),
    applyTransform(drawHalf(slashes), { y: -40 }),
  ];
}

function drawQuesadilla({ color, fillings }: PieceOptions): Drawing {
  const outline = 'M-74 0L54-66Q88 0 54 66Z';
  const top = applyMaterial(
    [fillPath(outline, color), drawGrillMarks(outline, 30, 0.35)],
    TORTILLA,
  );
  const spill = [-27, 27].map(angle =>
    applyTransform(drawFillings(fillings, createEllipseArea(62, 19)), {
      x: -4,
      y: angle * 1.2,
      angle,
    }),
  );
  return [
    applyTransform(applyMaterial(fillPath(outline, color), TORTILLA), {
      scale: 1.1,
      y: 4,
    }),
    spill,
    top,
  ];
}

function drawSkewer({ random, fillings }: PieceOptions): Drawing {
  const pieces = createList(7, index => {
    const piece = fillings[index % fillings.length].drawPiece();
    return applyTransform(piece, {
      x: index * 41 - 128,
      angle: 90 + random.getOffset(20),
      scale: 70 / measureSize(piece).width,
    });
  });
  return [
    applyMaterial(strokePath('M-164 0H186', '#e6c48a', 6.5), {
      ...MATERIALS.solid,
      bevel: 1.4,
      elevation: 3,
    }),
    pieces,
  ];
}

function drawMaki({ random, color, fillings }: PieceOptions): Drawing {
  const rice = GRAINS.shortRice.drawCover({
    random,
    color: '#fffaec',
    fillings,
    area: createEllipseArea(56),
    density: 1,
  });
  const core = fillings.map((filling, index) => {
    const [x, y] = toCartesian(
      fillings.length > 1 ? 13 : 0,
      (index * 360) / fillings.length,
    );
    return applyTransform(
      drawDice({ random, color: filling.color, fillings }),
      { x, y, scale: 1.45 },
    );
  });
  return [
    applyMaterial(fillCircle(0, 0, 60, color), { tint: 'green', elevation: 7 }),
    applyClip(rice, createBlobPath(random, 54, 54, 0.01)),
    core,
  ];
}

export const CONTAINERS = {
  taco: { drawPiece: drawTaco, color: '#f6d382', layout: 'fan' },
  wrap: {
    drawPiece: drawWrap,
    color: '#f6e0ac',
    layout: 'row',
    depicts: ['wheat'],
  },
  roll: { drawPiece: drawRoll, color: '#f6dc9c', layout: 'row' },
  summerRoll: { drawPiece: drawSummerRoll, color: '#f8f4e4', layout: 'row' },
  burger: {
    drawPiece: drawBurger,
    color: '#e8a244',
    layout: 'upright',
    depicts: ['wheat'],
  },
  sandwich: {
    drawPiece: drawSandwich,
    color: '#f6dca0',
    layout: 'row',
    depicts: ['wheat'],
  },
  baguette: {
    drawPiece: drawBaguette,
    color: '#e4a64c',
    layout: 'row',
    depicts: ['wheat'],
  },
  quesadilla: {
    drawPiece: drawQuesadilla,
    color: '#f5d690',
    layout: 'cluster',
  },
  skewer: { drawPiece: drawSkewer, color: '#d08a3c', layout: 'row' },
  arepa: { drawPiece: drawArepa, color: '#f8dc90', layout: 'upright' },
  maki: { drawPiece: drawMaki, color: '#1c2a1a', layout: 'cluster' },
} satisfies Record<string, Food>;
