import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyClip,
  applyTransform,
  createRadialGradient,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createAreaPath,
  createBlobPath,
  createEllipseArea,
  createList,
  createSectorPath,
  scaleArea,
  toCartesian,
} from '../graphics/geometry';
import { type Stain, MATERIALS } from '../graphics/materials';
import { createCrustStains } from './bakes';
import {
  type CoverOptions,
  type Food,
  createBrowning,
  drawFillings,
} from './food';

/** Draws a round bake with one wedge pulled out, so that the cut shows `interiorColor`. */
function drawCutRound(
  { color, area, fillings }: CoverOptions,
  interiorColor: string,
  stains: Stain[],
): Drawing {
  const radius = area.halfHeight * 0.88;
  const toppings = drawFillings(fillings, createEllipseArea(radius * 0.92));
  const depth = radius * 0.11;
  function drawSector(startDegrees: number, endDegrees: number): Drawing {
    const outline = createSectorPath(0, radius, startDegrees, endDegrees);
    const side = createList(6, index =>
      applyTransform(fillPath(outline, interiorColor), {
        y: (depth * (index + 1)) / 6,
      }),
    );
    return [
      applyMaterial(side, {
        ...MATERIALS.crumbly,
        roughness: 2,
        elevation: 6,
        stains: [[darkenColor(interiorColor, 0.22), [0.03, 0.16], 0.5, 4]],
      }),
      applyMaterial(fillPath(outline, color), {
        bevel: 5,
        roughness: 3,
        frequency: 0.03,
        bump: 3.4,
        gloss: 0.3,
        elevation: 0,
        stains,
      }),
      applyClip(toppings, outline),
    ];
  }
  const [x, y] = toCartesian(radius * 0.24, 42);
  return applyTransform(
    [drawSector(68, 376), applyTransform(drawSector(18, 66), { x, y })],
    { x: -depth * 0.4, y: -depth * 0.8 },
  );
}

/** Draws a thin, browned disc: a savoury pancake, a rösti or a baked custard. */
function drawGriddleCake({ random, color, area }: CoverOptions): Drawing {
  const outline = createAreaPath(random, scaleArea(area, 0.96), 0.03);
  return applyMaterial(
    [
      fillPath(outline, color),
      strokePath(outline, mixColors(color, '#a85414', 0.6), 7),
    ],
    {
      bevel: 5,
      roughness: 12,
      frequency: 0.04,
      bump: 3.6,
      gloss: 0.3,
      elevation: 4,
      stains: createCrustStains(color),
    },
  );
}

function drawRisenBatter(options: CoverOptions): Drawing {
  const { random, color, area } = options;
  const rim = strokePath(
    createAreaPath(random, scaleArea(area, 0.88), 0.04),
    color,
    54,
  );
  return [
    drawGriddleCake(options),
    applyMaterial(rim, {
      bevel: 11,
      roughness: 44,
      frequency: 0.014,
      bump: 14,
      gloss: 0.2,
      elevation: 6,
      stains: createBrowning(color, 0.018),
    }),
  ];
}

function drawPancakeStack({ random, color, area }: CoverOptions): Drawing {
  const radius = area.halfHeight * 0.76;
  const fill = createRadialGradient([
    [0, color],
    [0.55, lightenColor(color, 0.06)],
    [0.76, darkenColor(color, 0.05)],
    [0.86, '#f0bf68'],
    [0.93, '#ffe8ac'],
  ]);
  return [2, 1, 0, -1].map(depth => {
    const pancake = applyMaterial(
      fillPath(createBlobPath(random, radius, radius, 0.022, 12), fill),
      {
        ...MATERIALS.baked,
        bevel: 5,
        bump: 2,
        elevation: 4,
        stains: [
          ['#efc274', 0.045, 0.53, 2.6],
          ['#f5d692', 0.22, 0.62, 4],
        ],
      },
    );
    return applyTransform(pancake, {
      x: depth * radius * 0.08 + random.getOffset(4),
      y: depth * radius * 0.11,
    });
  });
}

function drawSyrup({ random, color, area }: CoverOptions): Drawing {
  const pool = fillPath(
    createAreaPath(random, scaleArea(area, 0.5), 0.22),
    color,
    0.85,
  );
  return applyMaterial(pool, {
    ...MATERIALS.liquid,
    bevel: 4.5,
    bump: 7,
    frequency: 0.012,
    gloss: 1.1,
    shininess: 110,
  });
}

export const BATTERS = {
  frittata: {
    drawCover: options =>
      drawCutRound(options, '#fbe490', createCrustStains(options.color)),
    consistency: 'dry',
    color: '#f9d45c',
    depicts: ['egg'],
  },
  cake: {
    drawCover: options =>
      drawCutRound(options, lightenColor(options.color, 0.3), [
        [darkenColor(options.color, 0.14), 0.02, 0.48, 3],
      ]),
    consistency: 'dry',
    color: '#e0a04c',
  },
  griddleCake: {
    drawCover: drawGriddleCake,
    consistency: 'dry',
    color: '#f6d478',
  },
  batter: {
    drawCover: drawRisenBatter,
    consistency: 'dry',
    color: '#f3c868',
    depicts: ['wheat'],
  },
  pancakes: {
    drawCover: drawPancakeStack,
    consistency: 'dry',
    color: '#d08530',
  },
  syrup: { drawCover: drawSyrup, consistency: 'sprinkle', color: '#cc7410' },
} satisfies Record<string, Food>;
