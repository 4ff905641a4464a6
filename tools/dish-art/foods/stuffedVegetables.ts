import { darkenColor } from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  fillCircle,
  fillPath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createBlobPath,
  createEllipseArea,
  createList,
  createSplinePath,
  toCartesian,
} from '../graphics/geometry';
import { type Food, type PieceOptions, drawFillings } from './food';

function drawStuffedVegetable(
  { random, fillings }: PieceOptions,
  skinColor: string,
): Drawing {
  const outline = createSplinePath(
    createList(12, index =>
      toCartesian((index % 3 ? 66 : 58) + random.getOffset(2), index * 30),
    ),
    true,
  );

  return [
    applyMaterial(fillPath(outline, skinColor), {
      bevel: 7,
      gloss: 0.9,
      bump: 2,
      frequency: 0.04,
      elevation: 6,
      stains: [['#4a1806', 0.04, 0.6, 5]],
    }),
    fillCircle(0, 0, 47, darkenColor(skinColor, 0.4)),
    drawFillings(fillings, createEllipseArea(50)),
  ];
}

/** Draws a halved, stuffed vegetable; `color` is its skin. */
function drawBoat(
  { random, color, fillings }: PieceOptions,
  halfHeight: number,
): Drawing {
  const outline = createBlobPath(random, 124, halfHeight, 0.04, 10);
  const flesh = applyTransform(fillPath(outline, '#efd08a'), {
    scale: 0.92,
    aspectRatio: 0.9,
  });
  return [
    applyMaterial([fillPath(outline, color), flesh], {
      bevel: 5,
      bump: 1.6,
      roughness: 3,
      elevation: 6,
    }),
    drawFillings(fillings, createEllipseArea(104, halfHeight * 0.74)),
  ];
}

export const STUFFED_VEGETABLES = {
  stuffedTomato: {
    drawPiece: options => drawStuffedVegetable(options, options.color),
    color: '#dc2c12',
    layout: 'cluster',
  },
  stuffedPepper: {
    drawPiece: options =>
      drawStuffedVegetable(
        options,
        options.random.pickItem([options.color, '#f6b018', '#5c9428']),
      ),
    color: '#d82c14',
    layout: 'cluster',
  },
  stuffedAubergine: {
    drawPiece: options => drawBoat(options, 52),
    color: '#40183a',
    layout: 'row',
  },
  jacketPotato: {
    drawPiece: options => drawBoat(options, 78),
    color: '#a8682c',
    layout: 'row',
  },
} satisfies Record<string, Food>;
