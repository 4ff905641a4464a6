/** @jest-environment node */
import { loadDishes } from './dishes';
import { createManifestEntry, readManifest } from './manifest';

it('has rendered every image from its current description', () => {
  const expectedManifest = Object.fromEntries(
    loadDishes().map(dish => [dish.recipeId, createManifestEntry(dish)]),
  );

  expect(readManifest()).toEqual(expectedManifest);
});
