import type { Description, Layer } from './description';
import type { Dish } from './dishes';
import type { Filling, Food } from './foods/food';
import { FOODS } from './foods/index';
import { computeLuma, darkenColor } from './graphics/color';
import {
  type Drawing,
  applyTransform,
  createLinearGradient,
  fillPath,
  fillRectangle,
} from './graphics/drawing';
import { applyMaterial } from './graphics/effects';
import {
  type Area,
  type Point,
  createAreaPath,
  createEllipseArea,
  createList,
  scaleArea,
} from './graphics/geometry';
import { MATERIALS } from './graphics/materials';
import { type Random, createRandom } from './graphics/random';
import {
  type LayerContext,
  createFillings,
  drawGroups,
  drawInSlot,
  drawLayer,
  getConsistency,
  getLayerColor,
  isBase,
} from './layers';
import { type Setting, createSetting } from './setting';
import { type Glaze, drawBowl } from './tableware/ceramics';
import { drawCloth } from './tableware/cloth';
import { SURFACES } from './tableware/surfaces';
import { UTENSILS } from './tableware/utensils';
import { type Slot, type Template, TEMPLATES } from './templates';

export const IMAGE_WIDTH = 800;
export const IMAGE_HEIGHT = 600;

const CHOPSTICK_CUISINES = ['chinese', 'japanese', 'korean', 'vietnamese'];
const SMALL_BOWL_COLORS = {
  pale: ['#f3ead9', '#f3ead9', '#d9e0d0', '#cfdfe2'],
  dark: ['#2c5c68', '#b9713c', '#3c5c94'],
};

// For a utensil on the right; the bottom right corner stays free for it.
const PROP_POSITIONS: Point[] = [
  [-338, -212],
  [-340, 218],
  [342, -226],
];

function createContext(
  random: Random,
  area: Area,
  role: LayerContext['role'],
  fillings: Filling[] = [],
): LayerContext {
  return { random, area, role, fillings, occupiedDiscs: [] };
}

function drawHeap(random: Random, layer: Layer, area: Area): Drawing {
  const mound = applyMaterial(
    fillPath(
      createAreaPath(random, scaleArea(area, 0.9), 0.06),
      darkenColor(getLayerColor(layer), 0.08),
    ),
    { ...MATERIALS.crumbly, bevel: 12, tint: 'warm' },
  );
  return [
    mound,
    createList(4, () =>
      drawLayer(
        { ...layer, amount: 'pile' },
        createContext(random, area, 'pile'),
      ),
    ),
  ];
}

function drawSmallBowl(
  random: Random,
  layers: Layer[],
  radius: number,
): Drawing {
  const color = random.pickItem(
    SMALL_BOWL_COLORS[
      computeLuma(getLayerColor(layers[0])) > 0.8 ? 'dark' : 'pale'
    ],
  );
  const glaze: Glaze = {
    color,
    rimColor: darkenColor(color, 0.3),
    pattern: 'none',
  };
  const { body, foodArea, wallShadow } = drawBowl(random, glaze, radius);
  const scale = 0.7;
  // A sprinkle alone would leave the bowl looking empty.
  const heap =
    getConsistency(layers[0]) === 'sprinkle'
      ? drawHeap(random, layers[0], scaleArea(foodArea, 0.9 / scale))
      : [];
  const contents = drawGroups(
    [layers],
    createContext(random, scaleArea(foodArea, 0.96 / scale), 'pile'),
  );
  return [body, applyTransform([heap, contents], { scale }), wallShadow];
}

function drawProp(random: Random, layers: Layer[]): Drawing {
  const [first] = layers;
  if (first.container || getConsistency(first) !== 'pieces') {
    return drawSmallBowl(random, layers, random.getFloat(62, 74));
  }
  const food: Food = FOODS[first.food];
  const isFitted = 'layout' in food;
  const context = createContext(
    random,
    createEllipseArea(isFitted ? 104 : 66),
    'topping',
  );
  return applyTransform(
    layers.map(layer => drawLayer({ count: 1, ...layer }, context)),
    { scale: 1.1 },
  );
}

/** Draws the vessel with the bases, sides, main food and garnish of `description`. */
function drawServing(
  random: Random,
  description: Description,
  { glaze, direction }: Setting,
): Drawing {
  const template: Template = TEMPLATES[description.template];
  const {
    body,
    handles = [],
    foodArea,
    wallShadow,
  } = template.drawVessel(random, glaze);
  const { main, sides } = template.arrange(description.sides.length);
  const fillings = createFillings(random, description.filling);

  const firstToppingIndex = description.food.findIndex(
    ([layer]) => !isBase(layer),
  );
  const leadingBaseCount =
    firstToppingIndex === -1 ? description.food.length : firstToppingIndex;
  const bases = description.food.slice(
    0,
    template.isFilledByBase ? leadingBaseCount : 0,
  );
  const toppings = description.food.slice(bases.length);
  // Beside a side dish, food would otherwise ride up the wall of a deep vessel.
  const slotScale = template.isFilledByBase && sides.length > 0 ? 0.92 : 1;
  const mirrorSlot = ([x, y, size]: Slot): Slot => [
    x * direction * slotScale,
    y * slotScale,
    size * slotScale,
  ];

  const drawSide = (layers: Layer[], area: Area) =>
    layers[0].container
      ? drawSmallBowl(random, layers, Math.min(88, area.halfHeight * 0.85))
      : drawGroups([layers], createContext(random, area, 'pile'));
  const drawMain = (area: Area) => {
    const garnishContext = createContext(
      random,
      scaleArea(area, 0.86),
      'garnish',
    );
    return [
      drawGroups(toppings, {
        ...createContext(
          random,
          area,
          bases.length > 0 ? 'topping' : 'pile',
          fillings,
        ),
        base: bases.flat().at(-1),
      }),
      description.garnish.map(layer => drawLayer(layer, garnishContext)),
    ];
  };
  const serving = [
    applyTransform(handles, { angle: direction === 1 ? 24 : 156 }),
    body,
    drawGroups(bases, createContext(random, foodArea, 'pile', fillings)),
    wallShadow,
    description.sides.map((layers, index) =>
      drawInSlot(foodArea, mirrorSlot(sides[index]), area =>
        drawSide(layers, area),
      ),
    ),
    drawInSlot(foodArea, mirrorSlot(main), drawMain),
  ];
  return foodArea.isRectangular
    ? applyTransform(serving, { angle: -9 * direction, scale: 1.04 })
    : serving;
}

function drawUtensil(
  random: Random,
  { cuisine, description }: Dish,
  direction: number,
): Drawing {
  const { utensil: templateUtensil }: Template =
    TEMPLATES[description.template];
  if (!templateUtensil) {
    return [];
  }
  const usesChopsticks =
    CHOPSTICK_CUISINES.includes(cuisine) &&
    !['soup', 'dessertBowl'].includes(description.template);
  const utensil =
    description.utensil ?? (usesChopsticks ? 'chopsticks' : templateUtensil);
  return applyTransform(UTENSILS[utensil](random), {
    x: 342 * direction,
    y: 62,
    angle: 90 + 6 * direction,
  });
}

/** Returns the whole picture of `dish`, centred on the origin. */
export function composeDish(dish: Dish): Drawing {
  const { recipeId, cuisine, index, description } = dish;
  const random = createRandom(recipeId);
  const setting = createSetting(
    random,
    cuisine,
    index,
    getLayerColor(description.food[0][0]),
  );
  const { surface, cloth, direction } = setting;
  const daylight = createLinearGradient(
    [
      [0, '#fff4dc', 0.14],
      [0.4, '#fff4dc', 0],
      [0.65, '#2a1004', 0],
      [1, '#2a1004', 0.14],
    ],
    [0, 0, 1, 1],
  );
  return [
    SURFACES[surface.type](random, surface.color),
    cloth
      ? applyTransform(drawCloth(random, cloth.pattern, cloth.color), {
          x: 320 * direction,
          y: random.pickItem([170, 150, -140]),
          angle: random.getFloat(12, 26) * direction,
        })
      : [],
    description.props.map((layers, propIndex) => {
      const [x, y] = PROP_POSITIONS[propIndex];
      return applyTransform(drawProp(random, layers), { x: x * direction, y });
    }),
    drawServing(random, description, setting),
    drawUtensil(random, dish, direction),
    fillRectangle(
      -IMAGE_WIDTH / 2,
      -IMAGE_HEIGHT / 2,
      IMAGE_WIDTH,
      IMAGE_HEIGHT,
      0,
      daylight,
    ),
  ];
}
