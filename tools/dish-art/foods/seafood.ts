import { computeLuma, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyClip,
  applyTransform,
  createLinearGradient,
  fillEllipse,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyBlur, applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createBlockPath,
  createList,
  toCartesian,
} from '../graphics/geometry';
import { MATERIALS } from '../graphics/materials';
import {
  type Depiction,
  type Food,
  type PieceOptions,
  drawGrillMarks,
} from './food';
import { drawCrumbed } from './meat';

const SALMON_PATH =
  'M-138-38Q-140-58-112-60Q0-70 118-46Q142-40 142-12L140 26Q138 48 112 50Q0 62-114 58Q-140 56-140 34Z';
const FILLET_PATH =
  'M-132-30Q-128-62-84-62Q30-64 118-26Q142-12 136 10Q60 58-84 60Q-138 58-132-30Z';

function drawFillet(
  { random, color }: PieceOptions,
  outline: string,
  hasGrillMarks: boolean,
): Drawing {
  const flakes = createList(15, index => {
    const path = `M${index * 21 - 170 + random.getOffset(3)} -68q30 26 36 60q-4 34-26 72`;
    return [
      strokePath(path, lightenColor(color, 0.6), 2.4, 0.65),
      applyTransform(
        strokePath(path, mixColors(color, '#b8641c', 0.5), 1.8, 0.4),
        { x: 3 },
      ),
    ];
  });
  const browningColor = mixColors(color, '#d88410', 0.75);
  const flesh = [
    fillPath(outline, color),
    flakes,
    applyBlur(strokePath(outline, browningColor, 14, 0.7), 3),
    hasGrillMarks ? drawGrillMarks(outline, 54, 0.6) : [],
  ];
  return applyMaterial(applyClip(flesh, outline), {
    ...MATERIALS.seared,
    bevel: 6,
    roughness: 5,
    frequency: 0.05,
    bump: 2.6,
    elevation: 7,
    tint: computeLuma(color) > 0.75 ? 'pale' : 'warm',
    stains: [[browningColor, 0.022, 0.48, 2.6]],
  });
}

function drawFishChunk({ random, color }: PieceOptions): Drawing {
  const outline = createBlockPath(random, 32, 23, 0.2, 0.3);
  const flakes = createList(5, index =>
    strokePath(
      `M${index * 12 - 30} -26q14 26 0 52`,
      mixColors(color, '#a8682c', 0.4),
      1.6,
      0.7,
    ),
  );
  return applyMaterial([fillPath(outline, color), applyClip(flakes, outline)], {
    ...MATERIALS.moist,
    bevel: 3.4,
    roughness: 4,
    elevation: 4,
    tint: 'pale',
    stains: [[mixColors(color, '#d8902c', 0.5), 0.04, 0.52, 3]],
  });
}

function drawPrawn({ color }: PieceOptions): Drawing {
  const fill = createLinearGradient(
    [
      [0, '#ffe6cc'],
      [0.55, color],
      [1, '#ea5424'],
    ],
    [0, 0.5, 1, 0.5],
  );
  const tail = [
    fillEllipse(12, 27, 15, 5.5, 160, '#e2401a'),
    fillEllipse(11, 19, 15, 5.5, 196, '#ee5a26'),
  ];
  const segments = createList(8, index => {
    const angle = 40 - index * 31;
    const radius = 7.5 + index * 1.15;
    const [x, y] = toCartesian(28, angle);
    return applyTransform(
      [
        fillEllipse(0, 1.6, radius, 11, 0, '#d9481c'),
        fillEllipse(0, 0, radius, 11, 0, fill),
      ],
      { x, y, angle },
    );
  });
  return applyMaterial([tail, segments], {
    ...MATERIALS.moist,
    bevel: 3.5,
    gloss: 0.55,
    elevation: 4,
  });
}

function drawMussel({ random, color }: PieceOptions): Drawing {
  const outline = 'M-48 4C-26-28 30-34 46-8C54 18 6 34-48 4Z';
  const shell = applyMaterial(
    [
      fillPath(outline, color),
      applyTransform(fillPath(outline, '#aab4c0'), { scale: 0.76 }),
    ],
    { gloss: 0.9, tint: 'neutral', elevation: 4 },
  );
  return [
    shell,
    applyTransform(
      applyMaterial(
        fillPath(createBlobPath(random, 22, 12, 0.14), '#f59a3c'),
        MATERIALS.moist,
      ),
      { x: 6, angle: -8 },
    ),
  ];
}

const FISH: Depiction[] = ['fish'];
const SHELLFISH: Depiction[] = ['shellfish'];

export const SEAFOOD = {
  salmon: {
    drawPiece: options => drawFillet(options, SALMON_PATH, true),
    color: '#f58448',
    layout: 'row',
    depicts: FISH,
  },
  whiteFish: {
    drawPiece: options => drawFillet(options, FILLET_PATH, false),
    color: '#fcf2dc',
    layout: 'row',
    depicts: FISH,
  },
  friedFish: {
    drawPiece: ({ color }) => drawCrumbed(FILLET_PATH, color),
    color: '#eab048',
    layout: 'row',
    depicts: FISH,
  },
  fishChunk: {
    drawPiece: drawFishChunk,
    color: '#fdf4e0',
    scale: 1.3,
    depicts: FISH,
  },
  salmonChunk: {
    drawPiece: drawFishChunk,
    color: '#f88e58',
    scale: 1.15,
    depicts: FISH,
  },
  tuna: {
    drawPiece: drawFishChunk,
    color: '#dcb088',
    scale: 0.8,
    depicts: FISH,
  },
  smokedSalmon: {
    drawPiece: options =>
      applyTransform(drawFishChunk(options), { aspectRatio: 0.6 }),
    color: '#f87c50',
    scale: 1.7,
    depicts: FISH,
  },
  prawn: {
    drawPiece: drawPrawn,
    color: '#fdb07c',
    scale: 1.25,
    depicts: SHELLFISH,
  },
  mussel: {
    drawPiece: drawMussel,
    color: '#20222e',
    scale: 1.15,
    depicts: SHELLFISH,
  },
} satisfies Record<string, Food>;
