// Usage: npm run dish-art -- [--sheets OUTPUT_DIRECTORY] [CUISINE | RECIPE_ID ...]
// Without names, renders the dishes whose description changed. Named dishes are always rendered.
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import { type Dish, loadDishes } from './dishes';
import { renderContactSheet, renderJpeg } from './images';
import {
  type Manifest,
  createManifestEntry,
  getImagePath,
  readManifest,
  writeManifest,
} from './manifest';

function selectNamedDishes(dishes: Dish[], names: string[]): Dish[] {
  return names.flatMap(name => {
    const matches = dishes.filter(
      ({ cuisine, recipeId }) => name === cuisine || name === recipeId,
    );
    if (matches.length === 0) {
      throw new Error(
        `"${name}" is neither a cuisine nor a recipe id in tools/dish-art/dishes`,
      );
    }
    return matches;
  });
}

function selectChangedDishes(dishes: Dish[], manifest: Manifest): Dish[] {
  return dishes.filter(
    dish =>
      !isDeepStrictEqual(manifest[dish.recipeId], createManifestEntry(dish)) ||
      !existsSync(getImagePath(dish.recipeId)),
  );
}

function removeUndescribedImages(dishes: Dish[], manifest: Manifest): void {
  for (const recipeId of Object.keys(manifest)) {
    if (!dishes.some(dish => dish.recipeId === recipeId)) {
      rmSync(getImagePath(recipeId), { force: true });
      delete manifest[recipeId];
    }
  }
  writeManifest(manifest);
}

async function writeContactSheets(
  dishes: Dish[],
  cuisines: Set<string>,
  outputDirectory: string,
): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  for (const cuisine of cuisines) {
    const sheet = await renderContactSheet(
      dishes.filter(dish => dish.cuisine === cuisine),
    );
    writeFileSync(path.join(outputDirectory, `${cuisine}.jpg`), sheet);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { sheets: { type: 'string' } },
    allowPositionals: true,
  });
  const dishes = loadDishes();
  const manifest = readManifest();
  removeUndescribedImages(dishes, manifest);
  const selectedDishes =
    positionals.length > 0
      ? selectNamedDishes(dishes, positionals)
      : selectChangedDishes(dishes, manifest);
  for (const dish of selectedDishes) {
    writeFileSync(getImagePath(dish.recipeId), await renderJpeg(dish));
    manifest[dish.recipeId] = createManifestEntry(dish);
    writeManifest(manifest);
  }
  if (values.sheets) {
    await writeContactSheets(
      dishes,
      new Set(selectedDishes.map(dish => dish.cuisine)),
      values.sheets,
    );
  }
  console.log(`Rendered ${selectedDishes.length} of ${dishes.length} images.`);
}

main().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
