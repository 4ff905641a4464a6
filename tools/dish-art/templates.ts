import { createList, toCartesian } from './graphics/geometry';
import type { Random } from './graphics/random';
import {
  type Glaze,
  type Vessel,
  drawBowl,
  drawLeafLinedPlate,
  drawPlate,
} from './tableware/ceramics';
import {
  drawBakingDish,
  drawBoard,
  drawPieDish,
  drawPlatter,
  drawPot,
  drawSkillet,
  drawTray,
  drawWok,
} from './tableware/cookware';
import { UTENSILS } from './tableware/utensils';

/** `[x, y, size]` as fractions of the vessel's food area. */
export type Slot = [x: number, y: number, size: number];

interface Arrangement {
  main: Slot;
  sides: Slot[];
}

export interface Template {
  drawVessel(random: Random, glaze: Glaze): Vessel;
  arrange(sideCount: number): Arrangement;
  /** Whether the leading base layers fill the vessel, under the sides, or only the main slot. */
  isFilledByBase: boolean;
  /** Absent where the vessel's handles or corners leave no room for one. */
  utensil?: keyof typeof UTENSILS;
}

const SIDE_BY_SIDE_ARRANGEMENTS: Arrangement[] = [
  { main: [0, 0, 1], sides: [] },
  { main: [0.22, 0.16, 0.82], sides: [[-0.44, -0.34, 0.56]] },
  {
    main: [0.22, 0.24, 0.82],
    sides: [
      [0.02, -0.62, 0.5],
      [-0.62, -0.08, 0.48],
    ],
  },
  {
    main: [0.2, 0.26, 0.76],
    sides: [
      [-0.38, -0.52, 0.46],
      [0.38, -0.6, 0.4],
      [-0.68, 0.22, 0.4],
    ],
  },
];

function arrangeInRing(sideCount: number): Arrangement {
  const size = Math.min(0.48, 2.25 / sideCount);
  return {
    main: [0, 0, 0.42],
    sides: createList(sideCount, (index): Slot => [
      ...toCartesian(1.02 - size, 215 + (index * 360) / sideCount),
      size,
    ]),
  };
}

function arrangeSideBySide(sideCount: number): Arrangement {
  return SIDE_BY_SIDE_ARRANGEMENTS.at(sideCount) ?? arrangeInRing(sideCount);
}

const DEEP = { arrange: arrangeSideBySide, isFilledByBase: true };
const FLAT = { arrange: arrangeSideBySide, isFilledByBase: false };

/** One template per dish family. */
export const TEMPLATES = {
  soup: {
    ...DEEP,
    drawVessel: (random, glaze) => drawBowl(random, glaze, 272),
    utensil: 'spoon',
  },
  curry: { ...DEEP, drawVessel: drawBowl, utensil: 'spoon' },
  bowl: { ...FLAT, drawVessel: drawBowl, utensil: 'fork' },
  toppedBowl: {
    ...DEEP,
    arrange: arrangeInRing,
    drawVessel: drawBowl,
    utensil: 'spoon',
  },
  dessertBowl: {
    ...DEEP,
    drawVessel: (random, glaze) => drawBowl(random, glaze, 255),
    utensil: 'spoon',
  },
  plate: { ...FLAT, drawVessel: drawPlate, utensil: 'fork' },
  bananaLeaf: { ...FLAT, drawVessel: drawLeafLinedPlate },
  platter: { ...FLAT, drawVessel: drawPlatter },
  board: { ...FLAT, drawVessel: drawBoard },
  skillet: { ...DEEP, drawVessel: drawSkillet },
  wok: { ...DEEP, drawVessel: drawWok },
  casserole: { ...DEEP, drawVessel: drawPot },
  bake: { ...DEEP, drawVessel: drawBakingDish },
  traybake: { ...DEEP, drawVessel: drawTray },
  pie: { ...DEEP, drawVessel: drawPieDish, utensil: 'spoon' },
} satisfies Record<string, Template>;
