import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { listDepictions } from './description';
import { type Dish, computeDishHash } from './dishes';

const PACKAGE_DIRECTORY = path.join(
  __dirname,
  '../../server/internal/recipeimage',
);
const MANIFEST_PATH = path.join(PACKAGE_DIRECTORY, 'testdata/manifest.json');

const manifestSchema = z.record(
  z.string(),
  z.object({ hash: z.string(), depicts: z.array(z.string()) }),
);

/** Per recipe id, what its image was rendered from and what it shows. The server's tests read `depicts`. */
export type Manifest = z.infer<typeof manifestSchema>;

export function getImagePath(recipeId: string): string {
  return path.join(PACKAGE_DIRECTORY, 'images', `${recipeId}.jpg`);
}

export function createManifestEntry(dish: Dish): Manifest[string] {
  return {
    hash: computeDishHash(dish),
    depicts: listDepictions(dish.description),
  };
}

export function readManifest(): Manifest {
  return manifestSchema.parse(JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')));
}

/** Writes one line per recipe, sorted by id, so that a diff shows which images changed. */
export function writeManifest(manifest: Manifest): void {
  const lines = Object.keys(manifest)
    .sort()
    .map(recipeId => `  "${recipeId}": ${JSON.stringify(manifest[recipeId])}`);
  writeFileSync(MANIFEST_PATH, `{\n${lines.join(',\n')}\n}\n`);
}
