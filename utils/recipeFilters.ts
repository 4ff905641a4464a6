import type { Recipe } from '../services/api';
import type { QueryParameters } from '../services/api/routes';
import { matchesSearch } from './foodName';
import { CUISINE_LABELS } from './recipeLabels';

/** The server's limit. */
export const MAX_QUERY_LENGTH = 100;
export const SEARCH_DEBOUNCE_MS = 200;

export type RecipeFilters = Omit<
  NonNullable<QueryParameters<'get', '/recipes'>>,
  'page'
>;

export function usesFood(recipe: Recipe, canonicalName: string): boolean {
  return recipe.ingredients.some(
    ingredient => ingredient.canonicalName === canonicalName,
  );
}

/** The offline form of the server's search. It knows no typos, synonyms or varieties. */
export function matchesFilters(
  recipe: Recipe,
  filters: RecipeFilters,
): boolean {
  const { query = '', cuisine, maxReadyTime, diet, ingredient } = filters;
  const searchText = [
    recipe.title,
    CUISINE_LABELS[recipe.cuisine],
    ...recipe.ingredients.map(({ name }) => name),
  ].join(' ');
  return (
    matchesSearch(searchText, query) &&
    (!cuisine || recipe.cuisine === cuisine) &&
    (!maxReadyTime || recipe.readyMinutes <= maxReadyTime) &&
    (!diet || recipe.diets.includes(diet)) &&
    (!ingredient || usesFood(recipe, ingredient)) &&
    (!filters.pantryOnly || recipe.missingCount === 0) &&
    (!filters.favouritesOnly || recipe.isFavourite)
  );
}
