import { toCartesian } from './geometry';
import type { Material } from './materials';
import { type Raster, blurPlane } from './raster';

// Per-channel response to diffuse light. A lower slope keeps that channel in the shadows.
const SHADE_SLOPES: Record<Material['tint'], number[]> = {
  warm: [0.42, 0.75, 0.97],
  green: [0.94, 0.69, 0.77],
  pale: [0.25, 0.36, 0.54],
  neutral: [0.62, 0.62, 0.6],
};
const HIGHLIGHT_COLOR = [1, 0.98, 0.94];

/** Returns the unit vector towards a light at the top left, `elevationDegrees` above the table. */
function computeLightDirection(elevationDegrees: number): number[] {
  const [horizontal, vertical] = toCartesian(1, elevationDegrees);
  return [...toCartesian(horizontal, 230), vertical];
}

const [LIGHT_X, LIGHT_Y, LIGHT_Z] = computeLightDirection(52);
// Halfway between the viewer, directly above, and a specular light at 40 degrees.
const [HALFWAY_X, HALFWAY_Y, HALFWAY_Z] = computeLightDirection(65);

/** Lights `raster` as a height field: its blurred alpha rounds the edges and `noise` adds bumps. */
export function applyLighting(
  raster: Raster,
  material: Material,
  noise: Float32Array,
): void {
  const {
    width,
    alpha,
    colors: [red, green, blue],
    scale,
  } = raster;
  const { bevel, bump, gloss, shininess } = material;
  const heights = blurPlane(alpha, width, bevel * scale);
  for (let index = 0; index < heights.length; index++) {
    heights[index] = (heights[index] * bevel * 2 + noise[index] * bump) * scale;
  }
  const [redSlope, greenSlope, blueSlope] = SHADE_SLOPES[material.tint];
  const [highlightRed, highlightGreen, highlightBlue] = HIGHLIGHT_COLOR;
  // Below this cosine the highlight is under 1/255, so the power need not be computed.
  const highlightThreshold = (1 / 255) ** (1 / shininess);
  for (let index = width + 1; index < alpha.length - width - 1; index++) {
    if (alpha[index] === 0) {
      continue;
    }
    const falling = heights[index - width - 1] - heights[index + width + 1];
    const rising = heights[index + width - 1] - heights[index - width + 1];
    const normalX =
      (falling + rising + 2 * (heights[index - 1] - heights[index + 1])) / 4;
    const normalY =
      (falling -
        rising +
        2 * (heights[index - width] - heights[index + width])) /
      4;
    const length = Math.sqrt(normalX * normalX + normalY * normalY + 1);
    const shade =
      Math.max(0, (normalX * LIGHT_X + normalY * LIGHT_Y + LIGHT_Z) / length) -
      LIGHT_Z;
    const cosine =
      (normalX * HALFWAY_X + normalY * HALFWAY_Y + HALFWAY_Z) / length;
    const highlight =
      cosine > highlightThreshold
        ? Math.min(1, gloss * cosine ** shininess)
        : 0;
    const reflection = highlight * alpha[index];
    red[index] =
      red[index] * (1 + redSlope * shade) * (1 - highlight) +
      reflection * highlightRed;
    green[index] =
      green[index] * (1 + greenSlope * shade) * (1 - highlight) +
      reflection * highlightGreen;
    blue[index] =
      blue[index] * (1 + blueSlope * shade) * (1 - highlight) +
      reflection * highlightBlue;
  }
}
