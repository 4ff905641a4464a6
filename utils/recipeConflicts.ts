import type {
  Conflict,
  ConflictKind,
  Household,
  RecipeSummary,
} from '../services/api';

type DietaryProfile = Pick<Household, 'allergens' | 'customFlags' | 'diets'>;

function buildConflicts(kind: ConflictKind, values: string[]): Conflict[] {
  return values.map(value => ({ kind, value }));
}

/** Compares a recipe with `profile`. Only the server matches custom flags, so those are read from `recipe.conflicts`. */
export function listRecipeConflicts(
  recipe: Pick<RecipeSummary, 'allergens' | 'diets' | 'conflicts'>,
  profile: DietaryProfile,
): Conflict[] {
  const allergens = profile.allergens.filter(allergen =>
    recipe.allergens.includes(allergen),
  );
  const customFlags = profile.customFlags.filter(flag =>
    recipe.conflicts.some(
      ({ kind, value }) => kind === 'custom_flag' && value === flag,
    ),
  );
  const diets = profile.diets.filter(diet => !recipe.diets.includes(diet));
  return [
    ...buildConflicts('allergen', allergens),
    ...buildConflicts('custom_flag', customFlags),
    ...buildConflicts('diet', diets),
  ];
}
