import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  fillRectangle,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import { createList } from '../graphics/geometry';
import type { Material, Stain } from '../graphics/materials';
import type { Random } from '../graphics/random';

const MATTE: Partial<Material> = {
  bevel: 0.1,
  gloss: 0,
  elevation: 0,
  tint: 'neutral',
};

function fillTable(color: string): Drawing {
  return fillRectangle(-430, -330, 860, 660, 0, color);
}

function drawPlaster(_random: Random, color: string): Drawing {
  return applyMaterial(fillTable(color), {
    ...MATTE,
    frequency: 0.07,
    bump: 0.45,
    stains: [
      [lightenColor(color, 0.2), 0.006, 0.42, 2.2],
      [darkenColor(color, 0.12), 0.012, 0.5, 2],
    ],
  });
}

function drawWood(random: Random, color: string): Drawing {
  const planks = createList(5, index =>
    fillRectangle(
      -430,
      index * 152 - 370,
      860,
      153,
      0,
      darkenColor(color, random.getFloat(0, 0.14)),
    ),
  );
  const joints = createList(5, index =>
    strokePath(
      `M-430 ${index * 152 - 370}H430`,
      darkenColor(color, 0.6),
      2.5,
      0.6,
    ),
  );
  const stains: Stain[] = [
    [darkenColor(color, 0.28), [0.003, 0.09], 0.45, 2.6],
    [lightenColor(color, 0.2), [0.006, 0.3], 0.5, 2.4],
  ];
  return [
    applyMaterial(planks, {
      ...MATTE,
      frequency: [0.01, 0.2],
      bump: 0.3,
      stains,
    }),
    joints,
  ];
}

function drawTiles(random: Random, color: string): Drawing {
  const tiles = createList(81, index => {
    const tileColor = mixColors(
      color,
      random.pickItem(['#ffffff', '#10302c']),
      random.getFloat(0, 0.13),
    );
    return fillRectangle(
      (index % 9) * 118 - 530,
      Math.floor(index / 9) * 118 - 530,
      113,
      113,
      5,
      tileColor,
    );
  });
  const glazedTiles = applyMaterial(tiles, {
    ...MATTE,
    bevel: 2,
    frequency: 0.02,
    bump: 3,
    gloss: 0.22,
    stains: [[lightenColor(color, 0.16), 0.012, 0.48, 2]],
  });
  return [
    fillTable(lightenColor(color, 0.6)),
    applyTransform(glazedTiles, { angle: random.pickItem([12, -14, 38]) }),
  ];
}

export const SURFACES = {
  plaster: drawPlaster,
  wood: drawWood,
  tiles: drawTiles,
};
