import pluralize from 'pluralize';
import type { CustomFlagMatches } from '../services/api';

const MAX_FLAG_COUNT = 20;
const MAX_FLAG_LENGTH = 40;
const MAX_LISTED_MATCH_COUNT = 3;

/** Returns `flags` with each comma-separated name of `input` added once, in lower case. */
export function addCustomFlags(flags: string[], input: string): string[] {
  const names = [...flags, ...input.split(/[,;]/)]
    .map(name => name.trim().replace(/\s+/g, ' ').toLowerCase())
    .filter(Boolean);
  return [...new Set(names)];
}

/** Returns the message for the first of the server's limits that `flags` exceeds. */
export function validateCustomFlags(flags: string[]): string | undefined {
  if (flags.some(flag => [...flag].length > MAX_FLAG_LENGTH)) {
    return `Use ${MAX_FLAG_LENGTH} characters or fewer for each food.`;
  }
  if (flags.length > MAX_FLAG_COUNT) {
    return `You can avoid up to ${MAX_FLAG_COUNT} foods. Remove one first.`;
  }
  return undefined;
}

/** Lists names that contain `flag` first, then the shortest, which are the most familiar. */
export function describeFlagMatches(
  flag: string,
  { canonicalNames, recipeCount }: CustomFlagMatches,
): string {
  if (canonicalNames.length === 0) {
    return 'Matches no food we know. Check the spelling.';
  }
  const listedNames = [...canonicalNames]
    .sort(
      (left, right) =>
        Number(right.includes(flag)) - Number(left.includes(flag)) ||
        left.length - right.length,
    )
    .slice(0, MAX_LISTED_MATCH_COUNT);
  const unlistedCount = canonicalNames.length - listedNames.length;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  const recipes =
    recipeCount > 0 ? pluralize('recipe', recipeCount, true) : 'no recipes';
  return `Matches ${listedNames.join(', ')}${suffix}. In ${recipes}.`;
}
