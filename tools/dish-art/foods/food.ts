import { mixColors } from '../graphics/color';
import { type Drawing, applyClip, strokePath } from '../graphics/drawing';
import { applyBlur } from '../graphics/effects';
import { type Area, createList } from '../graphics/geometry';
import type { Stain } from '../graphics/materials';
import type { Random } from '../graphics/random';

/** What a viewer would recognise in a food. The values match the catalogue's allergens and groups. */
export type Depiction =
  | 'meat'
  | 'pork'
  | 'fish'
  | 'shellfish'
  | 'egg'
  | 'milk'
  | 'tree_nut'
  | 'peanut'
  | 'sesame'
  | 'wheat'
  | 'soy';

/** One entry of a dish's `filling`, as handed to a container such as a taco or a skewer. */
export interface Filling {
  color: string;
  cover(area: Area): Drawing;
  drawPiece(): Drawing;
}

export interface PieceOptions {
  random: Random;
  color: string;
  fillings: Filling[];
}

export interface CoverOptions extends PieceOptions {
  area: Area;
  /** Multiplies the default number of particles or strands. */
  density: number;
}

/**
 * scatter: pieces keep their size and spread out. row: pieces lie side by side, scaled to fit.
 * fan: a row that overlaps. cluster: pieces pack around the centre, scaled to fit, each turned outward.
 * upright: a cluster of pieces that are drawn at an oblique view and must not turn.
 */
type Layout = 'scatter' | 'row' | 'fan' | 'cluster' | 'upright';

interface FoodTraits {
  color: string;
  depicts?: Depiction[];
}

/** A countable food, drawn once per piece around the origin. */
export interface PieceFood extends FoodTraits {
  drawPiece(options: PieceOptions): Drawing;
  layout?: Layout;
  scale?: number;
}

/** A food that spans a whole area: a base such as rice, or a sprinkle such as sesame. */
export interface CoverFood extends FoodTraits {
  drawCover(options: CoverOptions): Drawing;
  /** A wet base coats the pieces on it. A sprinkle lets the layers below show through. */
  consistency: 'wet' | 'dry' | 'sprinkle';
}

export type Food = PieceFood | CoverFood;

/** Covers `area` with each of `fillings` in turn. */
export function drawFillings(fillings: Filling[], area: Area): Drawing {
  return fillings.map(filling => filling.cover(area));
}

/** Returns stains that brown `color`; a fixed red stain would make pale meat look raw. */
export function createBrowning(color: string, frequency = 0.04): Stain[] {
  return [
    [mixColors(color, '#b85c08', 0.6), frequency, 0.45, 3.4],
    [mixColors(color, '#5c1c00', 0.85), frequency * 1.25, 0.56, 5],
  ];
}

/** Draws diagonal char lines inside `outline`. */
export function drawGrillMarks(
  outline: string,
  spacing: number,
  opacity = 0.7,
): Drawing {
  const marks = createList(7, index =>
    strokePath(
      `M${(index - 3) * spacing + 30} -70l-60 140`,
      '#4e1c06',
      spacing * 0.2,
      opacity,
    ),
  );
  return applyClip(applyBlur(marks, spacing * 0.055), outline);
}
