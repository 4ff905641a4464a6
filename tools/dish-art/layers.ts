import { type Layer, AMOUNTS, POSITIONS, SIZES } from './description';
import type { CoverFood, Filling, Food, PieceFood } from './foods/food';
import { FOODS } from './foods/index';
import { darkenColor } from './graphics/color';
import { type Drawing, applyTransform, measureSize } from './graphics/drawing';
import { applyShadow } from './graphics/effects';
import {
  type Area,
  createEllipseArea,
  measureArea,
  scaleArea,
} from './graphics/geometry';
import type { Random } from './graphics/random';
import {
  type Disc,
  type PieceSize,
  type Placement,
  placeInCluster,
  placeInRow,
  placeScattered,
} from './layout';
import { PALETTE } from './palette';

/** The fraction of its area that a scattered layer covers when it states no count. */
const COVERAGE = { pile: 1.9, topping: 0.17, garnish: 0.022 };
const MAXIMUM_PIECE_COUNT = 320;
const FILLING_SCALE = 0.55;
const MIXTURE_COVERAGE = { onSauce: 0.8, alone: 1.9 };

const PIECE_SCALE = 1.14;

export interface LayerContext {
  random: Random;
  area: Area;
  /** `pile` is the first layer of an empty area, which it must fill. */
  role: keyof typeof COVERAGE;
  fillings: Filling[];
  /** The discs that earlier layers occupy; scattered pieces avoid them. */
  occupiedDiscs: Disc[];
  /** The topmost base under the layer. */
  base?: Layer;
  /** Overrides the coverage of `role`, for a member of a mixture. */
  coverage?: number;
}

export function getLayerColor(layer: Layer): string {
  return layer.color ? PALETTE[layer.color] : FOODS[layer.food].color;
}

export function getConsistency(
  layer: Layer,
): CoverFood['consistency'] | 'pieces' {
  const food: Food = FOODS[layer.food];
  return 'consistency' in food ? food.consistency : 'pieces';
}

/** Reports whether `layer` hides everything under it. */
export function isBase(layer: Layer): boolean {
  return ['wet', 'dry'].includes(getConsistency(layer)) && !layer.position;
}

export function drawInSlot(
  area: Area,
  [x, y, size]: readonly number[],
  draw: (slotArea: Area) => Drawing,
): Drawing {
  const slotArea =
    size < 0.6
      ? createEllipseArea(((area.halfWidth + area.halfHeight) / 2) * size)
      : scaleArea(area, size);
  return applyTransform(draw(slotArea), {
    x: x * area.halfWidth,
    y: y * area.halfHeight,
  });
}

function countScatteredPieces(
  layer: Layer,
  { area, role, coverage: mixtureCoverage }: LayerContext,
  size: PieceSize,
): number {
  const isPile = layer.amount === 'pile' || (role === 'pile' && !layer.amount);
  const coverage = isPile
    ? COVERAGE.pile
    : COVERAGE[role === 'pile' ? 'topping' : role] *
      (layer.amount ? AMOUNTS[layer.amount] : 1);
  const count = Math.round(
    ((mixtureCoverage ?? coverage) * measureArea(area)) /
      (size.width * size.height * 0.75),
  );
  return Math.max(
    1,
    Math.min(count, role === 'garnish' && !isPile ? 26 : MAXIMUM_PIECE_COUNT),
  );
}

function placePieces(
  layer: Layer,
  food: PieceFood,
  context: LayerContext,
  size: PieceSize,
): Placement[] {
  const { random, area } = context;
  const layout = layer.layout ?? food.layout ?? 'scatter';
  const factor = layer.size ? SIZES[layer.size] : 1;
  if (layout === 'scatter') {
    const scale = (food.scale ?? 1) * factor * PIECE_SCALE;
    const scaledSize = {
      width: size.width * scale,
      height: size.height * scale,
    };
    const count =
      layer.count ?? countScatteredPieces(layer, context, scaledSize);
    // Later layers lie on top of a pile, so a pile reserves no space.
    const isPile =
      context.coverage === undefined &&
      count * scaledSize.width * scaledSize.height > measureArea(area);
    return placeScattered(
      random,
      area,
      scaledSize,
      count,
      isPile ? [] : context.occupiedDiscs,
    ).map(placement => ({ ...placement, scale: placement.scale * scale }));
  }
  const count = layer.count ?? 1;
  const placements =
    layout === 'row' || layout === 'fan'
      ? placeInRow(
          random,
          scaleArea(area, factor),
          size,
          count,
          layout === 'row' ? 1.02 : 0.72,
        )
      : placeInCluster(random, area, size, count, layout === 'upright');
  const scale =
    (layout === 'row' || layout === 'fan' ? 1 : factor) *
    (food.layout ? (food.scale ?? 1) : 1);
  context.occupiedDiscs.push(
    ...placements.map(({ x, y, scale: fittedScale }) => ({
      x,
      y,
      radius: (size.height * fittedScale * scale) / 2,
    })),
  );
  return placements.map(placement => ({
    ...placement,
    scale: placement.scale * scale,
  }));
}

function drawPieces(
  layer: Layer,
  food: PieceFood,
  context: LayerContext,
): Drawing {
  const { random, fillings } = context;
  const drawPiece = () =>
    food.drawPiece({ random, color: getLayerColor(layer), fillings });
  return placePieces(layer, food, context, measureSize(drawPiece())).map(
    placement => applyTransform(drawPiece(), placement),
  );
}

/** Darkens the sauce around `pieces`, which keeps them distinct on a sauce of their own colour. */
function sinkIntoSauce(pieces: Drawing, base: Layer | undefined): Drawing {
  return base && getConsistency(base) === 'wet'
    ? applyShadow(pieces, 4, 0.55, darkenColor(getLayerColor(base), 0.62))
    : pieces;
}

export function drawLayer(layer: Layer, context: LayerContext): Drawing {
  const { position, ...unpositionedLayer } = layer;
  if (position) {
    return drawInSlot(context.area, POSITIONS[position], area =>
      drawLayer(unpositionedLayer, { ...context, area, occupiedDiscs: [] }),
    );
  }
  const food: Food = FOODS[layer.food];
  if ('drawPiece' in food) {
    return drawPieces(layer, food, context);
  }
  const { random, area, fillings } = context;
  return food.drawCover({
    random,
    area,
    fillings,
    color: getLayerColor(layer),
    density: layer.amount ? AMOUNTS[layer.amount] : 1,
  });
}

/** Fills the area with all of `layers` tossed together; their amounts set the proportions. */
function drawMixture(layers: Layer[], context: LayerContext): Drawing {
  const isOnSauce = context.base && context.base.food !== 'glaze';
  const coverage = MIXTURE_COVERAGE[isOnSauce ? 'onSauce' : 'alone'];
  const weights = layers.map(layer =>
    layer.amount ? AMOUNTS[layer.amount] : 1,
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const sharedDiscs: Disc[] = [];
  const pieces = layers.flatMap((layer, index) =>
    // On a sauce the layers avoid each other; in a heap each spreads evenly by itself.
    drawLayer(layer, {
      ...context,
      occupiedDiscs: isOnSauce ? sharedDiscs : [],
      coverage: (coverage * weights[index]) / totalWeight,
    }),
  );
  // A random order interleaves the layers; the bias keeps large pieces from hiding small ones.
  return pieces
    .map(piece => ({
      piece,
      depth: context.random.getFloat(0, 110) + measureSize(piece).width,
    }))
    .sort((first, second) => second.depth - first.depth)
    .map(({ piece }) => piece);
}

/** Draws `groups` in order in one area. `context.role` applies to the first; the others are toppings. */
export function drawGroups(groups: Layer[][], context: LayerContext): Drawing {
  return groups.map((layers, index) => {
    const base =
      groups.slice(0, index).flat().filter(isBase).at(-1) ?? context.base;
    const groupContext: LayerContext = {
      ...context,
      base,
      role: index === 0 ? context.role : 'topping',
    };
    const hasOnlyPieces = layers.every(
      layer => getConsistency(layer) === 'pieces',
    );
    if (!hasOnlyPieces) {
      return layers.length > 1
        ? drawGroups(
            layers.map(layer => [layer]),
            groupContext,
          )
        : drawLayer(layers[0], groupContext);
    }
    return sinkIntoSauce(
      layers.length > 1
        ? drawMixture(layers, groupContext)
        : drawLayer(layers[0], groupContext),
      base,
    );
  });
}

/** Prepares the `filling` layers for a container, which draws them smaller than on a plate. */
export function createFillings(random: Random, layers: Layer[]): Filling[] {
  return layers.map((layer, index) => {
    const food: Food = FOODS[layer.food];
    const color = getLayerColor(layer);
    const cover = (area: Area) => {
      const isFitted =
        'drawPiece' in food &&
        (layer.layout ?? food.layout ?? 'scatter') !== 'scatter';
      const scale = isFitted ? 1 : FILLING_SCALE;
      const context: LayerContext = {
        random,
        area: scaleArea(area, 1 / scale),
        role: index === 0 ? 'pile' : 'topping',
        fillings: [],
        occupiedDiscs: [],
      };
      return applyTransform(drawLayer(layer, context), { scale });
    };
    return {
      color,
      cover,
      drawPiece: () =>
        'drawPiece' in food
          ? food.drawPiece({ random, color, fillings: [] })
          : cover(createEllipseArea(20)),
    };
  });
}
