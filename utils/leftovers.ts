const LEFTOVERS_SUFFIX = ' leftovers';

export function formatLeftoversName(recipeTitle: string): string {
  return recipeTitle + LEFTOVERS_SUFFIX;
}

export function isLeftoversName(name: string): boolean {
  return name.endsWith(LEFTOVERS_SUFFIX);
}
