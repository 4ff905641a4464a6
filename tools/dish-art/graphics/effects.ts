import { parseColor } from './color';
import type { Drawing } from './drawing';
import { applyLighting } from './lighting';
import { type Material, type Stain, DEFAULT_MATERIAL } from './materials';
import { createNoisePlane } from './noise';
import { type Raster, applyFilter, blurPlane, samplePlane } from './raster';

const SHADOW_COLOR = '#3a1203';

const parseUnitColor = (color: string) =>
  parseColor(color).map(value => value / 255);

function displacePixels(
  raster: Raster,
  distance: number,
  noiseX: Float32Array,
  noiseY: Float32Array,
): void {
  const {
    width,
    height,
    colors: [red, green, blue],
    alpha,
  } = raster;
  const [sourceRed, sourceGreen, sourceBlue, sourceAlpha] = [
    red,
    green,
    blue,
    alpha,
  ].map(plane => plane.slice());
  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index++) {
      const x = Math.min(
        width - 2,
        Math.max(0, column + (noiseX[index] - 0.5) * distance),
      );
      const y = Math.min(
        height - 2,
        Math.max(0, row + (noiseY[index] - 0.5) * distance),
      );
      alpha[index] = samplePlane(sourceAlpha, width, x, y);
      if (alpha[index] > 0 || sourceAlpha[index] > 0) {
        red[index] = samplePlane(sourceRed, width, x, y);
        green[index] = samplePlane(sourceGreen, width, x, y);
        blue[index] = samplePlane(sourceBlue, width, x, y);
      }
    }
  }
}

function addStain(
  raster: Raster,
  [color, frequency, threshold, contrast, maximumOpacity = 1]: Stain,
  channel: number,
): void {
  const {
    colors: [red, green, blue],
    alpha,
  } = raster;
  const noise = createNoisePlane(raster, frequency, channel, alpha);
  const [stainRed, stainGreen, stainBlue] = parseUnitColor(color);
  for (let index = 0; index < alpha.length; index++) {
    const opacity = Math.min(
      maximumOpacity,
      (noise[index] - threshold) * contrast,
    );
    if (opacity > 0) {
      red[index] += (stainRed * alpha[index] - red[index]) * opacity;
      green[index] += (stainGreen * alpha[index] - green[index]) * opacity;
      blue[index] += (stainBlue * alpha[index] - blue[index]) * opacity;
    }
  }
}

/** Adds a shadow under the pixels, `offset` units towards the bottom right. */
function addShadow(
  raster: Raster,
  offset: number,
  opacity: number,
  color: string,
): void {
  const {
    width,
    height,
    scale,
    colors: [red, green, blue],
    alpha,
  } = raster;
  const shadow = blurPlane(alpha, width, offset * scale * 0.9);
  const [offsetX, offsetY] = [0.7, 1].map(ratio =>
    Math.round(offset * scale * ratio),
  );
  const [shadowRed, shadowGreen, shadowBlue] = parseUnitColor(color);
  for (let y = offsetY; y < height; y++) {
    for (let x = offsetX; x < width; x++) {
      const index = y * width + x;
      const coverage =
        Math.max(0, shadow[index - offsetY * width - offsetX]) *
        opacity *
        (1 - alpha[index]);
      red[index] += shadowRed * coverage;
      green[index] += shadowGreen * coverage;
      blue[index] += shadowBlue * coverage;
      alpha[index] += coverage;
    }
  }
}

export function applyBlur(drawing: Drawing, deviation: number): Drawing {
  return applyFilter(drawing, deviation * 3, raster => {
    const blur = (plane: Float32Array) =>
      blurPlane(plane, raster.width, deviation * raster.scale);
    raster.colors = raster.colors.map(blur);
    raster.alpha = blur(raster.alpha);
  });
}

export function applyShadow(
  drawing: Drawing,
  offset: number,
  opacity: number,
  color = SHADOW_COLOR,
): Drawing {
  return applyFilter(drawing, offset * 3.5, raster =>
    addShadow(raster, offset, opacity, color),
  );
}

/** Turns the flat `drawing` into a lit solid. The light direction does not depend on its rotation. */
export function applyMaterial(
  drawing: Drawing,
  overrides: Partial<Material> = {},
): Drawing {
  const material = { ...DEFAULT_MATERIAL, ...overrides };
  const { frequency, roughness, stains, elevation, bevel } = material;
  return applyFilter(
    drawing,
    roughness * 0.3 + Math.max(elevation * 3.2, bevel * 1.5),
    raster => {
      const noise = createNoisePlane(raster, frequency, 0);
      if (roughness > 0) {
        displacePixels(
          raster,
          roughness * raster.scale,
          noise,
          createNoisePlane(raster, frequency, 1),
        );
      }
      stains.forEach((stain, index) => addStain(raster, stain, index + 2));
      applyLighting(raster, material, noise);
      if (elevation > 0) {
        addShadow(raster, elevation * 0.3, 0.42, SHADOW_COLOR);
        addShadow(raster, elevation, 0.3, SHADOW_COLOR);
      }
    },
  );
}
