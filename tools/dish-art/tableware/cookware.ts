import {
  computeLuma,
  darkenColor,
  lightenColor,
  mixColors,
} from '../graphics/color';
import {
  type Drawing,
  applyTransform,
  createLinearGradient,
  fillCircle,
  fillPath,
  fillRectangle,
  strokeCircle,
  strokePath,
} from '../graphics/drawing';
import { applyMaterial } from '../graphics/effects';
import {
  createAreaPath,
  createBlockPath,
  createEllipseArea,
  createList,
  createRectangleArea,
  toCartesian,
} from '../graphics/geometry';
import { type Material, type Stain, MATERIALS } from '../graphics/materials';
import type { Random } from '../graphics/random';
import {
  type Glaze,
  type Vessel,
  DIAGONAL,
  drawCastShadow,
  drawWallShadow,
} from './ceramics';

const IRON_COLOR = '#2e2b2b';
const IRON: Partial<Material> = {
  bevel: 3.5,
  frequency: 0.4,
  bump: 0.25,
  gloss: 0.36,
  shininess: 14,
  tint: 'neutral',
  elevation: 7,
};
const ENAMEL: Partial<Material> = {
  bevel: 3.5,
  bump: 0,
  gloss: 0.55,
  shininess: 30,
  tint: 'neutral',
  elevation: 7,
};
const PAN_RADIUS = 278;
const LOOP_HANDLE_PATH = 'M-264-62Q-318-52-318 0T-264 62';
const LONG_HANDLE_PATH =
  'M254-62Q292-24 338-23L478-31a31 31 0 0 1 0 62L338 23Q292 24 254 62Z';

function drawPan(
  random: Random,
  handles: Drawing[],
  rimColor: string,
  interiorColor: string,
  material: Partial<Material>,
): Vessel {
  const wall = createLinearGradient(
    [
      [0, darkenColor(interiorColor, 0.4)],
      [1, lightenColor(interiorColor, 0.14)],
    ],
    DIAGONAL,
  );
  const foodArea = createEllipseArea(PAN_RADIUS * 0.9);
  return {
    handles: handles.map(handle => applyMaterial(handle, material)),
    body: [
      drawCastShadow(PAN_RADIUS, 20),
      fillCircle(0, 0, PAN_RADIUS - 4, wall),
      applyMaterial(strokeCircle(0, 0, PAN_RADIUS - 6, rimColor, 14), {
        ...material,
        bevel: 2.5,
        elevation: 0,
      }),
    ],
    foodArea,
    wallShadow: drawWallShadow(random, foodArea, 10),
  };
}

function drawLoopHandles(color: string, width: number): Drawing[] {
  return [0, 180].map(angle =>
    applyTransform(strokePath(LOOP_HANDLE_PATH, color, width), { angle }),
  );
}

export function drawSkillet(random: Random): Vessel {
  const handles = [
    fillPath(LONG_HANDLE_PATH, IRON_COLOR),
    strokePath(LOOP_HANDLE_PATH, IRON_COLOR, 17),
  ];
  return drawPan(random, handles, '#3a3532', IRON_COLOR, IRON);
}

/** Draws a two-handled steel pan: a wok, a karahi or a paella pan. */
export function drawWok(random: Random): Vessel {
  return drawPan(
    random,
    drawLoopHandles('#b08a4c', 12),
    '#55504c',
    '#38332f',
    IRON,
  );
}

export function drawPot(random: Random, { color, rimColor }: Glaze): Vessel {
  const enamelColor = computeLuma(color) > 0.7 ? rimColor : color;
  return drawPan(
    random,
    drawLoopHandles(enamelColor, 24),
    enamelColor,
    '#eadfc8',
    ENAMEL,
  );
}

export function drawPieDish(random: Random, { color }: Glaze): Vessel {
  const flutes = createList(44, index =>
    fillCircle(...toCartesian(264, (index * 360) / 44), 21, color),
  );
  const foodArea = createEllipseArea(246);
  return {
    body: [
      drawCastShadow(280, 16),
      applyMaterial([flutes, fillCircle(0, 0, 266, color)], {
        ...ENAMEL,
        elevation: 0,
      }),
      fillCircle(0, 0, 254, darkenColor(color, 0.22)),
    ],
    foodArea,
    wallShadow: drawWallShadow(random, foodArea, 6),
  };
}

function drawRectangularVessel(
  random: Random,
  color: string,
  rimColor: string,
  handles: Drawing,
  depth: number,
): Vessel {
  const foodArea = createRectangleArea(268, 196);
  const wall = createLinearGradient(
    [
      [0, darkenColor(color, depth * 0.02)],
      [1, color],
    ],
    DIAGONAL,
  );
  const outline = createAreaPath(random, createRectangleArea(288, 216));
  return {
    body: [
      applyMaterial(
        [handles, fillPath(outline, color), strokePath(outline, rimColor, 7)],
        { ...ENAMEL, elevation: depth + 3 },
      ),
      fillPath(createAreaPath(random, createRectangleArea(276, 204)), wall),
    ],
    foodArea,
    wallShadow: drawWallShadow(random, foodArea, depth * 0.7),
  };
}

export function drawBakingDish(
  random: Random,
  { color, rimColor }: Glaze,
): Vessel {
  return drawRectangularVessel(
    random,
    color,
    rimColor,
    fillRectangle(-330, -84, 660, 168, 30, color),
    11,
  );
}

export function drawTray(random: Random): Vessel {
  const tray = drawRectangularVessel(random, '#77736e', '#99948c', [], 6);
  const parchment = applyMaterial(
    fillPath(createBlockPath(random, 266, 195, 0.015, 0.01), '#efdfbe'),
    {
      bevel: 0.8,
      frequency: 0.014,
      bump: 8,
      gloss: 0,
      tint: 'pale',
      elevation: 1.5,
      stains: [['#d19a4c', 0.016, 0.47, 2.4]],
    },
  );
  return { ...tray, body: [tray.body, parchment] };
}

export function drawPlatter(
  random: Random,
  { color, rimColor }: Glaze,
): Vessel {
  return {
    ...drawRectangularVessel(random, color, rimColor, [], 5),
    foodArea: createRectangleArea(252, 182),
    wallShadow: [],
  };
}

export function drawBoard(_random: Random, glaze: Glaze): Vessel {
  const radius = 288;
  // The glaze contrasts with the food and the table, so the board follows its brightness.
  const color = computeLuma(glaze.color) > 0.6 ? '#ecd8b0' : '#54341f';
  const stains: Stain[] = [
    [mixColors(color, '#9c6430', 0.45), [0.004, 0.1], 0.46, 2.6],
    [lightenColor(color, 0.12), [0.008, 0.3], 0.5, 2],
  ];
  const wood = {
    ...MATERIALS.solid,
    bevel: 3,
    gloss: 0.12,
    elevation: 9,
    stains,
  };
  return {
    handles: applyMaterial(
      strokePath(`M${radius - 10} 0h170`, color, 72),
      wood,
    ),
    body: applyMaterial(fillCircle(0, 0, radius, color), wood),
    foodArea: createEllipseArea(radius * 0.91),
    wallShadow: [],
  };
}
