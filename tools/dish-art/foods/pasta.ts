import {
  computeLuma,
  darkenColor,
  lightenColor,
  mixColors,
} from '../graphics/color';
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
  type Point,
  createBlockPath,
  createList,
  createSplinePath,
  toCartesian,
} from '../graphics/geometry';
import type { CoverOptions, Food, PieceOptions } from './food';

function drawStrandBundle(
  { random, color }: CoverOptions,
  radius: number,
  [centerX, centerY]: Point,
  width: number,
  waviness: number,
): Drawing {
  const curveRadius = radius * random.getFloat(0.16, 0.52);
  const startDegrees = random.getFloat(0, 360);
  const sweepDegrees = random.getFloat(200, 290);
  return createList(width > 10 ? 2 : 4, strandIndex => {
    const phase = random.getFloat(0, 6);
    const points = createList(30, (index): Point => {
      const offset =
        strandIndex * width * 1.02 +
        Math.sin(index * 1.5 + phase) * waviness +
        Math.sin(index * 0.22 + phase) * 3.5 -
        (index - 15) ** 2 * 0.05;
      const [x, y] = toCartesian(
        curveRadius + offset,
        startDegrees + phase * 4 + (sweepDegrees * index) / 29,
      );
      // Pulls the strand back inside `radius`.
      const distance = Math.hypot(x + centerX, y + centerY);
      const compression =
        (radius * Math.tanh((distance / radius) * 1.25)) / (distance || 1);
      return [(x + centerX) * compression, (y + centerY) * compression];
    });
    const path = createSplinePath(points);
    const strandColor = mixColors(
      color,
      computeLuma(color) > 0.85 ? '#f6ead0' : '#fbdc88',
      random.getFloat(0, 0.65),
    );
    return [
      applyTransform(strokePath(path, '#5a2404', width + 3.5, 0.24), {
        x: 1.6,
        y: 2.4,
      }),
      strokePath(path, mixColors(strandColor, '#8a4c10', 0.4), width),
      applyTransform(strokePath(path, strandColor, width - 2), {
        x: -0.5,
        y: -0.6,
      }),
      applyTransform(
        strokePath(path, lightenColor(strandColor, 0.7), 1.5, 0.8, [
          random.getFloat(20, 60),
          16,
          8,
          22,
        ]),
        { x: -width * 0.16, y: -width * 0.18 },
      ),
    ];
  });
}

function drawNoodles(
  options: CoverOptions,
  width: number,
  waviness: number,
): Drawing {
  const radius = options.area.halfHeight * 1.04;
  const bundleCount = Math.round(Math.max(10, radius / 5.6) * options.density);
  const bundles = createList(bundleCount, index => {
    const center = toCartesian(
      radius * 0.62 * (1 - (index / bundleCount) ** 2 * 0.7),
      index * 137.5,
    );
    return drawStrandBundle(options, radius, center, width, waviness);
  });
  const underlay = fillCircle(
    0,
    0,
    radius * 0.78,
    mixColors(options.color, '#8a4008', 0.5),
  );
  return applyMaterial([underlay, bundles], {
    bevel: 9,
    bump: 12,
    frequency: 0.014,
    gloss: 0,
    elevation: 3,
    tint: computeLuma(options.color) > 0.85 ? 'pale' : 'warm',
  });
}

/** Returns the pasta's own colour under a coating of `sauceColor`. */
function coatPasta({ random, color }: PieceOptions): string {
  return mixColors('#f8d880', color, random.getFloat(0.15, 0.45));
}

function applyPastaMaterial(drawing: Drawing, sauceColor: string): Drawing {
  return applyMaterial(drawing, {
    bevel: 3.5,
    elevation: 3,
    gloss: 0.45,
    stains: [[sauceColor, 0.04, 0.48, 3.4]],
  });
}

function drawPenne(options: PieceOptions): Drawing {
  const pastaColor = coatPasta(options);
  const ridges = createList(4, index =>
    strokePath(
      `M${-25 - index * 3} ${index * 5 - 7.5}h56`,
      darkenColor(pastaColor, 0.25),
      1,
      0.55,
    ),
  );
  const opening = [
    fillEllipse(31, 0, 5.5, 13.5, 30, lightenColor(pastaColor, 0.3)),
    fillEllipse(31, 0, 3, 10, 30, darkenColor(options.color, 0.4)),
  ];
  return applyPastaMaterial(
    [fillPath('M-24-12H38L24 12H-38Z', pastaColor), ridges, opening],
    options.color,
  );
}

function drawFusilli(options: PieceOptions): Drawing {
  const pastaColor = coatPasta(options);
  const turns = createList(5, index => [
    fillEllipse(index * 13 - 24, 1, 7.5, 15, 28, darkenColor(pastaColor, 0.24)),
    fillEllipse(index * 13 - 26, 0, 5.5, 15, 28, pastaColor),
  ]);
  return applyPastaMaterial(turns, options.color);
}

function drawMacaroni(options: PieceOptions): Drawing {
  const elbow = [
    strokePath('M-18 8Q0-16 18 8', coatPasta(options), 18),
    fillEllipse(21, 11, 5, 3, -35, darkenColor(options.color, 0.3)),
  ];
  return applyPastaMaterial(elbow, options.color);
}

function drawGnocchi({ random, color }: PieceOptions): Drawing {
  const ridges = createList(4, index =>
    strokePath(
      `M${index * 9 - 14} -12q4 12 0 24`,
      darkenColor(color, 0.2),
      1.8,
      0.5,
    ),
  );
  return applyMaterial(
    [fillPath(createBlockPath(random, 27, 19, 0.1, 0.45), color), ridges],
    {
      bevel: 5,
      tint: 'pale',
      elevation: 4,
      stains: [['#dc9c3c', 0.035, 0.5, 3.5]],
    },
  );
}

export const PASTA = {
  spaghetti: {
    drawCover: options => drawNoodles(options, 7.5, 0),
    consistency: 'dry',
    color: '#f6cf6e',
    depicts: ['wheat'],
  },
  tagliatelle: {
    drawCover: options => drawNoodles(options, 16, 0),
    consistency: 'dry',
    color: '#f6cf6e',
    depicts: ['wheat'],
  },
  noodles: {
    drawCover: options => drawNoodles(options, 7.5, 1.4),
    consistency: 'dry',
    color: '#f6cf6e',
    depicts: ['wheat'],
  },
  udon: {
    drawCover: options => drawNoodles(options, 12, 0.5),
    consistency: 'dry',
    color: '#fbeecb',
    depicts: ['wheat'],
  },
  riceNoodles: {
    drawCover: options => drawNoodles(options, 11, 0.6),
    consistency: 'dry',
    color: '#fdf8e8',
  },
  vermicelli: {
    drawCover: options => drawNoodles(options, 5, 1),
    consistency: 'dry',
    color: '#fdf8e8',
  },
  penne: {
    drawPiece: drawPenne,
    color: '#f3c860',
    scale: 1.2,
    depicts: ['wheat'],
  },
  fusilli: {
    drawPiece: drawFusilli,
    color: '#f3c860',
    scale: 1.2,
    depicts: ['wheat'],
  },
  macaroni: {
    drawPiece: drawMacaroni,
    color: '#f8c850',
    scale: 1.05,
    depicts: ['wheat'],
  },
  gnocchi: {
    drawPiece: drawGnocchi,
    color: '#fae6ac',
    scale: 1.15,
    depicts: ['wheat'],
  },
} satisfies Record<string, Food>;
