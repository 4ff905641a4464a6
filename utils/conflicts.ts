import type { Allergen, Conflict, Diet } from '../services/api';
import type { Catalogue } from './Catalogue';
import { ALLERGEN_OPTIONS, DIET_OPTIONS } from './dietaryOptions';

export interface NamedFood {
  name: string;
  canonicalName: string;
}

interface ConflictSources {
  catalogue: Catalogue;
  /** The server's conflicts of each catalogue food, by canonical name. */
  conflictsByName: Map<string, Conflict[]>;
  customFlags: string[];
}

/** Returns the conflicts of a food, and the allergens and flags that only its name reveals ("Walnut bread"). */
export function listFoodConflicts(
  { name, canonicalName }: NamedFood,
  { catalogue, conflictsByName, customFlags }: ConflictSources,
): Conflict[] {
  const mentionedFoods =
    conflictsByName.size > 0
      ? catalogue.findMentionedFoods(name, canonicalName)
      : [];
  const conflicts = [
    ...(conflictsByName.get(canonicalName) ?? []),
    ...mentionedFoods
      .flatMap(food => conflictsByName.get(food.canonicalName) ?? [])
      .filter(({ kind }) => kind !== 'diet'),
    ...customFlags
      .filter(flag => name.toLowerCase().includes(flag.toLowerCase()))
      .map((value): Conflict => ({ kind: 'custom_flag', value })),
  ];
  return conflicts.filter(
    ({ value }, index) =>
      conflicts.findIndex(other => other.value === value) === index,
  );
}

/** Whether an allergen or a custom flag, rather than only a diet, is among `conflicts`. */
export function hasAllergyConflict(conflicts: Conflict[]): boolean {
  return conflicts.some(({ kind }) => kind !== 'diet');
}

function getConflictName({ kind, value }: Conflict): string {
  switch (kind) {
    case 'allergen':
      return ALLERGEN_OPTIONS[value as Allergen].label.toLowerCase();
    case 'diet':
      return DIET_OPTIONS[value as Diet].label.toLowerCase();
    case 'custom_flag':
      return value;
  }
}

/** "Contains peanut, sesame", or "Not vegan" when only a diet conflicts. Null when nothing does. */
export function describeConflicts(conflicts: Conflict[]): string | null {
  if (conflicts.length === 0) {
    return null;
  }
  if (!hasAllergyConflict(conflicts)) {
    return `Not ${conflicts.map(getConflictName).join(' or ')}`;
  }
  const allergies = conflicts.filter(({ kind }) => kind !== 'diet');
  return `Contains ${allergies.map(getConflictName).join(', ')}`;
}
