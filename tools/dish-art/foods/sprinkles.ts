import { darkenColor, lightenColor } from '../graphics/color';
import { applyTransform, fillPath } from '../graphics/drawing';
import { applyShadow } from '../graphics/effects';
import {
  createBlobPath,
  createList,
  measureArea,
  sampleArea,
  scaleArea,
} from '../graphics/geometry';
import type { CoverFood, Food } from './food';

/** Defines particles with semi-axes `length` and `width`, on average `spacing` units apart. */
function defineSprinkle(
  color: string,
  length: number,
  width: number,
  spacing: number,
  variance = 0.4,
): CoverFood {
  return {
    color,
    consistency: 'sprinkle',
    drawCover({ random, color: particleColor, area, density }) {
      const colors = [
        particleColor,
        lightenColor(particleColor, 0.16),
        darkenColor(particleColor, 0.1),
      ];
      const particles = createList(
        Math.max(8, measureArea(area) / spacing ** 2) * density,
        () => {
          const [x, y] = sampleArea(
            random,
            scaleArea(area, random.getFloat(0.55, 0.9)),
          );
          const particle = fillPath(
            createBlobPath(random, length, width, variance, 6),
            random.pickItem(colors),
          );
          return applyTransform(particle, {
            x,
            y,
            angle: random.getFloat(0, 360),
            scale: random.getFloat(1 - variance, 1.25),
          });
        },
      );
      return width < 1.4
        ? particles
        : applyShadow(particles, width * 0.55, 0.5);
    },
  };
}

export const SPRINKLES = {
  herbs: defineSprinkle('#378424', 5.2, 2.8, 36),
  chives: defineSprinkle('#3f9428', 7, 1.8, 48, 0.1),
  driedHerbs: defineSprinkle('#55621f', 2.8, 1.2, 27),
  blackPepper: defineSprinkle('#2e1a10', 1.5, 1.2, 36),
  chilliFlakes: defineSprinkle('#b0200c', 2.8, 1.8, 40),
  paprika: defineSprinkle('#c4380f', 1.4, 1.1, 13),
  cinnamon: defineSprinkle('#8a4418', 1.3, 1, 12),
  cumin: defineSprinkle('#6a421a', 4, 1.2, 38, 0.1),
  icingSugar: defineSprinkle('#ffffff', 1.2, 1, 9),
  zest: defineSprinkle('#f9cf1c', 7, 1.5, 55),
  coconut: defineSprinkle('#fffdf4', 5.5, 1.6, 26),
  friedOnions: defineSprinkle('#a85a18', 11, 2.6, 38),

  raisins: defineSprinkle('#5a2418', 8, 5.5, 75, 0.2),
  chocolateShavings: defineSprinkle('#48220f', 6, 2.6, 36),
  seeds: defineSprinkle('#6d7a34', 6.5, 3.4, 52, 0.1),
  breadcrumbs: {
    ...defineSprinkle('#d9983c', 3.6, 2.8, 22),
    depicts: ['wheat'],
  },
  sesame: {
    ...defineSprinkle('#fcefcc', 3.6, 1.9, 38, 0.08),
    depicts: ['sesame'],
  },
  parmesan: { ...defineSprinkle('#fff6d8', 4.4, 1.8, 23), depicts: ['milk'] },
  gratedCheese: {
    ...defineSprinkle('#fbd462', 13, 2.4, 30, 0.2),
    depicts: ['milk'],
  },
  crumbledCheese: {
    ...defineSprinkle('#fffaee', 8, 6.2, 52),
    depicts: ['milk'],
  },
  peanuts: {
    ...defineSprinkle('#e6b870', 7, 4.8, 52, 0.25),
    depicts: ['peanut'],
  },
  choppedNuts: {
    ...defineSprinkle('#c48840', 9, 6.5, 52),
    depicts: ['tree_nut'],
  },
  pistachios: {
    ...defineSprinkle('#93b23e', 6, 4.2, 46),
    depicts: ['tree_nut'],
  },
  almonds: {
    ...defineSprinkle('#f6dca8', 12, 5.5, 66, 0.12),
    depicts: ['tree_nut'],
  },
} satisfies Record<string, Food>;
