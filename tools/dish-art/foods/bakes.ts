import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyClip,
  applyTransform,
  fillEllipse,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createAreaPath,
  createBlobPath,
  createBlockPath,
  createList,
  measureArea,
  sampleArea,
  scaleArea,
  toCartesian,
} from '../graphics/geometry';
import { type Material, type Stain, MATERIALS } from '../graphics/materials';
import { drawGlazedDough } from './breads';
import type { CoverOptions, Food } from './food';
import { SAUCES } from './sauces';

export function createCrustStains(color: string): Stain[] {
  return [
    [mixColors(color, '#e09428', 0.75), 0.014, 0.42, 3.4],
    [mixColors(color, '#9c4410', 0.9), 0.028, 0.56, 4.5],
  ];
}

function drawGratin(
  { random, color, area }: CoverOptions,
  details: Drawing = [],
): Drawing {
  return applyMaterial(
    [
      fillPath(createAreaPath(random, scaleArea(area, 0.94), 0.03), color),
      details,
    ],
    {
      bevel: 7,
      roughness: 18,
      frequency: 0.026,
      bump: 8,
      gloss: 0.35,
      elevation: 2.5,
      stains: createCrustStains(color),
    },
  );
}

/** Draws browned mash with the ridges of a fork. */
function drawMashTopping(options: CoverOptions): Drawing {
  const { random, area } = options;
  const ridges = createList(44, index => {
    const path = `M-300 ${index * 13 - 300}q75-14 150 10t150 10t150 10t150 10`;
    return [
      strokePath(path, '#b8701c', 3.5, 0.5),
      applyTransform(strokePath(path, '#fff6d4', 3, 0.6), { y: 4.5 }),
    ];
  });
  return drawGratin(
    options,
    applyClip(ridges, createAreaPath(random, scaleArea(area, 0.9))),
  );
}

function drawCrumble({ random, color, area }: CoverOptions): Drawing {
  return createList(3, () => {
    const crumbs = createList(measureArea(area) / 520, () => {
      const [x, y] = sampleArea(random, scaleArea(area, 0.9));
      return applyTransform(
        fillPath(createBlobPath(random, 11, 9, 0.3, 6), color),
        { x, y, scale: random.getFloat(0.5, 1.4) },
      );
    });
    return applyMaterial(crumbs, {
      ...MATERIALS.crumbly,
      tint: 'warm',
      elevation: 2.2,
      stains: [[mixColors(color, '#b8681c', 0.7), 0.02, 0.46, 3]],
    });
  });
}

function drawCrimpedEdge({ random, color, area }: CoverOptions): Drawing {
  const outline = createAreaPath(random, scaleArea(area, 0.95));
  const material = {
    bevel: 4,
    gloss: 0.25,
    roughness: 3,
    bump: 1.5,
    elevation: 3,
    stains: createCrustStains(color),
  };
  return [
    applyMaterial(strokePath(outline, darkenColor(color, 0.1), 22), material),
    applyMaterial(strokePath(outline, color, 27, 1, [1, 28]), material),
  ];
}

function drawPieLid(options: CoverOptions): Drawing {
  const { random, color, area } = options;
  const outline = createAreaPath(random, scaleArea(area, 0.96));
  const scores = [40, -40].map(angle =>
    applyTransform(
      createList(13, index =>
        strokePath(
          `M${index * 52 - 312} -340v680`,
          lightenColor(color, 0.55),
          3,
          0.7,
        ),
      ),
      { angle },
    ),
  );
  const vents = createList(5, index =>
    fillEllipse(...toCartesian(46, index * 72), 24, 5.5, index * 72, '#5c240a'),
  );
  return [
    drawGlazedDough(outline, color, [applyClip(scores, outline), vents], 16),
    drawCrimpedEdge(options),
  ];
}

/** Draws a tray bake that is cut into pieces, each with its own edge and shadow. */
function drawSquares(
  { random, color, area }: CoverOptions,
  material: Partial<Material>,
): Drawing {
  const [halfWidth, halfHeight] = [area.halfWidth / 4, area.halfHeight / 3];
  const squares = createList(12, index => {
    const square = applyMaterial(
      fillPath(
        createBlockPath(random, halfWidth - 3, halfHeight - 3, 0.03, 0.08),
        color,
      ),
      { bevel: 4, roughness: 4, elevation: 3.5, ...material },
    );
    return applyTransform(square, {
      x: ((index % 4) * 2 - 3) * halfWidth,
      y: (Math.floor(index / 4) * 2 - 2) * halfHeight,
      angle: random.getOffset(2),
    });
  });
  return [
    fillPath(
      createAreaPath(random, scaleArea(area, 0.97)),
      darkenColor(color, 0.45),
    ),
    squares,
  ];
}

function drawPizza(options: CoverOptions): Drawing {
  const { random, area } = options;
  const crust = strokePath(
    createAreaPath(random, scaleArea(area, 0.93), 0.018),
    '#f0c888',
    area.halfHeight * 0.17,
  );
  const stains: Stain[] = [
    ['#e09838', 0.016, 0.38, 3.6],
    ['#a2541a', 0.03, 0.54, 6],
    ['#5a2406', 0.035, 0.63, 6],
  ];
  return [
    applyMaterial(crust, {
      ...MATERIALS.baked,
      bevel: 10,
      roughness: 9,
      frequency: 0.025,
      bump: 9,
      elevation: 6,
      stains,
    }),
    SAUCES.sauce.drawCover({ ...options, area: scaleArea(area, 0.86) }),
  ];
}

export const BAKES = {
  cheeseGratin: {
    drawCover: drawGratin,
    consistency: 'dry',
    color: '#fbe6a4',
    depicts: ['milk'],
  },
  mashTopping: {
    drawCover: drawMashTopping,
    consistency: 'dry',
    color: '#fbe6a8',
  },
  crumble: { drawCover: drawCrumble, consistency: 'dry', color: '#efc880' },
  pieLid: {
    drawCover: drawPieLid,
    consistency: 'dry',
    color: '#ecb050',
    depicts: ['wheat'],
  },
  pastryEdge: {
    drawCover: drawCrimpedEdge,
    consistency: 'sprinkle',
    color: '#efc070',
    depicts: ['wheat'],
  },
  pastrySquares: {
    drawCover: options =>
      drawSquares(options, {
        frequency: [0.02, 0.06],
        bump: 5,
        gloss: 0.5,
        stains: createCrustStains(options.color),
      }),
    consistency: 'dry',
    color: '#f3cc78',
  },
  pizza: {
    drawCover: drawPizza,
    consistency: 'dry',
    color: '#d03414',
    depicts: ['wheat'],
  },
} satisfies Record<string, Food>;
