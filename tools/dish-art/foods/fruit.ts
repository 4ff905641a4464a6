import { darkenColor, lightenColor } from '../graphics/color';
import {
  type Drawing,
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
  createArcPath,
  createList,
  createPolygonPath,
  createSectorPath,
  toCartesian,
} from '../graphics/geometry';
import { MATERIALS } from '../graphics/materials';
import { drawChunk, drawRound, drawSphere, drawWedge } from './cuts';
import type { Food, PieceOptions } from './food';

function drawCitrusSegments(
  { random, color }: PieceOptions,
  segmentCount: number,
  sweepDegrees: number,
): Drawing {
  const step = sweepDegrees / segmentCount;
  return createList(segmentCount, index => [
    fillPath(
      createSectorPath(4, 33, index * step + 2.5, (index + 1) * step - 2.5),
      lightenColor(color, 0.2),
    ),
    createList(7, () => {
      const degrees = (index + random.getFloat(0.2, 0.8)) * step;
      return fillEllipse(
        ...toCartesian(random.getFloat(13, 28), degrees),
        4.5,
        0.9,
        degrees,
        lightenColor(color, 0.7),
        0.6,
      );
    }),
  ]);
}

function drawCitrusSlice(options: PieceOptions): Drawing {
  const slice = [
    fillCircle(0, 0, 40, options.color),
    fillCircle(0, 0, 36.5, '#fffbe2'),
    drawCitrusSegments(options, 9, 360),
  ];
  return applyMaterial(slice, { ...MATERIALS.moist, bevel: 1.4, tint: 'pale' });
}

function drawCitrusWedge(options: PieceOptions): Drawing {
  const wedge = [
    fillPath(`${createArcPath(41, 0, 180)}Z`, darkenColor(options.color, 0.08)),
    fillPath(`${createArcPath(36.5, 0, 180)}Z`, '#f8fadc'),
    drawCitrusSegments(options, 5, 180),
  ];
  return applyMaterial(applyTransform(wedge, { y: -18 }), {
    ...MATERIALS.moist,
    tint: 'pale',
    elevation: 5,
  });
}

function drawBlueberry(options: PieceOptions): Drawing {
  const calyx = createPolygonPath(
    createList(10, index => toCartesian(index % 2 ? 3.2 : 6.4, index * 36)),
  );
  return [
    drawSphere(options),
    strokePath(calyx, '#8290c0', 2, 0.7),
    fillPath(calyx, '#191a3a'),
  ];
}

function drawRaspberry(options: PieceOptions): Drawing {
  const positions = [
    ...createList(10, index => toCartesian(14, index * 36)),
    ...createList(5, index => toCartesian(6, index * 72)),
  ];
  return positions.map(([x, y]) =>
    applyTransform(drawSphere(options), { x, y, scale: 0.3 }),
  );
}

function drawStrawberry({ color }: PieceOptions): Drawing {
  const fill = createRadialGradient(
    [
      [0, '#ffd9cc'],
      [0.42, '#fa8676'],
      [0.8, color],
      [1, '#c8141e'],
    ],
    0.5,
    0.42,
    0.56,
  );
  const fibres = createList(12, index =>
    applyTransform(strokePath('M9 0H20', '#ffe3d8', 1, 0.6), {
      angle: index * 30,
    }),
  );
  const half = fillPath(
    'M0-24C16-33 30-22 27-4C24 14 10 33 0 34C-10 33-24 14-27-4C-30-22-16-33 0-24Z',
    fill,
  );
  return applyMaterial(
    [half, fibres, fillEllipse(0, -3, 3.5, 16, 0, '#fff0e6', 0.8)],
    { ...MATERIALS.moist, elevation: 4 },
  );
}

function drawCinnamonStick({ color }: PieceOptions): Drawing {
  return applyMaterial(
    [
      fillRectangle(-58, -9, 116, 18, 4, color),
      strokePath('M-56 1H56', darkenColor(color, 0.5), 2.2),
    ],
    { gloss: 0.1, frequency: [0.02, 0.3], bump: 1 },
  );
}

export const FRUIT = {
  lemonSlice: { drawPiece: drawCitrusSlice, color: '#f7cd1e' },
  limeSlice: { drawPiece: drawCitrusSlice, color: '#86b826', scale: 0.92 },
  orangeSlice: { drawPiece: drawCitrusSlice, color: '#f98a10', scale: 1.25 },
  lemon: { drawPiece: drawCitrusWedge, color: '#f7cd1e', scale: 1.2 },
  lime: { drawPiece: drawCitrusWedge, color: '#7cb022', scale: 1.12 },
  blueberry: { drawPiece: drawBlueberry, color: '#3c4a90', scale: 0.75 },
  raspberry: { drawPiece: drawRaspberry, color: '#d81e48' },
  strawberry: { drawPiece: drawStrawberry, color: '#e92c2c', scale: 1.05 },
  grape: {
    drawPiece: options => drawSphere(options, 0.82),
    color: '#7a2850',
    scale: 1.05,
  },
  banana: {
    drawPiece: options => drawRound(options, '#f3dc96', '#e6c884'),
    color: '#fcefbe',
    scale: 0.92,
  },
  plantain: {
    drawPiece: options =>
      applyTransform(
        drawRound(options, '#9c4810', '#d98c28', [['#8a3c0c', 0.045, 0.5, 4]]),
        { aspectRatio: 0.66 },
      ),
    color: '#f5b434',
    scale: 1.6,
  },
  apple: {
    drawPiece: options => drawWedge(options, '#cc3424'),
    color: '#fbeab4',
  },
  pear: {
    drawPiece: options => drawWedge(options, '#a8b040'),
    color: '#fbefc4',
  },
  peach: {
    drawPiece: options => drawWedge(options, '#dc4a28'),
    color: '#fbb03c',
  },
  mango: { drawPiece: drawChunk, color: '#fcb01c', scale: 0.85 },
  pineapple: { drawPiece: drawChunk, color: '#fbd63c', scale: 0.9 },
  cinnamonStick: { drawPiece: drawCinnamonStick, color: '#96502a' },
} satisfies Record<string, Food>;
