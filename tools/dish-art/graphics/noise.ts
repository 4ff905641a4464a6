import { createList, toCartesian } from './geometry';
import { createRandom } from './random';
import { type Raster, samplePlane } from './raster';

/** Cycles per drawing unit: one value for both axes, or `[x, y]` for grain. */
export type Frequency = number | [x: number, y: number];

const CELL_SIZE = 32;
const CELL_COUNT = 24;
const PERIOD = CELL_SIZE * CELL_COUNT;
// One extra row and column repeat the first, so that interpolation needs no wrapping.
const TEXTURE_WIDTH = PERIOD + 1;

const smoothStep = (ratio: number) => ratio * ratio * (3 - 2 * ratio);

/** Adds one octave of tileable Perlin noise to `texture`. */
function addOctave(texture: Float32Array, octave: number): void {
  const random = createRandom(`noise ${octave}`);
  const cellCount = CELL_COUNT * 2 ** octave;
  const cellSize = PERIOD / cellCount;
  const gradients = createList(cellCount ** 2, () =>
    toCartesian(0.52 / 2.1 ** octave, random.getFloat(0, 360)),
  );
  function projectGradient(
    column: number,
    row: number,
    x: number,
    y: number,
  ): number {
    const gradient =
      gradients[(row % cellCount) * cellCount + (column % cellCount)];
    return gradient[0] * (x - column) + gradient[1] * (y - row);
  }
  for (let index = 0; index < texture.length; index++) {
    const x = (index % TEXTURE_WIDTH) / cellSize;
    const y = Math.floor(index / TEXTURE_WIDTH) / cellSize;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const ratioX = smoothStep(x - column);
    const ratioY = smoothStep(y - row);
    const upper =
      projectGradient(column, row, x, y) * (1 - ratioX) +
      projectGradient(column + 1, row, x, y) * ratioX;
    const lower =
      projectGradient(column, row + 1, x, y) * (1 - ratioX) +
      projectGradient(column + 1, row + 1, x, y) * ratioX;
    texture[index] += upper * (1 - ratioY) + lower * ratioY;
  }
}

// Computed once: evaluating noise per pixel and piece would dominate the rendering time.
const TEXTURE = new Float32Array(TEXTURE_WIDTH ** 2).fill(0.5);
[0, 1, 2, 3].forEach(octave => addOctave(TEXTURE, octave));

/**
 * Returns fractal noise around 0.5 for each pixel of `raster`; each `channel` is independent.
 * Pixels where `mask` is 0 are skipped.
 */
export function createNoisePlane(
  { width, height, matrix, seed }: Raster,
  frequency: Frequency,
  channel: number,
  mask?: Float32Array,
): Float32Array {
  const [frequencyX, frequencyY] =
    typeof frequency === 'number' ? [frequency, frequency] : frequency;
  const { a, b, c, d } = matrix;
  // The inverse of `matrix`, in texture periods per pixel.
  const factorU = (frequencyX * CELL_SIZE) / (a * d - b * c) / PERIOD;
  const factorV = (frequencyY * CELL_SIZE) / (a * d - b * c) / PERIOD;
  const offset = (seed + channel * 173) / PERIOD;
  const plane = new Float32Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (mask === undefined || mask[index] > 0) {
        const u = (d * x - c * y) * factorU + offset;
        const v = (a * y - b * x) * factorV + offset * 1.7;
        plane[index] = samplePlane(
          TEXTURE,
          TEXTURE_WIDTH,
          (u - Math.floor(u)) * PERIOD,
          (v - Math.floor(v)) * PERIOD,
        );
      }
    }
  }
  return plane;
}
