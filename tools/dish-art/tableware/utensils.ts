import {
  type Drawing,
  createRadialGradient,
  fillEllipse,
  fillPath,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import { createList } from '../graphics/geometry';
import { type Material, MATERIALS } from '../graphics/materials';
import type { Random } from '../graphics/random';

const BRASS_COLOR = '#c9a45c';
const METAL: Partial<Material> = {
  ...MATERIALS.solid,
  bevel: 2.2,
  gloss: 0.9,
  shininess: 22,
  elevation: 4,
};
const HANDLE_PATH = 'M-60-4L140-10Q156 0 140 10L-60 4Z';

function drawFork(): Drawing {
  const tines = createList(4, index =>
    strokePath(`M-108 ${index * 10 - 15}H-158`, BRASS_COLOR, 5),
  );
  const neck = fillPath(
    'M-56-4Q-80-4-88-14L-112-17.5V17.5L-88 14Q-80 4-56 4Z',
    BRASS_COLOR,
  );
  return applyMaterial(
    [fillPath(HANDLE_PATH, BRASS_COLOR), neck, tines],
    METAL,
  );
}

function drawSpoon(): Drawing {
  const hollow = createRadialGradient(
    [
      [0, '#ffffff', 0.55],
      [0.6, '#ffffff', 0],
      [1, '#3a2208', 0.45],
    ],
    0.42,
    0.42,
    0.6,
  );
  return applyMaterial(
    [
      fillPath(HANDLE_PATH, BRASS_COLOR),
      fillEllipse(-98, 0, 44, 29, 0, BRASS_COLOR),
      fillEllipse(-98, 0, 40, 25, 0, hollow),
    ],
    METAL,
  );
}

function drawChopsticks(random: Random): Drawing {
  const color = random.pickItem(['#d9b27a', '#9c2c1c', '#3a2418']);
  return applyMaterial(
    fillPath('M-180-9L210-21V-9L-180-4ZM-180 5L210 7V19L-180 10Z', color),
    { ...MATERIALS.solid, bevel: 1.6 },
  );
}

export const UTENSILS = {
  fork: drawFork,
  spoon: drawSpoon,
  chopsticks: drawChopsticks,
};
