import {
  computeLuma,
  darkenColor,
  lightenColor,
  mixColors,
} from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokeCircle,
  strokePath,
} from '../graphics/drawing';
import { applyBlur, applyMaterial } from '../graphics/effects';
import {
  type Area,
  type Point,
  createAreaPath,
  createBlobPath,
  createList,
  createSplinePath,
  measureArea,
  sampleArea,
  scaleArea,
  toCartesian,
} from '../graphics/geometry';
import { type Stain, MATERIALS } from '../graphics/materials';
import type { Random } from '../graphics/random';
import type { CoverOptions, Food, PieceOptions } from './food';

function drawOilDroplets(random: Random, area: Area, count: number): Drawing {
  return createList(count, () => {
    const [x, y] = sampleArea(random, scaleArea(area, 0.92));
    const size = 1.2 + random.getFloat(0, 1) ** 3 * 7;
    return [
      fillCircle(x, y, size, '#f7b32b', 0.5),
      strokeCircle(x, y, size, '#fbd584', 0.7, 0.7),
      fillCircle(x - size * 0.35, y - size * 0.4, size * 0.18, '#ffffff', 0.75),
    ];
  });
}

function drawSauceBody(
  { random, color, area }: CoverOptions,
  bump: number,
): Drawing {
  const outline = createAreaPath(
    random,
    area,
    area.halfWidth > 200 ? 0.015 : 0.08,
  );
  const stains: Stain[] = [
    [darkenColor(color, 0.2 * (1.3 - computeLuma(color))), 0.022, 0.48, 3.2],
    [mixColors(color, '#ffb040', 0.32), 0.03, 0.52, 3.6],
  ];
  const fill = createRadialGradient(
    [
      [0.75, color],
      [1, darkenColor(color, 0.1)],
    ],
    0.5,
    0.5,
    area.isRectangular ? 0.7 : 0.5,
  );
  const tint = computeLuma(color) > 0.75 ? 'pale' : 'warm';
  return [
    strokePath(outline, mixColors(color, '#f08a10', 0.5), 7, 0.45),
    applyMaterial(fillPath(outline, fill), {
      ...MATERIALS.sauce,
      bump,
      stains,
      tint,
    }),
  ];
}

function drawChunkySauce(options: CoverOptions): Drawing {
  const { random, color, area } = options;
  const lumps = createList(measureArea(area) / 1300, () => {
    const [x, y] = sampleArea(random, scaleArea(area, 0.9));
    const outline = createBlobPath(
      random,
      random.getFloat(5, 14),
      random.getFloat(4, 8),
      0.3,
      6,
    );
    return applyTransform(
      fillPath(outline, mixColors(color, '#ffa850', random.getFloat(0, 0.26))),
      { x, y, angle: random.getFloat(0, 180) },
    );
  });
  return [
    drawSauceBody(options, 8),
    applyMaterial(lumps, {
      ...MATERIALS.moist,
      bevel: 2.6,
      roughness: 5,
      gloss: 0.5,
      elevation: 1.2,
    }),
  ];
}

/** Draws a shallow, glossy pool of pan juices or dressing. */
function drawGlaze({ random, color, area }: CoverOptions): Drawing {
  const pool = fillPath(
    createAreaPath(random, scaleArea(area, 0.9), 0.04),
    color,
    0.92,
  );
  return applyMaterial(pool, {
    ...MATERIALS.liquid,
    bevel: 3.5,
    roughness: 34,
    frequency: 0.011,
    bump: 3,
    gloss: 0.9,
    stains: [[mixColors(color, '#f0a028', 0.5), 0.02, 0.5, 3]],
  });
}

function drawSoup(
  { random, color, area }: CoverOptions,
  dropletSpacing: number,
): Drawing {
  const outline = createAreaPath(random, area);
  const fill = createRadialGradient([
    [0, lightenColor(color, 0.09)],
    [0.85, color],
    [1, darkenColor(color, 0.1)],
  ]);
  const stains: Stain[] = [
    [mixColors(color, '#ffb03a', 0.28), 0.014, 0.48, 2.5],
    [darkenColor(color, 0.3), 0.25, 0.66, 4],
  ];
  return [
    strokePath(outline, mixColors(color, '#ffb03a', 0.5), 8, 0.55),
    applyMaterial(fillPath(outline, fill), {
      ...MATERIALS.liquid,
      frequency: 0.014,
      bump: 3,
      gloss: 0.35,
      stains,
    }),
    drawOilDroplets(random, area, measureArea(area) / dropletSpacing ** 2),
  ];
}

/** Draws a thick, spooned mass: mash, hummus, yogurt or polenta. */
function drawPuree(
  { random, color, area }: CoverOptions,
  bump: number,
  gloss: number,
): Drawing {
  const radius = Math.min(area.halfWidth, area.halfHeight);
  const spiral = createSplinePath(
    createList(22, index =>
      toCartesian(radius * (0.12 + index * 0.03), index * 38),
    ),
  );
  const furrow = applyBlur(
    [
      strokePath(spiral, mixColors(color, '#8a5a1c', 0.4), radius * 0.07, 0.7),
      applyTransform(strokePath(spiral, '#fffdf4', radius * 0.04, 0.45), {
        x: radius * 0.05,
        y: radius * 0.06,
      }),
    ],
    radius * 0.022,
  );
  return applyMaterial(
    [
      fillPath(createAreaPath(random, scaleArea(area, 0.96), 0.04), color),
      furrow,
    ],
    {
      bevel: Math.min(10, radius * 0.14),
      roughness: Math.min(14, radius * 0.1),
      frequency: 0.018,
      bump,
      gloss,
      tint: 'pale',
      elevation: 3.5,
    },
  );
}

/** Draws a poured spiral whose width varies along the path. */
function drawSwirl({ random, color, area }: CoverOptions): Drawing {
  const points = createList(70, index =>
    toCartesian(8 + index * 1.6 + Math.sin(index * 0.4) * 3, index * 12.5),
  );
  const segments = createList(68, index =>
    strokePath(
      createSplinePath(points.slice(index, index + 3)),
      color,
      (10 + Math.sin(index * 0.27 + 1) * 5.5) * (1 - (index / 70) ** 3),
    ),
  );
  const swirl = applyMaterial(segments, {
    ...MATERIALS.dairy,
    bevel: 1.5,
    bump: 1,
    roughness: 11,
    elevation: 0,
  });
  return applyTransform(swirl, {
    angle: random.getFloat(0, 360),
    scale: area.halfHeight / 165,
  });
}

function drawDrizzle({ random, color, area }: CoverOptions): Drawing {
  const points = createList(9, (index): Point => {
    const position = index / 4 - 1;
    const reach =
      Math.sqrt(1.15 - position ** 2) *
      random.getFloat(0.42, 0.78) *
      (index % 2 ? 1 : -1);
    return [position * area.halfWidth * 0.68, reach * area.halfHeight];
  });
  const line = applyTransform(
    strokePath(createSplinePath(points), color, 3.5 + area.halfHeight / 34),
    { angle: area.halfWidth > area.halfHeight ? 0 : 32 },
  );
  return applyMaterial(line, {
    ...MATERIALS.dairy,
    bevel: 1.6,
    bump: 1,
    roughness: 9,
    elevation: 1.5,
    gloss: 0.8,
  });
}

function drawDollop({ random, color }: PieceOptions): Drawing {
  const peak = applyMaterial(
    fillPath(createBlobPath(random, 21, 16, 0.25, 6), color),
    { ...MATERIALS.dairy, elevation: 0.8 },
  );
  return [
    applyMaterial(fillPath(createBlobPath(random, 40, 34, 0.14), color), {
      ...MATERIALS.dairy,
      bevel: 5,
    }),
    peak,
  ];
}

export const SAUCES = {
  sauce: {
    drawCover: options => drawSauceBody(options, 5),
    consistency: 'wet',
    color: '#cf3517',
  },
  glaze: { drawCover: drawGlaze, consistency: 'dry', color: '#8a4014' },
  chunkySauce: {
    drawCover: drawChunkySauce,
    consistency: 'wet',
    color: '#cf3517',
  },
  creamSauce: {
    drawCover: options => drawSauceBody(options, 3),
    consistency: 'wet',
    color: '#f6e2b0',
    depicts: ['milk'],
  },
  soup: {
    drawCover: options => drawSoup(options, 75),
    consistency: 'dry',
    color: '#dc4a1c',
  },
  broth: {
    drawCover: options => drawSoup(options, 32),
    consistency: 'dry',
    color: '#d9a040',
  },
  mash: {
    drawCover: options => drawPuree(options, 13, 0.2),
    consistency: 'dry',
    color: '#fbe9b4',
  },
  puree: {
    drawCover: options => drawPuree(options, 6, 0.4),
    consistency: 'dry',
    color: '#efd29a',
  },
  yogurt: {
    drawCover: options => drawPuree(options, 4, 0.55),
    consistency: 'dry',
    color: '#fdf8ea',
    depicts: ['milk'],
  },
  swirl: { drawCover: drawSwirl, consistency: 'sprinkle', color: '#dcae22' },
  creamSwirl: {
    drawCover: drawSwirl,
    consistency: 'sprinkle',
    color: '#fff3dc',
    depicts: ['milk'],
  },
  drizzle: {
    drawCover: drawDrizzle,
    consistency: 'sprinkle',
    color: '#6e2c0e',
  },
  creamDrizzle: {
    drawCover: drawDrizzle,
    consistency: 'sprinkle',
    color: '#fff8e8',
    depicts: ['milk'],
  },
  dollop: { drawPiece: drawDollop, color: '#c42410' },
  creamDollop: { drawPiece: drawDollop, color: '#fffaee', depicts: ['milk'] },
} satisfies Record<string, Food>;
