import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { type Description, descriptionSchema } from './description';

const DISH_DIRECTORY = path.join(__dirname, 'dishes');

/** Everything that determines one recipe's image. */
export interface Dish {
  recipeId: string;
  cuisine: string;
  /** The index in the cuisine's file, which selects the surface. */
  index: number;
  description: Description;
}

function loadCuisine(fileName: string): Dish[] {
  const result = z
    .record(z.string(), descriptionSchema)
    .safeParse(
      parse(readFileSync(path.join(DISH_DIRECTORY, fileName), 'utf8')),
    );
  if (!result.success) {
    throw new Error(
      `Invalid descriptions in ${fileName}:\n${z.prettifyError(result.error)}`,
    );
  }
  const cuisine = path.basename(fileName, '.yaml');
  return Object.entries(result.data).map(([recipeId, description], index) => ({
    recipeId,
    cuisine,
    index,
    description,
  }));
}

export function loadDishes(): Dish[] {
  return readdirSync(DISH_DIRECTORY).sort().flatMap(loadCuisine);
}

export function computeDishHash(dish: Dish): string {
  return createHash('sha256')
    .update(JSON.stringify(dish))
    .digest('hex')
    .slice(0, 12);
}
