import { createCanvas } from '@napi-rs/canvas';
import {
  type Drawing,
  type Matrix,
  expandBounds,
  measureBounds,
  paintDrawing,
  transformBounds,
} from './drawing';

/** The pixels of a drawing, one plane per channel, with values from 0 to 1. */
export interface Raster {
  width: number;
  height: number;
  /** Red, green and blue, premultiplied by `alpha`. */
  colors: Float32Array[];
  alpha: Float32Array;
  /** Maps the drawing's coordinates to pixels. */
  matrix: Matrix;
  /** Pixels per drawing unit. */
  scale: number;
  /** Differs between pieces, so that equal shapes get different noise. */
  seed: number;
}

// Content this far outside the canvas can still cast a shadow or blur into it.
const OVERSCAN = 24;

function readPlanes(
  pixels: Uint8ClampedArray,
): Pick<Raster, 'colors' | 'alpha'> {
  const [red, green, blue, alpha] = [0, 1, 2, 3].map(
    () => new Float32Array(pixels.length / 4),
  );
  for (let index = 0; index < alpha.length; index++) {
    if (pixels[index * 4 + 3] === 0) {
      continue;
    }
    const opacity = pixels[index * 4 + 3] / 255;
    red[index] = (pixels[index * 4] / 255) * opacity;
    green[index] = (pixels[index * 4 + 1] / 255) * opacity;
    blue[index] = (pixels[index * 4 + 2] / 255) * opacity;
    alpha[index] = opacity;
  }
  return { colors: [red, green, blue], alpha };
}

function writePlanes(
  { colors: [red, green, blue], alpha }: Raster,
  pixels: Uint8ClampedArray,
): void {
  for (let index = 0; index < alpha.length; index++) {
    const factor = 255 / (alpha[index] || 1);
    pixels[index * 4] = red[index] * factor;
    pixels[index * 4 + 1] = green[index] * factor;
    pixels[index * 4 + 2] = blue[index] * factor;
    pixels[index * 4 + 3] = alpha[index] * 255;
  }
}

/** Paints `drawing` offscreen with `margin` units around it and lets `filter` modify the pixels. */
export function applyFilter(
  drawing: Drawing,
  margin: number,
  filter: (raster: Raster) => void,
): Drawing {
  const bounds = measureBounds(drawing);
  return {
    bounds,
    paint(context) {
      const { a, b, c, d, e, f } = context.getTransform();
      const scale = Math.hypot(a, b);
      const pixelBounds = expandBounds(
        transformBounds(bounds, { a, b, c, d, e, f }),
        margin * scale + 3,
      );
      const left = Math.floor(Math.max(pixelBounds[0], -OVERSCAN));
      const top = Math.floor(Math.max(pixelBounds[1], -OVERSCAN));
      const width =
        Math.ceil(Math.min(pixelBounds[2], context.canvas.width + OVERSCAN)) -
        left;
      const height =
        Math.ceil(Math.min(pixelBounds[3], context.canvas.height + OVERSCAN)) -
        top;
      if (width <= 0 || height <= 0) {
        return;
      }
      const matrix = { a, b, c, d, e: e - left, f: f - top };
      const canvas = createCanvas(width, height);
      const offscreen = canvas.getContext('2d');
      offscreen.setTransform(a, b, c, d, matrix.e, matrix.f);
      paintDrawing(offscreen, drawing);
      const image = offscreen.getImageData(0, 0, width, height);
      const raster = {
        width,
        height,
        matrix,
        scale,
        seed: Math.abs(e * 7 + f * 13 + a * 311),
        ...readPlanes(image.data),
      };
      filter(raster);
      writePlanes(raster, image.data);
      offscreen.resetTransform();
      offscreen.putImageData(image, 0, 0);
      context.resetTransform();
      context.drawImage(canvas, left, top);
    },
  };
}

/** The weights of a sample and of the three preceding outputs. */
type BlurWeights = [gain: number, first: number, second: number, third: number];

/** Returns the weights of Young and van Vliet's recursive Gaussian filter. */
function computeBlurWeights(deviation: number): BlurWeights {
  const q =
    deviation >= 2.5
      ? 0.98711 * deviation - 0.9633
      : 3.97156 - 4.14554 * Math.sqrt(1 - 0.26891 * Math.max(0.5, deviation));
  const divisor = 1.57825 + 2.44413 * q + 1.4281 * q ** 2 + 0.422205 * q ** 3;
  const first = (2.44413 * q + 2.85619 * q ** 2 + 1.26661 * q ** 3) / divisor;
  const second = -(1.4281 * q ** 2 + 1.26661 * q ** 3) / divisor;
  const third = (0.422205 * q ** 3) / divisor;
  return [1 - first - second - third, first, second, third];
}

/** Filters each row of `plane` in place; `direction` is 1 for rightward and -1 for leftward. */
function filterRows(
  plane: Float32Array,
  width: number,
  direction: number,
  [gain, first, second, third]: BlurWeights,
): void {
  for (
    let start = direction > 0 ? 0 : width - 1;
    start < plane.length;
    start += width
  ) {
    let previous = plane[start];
    let secondPrevious = previous;
    let thirdPrevious = previous;
    for (
      let count = 0, index = start;
      count < width;
      count++, index += direction
    ) {
      const value =
        gain * plane[index] +
        third * thirdPrevious +
        second * secondPrevious +
        first * previous;
      plane[index] = value;
      thirdPrevious = secondPrevious;
      secondPrevious = previous;
      previous = value;
    }
  }
}

/** Filters all columns at once, in memory order; `direction` is 1 for downward and -1 for upward. */
function filterColumns(
  plane: Float32Array,
  width: number,
  direction: number,
  [gain, first, second, third]: BlurWeights,
): void {
  const rowStep = width * direction;
  let index = direction > 0 ? width * 3 : plane.length - width * 3 - 1;
  for (
    let count = plane.length - width * 3;
    count > 0;
    count--, index += direction
  ) {
    plane[index] =
      gain * plane[index] +
      first * plane[index - rowStep] +
      second * plane[index - 2 * rowStep] +
      third * plane[index - 3 * rowStep];
  }
}

/** Returns `plane` under a Gaussian blur of `deviation` pixels. */
export function blurPlane(
  plane: Float32Array,
  width: number,
  deviation: number,
): Float32Array {
  const weights = computeBlurWeights(deviation);
  const result = plane.slice();
  for (const filter of [filterRows, filterColumns]) {
    filter(result, width, 1, weights);
    filter(result, width, -1, weights);
  }
  return result;
}

/** Returns the bilinear interpolation of `plane`; `x` and `y` are at least 1 pixel from its far edges. */
export function samplePlane(
  plane: Float32Array,
  width: number,
  x: number,
  y: number,
): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * width + column;
  const upper = plane[index] + (plane[index + 1] - plane[index]) * (x - column);
  const lower =
    plane[index + width] +
    (plane[index + width + 1] - plane[index + width]) * (x - column);
  return upper + (lower - upper) * (y - row);
}
