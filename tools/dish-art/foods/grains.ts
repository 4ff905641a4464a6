import { darkenColor, lightenColor, mixColors } from '../graphics/color';
import { type Drawing, fillEllipse, fillPath } from '../graphics/drawing';
import { applyMaterial, applyShadow } from '../graphics/effects';
import {
  createAreaPath,
  createList,
  measureArea,
  sampleArea,
  scaleArea,
} from '../graphics/geometry';
import type { CoverOptions, Food } from './food';

/** Draws a mound of grains whose semi-axes are `length` and `width`. */
function drawGrains(
  { random, color, area }: CoverOptions,
  length: number,
  width: number,
): Drawing {
  const shadowColor = mixColors(darkenColor(color, 0.5), '#96601c', 0.6);
  const grainColors = [
    color,
    color,
    mixColors(color, '#e2bf7a', 0.3),
    lightenColor(color, 0.35),
    mixColors(color, '#fffdf4', 0.2),
  ];
  const layers = createList(3, layerIndex => {
    const grains = createList(measureArea(area) / (length * width * 5.2), () =>
      fillEllipse(
        ...sampleArea(random, scaleArea(area, 0.96 - layerIndex * 0.03)),
        length * random.getFloat(0.8, 1.15),
        width,
        random.getFloat(0, 180),
        random.pickItem(grainColors),
      ),
    );
    return applyShadow(grains, 1.3, 0.5, shadowColor);
  });
  const mound = fillPath(
    createAreaPath(random, scaleArea(area, 0.94), 0.03),
    mixColors(color, shadowColor, 0.2),
  );
  return applyMaterial([mound, layers], {
    bevel: Math.min(14, area.halfHeight * 0.12),
    bump: 8,
    frequency: 0.022,
    gloss: 0,
    tint: 'pale',
    elevation: 4,
  });
}

export const GRAINS = {
  rice: {
    drawCover: options => drawGrains(options, 8.5, 2.8),
    consistency: 'dry',
    color: '#fffaec',
  },
  shortRice: {
    drawCover: options => drawGrains(options, 6.5, 3.5),
    consistency: 'dry',
    color: '#fffaec',
  },
  fineGrain: {
    drawCover: options => drawGrains(options, 3.6, 3),
    consistency: 'dry',
    color: '#f5d88c',
  },
  lentils: {
    drawCover: options => drawGrains(options, 6, 5),
    consistency: 'dry',
    color: '#94662e',
  },
} satisfies Record<string, Food>;
