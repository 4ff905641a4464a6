import { darkenColor, lightenColor } from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  type Point,
  createBlobPath,
  createList,
  createSplinePath,
} from '../graphics/geometry';
import { MATERIALS } from '../graphics/materials';
import { drawDice } from './cuts';
import type { Food, PieceOptions } from './food';
import { MEAT, PORK } from './meat';

function drawSausage({ color }: PieceOptions): Drawing {
  return applyMaterial(strokePath('M-80 6Q0-18 80 6', color, 42), {
    ...MATERIALS.seared,
    bevel: 8,
    roughness: 2,
    bump: 1.6,
    stains: [[darkenColor(color, 0.55), 0.025, 0.47, 3.6]],
  });
}

function drawSausageSlice({ random, color }: PieceOptions): Drawing {
  const outline = createBlobPath(random, 24, 21, 0.05);
  return applyMaterial(
    [fillPath(outline, color), strokePath(outline, darkenColor(color, 0.4), 4)],
    {
      ...MATERIALS.moist,
      elevation: 3.5,
      stains: [[lightenColor(color, 0.55), 0.17, 0.57, 7]],
    },
  );
}

function drawRasher({ random, color }: PieceOptions): Drawing {
  const path = createSplinePath(
    createList(7, (index): Point => [
      index * 28 - 84,
      (index % 2 ? 4 : -4) + random.getOffset(3),
    ]),
  );
  const fat = [-8, 7].map(y =>
    applyTransform(strokePath(path, '#f8d4a8', 5, 0.9), { y }),
  );
  return applyMaterial([strokePath(path, color, 34), fat], {
    ...MATERIALS.moist,
    roughness: 5,
    bump: 3,
    frequency: 0.05,
    stains: [[darkenColor(color, 0.35), 0.04, 0.54, 3]],
  });
}

function drawHamSlice({ random, color }: PieceOptions): Drawing {
  const outline = createBlobPath(random, 54, 40, 0.1);
  return applyMaterial(
    [fillPath(outline, color), strokePath(outline, '#fadcc4', 4)],
    {
      bevel: 1.5,
      roughness: 5,
      frequency: 0.025,
      bump: 6,
      gloss: 0.35,
      stains: [['#f8c8b4', [0.03, 0.12], 0.54, 4]],
    },
  );
}

export const CURED_MEATS = {
  sausage: {
    drawPiece: drawSausage,
    color: '#c46c2c',
    layout: 'row',
    depicts: MEAT,
  },
  sausageSlice: {
    drawPiece: drawSausageSlice,
    color: '#c07848',
    scale: 1.1,
    depicts: MEAT,
  },
  chorizo: {
    drawPiece: drawSausageSlice,
    color: '#b42c14',
    scale: 1.1,
    depicts: MEAT,
  },
  rasher: {
    drawPiece: drawRasher,
    color: '#c04c30',
    layout: 'row',
    depicts: PORK,
  },
  lardon: { drawPiece: drawDice, color: '#b8482c', scale: 1.15, depicts: PORK },
  hamDice: {
    drawPiece: drawDice,
    color: '#ec9488',
    scale: 1.15,
    depicts: PORK,
  },
  ham: { drawPiece: drawHamSlice, color: '#e88c80', depicts: PORK },
} satisfies Record<string, Food>;
