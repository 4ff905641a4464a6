import {
  type Drawing,
  applyClip,
  applyTransform,
  fillPath,
  fillRectangle,
  strokePath,
} from '../graphics/drawing';
import { applyBlur, applyMaterial } from '../graphics/effects';
import { createBlockPath, createList } from '../graphics/geometry';
import type { Random } from '../graphics/random';

const LINEN_COLOR = '#f6efe1';

export const CLOTH_PATTERNS = {
  plain: (color: string) => fillRectangle(-260, -260, 520, 520, 0, color, 0.85),
  stripe: (color: string) =>
    createList(8, index =>
      [
        [0, 11],
        [16, 3],
        [-8, 3],
      ].map(([offset, width]) =>
        fillRectangle(
          index * 62 - 228 + offset,
          -260,
          width,
          520,
          0,
          color,
          0.85,
        ),
      ),
    ),
  gingham: (color: string) =>
    createList(12, index => [
      fillRectangle(index * 44 - 260, -260, 22, 520, 0, color, 0.45),
      fillRectangle(-260, index * 44 - 260, 520, 22, 0, color, 0.45),
    ]),
};

/** Draws a woven napkin with folds. */
export function drawCloth(
  random: Random,
  pattern: keyof typeof CLOTH_PATTERNS,
  color: string,
): Drawing {
  const outline = createBlockPath(random, 200, 225, 0.05, 0.02);
  const folds = createList(7, index => {
    const path = `M${index * 62 - 190 + random.getOffset(20)} -260q${random.getOffset(70)} 260 ${random.getOffset(60)} 520`;
    return [
      strokePath(path, '#2b1a10', random.getFloat(6, 18), 0.24),
      applyTransform(strokePath(path, '#ffffff', 10, 0.26), { x: -14 }),
    ];
  });
  const fabric = applyClip(
    [
      fillPath(outline, LINEN_COLOR),
      CLOTH_PATTERNS[pattern](color),
      applyBlur(folds, 6),
    ],
    outline,
  );
  return applyMaterial(fabric, {
    bevel: 2,
    roughness: 16,
    frequency: 0.008,
    bump: 14,
    gloss: 0,
    tint: 'neutral',
    elevation: 4,
    stains: [
      ['#ffffff', [0.12, 0.45], 0.5, 0.45],
      ['#3a2a1c', [0.45, 0.12], 0.5, 0.35],
    ],
  });
}
